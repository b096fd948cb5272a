import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildLiveGameFeeds,
  GAME_FOLLOW,
  GAME_SLIDE_ID,
  getCurrentSlideId,
  renderDisplay,
  tapDisplay,
  TEST_DEVICE,
} from '@test/render/renderDisplay';
import { advanceTime } from '@test/render/renderScreen';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(() => Promise.resolve()),
  deactivateKeepAwake: jest.fn(() => Promise.resolve()),
}));

describe('rotation', () => {
  test('a slide holds for the hold time', async () => {
    await renderDisplay({ texts: 'AB' });

    await advanceTime(9900);
    expect(getCurrentSlideId()).toBe('message/A');
    await advanceTime(100);
    expect(getCurrentSlideId()).toBe('message/B');
  });

  test('resuming continues from the remaining time', async () => {
    await renderDisplay({ texts: 'AB' });
    await advanceTime(7000);
    tapDisplay();
    await advanceTime(60_000);
    tapDisplay();

    await advanceTime(2900);
    expect(getCurrentSlideId()).toBe('message/A');
    await advanceTime(100);
    expect(getCurrentSlideId()).toBe('message/B');
  });

  test('a new score does not restart the timer', async () => {
    const { backend } = await renderDisplay({
      texts: 'A',
      follows: [GAME_FOLLOW],
      feeds: buildLiveGameFeeds(3),
      rotation: { holdSeconds: 20 },
    });
    await advanceTime(20_000);
    backend.feeds = buildLiveGameFeeds(17);

    await advanceTime(19_000);
    expect(screen.getAllByText('17')).not.toHaveLength(0);
    await advanceTime(1000);
    expect(getCurrentSlideId()).toBe('message/A');
  });

  test('polls and heartbeats that bring nothing new render nothing during a hold', async () => {
    jest.useFakeTimers({ now: Date.parse('2027-01-12T00:42Z') });
    const onRender = jest.fn();
    await renderDisplay({
      follows: [GAME_FOLLOW],
      feeds: buildLiveGameFeeds(3),
      rotation: { holdSeconds: 120 },
      onRender,
    });
    await advanceTime(1000);
    onRender.mockClear();

    await advanceTime(55_000);

    expect(onRender).not.toHaveBeenCalled();
  });

  test('a shorter hold applies to the current slide', async () => {
    const { database } = await renderDisplay({ texts: 'AB', rotation: { holdSeconds: 120 } });
    await advanceTime(30_000);

    await act(() => database.saveRotation({ holdSeconds: 5 }));
    await advanceTime(1);

    expect(getCurrentSlideId()).toBe('message/B');
  });

  test('with nothing chosen, it asks for content and names the account', async () => {
    await renderDisplay();

    expect(screen.getByText('Choose content on your phone')).toBeOnTheScreen();
    expect(screen.getByText('owner@example.com')).toBeOnTheScreen();
  });

  test('the keep-awake lock is released when another screen covers the display', async () => {
    await renderDisplay();
    const [tag] = jest.mocked(activateKeepAwakeAsync).mock.lastCall!;

    act(() => router.push('/teams'));

    expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
  });
});

describe('access', () => {
  test('a revoked display signs out', async () => {
    const { database, signOut } = await renderDisplay();

    act(() => database.records.setState({ devices: [{ ...TEST_DEVICE, revoked: true }] }));

    expect(signOut).toHaveBeenCalled();
  });

  test('a lapsed entitlement signs the display out at the next heartbeat', async () => {
    const { backend, signOut } = await renderDisplay();
    backend.handlers.sendHeartbeat = () => ({ status: 'lapsed', serverTime: Date.now() });

    await advanceTime(30_000);

    expect(signOut).toHaveBeenCalled();
  });

  test('Exit signs out only after confirmation', async () => {
    const { signOut } = await renderDisplay({ texts: 'A' });
    tapDisplay();

    fireEvent.press(screen.getByLabelText('Exit'));
    expect(signOut).not.toHaveBeenCalled();
    fireEvent.press(screen.getByLabelText('Sign out'));
    expect(signOut).toHaveBeenCalled();
  });
});

