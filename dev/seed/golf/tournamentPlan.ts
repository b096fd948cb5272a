import { sumBy } from '@rafters/domain/collections/arrays';
import type { GolfCourse, Golfer, GolfFormat } from '@rafters/domain/golf/golf';

export const ROUND_COUNT = 4;

const PARS = [4, 5, 4, 3, 4, 3, 4, 5, 4, 4, 4, 3, 5, 4, 5, 3, 4, 4];
const YARDS = [
  421, 563, 448, 187, 396, 214, 462, 548, 431, 409, 474, 163, 571, 344, 532, 198, 441, 468,
];

export const SEEDED_COURSE: GolfCourse = {
  name: 'Harbor Point Golf Links',
  isHost: true,
  location: 'Monterey, CA',
  par: sumBy(PARS, (par) => par),
  totalYards: sumBy(YARDS, (yards) => yards),
  pars: PARS,
  yards: YARDS,
};

export interface PlannedExit {
  status: 'withdrawn' | 'disqualified';
  round: number;
  /** Holes played in `round` before the exit. */
  holeCount: number;
}

/** A tournament whose state at any instant follows from these values. */
export interface TournamentPlan {
  /** Also seeds the scores. */
  id: string;
  name: string;
  format: Exclude<GolfFormat, 'match'>;
  golfers: Golfer[];
  /** The first tee time of round 1. */
  startMs: number;
  roundIntervalMs: number;
  /** From the first tee time of a round to its last. */
  teeSpreadMs: number;
  holeDurationMs: number;
  exitsByGolferId?: Record<string, PlannedExit>;
  /** Replaces a golfer's scores in every round: strokes against par, by hole. */
  scoresByGolferId?: Record<string, number[]>;
}
