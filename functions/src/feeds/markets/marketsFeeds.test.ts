import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getStaleAt } from '@rafters/domain/feeds/cadence';
import { getQuoteKey } from '@rafters/domain/markets/quote';
import { MINUTE_MS, SECOND_MS } from '@rafters/domain/time/durations';
import { createFakeHttpClient } from '@test/fakes/fakeHttpClient';
import { YAHOO_CHART, YAHOO_FIXTURE_TIME } from '@test/fixtures/markets';

import { createHttpProviders } from '../../providers/providers';
import { createYahooMarketsProvider } from '../../providers/yahoo/yahooMarketsProvider';
import { createLocalFeedCache } from '../localFeedCache';

const KEY = getQuoteKey('AAPL');

function readQuoteFeed(now: string, key = KEY) {
  const markets = createYahooMarketsProvider(createFakeHttpClient(() => YAHOO_CHART));
  return createLocalFeedCache({ markets }, () => Date.parse(now)).readFeed(key);
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

test('computes the change from the previous close', async () => {
  expect((await readQuoteFeed(YAHOO_FIXTURE_TIME)).data.changePct).toBeCloseTo(1.5);
});

test('gives an index its short name', async () => {
  expect((await readQuoteFeed(YAHOO_FIXTURE_TIME, getQuoteKey('^DJI'))).data.name).toBe('Dow');
});

test.each(['quote/aapl', 'quote/..', 'quote/A/B', 'quote/ABCDEFGHIJK'])(
  'refuses the key %s',
  async (key) => {
    await expect(readQuoteFeed(YAHOO_FIXTURE_TIME, key)).rejects.toMatchObject({
      code: 'invalid-key',
    });
  },
);

test.each([
  ['pre', '2027-01-11T09:00Z'],
  ['regular', '2027-01-11T15:00Z'],
  ['after', '2027-01-11T23:00Z'],
])('refreshes every 60 s in the %s session', async (session, now) => {
  expect(await readQuoteFeed(now)).toMatchObject({ cadenceSeconds: 60, data: { session } });
});

describe('while the market is closed', () => {
  const FRIDAY_NIGHT = '2027-01-16T01:00Z';
  const PRE_MARKET_AFTER_HOLIDAY_MS = Date.parse('2027-01-19T09:00Z');

  test('a quote becomes Delayed only a few minutes into the next session', async () => {
    const minutesIntoSession =
      (getStaleAt(await readQuoteFeed(FRIDAY_NIGHT)) - PRE_MARKET_AFTER_HOLIDAY_MS) / MINUTE_MS;

    expect(minutesIntoSession).toBeGreaterThanOrEqual(3);
    expect(minutesIntoSession).toBeLessThan(6);
  });

  test('a quote refreshes by the start of the next session', async () => {
    const { refreshAt } = await readQuoteFeed('2027-01-19T08:40Z');

    expect(refreshAt).toBeLessThanOrEqual(PRE_MARKET_AFTER_HOLIDAY_MS);
  });
});

describe('when the provider answers HTTP 429 with a body that is not JSON', () => {
  const state = { isThrottled: false, requestCount: 0, nowMs: 0 };
  const server = createServer((_request, response) => {
    state.requestCount += 1;
    if (state.isThrottled) response.writeHead(429).end('Edge: Too Many Requests');
    else response.end(JSON.stringify(YAHOO_CHART));
  });

  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => once(server.close(), 'close'));

  function createCache() {
    Object.assign(state, {
      isThrottled: false,
      requestCount: 0,
      nowMs: Date.parse(YAHOO_FIXTURE_TIME),
    });
    const QUOTES_API_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    return createLocalFeedCache(createHttpProviders({ QUOTES_API_URL }), () => state.nowMs);
  }

  test('the last quote stays and is Delayed after 3 minutes', async () => {
    const cache = createCache();
    const { data } = await cache.readFeed(KEY);

    state.isThrottled = true;
    state.nowMs += 3 * MINUTE_MS;
    const snapshot = await cache.readFeed(KEY);

    expect(snapshot.data).toEqual(data);
    expect(getStaleAt(snapshot)).toBe(state.nowMs);
  });

  test('retries back off', async () => {
    const cache = createCache();
    state.isThrottled = true;

    for (let second = 0; second < 60; second += 1) {
      await cache.readFeed(KEY).catch(() => undefined);
      state.nowMs += SECOND_MS;
    }

    // At 0, 2, 6, 14 and 30 s.
    expect(state.requestCount).toBe(5);
  });

  test('a symbol with no cached quote is unavailable, not unknown', async () => {
    const cache = createCache();
    state.isThrottled = true;

    await expect(cache.readFeed(KEY)).rejects.toMatchObject({ code: 'unavailable' });
  });
});
