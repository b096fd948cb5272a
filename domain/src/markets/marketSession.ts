import {
  addDays,
  type CalendarDate,
  EASTERN_TIME_ZONE,
  getCalendarDate,
  getEpochMs,
} from '../time/zonedTime';
import { isEarlyClose, isTradingDay } from './marketCalendar';
import type { MarketSession, Quote } from './quote';

export interface TradingHours {
  preMarketStartMs: number;
  openMs: number;
  closeMs: number;
  afterHoursEndMs: number;
}

export interface MarketStatus {
  session: MarketSession;
  /** When `session` ends. */
  endMs: number;
  /** The hours of the current trading day, or of the next one while the market is closed. */
  hours: TradingHours;
}

export function getTradingHours(date: CalendarDate): TradingHours {
  const getInstant = (hour: number): number => getEpochMs(date, hour * 60, EASTERN_TIME_ZONE);
  const closeHour = isEarlyClose(date) ? 13 : 16;
  return {
    preMarketStartMs: getInstant(4),
    openMs: getInstant(9.5),
    closeMs: getInstant(closeHour),
    afterHoursEndMs: getInstant(closeHour + 4),
  };
}

export function getMarketStatus(nowMs: number): MarketStatus {
  let date = getCalendarDate(nowMs, EASTERN_TIME_ZONE);
  if (nowMs >= getTradingHours(date).afterHoursEndMs) date = addDays(date, 1);
  while (!isTradingDay(date)) date = addDays(date, 1);

  const hours = getTradingHours(date);
  if (nowMs < hours.preMarketStartMs)
    return { session: 'closed', endMs: hours.preMarketStartMs, hours };
  if (nowMs < hours.openMs) return { session: 'pre', endMs: hours.openMs, hours };
  if (nowMs < hours.closeMs) return { session: 'regular', endMs: hours.closeMs, hours };
  return { session: 'after', endMs: hours.afterHoursEndMs, hours };
}

/** A US listing follows the exchange clock, and one abroad follows its own regular hours. */
export function getQuoteSession(
  { isUsListing, opensAt, closesAt }: Pick<Quote, 'isUsListing' | 'opensAt' | 'closesAt'>,
  nowMs: number,
): MarketSession {
  if (isUsListing) return getMarketStatus(nowMs).session;
  return Date.parse(opensAt) <= nowMs && nowMs < Date.parse(closesAt) ? 'regular' : 'closed';
}
