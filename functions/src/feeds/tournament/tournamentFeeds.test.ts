import { getGameDate } from '@rafters/domain/games/gameStatus';
import { DAY_MS, HOUR_MS } from '@rafters/domain/time/durations';
import { EASTERN_TIME_ZONE } from '@rafters/domain/time/zonedTime';
import { TOURNAMENT_KEY, type TournamentEvent } from '@rafters/domain/tournament/tournament';
import { listEventsInRound } from '@test/builders/tournament';

import { createLocalFeedCache } from '../localFeedCache';

/** One hour into the second round, which is played on 2027-03-19. */
const SECOND_ROUND_TIME = '2027-03-20T00:01Z';
const LIVE_EVENTS = listEventsInRound({ currentRound: 2, statuses: { 'East-2-0': 'live' } });
const FINAL_EVENTS = listEventsInRound({ currentRound: 2, statuses: { 'East-2-0': 'final' } });

function createFeed(now: string, events: TournamentEvent[]) {
  const state = { nowMs: Date.parse(now), events, requests: [] as string[] };
  const cache = createLocalFeedCache(
    {
      tournament: {
        getSchedule: () => {
          state.requests.push('schedule');
          return Promise.resolve(state.events);
        },
        getDay: (date) => {
          state.requests.push(date);
          return Promise.resolve(
            state.events.filter(({ game }) => getGameDate(game, EASTERN_TIME_ZONE) === date),
          );
        },
      },
    },
    () => state.nowMs,
  );

  /** Reads the feed, and again after `delayMs` with the provider listing `nextEvents`. */
  async function readAgain(delayMs: number, nextEvents = events) {
    await cache.readFeed(TOURNAMENT_KEY);
    Object.assign(state, { nowMs: state.nowMs + delayMs, events: nextEvents, requests: [] });
    return { ...(await cache.readFeed(TOURNAMENT_KEY)), requests: state.requests };
  }
  return { read: () => cache.readFeed(TOURNAMENT_KEY), readAgain };
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

test('has the live cadence while a game is live', async () => {
  expect((await createFeed(SECOND_ROUND_TIME, LIVE_EVENTS).read()).cadenceSeconds).toBe(15);
});

test('requests only the day in play on a live poll', async () => {
  const { requests } = await createFeed(SECOND_ROUND_TIME, LIVE_EVENTS).readAgain(15_000);

  expect(requests).toEqual(['2027-03-19']);
});

test('keeps polling a game that is live past midnight', async () => {
  const { requests } = await createFeed('2027-03-20T04:20Z', LIVE_EVENTS).readAgain(15_000);

  expect(requests).toEqual(['2027-03-19']);
});

test('refreshes at the first tip-off of the day', async () => {
  const feed = createFeed('2027-03-19T22:58Z', listEventsInRound({ currentRound: 2 }));

  expect((await feed.read()).refreshAt).toBe(Date.parse('2027-03-19T23:00Z'));
});

test('advances a winner on the next live poll', async () => {
  const { data } = await createFeed(SECOND_ROUND_TIME, LIVE_EVENTS).readAgain(15_000, FINAL_EVENTS);

  expect(data.games.find(({ round }) => round === 3)?.teamIds).toEqual(['East-1', null]);
});

test('keeps a live game that one response reports as not started', async () => {
  const { data } = await createFeed(SECOND_ROUND_TIME, LIVE_EVENTS).readAgain(
    15_000,
    listEventsInRound({ currentRound: 2 }),
  );

  expect(data.games.find(({ round }) => round === 2)?.game?.status).toBe('live');
});

test('keeps the bracket when the provider suddenly lists no games', async () => {
  const { data } = await createFeed(
    '2027-03-15T12:00Z',
    listEventsInRound({ currentRound: 1 }),
  ).readAgain(HOUR_MS, []);

  expect(data.teams).toHaveLength(64);
});

test('finds the field within 15 minutes of its announcement', async () => {
  const { data } = await createFeed('2027-03-14T22:00Z', []).readAgain(
    15 * 60_000,
    listEventsInRound({ currentRound: 1 }),
  );

  expect(data.teams).toHaveLength(64);
});

test('refreshes once a day outside the weeks of the tournament', async () => {
  expect((await createFeed('2027-01-12T00:00Z', []).read()).cadenceSeconds).toBe(24 * 60 * 60);
});

test('makes no request once the champion is known', async () => {
  const { requests } = await createFeed(
    '2027-03-25T12:00Z',
    listEventsInRound({ currentRound: 7 }),
  ).readAgain(30 * DAY_MS);

  expect(requests).toEqual([]);
});

test("drops last year's tournament in the new year", async () => {
  const { data } = await createFeed(
    '2027-12-30T12:00Z',
    listEventsInRound({ currentRound: 7 }),
  ).readAgain(3 * DAY_MS, []);

  expect(data).toMatchObject({ year: 2028, games: [] });
});