describe('game day', () => {
  const LIVE_GAME = { follows: [GAME_FOLLOW], feeds: buildLiveGameFeeds(0) };

  test('a score raises no alert by default', async () => {
    const { backend } = await renderDisplay(LIVE_GAME);
    backend.feeds = buildLiveGameFeeds(1);

    await advanceTime(16_000);

    expect(screen.queryByTestId('score-alert')).toBeNull();
  });

  test('after an alert the slide resumes with its remaining time', async () => {
    const { backend } = await renderDisplay({
      ...LIVE_GAME,
      texts: 'A',
      rotation: { scoreAlerts: true, holdSeconds: 20 },
    });
    const slideId = getCurrentSlideId();
    backend.feeds = buildLiveGameFeeds(1);

    await advanceTime(15_400);
    expect(screen.getByText('Goal')).toBeOnTheScreen();
    await advanceTime(6000);
    await advanceTime(4000);
    expect(getCurrentSlideId()).toBe(slideId);
    await advanceTime(1000);
    expect(getCurrentSlideId()).not.toBe(slideId);
  });

  test('a goal while paused raises no alert, then or later', async () => {
    const { backend } = await renderDisplay({ ...LIVE_GAME, rotation: { scoreAlerts: true } });
    tapDisplay();
    backend.feeds = buildLiveGameFeeds(1);
    await advanceTime(16_000);

    tapDisplay();

    expect(screen.queryByTestId('score-alert')).toBeNull();
  });

  test('a goal during an outage raises no alert on reconnection', async () => {
    const { backend } = await renderDisplay({ ...LIVE_GAME, rotation: { scoreAlerts: true } });
    backend.isReachable = false;
    await advanceTime(15_500);
    Object.assign(backend, { isReachable: true, feeds: buildLiveGameFeeds(17) });

    await advanceTime(3000);

    expect(screen.getAllByText('17')).not.toHaveLength(0);
    expect(screen.queryByTestId('score-alert')).toBeNull();
  });

  test('a stream delay shows old scores without the Delayed badge', async () => {
    const { backend } = await renderDisplay({
      follows: [GAME_FOLLOW],
      feeds: buildLiveGameFeeds(16),
      preferences: { streamDelaySeconds: 120 },
    });
    backend.feeds = buildLiveGameFeeds(17);

    await advanceTime(121_000);

    expect(screen.getAllByText('16')).not.toHaveLength(0);
    expect(screen.queryByText('Delayed')).toBeNull();
  });

  test('a hidden kind is neither shown nor requested', async () => {
    const { backend } = await renderDisplay({
      ...LIVE_GAME,
      preferences: { hiddenKinds: ['games'] },
    });

    expect(getCurrentSlideId()).toBeUndefined();
    expect(backend.calls.map(({ name }) => name)).not.toContain('getFeeds');
  });

  test('quiet hours begin only when the followed game ends', async () => {
    const { backend } = await renderDisplay({
      ...LIVE_GAME,
      preferences: { quietHours: { startMinute: 0, endMinute: 0 } },
    });
    expect(getCurrentSlideId()).toBe(GAME_SLIDE_ID);

    backend.feeds = buildLiveGameFeeds(0, { status: 'final' });
    await advanceTime(16_000);

    expect(screen.getByTestId('quiet-clock')).toBeOnTheScreen();
  });

  test('the slide is reported only while an owner is looking', async () => {
    const { backend, database } = await renderDisplay({ texts: 'AB' });
    const getReports = () =>
      backend.calls.flatMap(
        ({ request }) => (request as { report?: { slideId: string } }).report?.slideId ?? [],
      );
    await advanceTime(10_000);

    await act(() => database.setWatching(TEST_DEVICE.id, true));
    await act(() => database.setWatching(TEST_DEVICE.id, false));
    await advanceTime(10_000);

    expect(getReports()).toEqual(['message/B']);
  });

  test('a command sent while the display was disconnected is not replayed', async () => {
    const { database } = await renderDisplay({ texts: 'A' });
    act(() => database.records.setState({ isReachable: false }));
    await act(() => database.sendCommand(TEST_DEVICE.id, { type: 'pause', slideId: null }));
    await advanceTime(20_000);

    act(() => database.records.setState({ isReachable: true }));

    expect(screen.queryByText('Paused')).toBeNull();
  });
});
