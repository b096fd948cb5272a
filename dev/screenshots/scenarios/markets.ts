import type { FeedDataByKey } from '@rafters/domain/feeds/feedKey';
import { getChangePct, getQuoteKey, type Quote } from '@rafters/domain/markets/quote';
import { MAX_SYMBOL_COUNT } from '@rafters/domain/markets/symbol';

import { createContent } from '../../seed/createContent';
import { SEEDED_LISTINGS } from '../../seed/markets/seededListings';
import type { Scenario } from '../scenario';

const PRE_MARKET = '2027-01-11T13:20Z';
const MARKET_OPEN = '2027-01-11T19:05Z';
const HOLIDAY = '2027-01-18T17:00Z';
const SYMBOLS = [...SEEDED_LISTINGS.keys()];

function createScenario(
  name: string,
  symbols: string[],
  { indexSummary = false, ...options }: Partial<Scenario> & { indexSummary?: boolean } = {},
): Scenario {
  const follows = symbols.map((symbol) => `symbol:${symbol}`);
  return {
    name: `markets-${name}`,
    kind: 'markets',
    content: createContent({ follows, rotation: { indexSummary } }),
    ...options,
  };
}

/** Returns the feed of a quote without intraday prices. */
function createDailyFeed(
  fields: Pick<Quote, 'symbol' | 'name' | 'price' | 'previousClose'> & Partial<Quote>,
): FeedDataByKey {
  const quote: Quote = {
    changePct: getChangePct(fields.price, fields.previousClose),
    asOf: '2027-01-11T21:00Z',
    session: 'after',
    intraday: [],
    opensAt: '2027-01-11T14:30Z',
    closesAt: '2027-01-11T21:00Z',
    isUsListing: true,
    ...fields,
  };
  return { [getQuoteKey(quote.symbol)]: quote };
}

const DAILY_FEEDS = {
  ...createDailyFeed({
    symbol: 'VTSAX',
    name: 'Vanguard Total Stock Mkt Idx Adm',
    price: 179.63,
    previousClose: 179.72,
    yearRange: { low: 141.2, high: 182.18 },
  }),
  ...createDailyFeed({ symbol: 'LUCYW', name: 'Lucyd, Inc', price: 0.0094, previousClose: 0.0094 }),
  ...createDailyFeed({
    symbol: 'NOVO.B.CO',
    name: 'Novo Nordisk A/S',
    currency: 'DKK',
    isUsListing: false,
    price: 324.85,
    previousClose: 318.1,
    yearRange: { low: 266.9, high: 675.2 },
  }),
};

export const marketsScenarios: Scenario[] = [
  createScenario('after-hours', SYMBOLS.slice(0, 3), { indexSummary: true }),
  createScenario('one-symbol', ['AAPL'], { now: MARKET_OPEN }),
  createScenario('one-symbol-with-indexes', ['BRK.A'], { indexSummary: true }),
  createScenario('pre-market', ['TSM', 'AZO'], { now: PRE_MARKET }),
  createScenario('holiday', ['IBM', 'AZO', 'BRK.A', 'F', 'TSM'], { now: HOLIDAY }),
  createScenario('indexes-only', [], { indexSummary: true, now: MARKET_OPEN }),
  createScenario('most-symbols', SYMBOLS.slice(0, MAX_SYMBOL_COUNT), {
    indexSummary: true,
    now: MARKET_OPEN,
    selectSlides: (slides) => slides.slice(0, 2),
  }),
  createScenario('no-charts', ['VTSAX', 'LUCYW', 'NOVO.B.CO'], { feeds: DAILY_FEEDS }),
  createScenario('one-fund', ['VTSAX'], { feeds: DAILY_FEEDS, status: { isDelayed: true } }),
];
