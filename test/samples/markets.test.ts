import { getQuoteKey } from '@rafters/domain/markets/quote';
import { createLocalFeedCache } from '@rafters/functions/feeds/localFeedCache';
import { createYahooMarketsProvider } from '@rafters/functions/providers/yahoo/yahooMarketsProvider';

import { createFakeHttpClient } from '../fakes/fakeHttpClient';
import { readSample } from './samples';

async function loadQuote(sampleName: string, now = '2026-10-12T15:02Z') {
  const http = createFakeHttpClient(() => readSample(`quotes/chart-${sampleName}.json`));
  const cache = createLocalFeedCache({ markets: createYahooMarketsProvider(http) }, () =>
    Date.parse(now),
  );
  return (await cache.readFeed(getQuoteKey('TEST'))).data;
}

test.each([
  ['aapl-1d-15m-prepost-regular', 341.115, 336.64, 1.33, 30],
  ['aapl-5d-15m-prepost-closed', 337.76, 328.73, 2.75, 65],
  ['aapl-1d-5m-prepost-closed-trimmed', 341.07, 335.92, 1.53, 15],
  ['aapl-1m-holiday-empty', 308.63, 294.38, 4.84, 0],
  ['azo-1d-1m-null-points', 2890.855, 2939.85, -1.67, 84],
  ['gspc-1d-5m-after-close', 7811.54, 7765.36, 0.59, 79],
  ['gspc-1d-1d-premarket', 7765.36, 7801.77, -0.47, 0],
  ['brk-b-15y-1wk', 572.36, 570, 0.41, 0],
  ['vtsax-mutual-fund', 179.63, 179.72, -0.05, 0],
  ['lucyw-1mo-1d-null-currency', 0.0094, 0.01, -6, 0],
  ['tsla-30m-prepost-previous-day', 1156.87, 1137.06, 1.74, 30],
])('%s is at %d from %d', async (sampleName, price, previousClose, changePct, pointCount) => {
  const quote = await loadQuote(sampleName);

  expect(quote).toMatchObject({ price, previousClose, changePct: expect.closeTo(changePct) });
  expect(quote.intraday).toHaveLength(pointCount);
});

test('a morning chart has 22 points before the open', async () => {
  const { intraday, opensAt, session } = await loadQuote('aapl-1d-15m-prepost-regular');

  expect(session).toBe('regular');
  expect(intraday.filter(({ t }) => t < opensAt)).toHaveLength(22);
});

test('a closed market keeps the last after-hours price', async () => {
  expect(await loadQuote('aapl-5d-15m-prepost-closed', '2026-12-19T17:00Z')).toMatchObject({
    session: 'closed',
    extended: { session: 'after', price: 338.625, asOf: new Date(1797641956000).toISOString() },
  });
});

test('an early close ends at 13:00 US Eastern', async () => {
  expect((await loadQuote('aapl-5d-30m-early-close')).closesAt).toBe('2026-11-27T18:00:00.000Z');
});

test('an index has no extended price', async () => {
  expect((await loadQuote('gspc-1d-5m-after-close')).extended).toBeUndefined();
});
