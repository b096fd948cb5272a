import { isMinuteInRange, type TimeRange } from '../account/timeRange';
import type { SlideLayout } from '../slides/layout';
import { MINUTE_MS } from '../time/durations';
import { getMinuteOfDay } from '../time/zonedTime';

/** How long a tap wakes a display during its quiet hours. */
export const WAKE_DURATION_MS = 10 * MINUTE_MS;

const SHIFT_INTERVAL_MS = 3 * MINUTE_MS;
const SHIFT_RADIUS = 5;
const SHIFT_STEP_COUNT = 12;

export function isQuietTime(
  quietHours: TimeRange | null,
  nowMs: number,
  timeZone: string,
  hasFollowedLiveGame: boolean,
): boolean {
  return (
    quietHours !== null &&
    !hasFollowedLiveGame &&
    isMinuteInRange(getMinuteOfDay(nowMs, timeZone), quietHours)
  );
}

/** Moves the frame a few units around a circle, so that its fixed text does not burn in. */
export function shiftLayout(layout: SlideLayout, nowMs: number): SlideLayout {
  const angle =
    ((Math.floor(nowMs / SHIFT_INTERVAL_MS) % SHIFT_STEP_COUNT) / SHIFT_STEP_COUNT) * 2 * Math.PI;
  const x = Math.round(Math.cos(angle) * SHIFT_RADIUS);
  const y = Math.round(Math.sin(angle) * SHIFT_RADIUS);
  const { top, right, bottom, left } = layout.margins;
  return {
    ...layout,
    margins: { top: top + y, right: right - x, bottom: bottom - y, left: left + x },
  };
}

/** Returns where the dim clock sits this minute, as fractions of the free width and height. */
export function getClockPosition(nowMs: number): { x: number; y: number } {
  const minuteCount = Math.floor(nowMs / MINUTE_MS);
  // Periods with no common factor keep the path from retracing itself during one night.
  const getFraction = (periodMinutes: number): number =>
    (1 + Math.sin((minuteCount / periodMinutes) * 2 * Math.PI)) / 2;
  return { x: getFraction(97), y: getFraction(61) };
}
