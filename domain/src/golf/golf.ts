export const HOLE_COUNT = 18;
export const HOLES_PER_NINE = 9;

/** One value per hole, at index `hole number - 1`; null where it is unplayed or unknown. */
export type HoleValues = (number | null)[];

export interface Golfer {
  id: string;
  name: string;
  country?: string;
}

/** `pairs` is stroke play by teams of two. `match` is team match play, such as the Ryder Cup. */
export type GolfFormat = 'stroke' | 'stableford' | 'pairs' | 'match';

export type GolfEventStatus =
  'scheduled' | 'live' | 'suspended' | 'roundComplete' | 'final' | 'canceled';

export interface GolfEventSummary {
  id: string;
  name: string;
  format: GolfFormat;
  status: GolfEventStatus;
  /** The current round. It exceeds `roundCount` in a playoff. */
  round: number;
  roundCount: number;
  /** The start of the first and of the last day, US Eastern. */
  startUtc?: string;
  endUtc?: string;
}

export interface GolfCourse {
  name: string;
  isHost: boolean;
  location?: string;
  par?: number;
  totalYards?: number;
  pars: HoleValues;
  yards: HoleValues;
}

/** `scheduled` and `finished` describe the current round. `out` has left for an unstated reason. */
export type GolfEntryStatus =
  'scheduled' | 'playing' | 'finished' | 'cut' | 'withdrawn' | 'disqualified' | 'out';

/** A round in which at least one hole has been played. */
export interface GolfRoundScore {
  round: number;
  /** Null in Stableford. */
  strokes: number | null;
  /** Points in Stableford. */
  toPar: number | null;
  isComplete: boolean;
}

export interface PlayedHole {
  hole: number;
  par: number | null;
  strokes: number;
}

/** One line of a leaderboard: a golfer, or a pair under its team id. */
export interface GolfEntry {
  id: string;
  golfers: Golfer[];
  /** "1", "T2", "CUT", "WD", "DQ", or "-" without a position. */
  position: string;
  /** Points in Stableford. Null before the first hole. */
  toPar: number | null;
  status: GolfEntryStatus;
  /** The regulation round that `status`, `thru`, `startHole` and `teeTimeUtc` describe. */
  round: number;
  thru: number;
  startHole?: number;
  teeTimeUtc?: string;
  /** Positions gained in this round; negative for positions lost. */
  positionsGained: number;
  rounds: GolfRoundScore[];
  /** Present only for an entry that is or was in a playoff. */
  playoffHoles?: PlayedHole[];
}

export interface GolfCut {
  /** The worst score that makes the cut. */
  toPar: number;
  isProjected: boolean;
}

/** An index into `GolfCup.teams` and `GolfMatch.sides`. */
export type SideIndex = 0 | 1;

export interface CupTeam {
  abbreviation: string;
  points: number | null;
}

export interface GolfMatch {
  id: string;
  /** "Friday Foursomes". */
  session: string;
  status: 'scheduled' | 'live' | 'final';
  sides: [Golfer[], Golfer[]];
  /** The side that leads or has won; null when tied. */
  leader: SideIndex | null;
  /** The leader's margin: "2 Up" or "3 & 2". */
  margin?: string;
  thru: number;
  teeTimeUtc?: string;
  /** The winner of each played hole; null for a halved hole. */
  holeWinners: (SideIndex | null)[];
}

export interface GolfCup {
  teams: [CupTeam, CupTeam];
  /** In playing order. */
  matches: GolfMatch[];
}

export interface GolfEvent extends GolfEventSummary {
  courses: GolfCourse[];
  purse?: string;
  defendingChampion?: string;
  cut?: GolfCut;
  /** In leaderboard order. Empty in match play and before the field is published. */
  entries: GolfEntry[];
  cup?: GolfCup;
}

export interface GolfCardRound extends GolfRoundScore {
  holes: HoleValues;
  pars: HoleValues;
  startHole?: number;
}

/** The hole scores of one entry. A pair's card has the team id, and the team's name in `name`. */
export interface GolfCard extends Golfer {
  /** False once the entry has left the field. */
  isActive: boolean;
  rounds: GolfCardRound[];
  playoffHoles?: PlayedHole[];
}

export interface GolfEventCards extends GolfEventSummary {
  /** In leaderboard order. */
  cards: GolfCard[];
}
