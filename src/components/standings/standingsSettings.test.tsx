import { fireEvent, screen } from '@testing-library/react-native';
import { buildTeam } from '@test/builders/games';
import { buildGroup, buildStanding, buildStandings } from '@test/builders/standings';
import { advanceTime, renderScreen } from '@test/render/renderScreen';

import { ConferencesScreen } from './ConferencesScreen';
import { StandingsOptions } from './StandingsOptions';

const feeds = {
  'standings/ncaaf': buildStandings('ncaaf', [
    { ...buildGroup('SEC', [buildStanding('333', 9, 1)]), id: '8' },
    {
      ...buildGroup('MAC', [
        buildStanding('195', 8, 2, { team: buildTeam('195', { shortName: 'Ohio' }) }),
      ]),
      id: '15',
    },
  ]),
};

async function pressControl(role: 'radio' | 'switch' | 'checkbox', name: string) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(1);
}

test("the grouping starts at the league's custom", async () => {
  await renderScreen(<StandingsOptions league="nfl" />);

  expect(screen.getByRole('radio', { name: 'Division' })).toBeChecked();
});

test('the grouping can be changed', async () => {
  await renderScreen(<StandingsOptions league="nfl" />);

  await pressControl('radio', 'Both');

  expect(screen.getByRole('radio', { name: 'Both' })).toBeChecked();
});

test('the wild card can be turned off', async () => {
  await renderScreen(<StandingsOptions league="nhl" />);

  await pressControl('switch', 'Wild card race');

  expect(screen.getByRole('switch', { name: 'Wild card race' })).not.toBeChecked();
});

test('a league with one table has no options', async () => {
  await renderScreen(<StandingsOptions league="epl" />);

  expect(screen.queryByText('Standings')).toBeNull();
});

test('checking a conference adds it to the default ones', async () => {
  await renderScreen(<ConferencesScreen league="ncaaf" />, { feeds });

  await pressControl('checkbox', 'MAC');

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

test('the last conference cannot be removed', async () => {
  await renderScreen(<ConferencesScreen league="ncaaf" />, {
    feeds,
    rotation: { conferenceIds: { ncaaf: ['15'] } },
  });

  await pressControl('checkbox', 'MAC');

  expect(screen.getByRole('checkbox', { name: 'MAC' })).toBeChecked();
  expect(screen.getByText(/Choose another conference/)).toBeOnTheScreen();
});

test('the automatic choice can be restored', async () => {
  await renderScreen(<ConferencesScreen league="ncaaf" />, {
    feeds,
    rotation: { conferenceIds: { ncaaf: ['15'] } },
  });

  await pressControl('switch', 'Choose for me');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('SEC');
});

test('a school finds its conference', async () => {
  await renderScreen(<ConferencesScreen league="ncaaf" />, { feeds });

  fireEvent.changeText(screen.getByLabelText('Search conferences or schools'), ' OHIO ');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('MAC');
});
