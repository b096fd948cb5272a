import { getTradingHours } from '@rafters/domain/markets/marketSession';
import type { ExtendedTrade, PriceRange } from '@rafters/domain/markets/quote';
import { SECOND_MS } from '@rafters/domain/time/durations';
import {
  EASTERN_TIME_ZONE,
  getCalendarDate,
  isValidTimeZone,
} from '@rafters/domain/time/zonedTime';
import { z } from 'zod';

import { FeedError } from '../../feeds/feedError';
import type { ProviderQuote } from '../../feeds/markets/marketsProvider';
import { lenient } from '../parseRecords';

const MAX_UNIX_SECONDS = 2 ** 32;
/** The closes are 32-bit floats: 341.115 arrives as 341.114990234375. */
const CLOSE_PRECISION = 7;

const priceSchema = z.number().positive();
const nameSchema = lenient(z.string().trim().min(1));
const epochMsSchema = z
  .int()
  .positive()
  .max(MAX_UNIX_SECONDS)
  .transform((seconds) => seconds * SECOND_MS);

const resultSchema = z.object({
  meta: z.object({
    regularMarketPrice: priceSchema.nullish(),
    regularMarketTime: epochMsSchema.nullish(),
    previousClose: lenient(priceSchema),
    chartPreviousClose: lenient(priceSchema),
    range: lenient(z.string()),
    dataGranularity: lenient(z.string()),
    longName: nameSchema,
    shortName: nameSchema,
    currency: nameSchema,
    exchangeTimezoneName: z.string().refine(isValidTimeZone).catch(EASTERN_TIME_ZONE),
    hasPrePostMarketData: z.boolean().catch(true),
    currentTradingPeriod: lenient(
      z.object({ regular: z.object({ start: epochMsSchema, end: epochMsSchema }) }),
    ),
    regularMarketDayLow: lenient(priceSchema),
    regularMarketDayHigh: lenient(priceSchema),
    fiftyTwoWeekLow: lenient(priceSchema),
    fiftyTwoWeekHigh: lenient(priceSchema),
    regularMarketVolume: lenient(z.number().positive()),
  }),
  timestamp: z.array(lenient(epochMsSchema)).catch([]),
  indicators: lenient(
    z.object({ quote: z.array(z.object({ close: z.array(lenient(priceSchema)).catch([]) })) }),
  ),
});
type ChartResult = z.infer<typeof resultSchema>;
type ChartMeta = ChartResult['meta'];

const responseSchema = z.object({
  chart: z.object({ result: z.tuple([resultSchema], z.unknown()) }),
});

interface Bar {
  epochMs: number;
  price: number;
}

interface RegularHours {
  openMs: number;
  closeMs: number;
}

function formatInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/** An interval without a trade has a null close. */
function getBars({ timestamp, indicators }: ChartResult): Bar[] {
  return timestamp
    .flatMap((epochMs, index) => {
      const close = indicators?.quote[0]?.close[index];
      return epochMs && close
        ? [{ epochMs, price: Number(close.toPrecision(CLOSE_PRECISION)) }]
        : [];
    })
    .sort((first, second) => first.epochMs - second.epochMs);
}

function hasIntradayBars({ dataGranularity = '5m' }: ChartMeta): boolean {
  return /^\d+[mh]$/.test(dataGranularity);
}

/** `chartPreviousClose` precedes the whole range, so it applies only to a range of one day. */
function getPreviousClose(meta: ChartMeta, bars: Bar[]): number | undefined {
  if (meta.previousClose) return meta.previousClose;
  if (meta.range === '1d') return meta.chartPreviousClose;
  return hasIntradayBars(meta) ? undefined : (bars.at(-2)?.price ?? meta.chartPreviousClose);
}

/** Returns the regular hours of the day of `lastTradeMs`. */
function getRegularHours(meta: ChartMeta, lastTradeMs: number): RegularHours {
  const period = meta.currentTradingPeriod?.regular;
  if (meta.exchangeTimezoneName === EASTERN_TIME_ZONE || !period) {
    return getTradingHours(getCalendarDate(lastTradeMs, EASTERN_TIME_ZONE));
  }
  // Before an exchange opens, the period is already today's while the trades are an earlier day's.
  const getDayStartMs = (epochMs: number): number =>
    Date.parse(getCalendarDate(epochMs, meta.exchangeTimezoneName));
  const offsetMs = getDayStartMs(lastTradeMs) - getDayStartMs(period.start);
  return { openMs: period.start + offsetMs, closeMs: period.end + offsetMs };
}

function getLatestDayBars(bars: Bar[], timeZone: string): Bar[] {
  const lastDate = getCalendarDate(bars.at(-1)?.epochMs ?? 0, timeZone);
  return bars.filter(({ epochMs }) => getCalendarDate(epochMs, timeZone) === lastDate);
}

function getExtendedTrade(
  lastBar: Bar | undefined,
  { openMs, closeMs }: RegularHours,
): ExtendedTrade | undefined {
  if (!lastBar || (openMs <= lastBar.epochMs && lastBar.epochMs <= closeMs)) return undefined;
  const session = lastBar.epochMs < openMs ? 'pre' : 'after';
  return { session, price: lastBar.price, asOf: formatInstant(lastBar.epochMs) };
}

function createPriceRange(low?: number, high?: number): PriceRange | undefined {
  return low && high && low <= high ? { low, high } : undefined;
}

export function parseChart(body: unknown, symbol: string): ProviderQuote {
  const [result] = responseSchema.parse(body).chart.result;
  const { meta } = result;
  const { regularMarketPrice: price, regularMarketTime: priceMs } = meta;
  if (!price || !priceMs) throw new FeedError('not-found', `Symbol "${symbol}" has no price`);

  const bars = getBars(result);
  const previousClose = getPreviousClose(meta, bars);
  if (!previousClose) throw new Error(`Symbol "${symbol}" has no previous close`);

  const dayBars = hasIntradayBars(meta) ? getLatestDayBars(bars, meta.exchangeTimezoneName) : [];
  const lastBar = dayBars.at(-1);
  const hours = getRegularHours(meta, lastBar?.epochMs ?? priceMs);
  return {
    symbol,
    name: meta.longName ?? meta.shortName ?? symbol,
    currency: meta.currency,
    price,
    // An index or a fund is stamped with the time of publication, which can follow the close.
    asOf: formatInstant(Math.min(priceMs, getRegularHours(meta, priceMs).closeMs)),
    previousClose,
    intraday: dayBars.map((bar) => ({ t: formatInstant(bar.epochMs), price: bar.price })),
    opensAt: formatInstant(hours.openMs),
    closesAt: formatInstant(hours.closeMs),
    isUsListing: meta.exchangeTimezoneName === EASTERN_TIME_ZONE,
    extended: meta.hasPrePostMarketData ? getExtendedTrade(lastBar, hours) : undefined,
    dayRange: createPriceRange(meta.regularMarketDayLow, meta.regularMarketDayHigh),
    yearRange: createPriceRange(meta.fiftyTwoWeekLow, meta.fiftyTwoWeekHigh),
    volume: meta.regularMarketVolume,
  };
}
