import { createRange } from '@rafters/domain/collections/arrays';
import { getScorecardKey, GOLF_LEADERBOARD_KEY, GOLFERS_KEY } from '@rafters/domain/golf/golfFeeds';
import { DAY_MS, MINUTE_MS } from '@rafters/domain/time/durations';
import { createFakeHttpClient } from '@test/fakes/fakeHttpClient';
import {
  buildEspnAthlete,
  buildEspnGolfEvent,
  ESPN_GOLF_LEADERBOARD,
  ESPN_GOLF_SCOREBOARD,
  ESPN_TOUR_GOLFERS,
} from '@test/fixtures/golf';

import { createEspnGolfProvider } from '../../providers/espn/golf/espnGolfProvider';
import { createLocalFeedCache } from '../localFeedCache';

/** `responses` is mutable and keyed by the last path segment; a missing one fails its request. */
function createServer(overrides: Record<string, unknown> = {}) {
  const responses: Record<string, unknown> = {
    leaderboard: ESPN_GOLF_LEADERBOARD,
    scoreboard: ESPN_GOLF_SCOREBOARD,
    byathlete: ESPN_TOUR_GOLFERS,
    ...overrides,
  };
  const http = createFakeHttpClient(({ path }) => {
    const response = responses[path.split('/').at(-1) ?? ''];
    if (!response) throw new Error(`GET ${path} failed`);
    return response;
  });
  const clock = { nowMs: Date.parse('2027-01-22T17:00Z') };
  const cache = createLocalFeedCache({ golf: createEspnGolfProvider(http) }, () => clock.nowMs);
  return { cache, clock, http, responses };
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

describe('scorecard', () => {
  test('twenty golfers and the leaderboard take two provider requests', async () => {
    const { cache, http } = createServer();
    const keys: string[] = [
      GOLF_LEADERBOARD_KEY,
      ...createRange(20).map((id) => getScorecardKey(`${id}`)),
    ];

    await Promise.all(keys.map((key) => cache.readFeed(key)));

    expect(http.requests).toHaveLength(2);
  });

  test('refreshes at the live cadence during play', async () => {
    const { cadenceSeconds } = await createServer().cache.readFeed(getScorecardKey('1'));

    expect(cadenceSeconds).toBe(15);
  });

  test('has its holes when the leaderboard request fails', async () => {
    const { data } = await createServer({ leaderboard: null }).cache.readFeed(getScorecardKey('1'));

    expect(data.rounds[1]?.holes.slice(9, 13)).toEqual([4, 3, 4, null]);
  });

  test('has its standing when the scoreboard request fails', async () => {
    const { data } = await createServer({ scoreboard: null }).cache.readFeed(getScorecardKey('1'));

    expect(data).toMatchObject({ entry: { position: 'T1', toPar: -5 } });
  });

  test('is unavailable, not empty, when both requests fail', async () => {
    const { cache } = createServer({ leaderboard: null, scoreboard: null });

    await expect(cache.readFeed(getScorecardKey('1'))).rejects.toMatchObject({
      code: 'unavailable',
    });
  });

  test('reports a deployment without a provider', async () => {
    const cache = createLocalFeedCache({}, Date.now);

    await expect(cache.readFeed(getScorecardKey('1'))).rejects.toMatchObject({
      code: 'not-configured',
    });
  });

  test('keeps its age while the provider fails', async () => {
    const { cache, clock, responses } = createServer();
    const { fetchedAt } = await cache.readFeed(getScorecardKey('1'));

    responses.scoreboard = null;
    clock.nowMs += MINUTE_MS;

    expect((await cache.readFeed(getScorecardKey('1'))).fetchedAt).toBe(fetchedAt);
  });

  test("is this week's while the hole scores are still those of last week's event", async () => {
    const lastWeekEvent = {
      ...ESPN_GOLF_SCOREBOARD.events[0],
      id: 'last-week',
      endDate: '2027-01-17T05:00Z',
      status: { type: { name: 'STATUS_FINAL', state: 'post' } },
    };
    const { cache } = createServer({ scoreboard: { events: [lastWeekEvent] } });

    const { data } = await cache.readFeed(getScorecardKey('1'));

    expect(data).toMatchObject({ event: { status: 'live' } });
  });

  test.each(['golf-scorecard/abc', 'golf-cards/pga'])('"%s" is not a public key', (key) => {
    expect(createServer().cache.isPublicKey(key)).toBe(false);
  });
});

describe('leaderboard', () => {
  test.each([
    ['its event without scores', [buildEspnGolfEvent({ eventStatus: 'scheduled' })]],
    ['no events', []],
  ])('keeps live scores when a response has %s', async (_, events) => {
    const { cache, clock, responses } = createServer();
    const { data } = await cache.readFeed(GOLF_LEADERBOARD_KEY);

    responses.leaderboard = { events };
    clock.nowMs += MINUTE_MS;

    expect((await cache.readFeed(GOLF_LEADERBOARD_KEY)).data).toEqual(data);
  });

  test("moves on to the next week's event", async () => {
    const { cache, clock, responses } = createServer();
    await cache.readFeed(GOLF_LEADERBOARD_KEY);

    responses.leaderboard = { events: [buildEspnGolfEvent({ fields: { id: '402' } })] };
    clock.nowMs += MINUTE_MS;

    expect((await cache.readFeed(GOLF_LEADERBOARD_KEY)).data.events).toMatchObject([{ id: '402' }]);
  });
});

describe('golfers', () => {
  test('lists the field when the tour request fails', async () => {
    const { data } = await createServer({ byathlete: null }).cache.readFeed(GOLFERS_KEY);

    expect(data.golfers.map(({ id }) => id)).toEqual(['1', '2']);
  });

  test('requests every page of the tour', async () => {
    const http = createFakeHttpClient(({ query }) => ({
      pagination: { pages: 3 },
      athletes: [{ athlete: buildEspnAthlete(`${query.page}`) }],
    }));

    const golfers = await createEspnGolfProvider(http).getTourGolfers();

    expect(golfers.map(({ id }) => id)).toEqual(['1', '2', '3']);
  });

  test("keeps the last season's golfers while a new season lists none", async () => {
    const { cache, clock, responses } = createServer({ leaderboard: { events: [] } });
    await cache.readFeed(GOLFERS_KEY);

    responses.byathlete = {};
    clock.nowMs += 2 * DAY_MS;

    expect((await cache.readFeed(GOLFERS_KEY)).data.golfers).toHaveLength(2);
  });
});
