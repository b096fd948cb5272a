import { buildEspnCard, buildEspnGolfEvent, buildEspnRoundLine } from '@test/fixtures/golf';

import { parseScoreboard } from './parseScoreboard';

function parseLines(linescores: unknown[], period = 1) {
  const event = buildEspnGolfEvent({ period, competitors: [buildEspnCard('1', linescores)] });
  return parseScoreboard({ events: [event] })[0]?.cards[0];
}

test('indexes holes by number, whatever the playing order', () => {
  const card = parseLines([
    buildEspnRoundLine(1, '-1', [
      [18, 5, 'E'],
      [1, 3, '-1'],
    ]),
  ]);

  expect(card?.rounds[0]?.holes).toEqual([3, ...Array(16).fill(null), 5]);
});

test('takes the par of a hole from its score type', () => {
  expect(parseLines([buildEspnRoundLine(1, '-2', [[1, 3, '-2']])])?.rounds[0]?.pars[0]).toBe(5);
});

test('takes the par of an "OTHER" score from the round total', () => {
  const card = parseLines([
    buildEspnRoundLine(1, '+5', [
      [1, 4, 'E'],
      [2, 8, 'OTHER'],
    ]),
  ]);

  expect(card?.rounds[0]?.pars[1]).toBe(3);
});

test('a malformed hole score stays unplayed', () => {
  const linescores = [
    { period: 1, value: 'four' },
    { period: 2, value: 4 },
  ];
  const card = parseLines([{ period: 1, value: 8, displayValue: 'E', linescores }]);

  expect(card?.rounds[0]?.holes.slice(0, 2)).toEqual([null, 4]);
});

test('leaves out unplayed rounds and playoff lines', () => {
  const lines = [
    { period: 1, value: 0, displayValue: '-' },
    buildEspnRoundLine(5, '-1', [[18, 3, '-1']]),
    { period: 402 },
  ];

  expect(parseLines(lines)?.rounds).toEqual([]);
});

test('keeps a round total that has no holes', () => {
  expect(parseLines([{ period: 1, value: 75, displayValue: '+5' }])?.rounds).toMatchObject([
    { strokes: 75, isComplete: true },
  ]);
});

test('an entry without a line for the current round has left the field', () => {
  expect(parseLines([{ period: 2, value: 75, displayValue: '+5' }], 3)?.isActive).toBe(false);
});

test('Stableford points are not shown as strokes', () => {
  const card = parseLines([
    buildEspnRoundLine(1, '+7', [
      [1, 2, '-1'],
      [2, 5, '-2'],
    ]),
  ]);

  expect(card?.rounds).toMatchObject([{ toPar: 7, strokes: null, holes: Array(18).fill(null) }]);
});

test('leaves out match play', () => {
  const event = buildEspnGolfEvent({ fields: { competitions: [{}, {}] } });

  expect(parseScoreboard({ events: [event] })).toEqual([]);
});
