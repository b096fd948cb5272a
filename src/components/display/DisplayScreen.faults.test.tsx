import { HOUR_MS } from '@rafters/domain/time/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { createFakeBackend } from '@test/fakes/fakeBackend';
import {
  buildLiveGameFeeds,
  GAME_FOLLOW,
  GAME_SLIDE_ID,
  getCurrentSlideId,
  renderDisplay,
} from '@test/render/renderDisplay';
import { advanceTime } from '@test/render/renderScreen';

import { createFirebaseBackend } from '@/services/firebase/firebaseBackend';

const createLiveGame = (score = 3) => ({
  follows: [GAME_FOLLOW],
  feeds: buildLiveGameFeeds(score),
});
const hasScore = (score: number) => screen.queryAllByText(String(score)).length > 0;

/** Advances in steps of one second, as a display renders between its timers, and returns the slides seen. */
async function runFor(seconds: number) {
  const slideIds = new Set<string | undefined>();
  for (let second = 0; second < seconds; second += 1) {
    await advanceTime(1000);
    slideIds.add(getCurrentSlideId());
  }
  return [...slideIds].sort();
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

describe('backend', () => {
  test('a live game is Delayed after 45 s without the functions', async () => {
    const { backend } = await renderDisplay(createLiveGame());
    backend.isReachable = false;

    await advanceTime(44_000);
    expect(screen.queryByText('Delayed')).toBeNull();
    await advanceTime(1000);
    expect(screen.getByText('Delayed')).toBeOnTheScreen();
  });

  test('after a long outage, fresh data returns within 60 s', async () => {
    const { backend } = await renderDisplay(createLiveGame());
    backend.isReachable = false;
    await advanceTime(HOUR_MS / 2);
    Object.assign(backend, { isReachable: true, feeds: buildLiveGameFeeds(17) });

    await advanceTime(60_000);

    expect(hasScore(17)).toBe(true);
    expect(screen.queryByText('Delayed')).toBeNull();
    expect(screen.queryByLabelText('Offline')).toBeNull();
  });

  test('retries back off to about one a minute', async () => {
    const { backend } = await renderDisplay(createLiveGame());
    backend.isReachable = false;
    await advanceTime(300_000);
    backend.calls = [];

    await advanceTime(600_000);

    expect(backend.calls.filter(({ name }) => name === 'getFeeds').length).toBeLessThanOrEqual(14);
  });

  test('a request that never settles times out while the slides keep advancing', async () => {
    const { backend } = await renderDisplay({ ...createLiveGame(), texts: 'A' });
    jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => undefined));
    backend.call = createFirebaseBackend('http://127.0.0.1', () => Promise.resolve('token')).call;

    expect(await runFor(40)).toEqual([GAME_SLIDE_ID, 'message/A']);
    expect(screen.getByLabelText('Offline')).toBeOnTheScreen();
  });

  test('a feed that fails with nothing cached is skipped, with no offline icon', async () => {
    await renderDisplay({ follows: [GAME_FOLLOW], texts: 'A' });

    expect(await runFor(21)).toEqual(['message/A']);
    expect(screen.queryByLabelText('Offline')).toBeNull();
  });

  test('changes made while the database was unreachable arrive when it is back', async () => {
    const { database } = await renderDisplay({ texts: 'AB' });
    act(() => database.records.setState({ isReachable: false }));
    await database.deleteMessage('A');
    expect(await runFor(21)).toEqual(['message/A', 'message/B']);

    act(() => database.records.setState({ isReachable: true }));

    expect(await runFor(21)).toEqual(['message/B']);
  });
});

describe('device', () => {
  test('after a restart with no network, cached slides cycle and the display stays signed in', async () => {
    (await renderDisplay({ ...createLiveGame(), texts: 'A' })).view.unmount();

    const { signOut } = await renderDisplay({ isOffline: true });

    expect(await runFor(21)).toEqual([GAME_SLIDE_ID, 'message/A']);
    expect(screen.getByLabelText('Offline')).toBeOnTheScreen();
    expect(signOut).not.toHaveBeenCalled();
  });

  test('a corrupt cache is ignored', async () => {
    (await renderDisplay(createLiveGame())).view.unmount();
    await AsyncStorage.multiSet((await AsyncStorage.getAllKeys()).map((key) => [key, '{"data":']));

    await renderDisplay(createLiveGame(17));

    expect(hasScore(17)).toBe(true);
  });

  test('full storage does not stop updates', async () => {
    const setItem = jest.mocked(AsyncStorage.setItem);
    const originalImplementation = setItem.getMockImplementation();
    setItem.mockRejectedValue(new Error('SQLITE_FULL'));
    const { backend } = await renderDisplay(createLiveGame());
    backend.feeds = buildLiveGameFeeds(17);

    await advanceTime(16_000);
    setItem.mockImplementation(originalImplementation);

    expect(hasScore(17)).toBe(true);
  });

  test('a device clock that jumps by hours is corrected, and causes no lasting Delayed badge', async () => {
    jest.useFakeTimers({ now: Date.parse('2027-01-12T00:42Z') });
    const { backend } = await renderDisplay(createLiveGame());
    jest.setSystemTime(Date.now() + 5 * HOUR_MS);
    backend.clockOffsetMs = -5 * HOUR_MS;

    await advanceTime(31_000);

    expect(screen.getByTestId('slide-clock')).toHaveTextContent('7:42 PM');
    expect(screen.queryByText('Delayed')).toBeNull();
  });

  test.each([
    ['midnight', '2027-01-12T04:59:50Z', '12:00 AM'],
    ['a daylight-saving change', '2027-03-14T06:59:50Z', '3:00 AM'],
  ])('the rotation and its clock continue across %s', async (_event, time, expectedClock) => {
    const { handlers } = Object.assign(
      createFakeBackend(buildLiveGameFeeds(3, { startUtc: time })),
      { clockOffsetMs: Date.parse(time) - Date.now() },
    );
    await renderDisplay({ follows: [GAME_FOLLOW], texts: 'A', handlers });

    expect(await runFor(25)).toEqual([GAME_SLIDE_ID, 'message/A']);
    expect(screen.getByTestId('slide-clock')).toHaveTextContent(expectedClock);
  });

  test('a slide that throws is logged and skipped', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const feeds = buildLiveGameFeeds(3, {
      lastPlay: { unexpected: 'object' } as unknown as string,
    });
    await renderDisplay({ follows: [GAME_FOLLOW], feeds, texts: 'AB' });

    expect(await runFor(45)).toEqual(['message/A', 'message/B']);
    expect(logError).toHaveBeenCalledWith(
      `Slide "${GAME_SLIDE_ID}" failed to render`,
      expect.any(Error),
    );
    logError.mockRestore();
  });
});
