import { WORLD_CUP_KEY } from '@rafters/domain/worldCup/worldCup';

import { createSeededWorldCupProvider } from '../../../../dev/seed/worldCup/seededWorldCupProvider';
import { createFakeHttpClient } from '../../../../test/fakes/fakeHttpClient';
import { ESPN_WORLD_CUP_SCOREBOARD } from '../../../../test/fixtures/worldCup';
import { createEspnWorldCupProvider } from '../../providers/espn/worldCup/espnWorldCupProvider';
import { createLocalFeedCache } from '../localFeedCache';

async function readAt(now: string) {
  const http = createFakeHttpClient(({ query }) =>
    query.dates === '2026' ? ESPN_WORLD_CUP_SCOREBOARD : { events: [] },
  );
  const cache = createLocalFeedCache({ worldCup: createEspnWorldCupProvider(http) }, () =>
    Date.parse(now),
  );
  return { ...(await cache.readFeed(WORLD_CUP_KEY)), requests: http.requests };
}

it('serves the latest edition with one request a day between tournaments', async () => {
  const { data, cadenceSeconds, requests } = await readAt('2028-03-01T12:00Z');

  expect([data.year, cadenceSeconds, requests.length]).toEqual([2026, 86_400, 1]);
});

it('keeps the last edition until the next one is listed', async () => {
  expect((await readAt('2030-01-15T12:00Z')).data.year).toBe(2026);
});

it('puts a 2026 match in its slot of the bracket', async () => {
  expect((await readAt('2027-01-01')).data.games[1]).toMatchObject({
    round: 1,
    slot: 1,
    game: { id: '760492' },
    winnerId: '2',
  });
});

it('requests only the day of a live match every 15 seconds', async () => {
  let nowMs = Date.parse('2026-06-30T20:10:00Z');
  const worldCup = createSeededWorldCupProvider(() => nowMs);
  const cache = createLocalFeedCache({ worldCup }, () => nowMs);
  await cache.readFeed(WORLD_CUP_KEY);
  const getMatches = jest.spyOn(worldCup, 'getMatches');
  nowMs += 15_000;

  await cache.readFeed(WORLD_CUP_KEY);

  expect(getMatches.mock.calls).toEqual([['2026-06-30']]);
});
