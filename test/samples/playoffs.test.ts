import { buildPlayoffMatchups } from '@rafters/domain/playoffs/buildPlayoffs';
import { PLAYOFF_FORMATS, type PlayoffLeagueId } from '@rafters/domain/playoffs/playoffFormats';
import { getStandingsKey } from '@rafters/domain/standings/standings';
import { createLocalFeedCache } from '@rafters/functions/feeds/localFeedCache';
import { createEspnPlayoffsProvider } from '@rafters/functions/providers/espn/playoffs/espnPlayoffsProvider';
import { createEspnStandingsProvider } from '@rafters/functions/providers/espn/standings/espnStandingsProvider';

import { describeRound } from '../builders/playoffs';
import { createFakeHttpClient } from '../fakes/fakeHttpClient';
import { readSample } from './samples';

async function buildMatchups(
  league: PlayoffLeagueId,
  files: { scoreboard?: string; standings?: string },
) {
  const scoreboardHttp = createFakeHttpClient(() =>
    files.scoreboard ? readSample(`espn/scoreboard/${files.scoreboard}.json`) : { events: [] },
  );
  const standingsHttp = createFakeHttpClient(() =>
    readSample(`espn/standings/${files.standings}.json`),
  );
  const cache = createLocalFeedCache(
    { standings: createEspnStandingsProvider(standingsHttp) },
    Date.now,
  );
  const games = await createEspnPlayoffsProvider(scoreboardHttp).getPostseasonGames(league, '2026');
  const standings = files.standings ? await cache.readFeed(getStandingsKey(league)) : undefined;
  return buildPlayoffMatchups(PLAYOFF_FORMATS[league], games, standings?.data);
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

it.each<[PlayoffLeagueId, string, string[]]>([
  ['nhl', 'nhl-2025-final-divisions-reduced', ['WSH v MTL', 'CAR v NJ', 'TOR v OTT', 'TB v FLA']],
  ['mlb', 'mlb-2026-final-divisions', ['TB v Bye', 'NYY v BOS', 'HOU v CHW', 'CLE v Bye']],
  ['nfl', 'nfl-2025-final-divisions', ['DEN v Bye', 'PIT v HOU', 'JAX v BUF', 'NE v LAC']],
])('seeds the first %s conference from %s', async (league, standings, expectedMatchups) => {
  expect(
    describeRound(await buildMatchups(league, { standings }), 'first', 'abbreviation'),
  ).toEqual(expectedMatchups);
});

it('seeds the WNBA league-wide while its games have no teams', async () => {
  const matchups = await buildMatchups('wnba', {
    scoreboard: 'trimmed/wnba-2026-playoffs-scheduled',
    standings: 'wnba-2026-final',
  });

  expect(describeRound(matchups, 'first', 'abbreviation')).toEqual([
    'MIN v NY',
    'ATL v WSH',
    'LV v IND',
    'GS v DAL',
  ]);
});

it('builds the 2025 WNBA playoffs from their games alone', async () => {
  const matchups = await buildMatchups('wnba', { scoreboard: 'trimmed/wnba-2025-playoffs' });

  expect(
    matchups.map(({ sides }) =>
      sides.map(({ team, score }) => `${team?.abbreviation} ${score}`).join(', '),
    ),
  ).toEqual([
    'MIN 2, GS 0',
    'PHX 2, NY 1',
    'ATL 1, IND 2',
    'LV 2, SEA 1',
    'MIN 1, PHX 3',
    'IND 2, LV 3',
    'PHX 0, LV 4',
  ]);
});

it('shows a live Game 7 with the series tied 3-3', async () => {
  const matchups = await buildMatchups('nba', {
    scoreboard: 'nba-2026-05-02-playoffs-live',
    standings: 'nba-2026-final-conferences',
  });

  expect(matchups.find(({ games }) => games.length > 0)).toMatchObject({
    sides: [
      { team: { abbreviation: 'BOS' }, seed: 2, score: 3 },
      { team: { abbreviation: 'PHI' }, seed: 7, score: 3 },
    ],
    games: [{ status: 'live' }],
  });
});

it('gives a tie to the side that lost the second leg and won on penalties', async () => {
  const matchups = await buildMatchups('ucl', { scoreboard: 'trimmed/uefa-2025-second-legs' });

  expect(matchups.find(({ games }) => games[0]?.id === '733606')).toMatchObject({
    sides: [{ score: 2 }, { score: 2 }],
    winnerId: '86',
  });
});

it('decides the Champions League final on penalties', async () => {
  expect(await buildMatchups('ucl', { scoreboard: 'ucl-2026-05-30-penalties' })).toMatchObject([
    { roundId: 'final', winnerId: '160' },
  ]);
});
