import { type Clock, formatTime } from '@rafters/domain/time/formatTime';
import { formatCalendarDate, getCalendarDate } from '@rafters/domain/time/zonedTime';

/** Returns "7:45 AM" for today and "Fri 7:45 AM" otherwise; "Tomorrow" is too wide for a column. */
export function formatTeeTime(teeTimeUtc: string, clock: Clock): string {
  const teeTimeMs = Date.parse(teeTimeUtc);
  const date = getCalendarDate(teeTimeMs, clock.timeZone);
  const time = formatTime(teeTimeMs, clock);
  const isToday = date === getCalendarDate(clock.nowMs, clock.timeZone);
  return isToday ? time : `${formatCalendarDate(date, 'ddd')} ${time}`;
}
