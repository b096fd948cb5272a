import { type Clock, formatDayAndTime, formatTime } from '../time/formatTime';
import { formatCalendarDate, getCalendarDate, getDayDifference } from '../time/zonedTime';
import { getMarketStatus } from './marketSession';
import type { MarketSession } from './quote';

export const SESSION_LABELS: Record<MarketSession, string> = {
  pre: 'Pre-market',
  regular: 'Market open',
  after: 'After hours',
  closed: 'Market closed',
};

const LEGAL_SUFFIX_PATTERN =
  /(,?\s(Inc|Incorporated|Corp|Corporation|Company Limited|Limited|Ltd|plc|N\.V|S\.A)\.?)+$/i;

const VOLUME_UNITS = [
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'K' },
];

/** Returns "6,912.40". An amount has four decimals where `price` is under 1. */
export function formatPrice(amount: number, price = amount): string {
  const [whole = '', fraction] = amount.toFixed(price < 1 ? 4 : 2).split('.');
  return `${whole.replace(/\B(?=(\d{3})+$)/g, ',')}.${fraction}`;
}

/** Returns "1.16%" for a change of either sign. */
export function formatChangePct(changePct: number): string {
  return `${Math.abs(changePct).toFixed(2)}%`;
}

/** Returns "8.2M". */
export function formatVolume(volume: number): string {
  const unit = VOLUME_UNITS.find(({ size }) => volume >= size);
  return unit ? `${(volume / unit.size).toFixed(1)}${unit.suffix}` : String(volume);
}

/** Returns "Berkshire Hathaway" for "Berkshire Hathaway Inc.". */
export function formatCompanyName(name: string): string {
  return name.replace(LEGAL_SUFFIX_PATTERN, '');
}

/** Returns "7:41 PM" for today, "Fri 7:59 PM" within the past week, and otherwise "Dec 18". */
export function formatTradeTime(epochMs: number, clock: Clock): string {
  const date = getCalendarDate(epochMs, clock.timeZone);
  const ageDays = getDayDifference(getCalendarDate(clock.nowMs, clock.timeZone), date);
  if (ageDays >= 7) return formatCalendarDate(date, 'MMM D');
  const time = formatTime(epochMs, clock);
  return ageDays === 0 ? time : `${formatCalendarDate(date, 'ddd')} ${time}`;
}

/** Returns "After hours · until 8:00 PM" or "Market closed · opens Mon 9:30 AM". */
export function formatMarketStatus(clock: Clock): string {
  const { session, endMs, hours } = getMarketStatus(clock.nowMs);
  const detail =
    session === 'closed' || session === 'pre'
      ? `opens ${formatDayAndTime(hours.openMs, clock).replace('Tomorrow', 'tomorrow')}`
      : `until ${formatTime(endMs, clock)}`;
  return `${SESSION_LABELS[session]} · ${detail}`;
}
