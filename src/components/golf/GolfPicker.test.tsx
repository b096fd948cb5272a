import { buildGolferDirectory } from '@rafters/domain/golf/golferDirectory';
import { GOLFERS_KEY } from '@rafters/domain/golf/golfFeeds';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildEntry, buildGolfEvent } from '@test/builders/golf';
import { advanceTime, renderScreen } from '@test/render/renderScreen';

import { GolfPicker } from './GolfPicker';

const ABERG = { id: '1', name: 'Ludvig Åberg', country: 'Sweden' };
const WOODS = { id: '2', name: 'Tiger Woods', country: 'USA' };
const EVENT = buildGolfEvent({ entries: [buildEntry('1', { golfers: [ABERG], position: 'T3' })] });
const feeds = { [GOLFERS_KEY]: buildGolferDirectory([WOODS], [EVENT], 0) };

async function press(role: string, name: string) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(1);
}

test('finds a golfer without the accent, with country and position', async () => {
  await renderScreen(<GolfPicker />, { feeds });

  fireEvent.changeText(screen.getByLabelText('Search golfers'), ' ABERG ');

  expect(screen.getByRole('checkbox')).toHaveTextContent(/T3.*Ludvig Åberg.*Sweden/);
});

test('says when a search finds nobody', async () => {
  await renderScreen(<GolfPicker />, { feeds });

  fireEvent.changeText(screen.getByLabelText('Search golfers'), 'zzz');

  expect(screen.getByText('No golfers found')).toBeOnTheScreen();
});

test('follows a golfer', async () => {
  const { database } = await renderScreen(<GolfPicker />, { feeds });

  await press('checkbox', ABERG.name);

  expect(database.records.getState().follows).toMatchObject([
    { id: 'golfer:1', label: ABERG.name },
  ]);
});

test('the switch follows the tour', async () => {
  const { database } = await renderScreen(<GolfPicker />, { feeds });

  await press('switch', 'PGA Tour leaderboard');

  expect(database.records.getState().follows).toMatchObject([{ id: 'league:pga' }]);
});

test('says when a followed golfer is not playing', async () => {
  await renderScreen(<GolfPicker />, { feeds, follows: ['golfer:2=Tiger Woods'] });

  expect(screen.getByText('USA · Not playing this week')).toBeOnTheScreen();
});

test('removes a followed golfer while the golfers cannot be loaded', async () => {
  const { database } = await renderScreen(<GolfPicker />, { follows: ['golfer:2=Tiger Woods'] });

  await press('button', 'Remove Tiger Woods');

  expect(database.records.getState().follows).toEqual([]);
});

test('loads the golfers on a retry', async () => {
  const { backend } = await renderScreen(<GolfPicker />);

  backend.feeds = feeds;
  await press('button', 'Try again');
  await advanceTime(1000);

  expect(screen.getByText(WOODS.name)).toBeOnTheScreen();
});
