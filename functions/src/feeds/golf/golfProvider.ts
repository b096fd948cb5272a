import type { Golfer, GolfEvent, GolfEventCards } from '@rafters/domain/golf/golf';

export interface GolfProvider {
  /** Returns this week's events with their leaderboards, the main event first. */
  getEvents(): Promise<GolfEvent[]>;
  /** Returns every hole of every entry in this week's stroke-play events. */
  getEventCards(): Promise<GolfEventCards[]>;
  /** Returns the golfers who have played on the tour this season. */
  getTourGolfers(): Promise<Golfer[]>;
}
