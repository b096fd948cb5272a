import type { FeedKey } from '../feeds/feedKey';

export type MarketSession = 'pre' | 'regular' | 'after' | 'closed';

export interface PricePoint {
  /** ISO 8601. */
  t: string;
  price: number;
}

export interface PriceRange {
  low: number;
  high: number;
}

/** The latest trade, where it was outside regular hours. */
export interface ExtendedTrade {
  session: 'pre' | 'after';
  price: number;
  asOf: string;
}

export interface Quote {
  symbol: string;
  name: string;
  /** ISO 4217 code, or "GBp" for pence. */
  currency?: string;
  /** The latest price of regular hours. It stays at the close outside them. */
  price: number;
  /** The time of `price`. */
  asOf: string;
  /** The close of the trading day before that of `price`. */
  previousClose: number;
  changePct: number;
  /** The session at the time of the load. */
  session: MarketSession;
  /** The latest trading day's prices in time order, with extended hours. A fund has none. */
  intraday: PricePoint[];
  /** The regular hours of the day of `intraday`. */
  opensAt: string;
  closesAt: string;
  /** False for a listing abroad, whose hours are not those of the US market. */
  isUsListing: boolean;
  extended?: ExtendedTrade;
  dayRange?: PriceRange;
  yearRange?: PriceRange;
  volume?: number;
}

/** The indexes of the summary. A followed symbol never starts with "^". */
export const MARKET_INDEXES = [
  { symbol: '^GSPC', name: 'S&P 500' },
  { symbol: '^DJI', name: 'Dow' },
  { symbol: '^IXIC', name: 'Nasdaq' },
] as const;

export function getQuoteKey(symbol: string): FeedKey<Quote> {
  return `quote/${symbol}`;
}

export function getChangePct(price: number, basePrice: number): number {
  return ((price - basePrice) / basePrice) * 100;
}

export function getTrend(price: number, basePrice: number): 'rising' | 'falling' | 'unchanged' {
  if (price === basePrice) return 'unchanged';
  return price > basePrice ? 'rising' : 'falling';
}
