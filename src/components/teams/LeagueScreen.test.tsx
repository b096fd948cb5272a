import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildTeam } from '@test/builders/games';
import { advanceTime, renderScreen } from '@test/render/renderScreen';

import { useConnectionStore } from '@/store/connectionStore';

import { LeagueScreen } from './LeagueScreen';
import { TeamsScreen } from './TeamsScreen';

const feeds = {
  'teams/ncaaf': {
    teams: [
      buildTeam('194', { name: 'Ohio State Buckeyes', abbreviation: 'OSU' }),
      buildTeam('3161', { name: 'Ohio State Newark Titans', abbreviation: 'OSU' }),
      buildTeam('23', { name: 'San José State Spartans' }),
    ],
  },
};

async function pressControl(label: string) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(1);
}

test('search ignores case and accents', async () => {
  await renderScreen(<LeagueScreen league="ncaaf" />, { feeds });

  fireEvent.changeText(screen.getByLabelText('Search teams'), 'SAN JOSE');

  expect(screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel)).toEqual([
    'San José State Spartans',
  ]);
});

test('of two teams with one abbreviation, only the chosen one is followed', async () => {
  const { database } = await renderScreen(<LeagueScreen league="ncaaf" />, { feeds });

  await pressControl('Ohio State Newark Titans');

  expect(database.records.getState().follows.map(({ id }) => id)).toEqual(['team:ncaaf:3161']);
});

test('a refused write is reported', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await renderScreen(<LeagueScreen league="ncaaf" />, { feeds, records: { isReadOnly: true } });

  await pressControl('Ohio State Buckeyes');

  expect(screen.getByText('That change couldn’t be saved. Try again.')).toBeOnTheScreen();
});

test('offline, a change is refused rather than queued', async () => {
  const { database } = await renderScreen(<LeagueScreen league="ncaaf" />, { feeds });
  act(() => useConnectionStore.setState({ hasNetwork: false }));

  await pressControl('Ohio State Buckeyes');

  expect(database.records.getState().follows).toEqual([]);
  expect(screen.getByText('You’re offline, so that change wasn’t saved.')).toBeOnTheScreen();
});

test('removing a team can be undone', async () => {
  await renderScreen(<TeamsScreen />, { feeds, follows: ['team:ncaaf:194'] });

  await pressControl('Remove Ohio State Buckeyes');
  expect(screen.queryByText('Ohio State Buckeyes')).toBeNull();
  fireEvent.press(screen.getByText('Undo'));
  await advanceTime(1);

  expect(screen.getByText('Ohio State Buckeyes')).toBeOnTheScreen();
});
