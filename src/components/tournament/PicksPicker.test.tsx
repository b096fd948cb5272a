import { buildTournament } from '@rafters/domain/tournament/buildTournament';
import { TOURNAMENT_KEY } from '@rafters/domain/tournament/tournament';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildTeam } from '@test/builders/games';
import { buildTournamentInRound } from '@test/builders/tournament';
import { advanceTime, renderScreen } from '@test/render/renderScreen';

import { PicksPicker } from './PicksPicker';

const FIELD = { [TOURNAMENT_KEY]: buildTournamentInRound({ currentRound: 2 }) };
const NO_FIELD = {
  [TOURNAMENT_KEY]: buildTournament(2027, []),
  'teams/ncaab': { teams: [buildTeam('150', { name: 'Duke Blue Devils', shortName: 'Duke' })] },
};

async function renderPicker(feeds: Record<string, unknown>, follows: string[] = []) {
  jest.useFakeTimers({ now: Date.parse(feeds === FIELD ? '2027-03-19' : '2027-01-12') });
  const result = await renderScreen(<PicksPicker />, { feeds, follows });
  await advanceTime(1000);
  return result;
}

async function pressCheckbox(name: string) {
  fireEvent.press(screen.getByRole('checkbox', { name }));
  await advanceTime(1);
}

test('lists the field by region and seed', async () => {
  await renderPicker(FIELD);

  expect(screen.getByText('East Region')).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox')[1]).toHaveAccessibleName('Team East-2');
});

test('finds a team by search and shows its state', async () => {
  await renderPicker(FIELD);

  fireEvent.changeText(screen.getByLabelText('Search teams'), 'SOUTH 16');

  expect(screen.getByRole('checkbox')).toHaveTextContent(/Team South-16Out · First Round/);
});

test("saves a pick under the tournament's year", async () => {
  const { database } = await renderPicker(FIELD);

  await pressCheckbox('Team East-1');

  expect(database.records.getState().follows).toMatchObject([{ id: 'tourney_team:2027:East-1' }]);
});

test("does not check last year's pick", async () => {
  await renderPicker(FIELD, ['tourney_team:2026:East-1']);

  expect(screen.getByRole('checkbox', { name: 'Team East-1' })).not.toBeChecked();
});

test('removes a pick that missed the field', async () => {
  const { database } = await renderPicker(FIELD, ['tourney_team:2027:87=Notre Dame']);
  fireEvent.press(screen.getByText('My picks (1)'));

  await pressCheckbox('Notre Dame');

  expect(database.records.getState().follows).toEqual([]);
});

test('offers every team before the announcement and says when picks show', async () => {
  await renderPicker(NO_FIELD);

  expect(screen.getByRole('checkbox', { name: 'Duke Blue Devils' })).toBeOnTheScreen();
  expect(screen.getByText(/announced on March 14, 2027/)).toBeOnTheScreen();
});

test('offers a retry when the tournament cannot be loaded', async () => {
  await renderPicker({});

  expect(screen.getByText('Try again')).toBeOnTheScreen();
});
