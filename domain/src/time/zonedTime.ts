import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { memoizeByText } from '../collections/memoize';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';

dayjs.extend(utc);

/** Providers list games, draws and market sessions by this zone's calendar. */
export const EASTERN_TIME_ZONE = 'America/New_York';

/** A date without a time zone, as `YYYY-MM-DD`. Values compare correctly as strings. */
export type CalendarDate = string;

/** Every time zone changes its offset on a multiple of this interval. */
const OFFSET_INTERVAL_MS = 15 * MINUTE_MS;
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

// dayjs's timezone plugin is avoided: it calls `formatToParts` with a zone name, which Hermes on
// Apple platforms mislabels for zones written like "GMT+2".
function computeOffsetMs(epochMs: number, timeZone: string): number {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  const fields = formatter.format(epochMs).match(/\d+/g) ?? [];
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = fields.map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute) - epochMs;
}

// `Intl` calls cross into native code on Hermes, and one rotation build converts hundreds of times.
const getIntervalOffsetMs = memoizeByText((cacheKey) => {
  const [timeZone = '', intervalIndex] = cacheKey.split(' ');
  return computeOffsetMs(Number(intervalIndex) * OFFSET_INTERVAL_MS, timeZone);
});

function getOffsetMs(epochMs: number, timeZone: string): number {
  return getIntervalOffsetMs(`${timeZone} ${Math.floor(epochMs / OFFSET_INTERVAL_MS)}`);
}

/** Returns the wall clock in `timeZone`. Use it for fields and formatting, never as an instant. */
export function getWallClock(epochMs: number, timeZone: string): Dayjs {
  return dayjs.utc(epochMs + getOffsetMs(epochMs, timeZone));
}

export function getCalendarDate(epochMs: number, timeZone: string): CalendarDate {
  return new Date(epochMs + getOffsetMs(epochMs, timeZone)).toISOString().slice(0, 10);
}

export function getMinuteOfDay(epochMs: number, timeZone: string): number {
  return Math.floor(((epochMs + getOffsetMs(epochMs, timeZone)) % DAY_MS) / MINUTE_MS);
}

/** Returns the instant at which the wall clock in `timeZone` reads `minuteOfDay` on `date`. */
export function getEpochMs(date: CalendarDate, minuteOfDay: number, timeZone: string): number {
  const wallClockMs = Date.parse(date) + minuteOfDay * MINUTE_MS;
  // The second lookup corrects an estimate that lies across a daylight-saving change.
  const estimateMs = wallClockMs - getOffsetMs(wallClockMs - 12 * HOUR_MS, timeZone);
  return wallClockMs - getOffsetMs(estimateMs, timeZone);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function getDayDifference(date: CalendarDate, baseDate: CalendarDate): number {
  return (Date.parse(date) - Date.parse(baseDate)) / DAY_MS;
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

/** Formats `date` with a dayjs `template` such as `ddd, MMM D`. */
export function formatCalendarDate(date: CalendarDate, template: string): string {
  return dayjs.utc(date).format(template);
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    computeOffsetMs(0, timeZone);
    return true;
  } catch {
    return false;
  }
}
