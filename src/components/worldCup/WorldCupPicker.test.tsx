import { buildWorldCup } from '@rafters/domain/worldCup/buildWorldCup';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildGame, buildGameTeam } from '@test/builders/games';
import { advanceTime, renderScreen } from '@test/render/renderScreen';

import { WorldCupPicker } from './WorldCupPicker';

const game = buildGame({ home: buildGameTeam('203', { name: 'Mexico' }) });
const feeds = { 'bracket/world-cup': buildWorldCup(2026, [{ game, stage: 'group' }]) };

test('follows a team by its World Cup id', async () => {
  const { database } = await renderScreen(<WorldCupPicker />, { feeds });
  const addFollow = jest.spyOn(database, 'addFollow');

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Mexico' }));
  await advanceTime(1);

  expect(addFollow).toHaveBeenCalledWith(expect.objectContaining({ id: 'team:world-cup:203' }));
});

test('follows the tournament while its teams cannot be loaded', async () => {
  const { database } = await renderScreen(<WorldCupPicker />);
  const addFollow = jest.spyOn(database, 'addFollow');

  fireEvent.press(screen.getByRole('switch'));
  await advanceTime(1);

  expect(addFollow).toHaveBeenCalledWith(expect.objectContaining({ id: 'league:world-cup' }));
});

test('removes a followed team that is not in the edition', async () => {
  await renderScreen(<WorldCupPicker />, { feeds, follows: ['team:world-cup:162=Italy'] });

  fireEvent.press(await screen.findByLabelText('Remove Italy'));
  await advanceTime(1);

  expect(screen.queryByText('Not in the 2026 tournament')).toBeNull();
});
