import { buildQuote } from '@test/builders/markets';

import type { Quote } from './quote';
import { getQuoteChart } from './quoteChart';

/** `pricesByTime` is keyed by the US Eastern time of day on the quote's date. */
function getChart(pricesByTime: Record<string, number>, fields?: Partial<Quote>) {
  const intraday = Object.entries(pricesByTime).map(([time, price]) => ({
    t: `2027-01-11T${time}-05:00`,
    price,
  }));
  return getQuoteChart(buildQuote({ intraday, ...fields }), { width: 650, height: 100 });
}

test('a session in progress fills only its share of the width', () => {
  expect(getChart({ '09:30': 201, '12:30': 203 })?.mainLine.map(({ x }) => x)).toEqual([0, 300]);
});

test('the previous close stays inside the chart after a gap up', () => {
  expect(getChart({ '09:30': 210, '16:00': 220 })?.baselineY).toBe(100);
});

test('extended hours are separate lines that join the main line', () => {
  const chart = getChart({ '08:00': 200, '09:30': 201, '16:00': 203, '17:00': 204 });

  expect(chart?.extendedLines).toEqual([
    [expect.anything(), chart?.mainLine[0]],
    [chart?.mainLine[1], expect.anything()],
  ]);
});

test('the pre-market is compared with the latest close', () => {
  const chart = getChart(
    { '05:00': 202, '08:00': 202.5 },
    { price: 203, asOf: '2027-01-08T21:00Z' },
  );

  expect(chart).toMatchObject({ baselinePrice: 203, isRising: false });
});

test('a flat day is drawn in the middle', () => {
  expect(getChart({ '09:30': 200, '16:00': 200 })?.mainLine.map(({ y }) => y)).toEqual([50, 50]);
});

test('a single price has no chart', () => {
  expect(getChart({ '09:30': 201 })).toBeUndefined();
});
