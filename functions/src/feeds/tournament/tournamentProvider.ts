import type { CalendarDate } from '@rafters/domain/time/zonedTime';
import type { TournamentEvent } from '@rafters/domain/tournament/tournament';

/** Dates are US Eastern. Events are in any order. */
export interface TournamentProvider {
  /** Returns every listed game of the tournament of `today`'s year; none before its announcement. */
  getSchedule(today: CalendarDate): Promise<TournamentEvent[]>;
  getDay(date: CalendarDate): Promise<TournamentEvent[]>;
}
