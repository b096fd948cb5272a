import { buildSlides } from '@rafters/domain/slides/buildSlides';
import { buildSlideContext } from '@test/builders/slideContext';
import { ESPN_F1_SEASON } from '@test/fixtures/f1';
import { ESPN_RANKINGS, ESPN_SCHEDULE, ESPN_SCOREBOARD, ESPN_TEAMS } from '@test/fixtures/games';
import {
  ESPN_GOLF_CUP_LEADERBOARD,
  ESPN_GOLF_LEADERBOARD,
  ESPN_GOLF_SCOREBOARD,
  ESPN_TOUR_GOLFERS,
} from '@test/fixtures/golf';
import { SOCRATA_MEGA_MILLIONS, SOCRATA_POWERBALL } from '@test/fixtures/lottery';
import { YAHOO_CHART, YAHOO_FIXTURE_TIME } from '@test/fixtures/markets';
import { ESPN_POSTSEASON_SCOREBOARD } from '@test/fixtures/playoffs';
import { ESPN_NBA_STANDINGS } from '@test/fixtures/standings';
import { ESPN_TOURNAMENT_SCOREBOARD } from '@test/fixtures/tournament';
import { getNwsRoute, NWS_FIXTURE_TIME, NWS_RESPONSES } from '@test/fixtures/weather';
import { ESPN_WORLD_CUP_SCOREBOARD } from '@test/fixtures/worldCup';
import fc from 'fast-check';

import { createLocalFeedCache } from '../feeds/localFeedCache';
import { createHttpProviders } from './providers';

type Responses = Record<string, unknown>;
type Case = [key: string, follow: string, now: string, responses: Responses];

const GOLF_TIME = '2027-01-22T18:00Z';
const GAME_TIME = '2027-01-12T01:00Z';
const GOLF_RESPONSES = { leaderboard: ESPN_GOLF_LEADERBOARD, scoreboard: ESPN_GOLF_SCOREBOARD };

/** A response is named by the last segment of its path. */
const CASES: Case[] = [
  ['scoreboard/nfl', 'league:nfl', GAME_TIME, { scoreboard: ESPN_SCOREBOARD }],
  ['schedule/nba/1', 'team:nba:1', GAME_TIME, { schedule: ESPN_SCHEDULE }],
  ['teams/nba', 'league:nba', GAME_TIME, { teams: ESPN_TEAMS }],
  ['rankings/ncaaf', 'league:ncaaf', GAME_TIME, { rankings: ESPN_RANKINGS }],
  ['standings/nba', 'league:nba', GAME_TIME, { standings: ESPN_NBA_STANDINGS }],
  [
    'playoffs/nba',
    'league:nba',
    '2027-04-18T18:00Z',
    { scoreboard: ESPN_POSTSEASON_SCOREBOARD, standings: ESPN_NBA_STANDINGS },
  ],
  [
    'bracket/ncaab',
    'league:ncaab',
    '2027-03-18T18:00Z',
    { scoreboard: ESPN_TOURNAMENT_SCOREBOARD },
  ],
  [
    'bracket/world-cup',
    'league:world-cup',
    '2026-06-30T22:00Z',
    { scoreboard: ESPN_WORLD_CUP_SCOREBOARD },
  ],
  ['golf-leaderboard/pga', 'league:pga', GOLF_TIME, GOLF_RESPONSES],
  ['golf-leaderboard/pga', 'league:pga', GOLF_TIME, { leaderboard: ESPN_GOLF_CUP_LEADERBOARD }],
  ['golf-scorecard/1', 'golfer:1', GOLF_TIME, GOLF_RESPONSES],
  ['golfers/pga', 'league:pga', GOLF_TIME, { byathlete: ESPN_TOUR_GOLFERS }],
  ['weekend/f1', 'league:f1', '2026-12-01T12:00Z', { scoreboard: ESPN_F1_SEASON }],
  ['weather/10001', 'zip:10001', NWS_FIXTURE_TIME, NWS_RESPONSES],
  ['quote/AAPL', 'symbol:AAPL', YAHOO_FIXTURE_TIME, { AAPL: YAHOO_CHART }],
  ['lottery/powerball', 'lottery:powerball', GAME_TIME, { 'd6yy-54nr.json': SOCRATA_POWERBALL }],
  [
    'lottery/megamillions',
    'lottery:megamillions',
    GAME_TIME,
    { '5xaw-6ayf.json': SOCRATA_MEGA_MILLIONS },
  ],
];

