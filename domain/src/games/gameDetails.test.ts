import { buildGame, buildGameTeam } from '@test/builders/games';

import type { FieldPosition } from './game';
import { formatResult, formatStakes, getScorerLines } from './gameText';
import { getLineScore } from './lineScore';
import { getMatchTimeline } from './matchTimeline';
import { getOddsLines } from './odds';
import { formatSituation, getPossession } from './situation';

describe('field position', () => {
  function buildFootballGame(fields: Partial<FieldPosition>) {
    const fieldPosition = { possessionTeamId: '1', yardLine: 66, down: 2, distance: 7, ...fields };
    return buildGame({ league: 'nfl', status: 'live', fieldPosition });
  }

  test.each<[string, Partial<FieldPosition>]>([
    ['2nd & 7 at T2 34', {}],
    ['2nd & 7 at T1 14', { possessionTeamId: '2', yardLine: 14 }],
    ['2nd & 7 at 50', { yardLine: 50 }],
    ['2nd & Goal at T2 7', { yardLine: 93 }],
  ])('reads "%s"', (expected, fields) => {
    expect(formatSituation(buildFootballGame(fields))).toBe(expected);
  });

  test('puts the line to gain ahead of each side', () => {
    expect(getPossession(buildFootballGame({}))?.firstDownYardLine).toBe(73);
    expect(getPossession(buildFootballGame({ possessionTeamId: '2' }))?.firstDownYardLine).toBe(59);
  });

  test('is absent at halftime', () => {
    expect(getPossession({ ...buildFootballGame({}), statusDetail: 'halftime' })).toBeUndefined();
  });
});

describe('the line score', () => {
  function buildFinal(league: 'nba' | 'nhl' | 'mlb', periodScores: number[], statusText?: string) {
    return buildGame({
      league,
      status: 'final',
      statusText,
      home: buildGameTeam('1', { periodScores }),
    });
  }

  test('sums several overtimes in one column', () => {
    const columns = getLineScore(buildFinal('nba', [20, 20, 20, 20, 7, 9]));
    expect(columns.slice(4, -1)).toMatchObject([{ label: 'OT', home: 16 }]);
  });

  test('gives a shootout its own column', () => {
    const columns = getLineScore(buildFinal('nhl', [1, 0, 0, 0, 1], 'Final/SO'));
    expect(columns.map(({ label }) => label)).toEqual(['1', '2', '3', 'OT', 'SO', 'T']);
  });

  test('keeps the last ten innings', () => {
    const columns = getLineScore(buildFinal('mlb', Array<number>(13).fill(0)));
    expect(columns.map(({ label }) => label).join(' ')).toBe('4 5 6 7 8 9 10 11 12 13 R');
  });
});

describe('a soccer match', () => {
  const match = buildGame({
    league: 'ucl',
    status: 'final',
    period: 5,
    leg: 2,
    home: buildGameTeam('1', { score: 2, aggregateScore: 3, shootoutScore: 2 }),
    away: buildGameTeam('2', { aggregateScore: 3, shootoutScore: 4, isWinner: true }),
    goals: [
      { teamId: '1', scorer: 'B. Saka', minute: "12'" },
      { teamId: '1', scorer: 'B. Saka', minute: "45'+2'", isPenalty: true },
    ],
  });

  test('states the aggregate and the shootout', () => {
    expect(formatStakes(match)).toBe('Aggregate 3–3 · T2 win 4–2 on penalties');
  });

  test("lists a scorer's goals together", () => {
    expect(getScorerLines(match, 'home')).toEqual(["B. Saka 12', 45'+2' (pen)"]);
  });

  test('places a stoppage-time goal at the end of its half', () => {
    expect(getMatchTimeline(match)).toMatchObject({
      minuteCount: 120,
      goals: [{ minute: 12 }, { minute: 45 }],
    });
  });

  test('has no timeline when its goals are unknown', () => {
    expect(getMatchTimeline({ ...match, goals: undefined })).toBeUndefined();
  });
});

test("a result is told from the followed team's side", () => {
  const game = buildGame({
    status: 'final',
    home: buildGameTeam('1', { score: 24 }),
    away: buildGameTeam('2', { score: 27 }),
  });
  expect(formatResult(game, '2')).toBe('Won 27–24 at T1');
  expect(formatResult(game, '1')).toBe('Lost 24–27 vs T2');
});

test('the odds name the favourite and list the away price first', () => {
  const odds = { spread: 3.5, total: 38.5, moneylineHome: 174, moneylineAway: -209 };
  expect(getOddsLines(buildGame({ odds }))[0]).toBe('T2 −3.5 · O/U 38.5 · −209 / +174');
});
