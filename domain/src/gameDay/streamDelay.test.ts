import {
  EMPTY_DELAY_BUFFER,
  type FeedVersions,
  getNextReleaseAt,
  updateDelayBuffer,
} from './streamDelay';

const KEY = 'scoreboard/nfl';
const DELAY_MS = 30_000;

function createVersion(data: unknown, fetchedAt: number, key = KEY): FeedVersions {
  return { data: { [key]: data }, arrivals: { [key]: { fetchedAt, isContinuous: true } } };
}

test('with no delay a version is visible at once, whatever the clock reads', () => {
  expect(
    updateDelayBuffer(EMPTY_DELAY_BUFFER, createVersion('7-0', 1000), 0, 0).visible.data,
  ).toEqual({ [KEY]: '7-0' });
});

test('withholds even the first version until the delay has passed', () => {
  const buffer = updateDelayBuffer(
    EMPTY_DELAY_BUFFER,
    createVersion('7-0', 1000),
    DELAY_MS,
    30_999,
  );

  expect(buffer.visible.data).toEqual({});
  expect(getNextReleaseAt(buffer, DELAY_MS)).toBe(31_000);
});

test('releases each version in turn while newer ones stay withheld', () => {
  const latest = createVersion('7-7', 15_000);
  const first = updateDelayBuffer(EMPTY_DELAY_BUFFER, createVersion('7-0', 0), DELAY_MS, 0);
  const second = updateDelayBuffer(first, latest, DELAY_MS, 15_000);

  const atThirty = updateDelayBuffer(second, latest, DELAY_MS, 30_000);
  const atFortyFive = updateDelayBuffer(atThirty, latest, DELAY_MS, 45_000);

  expect([atThirty.visible.data[KEY], atFortyFive.visible.data[KEY]]).toEqual(['7-0', '7-7']);
});

test('turning the delay on keeps what is already visible', () => {
  const latest = createVersion('7-0', 0);
  const buffer = updateDelayBuffer(EMPTY_DELAY_BUFFER, latest, 0, 0);

  expect(updateDelayBuffer(buffer, latest, DELAY_MS, 1).visible).toBe(buffer.visible);
});

test('delays brackets', () => {
  expect(
    updateDelayBuffer(EMPTY_DELAY_BUFFER, createVersion('upset', 0, 'bracket/ncaab'), DELAY_MS, 0)
      .visible.data,
  ).toEqual({});
});

test('does not delay weather', () => {
  const buffer = updateDelayBuffer(
    EMPTY_DELAY_BUFFER,
    createVersion('rain', 0, 'weather/02108'),
    DELAY_MS,
    0,
  );

  expect(buffer.visible.data).toEqual({ 'weather/02108': 'rain' });
});

test('forgets a feed that is no longer loaded', () => {
  const buffer = updateDelayBuffer(EMPTY_DELAY_BUFFER, createVersion('7-0', 0), 0, 0);

  expect(updateDelayBuffer(buffer, { data: {}, arrivals: {} }, 0, 0)).toEqual(EMPTY_DELAY_BUFFER);
});