const REPLACEMENTS = [undefined, null, '', 'abc', true, [], {}];
const SCORE_PATH_PATTERN =
  /\/(score|shootoutScore|aggregateScore|toPar|holes\/\d+|wins|losses|price|bonus|numbers\/\d+)$/;
const ORIGIN = 'http://127.0.0.1';

function isContainer(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function listPaths(value: unknown, path: string[] = []): string[][] {
  return isContainer(value)
    ? Object.entries(value).flatMap(([name, child]) => [
        [...path, name],
        ...listPaths(child, [...path, name]),
      ])
    : [];
}

function replaceValue(value: unknown, [name, ...rest]: string[], replacement: unknown): unknown {
  if (name === undefined || !isContainer(value)) return replacement;
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
    [name]: replaceValue(value[name], rest, replacement),
  });
}

/** Lists each score under a path of record ids, so that dropping a record moves no other. */
function listScores(value: unknown, path = ''): [string, unknown][] {
  if (!isContainer(value))
    return typeof value === 'number' && SCORE_PATH_PATTERN.test(path) ? [[path, value]] : [];
  // A game that has not started shows no score.
  if (value.status === 'scheduled' || value.status === 'postponed') return [];
  const { id, team, round, drawDate, t } = value;
  const recordId = JSON.stringify([id, isContainer(team) && team.id, round, drawDate, t]);
  return Object.entries(value).flatMap(([name, child]) =>
    listScores(
      child,
      Array.isArray(value)
        ? `${path}/${isContainer(child) ? '' : name}`
        : `${path}${recordId}/${name}`,
    ),
  );
}

async function loadFeed(key: string, now: string, responses: Responses) {
  jest.spyOn(globalThis, 'fetch').mockImplementation((url) => {
    const { pathname } = url as URL;
    const body =
      responses[key.startsWith('weather') ? getNwsRoute(pathname) : pathname.split('/').at(-1)!];
    return Promise.resolve(
      body === undefined ? new Response(null, { status: 404 }) : Response.json(body),
    );
  });
  const providers = createHttpProviders({
    SPORTS_API_URL: ORIGIN,
    WEATHER_API_URL: ORIGIN,
    QUOTES_API_URL: ORIGIN,
    LOTTERY_API_URL: ORIGIN,
  });
  return (
    await createLocalFeedCache(providers, () => Date.parse(now))
      .readFeed(key)
      .catch(() => undefined)
  )?.data;
}

afterEach(() => jest.restoreAllMocks());

test.each(CASES)(
  'one malformed value in a response of %s causes no crash and no invented score',
  async (key, follow, now, responses) => {
    const logs: string[] = [];
    for (const level of ['warn', 'error'] as const)
      jest.spyOn(console, level).mockImplementation((...parts) => logs.push(parts.join(' ')));
    const original = await loadFeed(key, now, responses);
    const originalScores = new Map(listScores(original));
    expect(original).toBeDefined();

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...listPaths(responses)),
        fc.constantFrom(...REPLACEMENTS),
        async (path, replacement) => {
          logs.length = 0;
          const data = await loadFeed(
            key,
            now,
            replaceValue(responses, path, replacement) as Responses,
          );
          buildSlides(buildSlideContext({ follows: [follow], feeds: { [key]: data }, now }));

          expect(logs.filter((line) => /TypeError|RangeError/.test(line))).toEqual([]);
          expect(
            listScores(data).filter(
              ([scorePath, score]) => (originalScores.get(scorePath) ?? score) !== score,
            ),
          ).toEqual([]);
        },
      ),
      { seed: 1, numRuns: 60, endOnFailure: true },
    );
  },
);
