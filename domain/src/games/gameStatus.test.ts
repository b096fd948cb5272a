import { buildGame, buildGameTeam } from '@test/builders/games';

import type { Game } from './game';
import { formatGameStatus, getStatusHeading, getWinningSide } from './gameStatus';

const CLOCK = {
  timeZone: 'America/New_York',
  clock24h: false,
  nowMs: Date.parse('2027-01-11T18:00Z'),
};

function formatStatus(fields: Partial<Game>, clock = CLOCK) {
  return formatGameStatus(buildGame(fields), clock);
}

describe('the start of a scheduled game', () => {
  test('uses the UTC offset in force at each start, across a daylight-saving change', () => {
    const clock = {
      ...CLOCK,
      timeZone: 'America/Los_Angeles',
      nowMs: Date.parse('2027-03-13T17:00Z'),
    };
    expect(formatStatus({ startUtc: '2027-03-13T20:00Z' }, clock)).toBe('12:00 PM');
    expect(formatStatus({ startUtc: '2027-03-14T20:00Z' }, clock)).toBe('Tomorrow 1:00 PM');
  });

  test('follows the 24-hour setting', () => {
    expect(formatStatus({ startUtc: '2027-01-12T00:05Z' }, { ...CLOCK, clock24h: true })).toBe(
      '19:05',
    );
  });

  test.each(['America/Los_Angeles', 'Asia/Tokyo'])(
    'keeps the date of an undecided time in %s',
    (timeZone) => {
      const game = { startUtc: '2027-01-23T05:00Z', isTimeTbd: true };
      expect(formatStatus(game, { ...CLOCK, timeZone })).toBe('Sat, Jan 23 · TBD');
    },
  );

  test('hides the filler time in the heading too', () => {
    const game = buildGame({ startUtc: '2027-01-23T05:00Z', isTimeTbd: true });
    expect(getStatusHeading(game, CLOCK)).toEqual({ caption: 'Sat, Jan 23', headline: 'TBD' });
  });

  test('says that a held-up start is delayed, in words other than the stale-data badge', () => {
    expect(formatStatus({ statusDetail: 'startDelayed' })).toBe('Start delayed');
  });
});

test.each<[string, Partial<Game>]>([
  ['4th · 3:44', { league: 'nfl', period: 4, clock: '3:44' }],
  ['2OT · 39.0', { league: 'nba', period: 6, clock: '39.0' }],
  ['2nd Half · 11:18', { league: 'ncaab', period: 2, clock: '11:18' }],
  ['OT · 0:39', { league: 'nhl', period: 4, clock: '0:39' }],
  ['OT', { league: 'ncaaf', period: 5, clock: '0:00' }],
  ['End of 1st', { league: 'ncaaf', period: 1, statusDetail: 'endOfPeriod' }],
  ['Halftime', { league: 'nba', period: 2, statusDetail: 'halftime' }],
  ['Shootout', { league: 'nhl', period: 5, statusDetail: 'shootout' }],
  ["84'", { league: 'mls', period: 2, clock: "84'" }],
  ["ET · 97'", { league: 'ucl', period: 3, clock: "97'" }],
  [
    'Mid 11th',
    {
      league: 'mlb',
      period: 11,
      baseball: { half: 'middle', balls: 0, strikes: 0, outs: 3, bases: [false, false, false] },
    },
  ],
  ['Play stopped', { league: 'nfl', period: 2, statusDetail: 'stopped', statusText: 'Delayed' }],
  ['Suspended', { league: 'mlb', period: 6, statusDetail: 'other', statusText: 'Suspended' }],
])('a live game reads "%s"', (expected, fields) => {
  expect(formatStatus({ status: 'live', ...fields })).toBe(expected);
});

test.each<[string, Partial<Game>]>([
  ['Final', { league: 'nba', period: 4 }],
  ['Final/2OT', { league: 'nhl', period: 5, statusText: 'Final/2OT' }],
  ['Final/SO', { league: 'nhl', period: 5, statusText: 'Final/SO' }],
  ['Final/10', { league: 'mlb', period: 10 }],
  ['Full time', { league: 'epl', period: 2 }],
  ['Final/Pens', { league: 'ucl', period: 5, statusText: 'FT-Pens' }],
  ['Abandoned', { league: 'mlb', period: 6, statusDetail: 'other', statusText: 'Abandoned' }],
])('a finished game reads "%s"', (expected, fields) => {
  expect(formatStatus({ status: 'final', ...fields })).toBe(expected);
});

describe('getWinningSide', () => {
  const home = buildGameTeam('1', { score: 1 });

  test('names no winner while the game is live', () => {
    expect(getWinningSide(buildGame({ status: 'live', home }))).toBeUndefined();
  });

  test('names no winner of a draw', () => {
    expect(getWinningSide(buildGame({ status: 'final' }))).toBeUndefined();
  });

  test('names no winner of an abandoned game', () => {
    expect(
      getWinningSide(buildGame({ status: 'final', statusDetail: 'other', home })),
    ).toBeUndefined();
  });

  test('names the side that advanced, even when it lost the match', () => {
    const away = buildGameTeam('2', { isWinner: true });
    expect(getWinningSide(buildGame({ status: 'final', home, away }))).toBe('away');
  });
});
