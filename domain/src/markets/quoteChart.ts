import type { Size } from '../slides/layout';
import { HOUR_MS } from '../time/durations';
import type { Quote } from './quote';

const PRE_MARKET_MS = 5.5 * HOUR_MS;
const AFTER_HOURS_MS = 4 * HOUR_MS;
/** Extended hours trade little, so they get this much less width per hour than regular hours. */
const EXTENDED_HOURS_COMPRESSION = 4;
/** The least price range, as a fraction of the baseline, so that a flat day looks flat. */
const MIN_RANGE_RATIO = 0.004;

export interface ChartPoint {
  x: number;
  y: number;
}

export interface QuoteChart {
  /** The close that the day's prices are compared with. */
  baselinePrice: number;
  baselineY: number;
  /** Regular hours, or the pre-market until the market opens. */
  mainLine: ChartPoint[];
  /** Pre-market and after-hours prices, each joined to `mainLine`. */
  extendedLines: ChartPoint[][];
  /** Whether `mainLine` ends at or above the baseline. */
  isRising: boolean;
  /** The start and end of the period of `mainLine`. */
  ticks: { x: number; epochMs: number }[];
}

/** Returns the chart of `quote` in a box of `size`, or undefined with fewer than two prices. */
export function getQuoteChart(quote: Quote, { width, height }: Size): QuoteChart | undefined {
  const trades = quote.intraday.map(({ t, price }) => ({ epochMs: Date.parse(t), price }));
  const [firstTrade, lastTrade] = [trades[0], trades.at(-1)];
  if (!firstTrade || !lastTrade || firstTrade === lastTrade) return undefined;

  const openMs = Date.parse(quote.opensAt);
  const isBeforeOpen = lastTrade.epochMs < openMs;
  const startMs = isBeforeOpen ? openMs - PRE_MARKET_MS : openMs;
  const endMs = isBeforeOpen ? openMs : Date.parse(quote.closesAt);
  // Until the first regular trade of the day, `price` is itself the latest close.
  const baselinePrice = Date.parse(quote.asOf) < startMs ? quote.price : quote.previousClose;

  const compressTime = (epochMs: number): number => {
    const clampedMs = Math.min(Math.max(epochMs, startMs), endMs);
    return clampedMs + (epochMs - clampedMs) / EXTENDED_HOURS_COMPRESSION;
  };
  const axisStart = compressTime(Math.min(firstTrade.epochMs, startMs));
  const axisEnd = compressTime(
    lastTrade.epochMs > endMs ? Math.max(lastTrade.epochMs, endMs + AFTER_HOURS_MS) : endMs,
  );
  const getX = (epochMs: number): number =>
    ((compressTime(epochMs) - axisStart) / (axisEnd - axisStart)) * width;

  const prices = [baselinePrice, ...trades.map(({ price }) => price)];
  const [low, high] = [Math.min(...prices), Math.max(...prices)];
  const range = Math.max(high - low, baselinePrice * MIN_RANGE_RATIO);
  const getY = (price: number): number => (0.5 - (price - (low + high) / 2) / range) * height;

  const points = trades.map(({ epochMs, price }) => ({ x: getX(epochMs), y: getY(price) }));
  const mainStartIndex = trades.filter(({ epochMs }) => epochMs < startMs).length;
  const mainEndIndex = trades.filter(({ epochMs }) => epochMs <= endMs).length;
  return {
    baselinePrice,
    baselineY: getY(baselinePrice),
    mainLine: points.slice(mainStartIndex, mainEndIndex),
    extendedLines: [
      points.slice(0, mainStartIndex + 1),
      points.slice(Math.max(0, mainEndIndex - 1)),
    ].filter((line) => line.length > 1),
    isRising: (isBeforeOpen ? lastTrade.price : quote.price) >= baselinePrice,
    ticks: [startMs, endMs].map((epochMs) => ({ x: getX(epochMs), epochMs })),
  };
}
