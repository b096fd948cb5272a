import { formatCount } from '../text/formatText';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import { type Clock, formatDay, formatTime } from '../time/formatTime';
import { EASTERN_TIME_ZONE, getCalendarDate } from '../time/zonedTime';
import { getStartMs, type Session, type Weekend } from './weekend';

export const SESSION_STATUS_LABELS = { live: 'Live', final: 'Finished', canceled: 'Canceled' };

/** A filler time must not move the date, so an undecided start keeps the provider's calendar. */
export function formatSessionStart(session: Session, clock: Clock): { day: string; time: string } {
  const startMs = getStartMs(session);
  const date = getCalendarDate(startMs, session.isTimeTbd ? EASTERN_TIME_ZONE : clock.timeZone);
  return {
    day: formatDay(date, clock),
    time: session.isTimeTbd ? 'TBD' : formatTime(startMs, clock),
  };
}

export function formatRound({ round }: Weekend): string | undefined {
  return round === undefined ? undefined : `Round ${round}`;
}

/** Returns "Lap 25" during a race and "62 laps" after it. */
export function formatLap({ lap, status }: Session): string | undefined {
  if (lap === undefined) return undefined;
  return status === 'live' ? `Lap ${lap}` : formatCount(lap, 'lap');
}

export interface CountdownPart {
  count: number;
  unit: string;
}

/** Returns days and hours, or hours and minutes within a day of the start. */
export function getCountdown(session: Session, nowMs: number): CountdownPart[] {
  const remainingMs = Math.ceil((getStartMs(session) - nowMs) / MINUTE_MS) * MINUTE_MS;
  const dayCount = Math.floor(remainingMs / DAY_MS);
  const hourCount = Math.floor((remainingMs % DAY_MS) / HOUR_MS);
  const days = { count: dayCount, unit: dayCount === 1 ? 'day' : 'days' };
  const hours = { count: hourCount, unit: 'hr' };
  const minutes = { count: (remainingMs % HOUR_MS) / MINUTE_MS, unit: 'min' };
  if (dayCount > 0) return [days, hours];
  return hourCount > 0 ? [hours, minutes] : [minutes];
}
