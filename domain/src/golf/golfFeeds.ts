import type { FeedKey } from '../feeds/feedKey';
import type {
  GolfCardRound,
  GolfCup,
  GolfCut,
  GolfEntry,
  Golfer,
  GolfEvent,
  GolfEventSummary,
  HoleValues,
} from './golf';

export interface GolfLeaderboard {
  /** The main event comes first. */
  events: GolfEvent[];
}

export interface ScorecardRound extends GolfCardRound {
  courseName?: string;
}

/** The course of a first round that has not started. */
export interface OpeningRound {
  courseName?: string;
  pars: HoleValues;
  yards: HoleValues;
}

export interface StrokePlayScorecard {
  type: 'strokePlay';
  golfer: Golfer;
  event: GolfEventSummary;
  entry: GolfEntry;
  /** Strokes or points behind the best other entry; negative for a sole leader. */
  deficit: number | null;
  cut?: GolfCut;
  rounds: ScorecardRound[];
  /** Present while `rounds` is empty. */
  openingRound?: OpeningRound;
}

export interface MatchPlayScorecard {
  type: 'matchPlay';
  golfer: Golfer;
  event: GolfEventSummary;
  /** Holds only this golfer's matches. */
  cup: GolfCup;
  rounds: [];
}

export type GolfScorecard =
  StrokePlayScorecard | MatchPlayScorecard | { type: 'notEntered'; rounds: [] };

export interface GolferListing extends Golfer {
  /** Present for a golfer in this week's field. */
  appearance?: Pick<GolfEntry, 'position' | 'toPar'> & { eventId: string };
}

export interface GolferDirectory {
  /** This week's fields, then the rest of the tour. Scores do not reorder it under a finger. */
  golfers: GolferListing[];
  /** This week's events; null when the leaderboard is unavailable. */
  events: (GolfEventSummary & { hasField: boolean })[] | null;
}

export const GOLF_LEADERBOARD_KEY: FeedKey<GolfLeaderboard> = 'golf-leaderboard/pga';
export const GOLFERS_KEY: FeedKey<GolferDirectory> = 'golfers/pga';

export function getScorecardKey(golferId: string): FeedKey<GolfScorecard> {
  return `golf-scorecard/${golferId}`;
}
