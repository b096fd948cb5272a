import { HOUR_MS } from '../time/durations';
import { addDays, type CalendarDate, getCalendarDate, getEpochMs } from '../time/zonedTime';
import type { Game } from './game';
import { getStartMs } from './gameOrder';
import { getGameDate } from './gameStatus';

const FINAL_EXPIRY_MINUTE = 11 * 60;
/** A game that is late to start stays on show for this long, even past midnight. */
const LATE_START_MS = 6 * HOUR_MS;
/** A game that starts this soon is tonight's, even if midnight comes first. */
const IMMINENT_START_MS = 4 * HOUR_MS;

/** The owner's day as instants, so that testing a game needs no time zone conversion. */
export interface GameDay {
  timeZone: string;
  date: CalendarDate;
  startMs: number;
  /** Midnight, or later while a game after midnight would be imminent. */
  endMs: number;
  /** Finals that started before this instant have left the rotation. */
  earliestFinalMs: number;
  earliestScheduledMs: number;
}

export function getGameDay(nowMs: number, timeZone: string): GameDay {
  const date = getCalendarDate(nowMs, timeZone);
  const startMs = getEpochMs(date, 0, timeZone);
  const isMorning = nowMs < getEpochMs(date, FINAL_EXPIRY_MINUTE, timeZone);
  return {
    timeZone,
    date,
    startMs,
    endMs: Math.max(getEpochMs(addDays(date, 1), 0, timeZone), nowMs + IMMINENT_START_MS),
    earliestFinalMs: isMorning ? getEpochMs(addDays(date, -1), 0, timeZone) : startMs,
    earliestScheduledMs: Math.min(startMs, nowMs - LATE_START_MS),
  };
}

/** Whether the game is live, is today's, or is a final that stays until 11:00 the next morning. */
export function isCurrentGame(game: Game, day: GameDay): boolean {
  if (game.status === 'live') return true;
  if (game.isTimeTbd) return getGameDate(game, day.timeZone) === day.date;
  const startMs = getStartMs(game);
  if (game.status === 'final') return startMs >= day.earliestFinalMs;
  const earliestMs = game.status === 'scheduled' ? day.earliestScheduledMs : day.startMs;
  return startMs >= earliestMs && startMs < day.endMs;
}

/** Whether the game is scheduled for a day after `day`. */
export function isFutureGame(game: Game, day: GameDay): boolean {
  if (game.status !== 'scheduled') return false;
  return game.isTimeTbd
    ? getGameDate(game, day.timeZone) > day.date
    : getStartMs(game) >= day.endMs;
}
