import { z } from 'zod';

const minuteOfDaySchema = z.int().min(0).max(1439);

/**
 * Wall-clock times as minutes after midnight. A range that ends at or before its start ends on the
 * next day.
 */
export const timeRangeSchema = z.object({
  startMinute: minuteOfDaySchema,
  endMinute: minuteOfDaySchema,
});
export type TimeRange = z.infer<typeof timeRangeSchema>;

export function isMinuteInRange(
  minuteOfDay: number,
  { startMinute, endMinute }: TimeRange,
): boolean {
  return startMinute < endMinute
    ? minuteOfDay >= startMinute && minuteOfDay < endMinute
    : minuteOfDay >= startMinute || minuteOfDay < endMinute;
}
