import { buildCardRound } from '@test/builders/golf';

import {
  formatToPar,
  getHoleResult,
  getNextHole,
  getPosition,
  isBetterThanPar,
  sumRoundsToPar,
} from './scoring';

test.each([
  [1, 3, 'albatross'],
  [2, 5, 'albatross'],
  [3, 5, 'eagle'],
  [3, 4, 'birdie'],
  [4, 4, 'par'],
  [5, 4, 'bogey'],
  [6, 4, 'doubleBogey'],
  [10, 4, 'doubleBogey'],
  [8, null, undefined],
])('%i strokes on par %s is %s', (strokes, par, expectedResult) => {
  expect(getHoleResult(strokes, par)).toBe(expectedResult);
});

test('the next hole after a back nine is hole 1', () => {
  expect(getNextHole(buildCardRound(Array(9).fill(4), { startHole: 10 }))).toBe(1);
});

test.each([
  [-3, 'stroke', '−3'],
  [0, 'stroke', 'E'],
  [0, 'stableford', '0'],
  [null, 'stroke', '–'],
] as const)('formats %s in %s as "%s"', (toPar, format, expectedText) => {
  expect(formatToPar(toPar, format)).toBe(expectedText);
});

test('rounds with a gap have no total', () => {
  expect(sumRoundsToPar([buildCardRound([3], { round: 2 })])).toBeNull();
});

test('a positive score is good only in Stableford', () => {
  expect(isBetterThanPar(5, 'stableford')).toBe(true);
  expect(isBetterThanPar(5, 'stroke')).toBe(false);
});

test('equal totals share a position, and the next position skips them', () => {
  const totals = [-5, -3, -3, 0, null];

  expect(totals.map((_, index) => getPosition(totals, index))).toEqual(['1', 'T2', 'T2', '4', '-']);
});
