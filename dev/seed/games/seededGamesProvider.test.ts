import { createRange } from '@rafters/domain/collections/arrays';
import { getScoreboardKey } from '@rafters/domain/games/gameFeeds';
import { getWinningSide } from '@rafters/domain/games/gameStatus';
import { TEAM_LEAGUE_IDS } from '@rafters/domain/leagues/leagues';
import { MINUTE_MS } from '@rafters/domain/time/durations';
import { createLocalFeedCache } from '@rafters/functions/feeds/localFeedCache';
import { buildTeam } from '@test/builders/games';

import { createSeededGamesProvider } from './seededGamesProvider';
import { GAME_DURATION_MS, simulateGame } from './simulateGame';

const NOW_MS = Date.parse('2027-01-12T00:42Z');

test.each(TEAM_LEAGUE_IDS)('%s has scheduled, live and final games', async (league) => {
  const cache = createLocalFeedCache(
    { games: createSeededGamesProvider(() => NOW_MS) },
    () => NOW_MS,
  );
  const { data } = await cache.readFeed(getScoreboardKey(league));
  expect(data.games.map(({ status }) => status)).toEqual(
    expect.arrayContaining(['scheduled', 'live', 'final']),
  );
});

test('the feed accepts every seeded update over a day, so no replay leaves it stale', async () => {
  let nowMs = NOW_MS;
  const provider = createSeededGamesProvider(() => nowMs);
  const cache = createLocalFeedCache({ games: provider }, () => nowMs);
  for (const step of createRange(32)) {
    nowMs = NOW_MS + step * 45 * MINUTE_MS;
    const { data } = await cache.readFeed(getScoreboardKey('mlb'));
    const expectedGames = await provider.getGames('mlb', '2027-01-12');
    expect(data.games).toEqual(expect.arrayContaining(expectedGames));
  }
});

test.each(TEAM_LEAGUE_IDS)('a simulated %s game progresses to the requested winner', (league) => {
  const options = {
    id: 'a',
    league,
    home: buildTeam('1'),
    away: buildTeam('2'),
    startMs: 0,
    winner: 'away' as const,
  };
  const games = createRange(9).map((step) =>
    simulateGame({ ...options, nowMs: (step * GAME_DURATION_MS) / 8 }),
  );
  const scores = games.map(({ away }) => away.score);
  expect(scores).toEqual([...scores].sort((a, b) => a - b));
  expect(games.map(getWinningSide)).toEqual([...Array<undefined>(8), 'away']);
});
