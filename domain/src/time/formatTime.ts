import {
  type CalendarDate,
  formatCalendarDate,
  getCalendarDate,
  getDayDifference,
  getMinuteOfDay,
} from './zonedTime';

export interface ClockSettings {
  timeZone: string;
  clock24h: boolean;
}

/** The owner's clock settings with the current time. */
export interface Clock extends ClockSettings {
  nowMs: number;
}

/** Returns "7:05 PM" or "19:05". */
export function formatMinuteOfDay(minuteOfDay: number, clock24h: boolean): string {
  const hour = Math.floor(minuteOfDay / 60);
  const minutes = String(minuteOfDay % 60).padStart(2, '0');
  if (clock24h) return `${String(hour).padStart(2, '0')}:${minutes}`;
  return `${hour % 12 || 12}:${minutes} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatTime(epochMs: number, { timeZone, clock24h }: ClockSettings): string {
  return formatMinuteOfDay(getMinuteOfDay(epochMs, timeZone), clock24h);
}

/** Returns "Yesterday", "Today", "Tomorrow", "Sat" within the next week, or else "Sat, Mar 13". */
export function formatDay(date: CalendarDate, { nowMs, timeZone }: Clock): string {
  const dayDifference = getDayDifference(date, getCalendarDate(nowMs, timeZone));
  if (dayDifference === -1) return 'Yesterday';
  if (dayDifference === 0) return 'Today';
  if (dayDifference === 1) return 'Tomorrow';
  return formatCalendarDate(date, dayDifference > 1 && dayDifference < 7 ? 'ddd' : 'ddd, MMM D');
}

/** Returns the time alone for today, and otherwise the day with it: "Sat 7:05 PM". */
export function formatDayAndTime(epochMs: number, clock: Clock): string {
  const date = getCalendarDate(epochMs, clock.timeZone);
  const time = formatTime(epochMs, clock);
  const isToday = date === getCalendarDate(clock.nowMs, clock.timeZone);
  return isToday ? time : `${formatDay(date, clock)} ${time}`;
}
