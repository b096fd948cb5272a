import { buildGroup, buildStanding, buildStandings } from '@test/builders/standings';
import fc from 'fast-check';

import { TEAM_LEAGUE_IDS } from '../leagues/leagues';
import { getLeagueWideRows, rankTeams } from './rankTeams';
import type { TeamStanding } from './standings';

function getTeamIds(rows: TeamStanding[]) {
  return rows.map((row) => row.team.id);
}

function buildCollegeStanding(
  teamId: string,
  [wins, losses]: [number, number],
  overall: [number, number],
) {
  return buildStanding(teamId, ...overall, { conferenceRecord: { wins, losses } });
}

test('a division leader stays above a wild card with a better record', () => {
  const rows = [
    buildStanding('wild-card', 12, 5, { seed: 5 }),
    buildStanding('leader', 8, 9, { seed: 4 }),
  ];

  expect(getTeamIds(rankTeams('nfl', rows))).toEqual(['leader', 'wild-card']);
});

test('the record decides while a team has no seed', () => {
  const rows = [
    buildStanding('loser', 0, 1, { seed: 1 }),
    buildStanding('idle', 0, 0),
    buildStanding('winner', 1, 0, { seed: 2 }),
  ];

  expect(getTeamIds(rankTeams('nba', rows))).toEqual(['winner', 'idle', 'loser']);
});

test('college teams rank by conference percentage before overall record', () => {
  const rows = [
    buildCollegeStanding('overall', [6, 2], [11, 2]),
    buildCollegeStanding('conference', [7, 1], [9, 5]),
  ];

  expect(getTeamIds(rankTeams('ncaaf', rows))).toEqual(['conference', 'overall']);
});

test("the overall record breaks a college tie, whatever the provider's seeds", () => {
  const rows = [
    { ...buildCollegeStanding('worse', [6, 2], [10, 3]), seed: 3 },
    { ...buildCollegeStanding('better', [6, 2], [11, 2]), seed: 4 },
  ];

  expect(getTeamIds(rankTeams('ncaaf', rows))).toEqual(['better', 'worse']);
});

test('a team with no conference game is between the unbeaten and the winless', () => {
  const rows = [
    buildCollegeStanding('winless', [0, 1], [3, 1]),
    buildCollegeStanding('idle', [0, 0], [1, 3]),
    buildCollegeStanding('unbeaten', [1, 0], [1, 3]),
  ];

  expect(getTeamIds(rankTeams('ncaaf', rows))).toEqual(['unbeaten', 'idle', 'winless']);
});

test('college teams rank by seed when the conference records are missing', () => {
  const rows = [
    buildStanding('second', 11, 2, { seed: 2 }),
    buildStanding('first', 9, 5, { seed: 1 }),
  ];

  expect(getTeamIds(rankTeams('ncaaf', rows))).toEqual(['first', 'second']);
});

test('a league-wide table ranks by record across conferences', () => {
  const standings = buildStandings('wnba', [
    buildGroup('East', [buildStanding('east-1', 30, 14, { seed: 1 })]),
    buildGroup('West', [
      buildStanding('west-1', 33, 11, { seed: 1 }),
      buildStanding('west-2', 32, 12, { seed: 2 }),
    ]),
  ]);

  expect(getTeamIds(getLeagueWideRows(standings))).toEqual(['west-1', 'west-2', 'east-1']);
});

test('the order does not depend on the order of the response', () => {
  const count = fc.nat(3);
  const fields = fc.record(
    {
      wins: count,
      losses: count,
      seed: fc.integer({ min: 1, max: 4 }),
      points: count,
      conferenceRecord: fc.record({ wins: count, losses: count }),
    },
    { requiredKeys: ['wins', 'losses'] },
  );
  const rowsWithShuffle = fc
    .array(fields, { maxLength: 12 })
    .map((list) => list.map((overrides, index) => buildStanding(String(index), 0, 0, overrides)))
    .chain((rows) =>
      fc.tuple(fc.constant(rows), fc.shuffledSubarray(rows, { minLength: rows.length })),
    );

  fc.assert(
    fc.property(
      fc.constantFrom(...TEAM_LEAGUE_IDS),
      rowsWithShuffle,
      (league, [rows, shuffledRows]) => {
        expect(rankTeams(league, shuffledRows)).toEqual(rankTeams(league, rows));
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
