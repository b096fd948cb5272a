import { DAY_MS, HOUR_MS } from '../time/durations';
import {
  addDays,
  type CalendarDate,
  EASTERN_TIME_ZONE,
  getCalendarDate,
  getWeekday,
  getYear,
} from '../time/zonedTime';
import type { Tournament } from './tournament';

/** As `MM-DD`. The field is announced from March 11 to 17, and the final is played by April 8. */
const FIRST_DAY = '03-11';
const LAST_DAY = '04-09';
const FIRST_DAY_OF_NEXT_SEASON = '04-01';
/** From the start of the final until a week after its end. */
const DISPLAY_DURATION_MS = 7 * DAY_MS + 3 * HOUR_MS;

export function isBeforeTournamentWeeks(date: CalendarDate): boolean {
  return date.slice(5) < FIRST_DAY;
}

export function isInTournamentWeeks(date: CalendarDate): boolean {
  return !isBeforeTournamentWeeks(date) && date.slice(5) <= LAST_DAY;
}

/** Returns Selection Sunday. */
export function getAnnouncementDate(year: number): CalendarDate {
  const firstDate = `${year}-${FIRST_DAY}`;
  return addDays(firstDate, (7 - getWeekday(firstDate)) % 7);
}

/** True from the announcement of the field until a week after the final. */
export function isTournamentCurrent({ lastStartUtc }: Tournament, nowMs: number): boolean {
  return lastStartUtc !== undefined && nowMs < Date.parse(lastStartUtc) + DISPLAY_DURATION_MS;
}

/** Returns the year of the current tournament, or else of the next one. */
export function getPickYear(tournament: Tournament, nowMs: number): number {
  if (isTournamentCurrent(tournament, nowMs)) return tournament.year;
  const today = getCalendarDate(nowMs, EASTERN_TIME_ZONE);
  return getYear(today) + (today.slice(5) < FIRST_DAY_OF_NEXT_SEASON ? 0 : 1);
}
