import { TOURNAMENT_KEY } from '@rafters/domain/tournament/tournament';
import { createLocalFeedCache } from '@rafters/functions/feeds/localFeedCache';

import { createSeededTournamentProvider } from './seededTournamentProvider';

function createCache(getNowMs: () => number) {
  return createLocalFeedCache({ tournament: createSeededTournamentProvider(getNowMs) }, getNowMs);
}

test.each(['2027-01-01T05:00Z', '2027-03-14T07:30Z', '2027-07-04T16:20Z', '2027-12-31T23:59Z'])(
  'has 76 teams and a live game at %s',
  async (now) => {
    const { data } = await createCache(() => Date.parse(now)).readFeed(TOURNAMENT_KEY);

    expect(data.teams).toHaveLength(76);
    expect(data.games.map(({ game }) => game?.status)).toContain('live');
  },
);

test('starts the second round again after midnight', async () => {
  let nowMs = Date.parse('2027-01-12T04:59Z');
  const cache = createCache(() => nowMs);
  await cache.readFeed(TOURNAMENT_KEY);
  nowMs = Date.parse('2027-01-12T05:01Z');

  const { data } = await cache.readFeed(TOURNAMENT_KEY);

  expect(data.games.filter(({ round, winnerId }) => round === 2 && winnerId)).toEqual([]);
});
