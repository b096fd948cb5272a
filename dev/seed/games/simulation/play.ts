import { sumBy } from '@rafters/domain/collections/arrays';
import type { Game, Side, Team } from '@rafters/domain/games/game';
import type { GameLeagueId } from '@rafters/domain/leagues/leagues';

/** One step of a simulated game: who scored how much, and the state that follows. */
export interface Play extends Pick<
  Game,
  'clock' | 'statusDetail' | 'lastPlay' | 'fieldPosition' | 'baseball'
> {
  period: number;
  side: Side;
  points: number;
  isHit?: boolean;
}

export interface Simulation {
  league: GameLeagueId;
  home: Team;
  away: Team;
  allowsDraw: boolean;
  /** Returns the next value in [0, 1). */
  random: () => number;
}

export function getScore(plays: readonly Play[], side: Side): number {
  return sumBy(plays, (play) => (play.side === side ? play.points : 0));
}

export function isTied(plays: readonly Play[]): boolean {
  return getScore(plays, 'home') === getScore(plays, 'away');
}

export function formatClock(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
}

/** Returns the steps of the break that follows `period`. */
export function createBreak(period: number, periodCount: number): Play[] {
  const isHalftime = period === periodCount / 2;
  const play: Play = {
    period,
    side: 'home',
    points: 0,
    statusDetail: isHalftime ? 'halftime' : 'endOfPeriod',
  };
  return Array.from({ length: isHalftime ? 10 : 3 }, () => play);
}
