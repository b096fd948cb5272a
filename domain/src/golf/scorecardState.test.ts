import {
  buildCardRound,
  buildFullRound,
  buildStrokePlayScorecard,
  type ScorecardOptions,
} from '@test/builders/golf';

import {
  describeDeficit,
  describeMissedCut,
  getCurrentHole,
  getScorecardState,
  type ScorecardState,
} from './scorecardState';

const STARTED = [buildCardRound([4, 4])];
const LAST_ROUND = [buildFullRound(4)];

test.each<[ScorecardState, ScorecardOptions]>([
  ['beforeStart', { entry: { status: 'scheduled' } }],
  ['playing', { rounds: STARTED }],
  ['suspended', { rounds: STARTED, event: { status: 'suspended' } }],
  ['roundFinished', { rounds: [buildFullRound()], event: { status: 'suspended' } }],
  ['betweenRounds', { rounds: [buildFullRound()], entry: { status: 'scheduled', round: 2 } }],
  ['finished', { rounds: LAST_ROUND, entry: { status: 'finished', round: 4 } }],
  ['playoff', { rounds: LAST_ROUND, entry: { playoffHoles: [] } }],
  ['winner', { rounds: LAST_ROUND, event: { status: 'final' } }],
  ['cut', { event: { status: 'final' }, entry: { status: 'cut' } }],
])('is %s', (expectedState, options) => {
  expect(getScorecardState(buildStrokePlayScorecard(options))).toBe(expectedState);
});

test('is playing as soon as a hole arrives, before the leaderboard says so', () => {
  const scorecard = buildStrokePlayScorecard({ rounds: STARTED, entry: { status: 'scheduled' } });

  expect(getScorecardState(scorecard)).toBe('playing');
});

test('a golfer who has withdrawn has no current hole', () => {
  const scorecard = buildStrokePlayScorecard({ rounds: STARTED, entry: { status: 'withdrawn' } });

  expect(getCurrentHole(scorecard)).toBeUndefined();
});

test("without hole scores, the current hole follows from the leaderboard's count", () => {
  const rounds = [{ round: 1, strokes: 40, toPar: 0, isComplete: false }];
  const scorecard = buildStrokePlayScorecard({ entry: { rounds, startHole: 10, thru: 10 } });

  expect(getCurrentHole(scorecard)).toBe(2);
});

test.each<[string, ScorecardOptions]>([
  ['2 behind the lead', { rivalToPar: -2 }],
  ['Tied for the lead', { rivalToPar: 0 }],
  ['Leads by 3', { rivalToPar: 3 }],
  ['Won by 3', { rivalToPar: 3, event: { status: 'final' } }],
  ['Lost in a playoff', { entry: { position: '2', playoffHoles: [] }, event: { status: 'final' } }],
])('describes the standing as "%s"', (expectedText, options) => {
  expect(describeDeficit(buildStrokePlayScorecard(options))).toBe(expectedText);
});

test('gives the margin of a missed cut', () => {
  const scorecard = buildStrokePlayScorecard({
    entry: { status: 'cut', toPar: -1 },
    event: { cut: { toPar: -2, isProjected: false } },
  });

  expect(describeMissedCut(scorecard)).toBe('Missed the cut by 1 stroke');
});
