import type { MessageSchedule } from '../account/messages';
import { isMinuteInRange } from '../account/timeRange';
import { createRange } from '../collections/arrays';
import {
  addDays,
  getCalendarDate,
  getEpochMs,
  getMinuteOfDay,
  getWeekday,
} from '../time/zonedTime';

export function isScheduleActive(
  schedule: MessageSchedule,
  nowMs: number,
  timeZone: string,
): boolean {
  const minuteOfDay = getMinuteOfDay(nowMs, timeZone);
  if (!isMinuteInRange(minuteOfDay, schedule)) return false;
  // After midnight, a range belongs to the day on which it started.
  const startDate = addDays(
    getCalendarDate(nowMs, timeZone),
    minuteOfDay < schedule.startMinute ? -1 : 0,
  );
  return schedule.weekdays.includes(getWeekday(startDate));
}

/** Returns the first instant after `nowMs` at which the schedule starts. */
export function getNextScheduleStart(
  schedule: MessageSchedule,
  nowMs: number,
  timeZone: string,
): number | undefined {
  const today = getCalendarDate(nowMs, timeZone);
  return createRange(8)
    .map((dayCount) => addDays(today, dayCount))
    .filter((date) => schedule.weekdays.includes(getWeekday(date)))
    .map((date) => getEpochMs(date, schedule.startMinute, timeZone))
    .find((startMs) => startMs > nowMs);
}
