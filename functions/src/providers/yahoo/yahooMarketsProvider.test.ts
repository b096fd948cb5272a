import { createFakeHttpClient } from '@test/fakes/fakeHttpClient';
import {
  buildYahooChart,
  getUnixSeconds,
  YAHOO_CHART,
  type YahooChartOptions,
} from '@test/fixtures/markets';

import { HttpError } from '../httpClient';
import { createYahooMarketsProvider } from './yahooMarketsProvider';

const CHART_URL = new URL('http://127.0.0.1/chart');

function loadQuote(options?: YahooChartOptions) {
  return createYahooMarketsProvider(createFakeHttpClient(() => buildYahooChart(options))).getQuote(
    'AAPL',
  );
}

test.each([
  ['BRK.B', 'BRK-B'],
  ['VOD.L', 'VOD.L'],
  ['^GSPC', '%5EGSPC'],
])('requests %s as %s', async (symbol, pathSegment) => {
  const http = createFakeHttpClient(() => YAHOO_CHART);

  await createYahooMarketsProvider(http).getQuote(symbol);

  expect(http.requests[0]?.path).toBe(`/v8/finance/chart/${pathSegment}`);
});

test('reports HTTP 404 as not-found', async () => {
  const http = createFakeHttpClient(() => Promise.reject(new HttpError(404, CHART_URL)));

  await expect(createYahooMarketsProvider(http).getQuote('ZZZZ')).rejects.toMatchObject({
    code: 'not-found',
  });
});

test('reports a listing without a price as not-found', async () => {
  await expect(loadQuote({ meta: { regularMarketPrice: null } })).rejects.toMatchObject({
    code: 'not-found',
  });
});

test('rejects a malformed price', async () => {
  await expect(loadQuote({ meta: { regularMarketPrice: 'n/a' } })).rejects.toThrow();
});

test('uses daily closes for a fund that refuses the intraday range', async () => {
  const dailyChart = buildYahooChart({
    meta: {
      range: '1mo',
      dataGranularity: '1d',
      previousClose: undefined,
      chartPreviousClose: 150,
    },
    closes: { '2027-01-08T14:30Z': 199, '2027-01-11T14:30Z': 203 },
  });
  const http = createFakeHttpClient(({ query }) =>
    query.range === '1d' ? Promise.reject(new HttpError(422, CHART_URL)) : dailyChart,
  );

  expect(await createYahooMarketsProvider(http).getQuote('VTSAX')).toMatchObject({
    previousClose: 199,
    intraday: [],
  });
});

test('skips intervals without a trade', async () => {
  expect((await loadQuote()).intraday.map(({ price }) => price)).toEqual([200.5, 201, 203]);
});

test('has no extended price during regular hours', async () => {
  expect((await loadQuote()).extended).toBeUndefined();
});

test.each([
  ['pre', '2027-01-12T12:00:00.000Z'],
  ['after', '2027-01-11T22:15:00.000Z'],
  ['after', '2027-11-26T18:30:00.000Z'],
])(
  'reports a last trade in the %s session, at %s, as the extended price',
  async (session, asOf) => {
    expect(await loadQuote({ closes: { [asOf]: 205 } })).toMatchObject({
      price: 203,
      extended: { session, price: 205, asOf },
    });
  },
);

test('dates an index that is published after the close at the close', async () => {
  const meta = { regularMarketTime: getUnixSeconds('2027-01-11T22:29Z') };

  expect((await loadQuote({ meta })).asOf).toBe('2027-01-11T21:00:00.000Z');
});

test('gives a listing abroad its own hours, on the day of its trades', async () => {
  const regular = {
    start: getUnixSeconds('2027-01-12T08:00Z'),
    end: getUnixSeconds('2027-01-12T16:30Z'),
  };
  const meta = { exchangeTimezoneName: 'Europe/London', currentTradingPeriod: { regular } };

  expect(await loadQuote({ meta })).toMatchObject({
    isUsListing: false,
    opensAt: '2027-01-11T08:00:00.000Z',
    closesAt: '2027-01-11T16:30:00.000Z',
  });
});
