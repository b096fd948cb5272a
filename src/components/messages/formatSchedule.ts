import type { Message, MessageSchedule } from '@rafters/domain/account/messages';
import { getNextScheduleStart, isScheduleActive } from '@rafters/domain/messages/messageSchedule';
import { type Clock, formatDayAndTime, formatMinuteOfDay } from '@rafters/domain/time/formatTime';

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

/** Says when a scheduled message shows next, or until when it is showing. */
export function formatNextShowing(schedule: MessageSchedule, clock: Clock): string {
  if (isScheduleActive(schedule, clock.nowMs, clock.timeZone))
    return `Showing now, until ${formatMinuteOfDay(schedule.endMinute, clock.clock24h)}`;
  const startMs = getNextScheduleStart(schedule, clock.nowMs, clock.timeZone);
  return startMs === undefined
    ? 'No day chosen'
    : `Next showing: ${formatDayAndTime(startMs, clock)}`;
}

export function formatMessageStatus({ active, schedule }: Message, clock: Clock): string {
  if (!active) return 'Off';
  return schedule ? formatNextShowing(schedule, clock) : 'In the rotation';
}
