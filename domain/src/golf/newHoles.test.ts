import { buildCardRound, buildFullRound, buildStrokePlayScorecard } from '@test/builders/golf';

import { getNewHoles } from './newHoles';

function buildScorecardAfter(strokes: number[], eventId = 'event-1') {
  return buildStrokePlayScorecard({ rounds: [buildCardRound(strokes)], event: { id: eventId } });
}

const TOTALS_ONLY = buildStrokePlayScorecard({
  entry: { rounds: [{ round: 1, strokes: 2, toPar: -2, isComplete: false }] },
});

test('returns a hole that was added', () => {
  expect(getNewHoles(buildScorecardAfter([4]), buildScorecardAfter([4, 2]))).toEqual([
    { round: 1, hole: 2, par: 4, strokes: 2 },
  ]);
});

test('returns the first hole of a new round', () => {
  const previous = buildStrokePlayScorecard({ rounds: [buildFullRound()] });
  const next = buildStrokePlayScorecard({
    rounds: [buildFullRound(), buildCardRound([3], { round: 2, startHole: 10 })],
  });

  expect(getNewHoles(previous, next)).toEqual([{ round: 2, hole: 10, par: 4, strokes: 3 }]);
});

test('returns a first hole that the leaderboard reported earlier', () => {
  expect(getNewHoles(TOTALS_ONLY, buildScorecardAfter([2]))).toHaveLength(1);
});

test('ignores a corrected score', () => {
  expect(getNewHoles(buildScorecardAfter([4]), buildScorecardAfter([2]))).toEqual([]);
});

test('ignores another event', () => {
  expect(getNewHoles(buildScorecardAfter([4]), buildScorecardAfter([4, 2], 'other'))).toEqual([]);
});

test('ignores holes that arrive together after an outage', () => {
  expect(getNewHoles(TOTALS_ONLY, buildScorecardAfter([2, 4, 4]))).toEqual([]);
});
