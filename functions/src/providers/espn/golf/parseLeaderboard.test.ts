import type { GolfEvent } from '@rafters/domain/golf/golf';
import {
  buildEspnAthlete,
  buildEspnCupEvent,
  buildEspnGolfCompetitor,
  buildEspnGolfEvent,
  buildEspnMatchSide,
  type EspnGolfEventOptions,
} from '@test/fixtures/golf';

import { parseLeaderboard } from './parseLeaderboard';

function parseEvent(options: EspnGolfEventOptions) {
  return parseLeaderboard({ events: [buildEspnGolfEvent(options)] })[0] as GolfEvent;
}

function parseCompetitor(fields: Record<string, unknown>, status?: Record<string, unknown>) {
  return parseEvent({ competitors: [buildEspnGolfCompetitor('1', fields, status)] }).entries[0];
}

function buildExitStatus(shortDetail: string) {
  return { type: { name: 'STATUS_CUT', shortDetail }, position: { displayName: '-' } };
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

describe('event', () => {
  test.each([
    ['scheduled', 'scheduled', 'scheduled'],
    ['inProgress', 'inProgress', 'live'],
    ['inProgress', 'playComplete', 'roundComplete'],
    ['inProgress', 'suspended', 'suspended'],
    ['final', 'final', 'final'],
  ] as const)('%s with a round that is %s is %s', (eventStatus, roundStatus, expectedStatus) => {
    expect(parseEvent({ eventStatus, roundStatus }).status).toBe(expectedStatus);
  });

  test('the primary event comes first', () => {
    const events = [
      buildEspnGolfEvent({ fields: { id: '2', primary: false } }),
      buildEspnGolfEvent(),
    ];

    expect(parseLeaderboard({ events }).map(({ id }) => id)).toEqual(['401', '2']);
  });

  test('entries are in sort order', () => {
    const competitors = [10, 2].map((sortOrder) =>
      buildEspnGolfCompetitor(`${sortOrder}`, { sortOrder }),
    );

    expect(parseEvent({ competitors }).entries.map(({ id }) => id)).toEqual(['2', '10']);
  });

  test('a malformed competitor is dropped and the others stay', () => {
    expect(
      parseEvent({ competitors: [{ id: '9' }, buildEspnGolfCompetitor('1')] }).entries,
    ).toHaveLength(1);
  });

  test('a response without events is rejected', () => {
    expect(() => parseLeaderboard({ code: 500 })).toThrow();
  });

  test('a zero cut count is no cut', () => {
    expect(parseEvent({}).cut).toBeUndefined();
  });

  test('a cut is projected until an entry has missed it', () => {
    const tournament = { cutScore: 1, cutCount: 70 };
    const competitors = [buildEspnGolfCompetitor('1', {}, buildExitStatus('CUT'))];

    expect(parseEvent({ tournament }).cut).toEqual({ toPar: 1, isProjected: true });
    expect(parseEvent({ tournament, competitors }).cut).toEqual({ toPar: 1, isProjected: false });
  });
});

describe('entry', () => {
  test('the total includes the round in progress', () => {
    expect(parseCompetitor({})?.toPar).toBe(-5);
  });

  test('a negative movement is a gain', () => {
    expect(parseCompetitor({ movement: -2 })?.positionsGained).toBe(2);
  });

  test('only a finished round is complete', () => {
    expect(parseCompetitor({})?.rounds.map(({ isComplete }) => isComplete)).toEqual([true, false]);
  });

  test('there is no score before the first hole', () => {
    const entry = parseCompetitor({
      statistics: [{ name: 'scoreToPar', value: 0, displayValue: '-' }],
      linescores: [{ period: 1, value: 0, displayValue: '-' }, { period: 2 }],
    });

    expect(entry).toMatchObject({ toPar: null, rounds: [] });
  });

  test.each([
    ['CUT', 'cut'],
    ['WD', 'withdrawn'],
    ['DQ', 'disqualified'],
    ['MDF', 'out'],
  ])('%s is %s', (position, status) => {
    expect(parseCompetitor({}, buildExitStatus(position))).toMatchObject({ position, status });
  });

  test("a withdrawn golfer's total ignores strokes reported as the score to par", () => {
    const entry = parseCompetitor(
      {
        statistics: [{ name: 'scoreToPar', displayValue: '+75' }],
        linescores: [{ period: 1, value: 75, displayValue: '+5' }],
      },
      buildExitStatus('WD'),
    );

    expect(entry?.toPar).toBe(5);
  });

  test('playoff holes are not a round', () => {
    const playoffLine = {
      period: 5,
      value: 3,
      displayValue: '-1',
      linescores: [{ period: 18, value: 3, scoreType: { displayValue: '-1' } }],
    };

    const entry = parseCompetitor(
      { linescores: [playoffLine, { period: 402 }] },
      { period: 5, playoff: true, thru: 1 },
    );

    expect(entry).toMatchObject({
      rounds: [],
      thru: 18,
      playoffHoles: [{ hole: 18, par: 4, strokes: 3 }],
    });
  });

  test('a filler tee time is dropped', () => {
    expect(parseCompetitor({}, { teeTime: '1900-01-01T10:00Z' })?.teeTimeUtc).toBeUndefined();
  });

  test('Stableford points are not strokes', () => {
    const { entries } = parseEvent({
      tournament: { scoringSystem: { name: 'Modified Stableford' } },
      competitors: [
        buildEspnGolfCompetitor('1', {
          linescores: [{ period: 1, value: 13, displayValue: '+13' }],
        }),
      ],
    });

    expect(entries[0]?.rounds).toMatchObject([{ strokes: null, toPar: 13 }]);
  });

  test('a pair has both golfers of its roster', () => {
    const roster = ['7', '8'].map((id) => ({ athlete: buildEspnAthlete(id) }));

    expect(parseCompetitor({ athlete: undefined, roster })?.golfers).toMatchObject([
      { id: '7' },
      { id: '8' },
    ]);
  });
});

describe('match', () => {
  function parseMatch(...args: Parameters<typeof buildEspnCupEvent>) {
    return parseLeaderboard({ events: [buildEspnCupEvent(...args)] })[0]?.cup?.matches[0];
  }

  test('its sides are in the order of the teams', () => {
    const match = parseMatch([
      buildEspnMatchSide('EUR', '2', []),
      buildEspnMatchSide('USA', '1', []),
    ]);

    expect(match?.sides).toMatchObject([[{ id: '1' }], [{ id: '2' }]]);
  });

  test('a live lead is counted from the holes won', () => {
    const match = parseMatch([
      buildEspnMatchSide('USA', '1', [0, 0, 0]),
      buildEspnMatchSide('EUR', '2', [1, 0, 1]),
    ]);

    expect(match).toMatchObject({ leader: 1, margin: '2 Up', thru: 3, holeWinners: [1, null, 1] });
  });

  test("a result is the winner's score", () => {
    const winner = buildEspnMatchSide('USA', '1', [], { displayValue: '3 & 2', winner: true });

    expect(parseMatch([winner, buildEspnMatchSide('EUR', '2', [])], 'final')).toMatchObject({
      status: 'final',
      leader: 0,
      margin: '3 & 2',
    });
  });
});
