import path from 'node:path';

import type { GameLeagueId } from '@rafters/domain/leagues/leagues';
import { getConferences, getLeagueWideRows } from '@rafters/domain/standings/rankTeams';
import { hasSeasonStarted } from '@rafters/domain/standings/records';
import { getStandingsKey, type StandingsRow } from '@rafters/domain/standings/standings';
import { createLocalFeedCache } from '@rafters/functions/feeds/localFeedCache';
import { createEspnStandingsProvider } from '@rafters/functions/providers/espn/standings/espnStandingsProvider';

import { createFakeHttpClient } from '../fakes/fakeHttpClient';
import { listSamples, readSample } from './samples';

interface RecordedNode {
  children?: RecordedNode[];
  standings?: { entries?: { team: { id: string } }[] };
}

function getRecordedTeamIds({ children = [], standings }: RecordedNode): string[] {
  return [
    ...(standings?.entries ?? []).map(({ team }) => team.id),
    ...children.flatMap(getRecordedTeamIds),
  ];
}

/** A sample's name starts with its league id and its season. */
async function loadStandings(sampleName: string) {
  const league = sampleName.replace(/-\d{4}.*/, '') as GameLeagueId;
  const http = createFakeHttpClient(() => readSample(`espn/standings/${sampleName}.json`));
  const cache = createLocalFeedCache({ standings: createEspnStandingsProvider(http) }, Date.now);
  return (await cache.readFeed(getStandingsKey(league))).data;
}

async function loadRows(sampleName: string, conferenceName: RegExp) {
  const conferences = getConferences(await loadStandings(sampleName));
  return conferences.find(({ name }) => conferenceName.test(name))?.rows ?? [];
}

function getAbbreviations(rows: StandingsRow[]) {
  return rows.map(({ team }) => team.abbreviation);
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

test.each(listSamples('espn/standings'))('%s has each team exactly once', async (samplePath) => {
  const { groups } = await loadStandings(path.basename(samplePath, '.json'));

  expect(groups.flatMap(({ rows }) => rows.map(({ team }) => team.id)).sort()).toEqual(
    getRecordedTeamIds(readSample(samplePath)).sort(),
  );
});

test.each([
  [
    'nba-2026-final-conferences',
    /West/,
    7,
    'POR',
    { wins: 42, losses: 40, clinch: { mark: 'xp' } },
  ],
  [
    'nba-2026-final-conferences',
    /West/,
    8,
    'PHX',
    { wins: 45, losses: 37, clinch: { mark: 'xp' } },
  ],
  ['nba-2027-january-conferences', /East/, 1, 'BOS', { wins: 26, losses: 8 }],
  ['nba-2027-january-conferences', /East/, 15, 'MIL', { wins: 5, losses: 31 }],
  ['wnba-2026-final', /East/, 1, 'ATL', { wins: 30, losses: 14 }],
  ['wnba-2026-final', /West/, 1, 'MIN', { wins: 33, losses: 11, clinch: { mark: '*' } }],
  ['nhl-2026-final-conferences', /West/, 1, 'COL', { points: 121 }],
  ['nhl-2026-final-conferences', /West/, 4, 'VGK', { clinch: { mark: 'y' } }],
  ['nfl-2025-final-divisions', /National/, 4, 'CAR', { wins: 8, losses: 9 }],
  ['nfl-2025-final-divisions', /National/, 5, 'LAR', { wins: 12, losses: 5 }],
  ['nfl-2025-final-divisions', /National/, 7, 'GB', { wins: 9, losses: 7, ties: 1 }],
  [
    'ncaaf-2024-final',
    /^American/,
    1,
    'ARMY',
    { wins: 12, losses: 2, conferenceRecord: { wins: 8, losses: 0 } },
  ],
  [
    'ncaaf-2024-final',
    /^American/,
    2,
    'TULN',
    { wins: 9, losses: 5, conferenceRecord: { wins: 7, losses: 1 } },
  ],
  ['ncaaf-2024-final', /Independents/, 1, 'ND', { wins: 14, losses: 2 }],
  [
    'ncaab-2026-final',
    /Big Ten/,
    1,
    'MICH',
    { wins: 37, losses: 3, conferenceRecord: { wins: 19, losses: 1 } },
  ],
  ['epl-2026-november', /Premier/, 1, 'ARS', { wins: 9, ties: 1, losses: 1, points: 28 }],
  ['mls-2026-june', /East/, 1, 'NSH', { points: 33 }],
])('%s %s has at rank %i %s', async (sampleName, conferenceName, rank, abbreviation, expected) => {
  const rows = await loadRows(sampleName, conferenceName);

  expect(rows[rank - 1]).toMatchObject({ rank, team: { abbreviation }, ...expected });
});

test('the American League is seeded with its division winners first', async () => {
  const rows = await loadRows('mlb-2026-final-divisions', /American/);

  expect(getAbbreviations(rows.slice(0, 6))).toEqual(['TB', 'CLE', 'HOU', 'NYY', 'BOS', 'CHW']);
});

test('the WNBA is ranked across its conferences', async () => {
  const rows = getLeagueWideRows(await loadStandings('wnba-2026-final'));

  expect(getAbbreviations(rows.slice(0, 8))).toEqual([
    'MIN',
    'GS',
    'LV',
    'ATL',
    'WSH',
    'IND',
    'DAL',
    'NY',
  ]);
});

test("the season is the tables' own when the response already names the next one", async () => {
  expect((await loadStandings('wnba-2026-final')).season).toBe(2026);
});

test('World Cup group A is in rank order', async () => {
  const rows = await loadRows('world-cup-2026-groups-in-progress', /Group A/);

  expect(getAbbreviations(rows)).toEqual(['MEX', 'KOR', 'CZE', 'RSA']);
});

test('32 teams have advanced when the World Cup groups are complete', async () => {
  const { groups } = await loadStandings('world-cup-2026-groups-final-reduced');

  expect(groups.flatMap(({ rows }) => rows.filter((row) => row.advanced))).toHaveLength(32);
});

test('a season without a game has not started', async () => {
  expect(hasSeasonStarted(await loadStandings('nba-2027-no-games'))).toBe(false);
});

test('the 6 MB college response gives a feed under 200 KB', async () => {
  expect(JSON.stringify(await loadStandings('ncaab-2026-final')).length).toBeLessThan(200_000);
});
