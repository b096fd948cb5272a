import { createRange } from '@rafters/domain/collections/arrays';
import { isTradingDay } from '@rafters/domain/markets/marketCalendar';
import { getTradingHours } from '@rafters/domain/markets/marketSession';
import type { PricePoint } from '@rafters/domain/markets/quote';
import { MINUTE_MS } from '@rafters/domain/time/durations';
import {
  addDays,
  type CalendarDate,
  EASTERN_TIME_ZONE,
  getCalendarDate,
} from '@rafters/domain/time/zonedTime';
import { FeedError } from '@rafters/functions/feeds/feedError';
import type {
  MarketsProvider,
  ProviderQuote,
} from '@rafters/functions/feeds/markets/marketsProvider';

import { createRandom } from '../random';
import { SEEDED_LISTINGS, type SeededListing } from './seededListings';

const BAR_MINUTES = 5;

interface Security extends SeededListing {
  symbol: string;
  isIndex: boolean;
}

function roundToCents(price: number): number {
  return Math.round(price * 100) / 100;
}

function getPreviousTradingDay(date: CalendarDate): CalendarDate {
  const previousDate = addDays(date, -1);
  return isTradingDay(previousDate) ? previousDate : getPreviousTradingDay(previousDate);
}

function getClose({ symbol, typicalPrice, isIndex }: Security, date: CalendarDate): number {
  const deviation = createRandom(`close ${symbol} ${date}`)() - 0.5;
  return roundToCents(typicalPrice * (1 + deviation * (isIndex ? 0.015 : 0.04)));
}

/** Returns a price per minute: a random walk, tilted so that it ends regular hours at the close. */
function createTrades(security: Security, date: CalendarDate): PricePoint[] {
  const { preMarketStartMs, openMs, closeMs, afterHoursEndMs } = getTradingHours(date);
  const startMs = security.isIndex ? openMs : preMarketStartMs;
  const endMs = security.isIndex ? closeMs : afterHoursEndMs - MINUTE_MS;
  const previousClose = getClose(security, getPreviousTradingDay(date));
  const random = createRandom(`trades ${security.symbol} ${date}`);
  const stepSize = previousClose * (security.isIndex ? 0.0006 : 0.0015);

  let walkPrice = previousClose;
  const walk = createRange((endMs - startMs) / MINUTE_MS + 1).map((minute) => {
    const epochMs = startMs + minute * MINUTE_MS;
    const isRegular = openMs <= epochMs && epochMs <= closeMs;
    walkPrice += (random() - 0.5) * stepSize * (isRegular ? 1 : 0.3);
    return { epochMs, price: walkPrice };
  });
  const walkClose = walk.find(({ epochMs }) => epochMs === closeMs)?.price ?? previousClose;
  const tilt = getClose(security, date) - walkClose;
  return walk.map(({ epochMs, price }) => {
    const progress = Math.min(Math.max((epochMs - openMs) / (closeMs - openMs), 0), 1);
    return { t: new Date(epochMs).toISOString(), price: roundToCents(price + tilt * progress) };
  });
}

function getLatestTradingDay({ isIndex }: Security, nowMs: number): CalendarDate {
  const today = getCalendarDate(nowMs, EASTERN_TIME_ZONE);
  const { preMarketStartMs, openMs } = getTradingHours(today);
  const hasStarted = isTradingDay(today) && nowMs >= (isIndex ? openMs : preMarketStartMs);
  return hasStarted ? today : getPreviousTradingDay(today);
}

function createQuote(security: Security, nowMs: number): ProviderQuote {
  const date = getLatestTradingDay(security, nowMs);
  const hours = getTradingHours(date);
  const opensAt = new Date(hours.openMs).toISOString();
  const closesAt = new Date(hours.closeMs).toISOString();
  const trades = createTrades(security, date).filter(({ t }) => Date.parse(t) <= nowMs);
  const lastTrade = trades.at(-1);

  // In the pre-market, the regular price is still that of the trading day before.
  const priceDate = nowMs < hours.openMs ? getPreviousTradingDay(date) : date;
  const priceHours = getTradingHours(priceDate);
  const asOfMs = Math.min(Math.floor(nowMs / MINUTE_MS) * MINUTE_MS, priceHours.closeMs);
  const regularPrices = createTrades(security, priceDate)
    .filter(({ t }) => priceHours.openMs <= Date.parse(t) && Date.parse(t) <= asOfMs)
    .map(({ price }) => price);

  return {
    symbol: security.symbol,
    name: security.name,
    currency: 'USD',
    price: regularPrices.at(-1) ?? security.typicalPrice,
    asOf: new Date(asOfMs).toISOString(),
    previousClose: getClose(security, getPreviousTradingDay(priceDate)),
    intraday: trades.filter((trade, index) => index % BAR_MINUTES === 0 || trade === lastTrade),
    opensAt,
    closesAt,
    isUsListing: true,
    extended:
      lastTrade && (lastTrade.t < opensAt || lastTrade.t > closesAt)
        ? {
            session: lastTrade.t < opensAt ? 'pre' : 'after',
            price: lastTrade.price,
            asOf: lastTrade.t,
          }
        : undefined,
    dayRange: { low: Math.min(...regularPrices), high: Math.max(...regularPrices) },
    yearRange: {
      low: roundToCents(security.typicalPrice * 0.714),
      high: roundToCents(security.typicalPrice * 1.087),
    },
    volume: Math.round((regularPrices.length * 3e7) / security.typicalPrice),
  };
}

export function createSeededMarketsProvider(getNowMs: () => number): MarketsProvider {
  return {
    getQuote: (symbol) => {
      const listing = SEEDED_LISTINGS.get(symbol);
      if (!listing)
        return Promise.reject(new FeedError('not-found', `No seeded quote for "${symbol}"`));
      const security = { ...listing, symbol, isIndex: symbol.startsWith('^') };
      return Promise.resolve(createQuote(security, getNowMs()));
    },
  };
}
