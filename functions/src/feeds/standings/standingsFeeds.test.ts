import type { GameLeagueId } from '@rafters/domain/leagues/leagues';
import { getStandingsKey } from '@rafters/domain/standings/standings';
import { HOUR_MS } from '@rafters/domain/time/durations';
import { buildTeam } from '@test/builders/games';
import { createFakeHttpClient } from '@test/fakes/fakeHttpClient';
import {
  buildEspnEntry,
  buildEspnStandings,
  buildEspnTable,
  ESPN_NBA_STANDINGS,
} from '@test/fixtures/standings';

import { createEspnStandingsProvider } from '../../providers/espn/standings/espnStandingsProvider';
import type { GamesProvider } from '../games/gamesProvider';
import { createLocalFeedCache } from '../localFeedCache';

const START_MS = Date.parse('2027-01-12T00:10Z');

function createFeed(league: GameLeagueId, body: unknown, games?: GamesProvider) {
  const state = { body, nowMs: START_MS };
  const http = createFakeHttpClient(() => state.body);
  const cache = createLocalFeedCache(
    { standings: createEspnStandingsProvider(http), games },
    () => state.nowMs,
  );
  const read = () => cache.readFeed(getStandingsKey(league));
  const refreshWith = (nextBody: unknown) => {
    Object.assign(state, { body: nextBody, nowMs: state.nowMs + HOUR_MS });
    return read();
  };
  return { http, read, refreshWith };
}

async function readRows(league: GameLeagueId, entries: unknown[], seasonType?: number) {
  const body = buildEspnStandings([buildEspnTable('Table', entries, seasonType)]);
  return (await createFeed(league, body).read()).data.groups.flatMap((group) => group.rows);
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

test('rows that arrive worst first are sorted by seed, compared as numbers', async () => {
  const { data } = await createFeed('nba', ESPN_NBA_STANDINGS).read();

  expect(data.groups[0]?.rows.map(({ rank, seed }) => [rank, seed])).toEqual([
    [1, 2],
    [2, 9],
    [3, 10],
  ]);
});

test('a division names its conference', async () => {
  const { data } = await createFeed('nba', ESPN_NBA_STANDINGS).read();

  expect(data.groups).toMatchObject([
    { name: 'Atlantic', conference: { name: 'Eastern Conference' } },
  ]);
});

test('the provider is asked once an hour', async () => {
  const { http, read, refreshWith } = createFeed('nba', ESPN_NBA_STANDINGS);

  await read();
  await read();
  await refreshWith(ESPN_NBA_STANDINGS);

  expect(http.requests).toHaveLength(2);
});

test("the NFL request asks for the regular season's divisions", async () => {
  const { http, read } = createFeed('nfl', buildEspnStandings([]));

  await read();

  expect(http.requests).toEqual([
    { path: '/apis/v2/sports/football/nfl/standings', query: { level: 3, seasontype: 2 } },
  ]);
});

test('teams take their colours from the team list', async () => {
  const games = {
    getTeams: () => Promise.resolve([buildTeam('1', { color: '#123456' })]),
  } as unknown as GamesProvider;

  const { data } = await createFeed('nba', ESPN_NBA_STANDINGS, games).read();

  expect(data.groups[0]?.rows[0]?.team.color).toBe('#123456');
});

test('college football records come from their strings', async () => {
  expect(
    await readRows('ncaaf', [buildEspnEntry('1', { wins: 12, total: '12-2', vsconf: '8-0' })]),
  ).toMatchObject([{ wins: 12, losses: 2, conferenceRecord: { wins: 8, losses: 0 } }]);
});

test('basketball has no standings points', async () => {
  const [row] = await readRows('nba', [buildEspnEntry('1', { wins: 3, losses: 1, points: 1 })]);

  expect(row).not.toHaveProperty('points');
});

test('a row with a malformed record is dropped, not read as 0', async () => {
  const rows = await readRows('nba', [
    buildEspnEntry('1', { wins: null, losses: 1 }),
    buildEspnEntry('2', { wins: 3, losses: 1 }),
  ]);

  expect(rows.map((row) => row.team.id)).toEqual(['2']);
});

test('preseason records give no table', async () => {
  expect(await readRows('nba', [buildEspnEntry('1', { wins: 3, losses: 1 })], 1)).toEqual([]);
});

test('season type 1 is the regular season in soccer', async () => {
  expect(await readRows('epl', [buildEspnEntry('1', { wins: 3, losses: 1 })], 1)).toHaveLength(1);
});

describe('when the response stops including the conference', () => {
  const entries = [buildEspnEntry('1', { wins: 16, losses: 5 })];

  test('divisions that are still valid show without it', async () => {
    const body = buildEspnStandings([{ children: [buildEspnTable('Atlantic', entries)] }]);

    const [group] = (await createFeed('nba', body).read()).data.groups;

    expect(group).toMatchObject({ name: 'Atlantic', rows: [{ wins: 16 }] });
    expect(group).not.toHaveProperty('conference');
  });

  test.each([
    ['a table has no name', buildEspnStandings([buildEspnTable(undefined, entries)])],
    ['the season has no groups', { name: 'League', season: { year: 2027 } }],
    ['the body is empty', {}],
  ])('the last good table keeps its age if %s', async (_, body) => {
    const { read, refreshWith } = createFeed('nba', ESPN_NBA_STANDINGS);
    const { data } = await read();

    expect(await refreshWith(body)).toMatchObject({ data, fetchedAt: START_MS });
  });
});

test("a new season without tables replaces the last season's", async () => {
  const { read, refreshWith } = createFeed('nba', ESPN_NBA_STANDINGS);
  await read();

  expect((await refreshWith({ season: { year: 2028 }, children: [] })).data.groups).toEqual([]);
});
