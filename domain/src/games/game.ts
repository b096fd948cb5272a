import type { GameLeagueId } from '../leagues/leagues';

export interface Team {
  /** The provider's id. Unique only within a league. */
  id: string;
  /** "Detroit Lions". */
  name: string;
  /** "Lions"; the school for college teams. */
  shortName: string;
  abbreviation: string;
  /** `#rrggbb`. */
  color?: string;
  alternateColor?: string;
  logoUrl?: string;
}

export interface GameTeam extends Team {
  /** 0 until the game starts. Excludes a soccer shootout. */
  score: number;
  /** True for a side that is not decided yet; `name` then describes it. */
  isPlaceholder?: boolean;
  /** On a final game. In a knockout tie it marks the side that advanced. */
  isWinner?: boolean;
  record?: string;
  apRank?: number;
  periodScores?: number[];
  shootoutScore?: number;
  aggregateScore?: number;
  hits?: number;
  errors?: number;
}

export type Side = 'home' | 'away';

export type GameStatus = 'scheduled' | 'live' | 'final' | 'postponed';

/**
 * Refines `GameStatus`: `startDelayed` a scheduled game, `canceled` a postponed one, and the rest a
 * live one. `other` can refine any status. `statusText` describes a `stopped` or `other` game.
 */
export type GameStatusDetail =
  'startDelayed' | 'halftime' | 'endOfPeriod' | 'shootout' | 'stopped' | 'canceled' | 'other';

export interface Odds {
  /** The home team's line; negative when it is the favourite. */
  spread?: number;
  total?: number;
  moneylineHome?: number;
  moneylineAway?: number;
  moneylineDraw?: number;
}

/** Yard lines are measured from the home team's goal line, 0 to 100. */
export interface FieldPosition {
  possessionTeamId: string;
  yardLine: number;
  down: number;
  distance: number;
  driveStartYardLine?: number;
}

export interface BaseballSituation {
  half: 'top' | 'middle' | 'bottom' | 'end';
  balls: number;
  strikes: number;
  outs: number;
  /** Whether first, second and third base are occupied. */
  bases: [boolean, boolean, boolean];
}

export interface Goal {
  teamId: string;
  scorer: string;
  /** "45'+2'". */
  minute: string;
  isPenalty?: boolean;
  isOwnGoal?: boolean;
}

export interface Series {
  summary: string;
  homeWins: number;
  awayWins: number;
  isCompleted: boolean;
}

export interface Game {
  id: string;
  league: GameLeagueId;
  /** ISO 8601. With `isTimeTbd`, only its US Eastern date is meaningful. */
  startUtc: string;
  isTimeTbd?: boolean;
  status: GameStatus;
  statusDetail?: GameStatusDetail;
  /** The provider's short status, such as "Final/OT". */
  statusText?: string;
  home: GameTeam;
  away: GameTeam;
  period?: number;
  clock?: string;
  lastPlay?: string;
  channel?: string;
  venue?: string;
  isNeutralSite?: boolean;
  isPostseason?: boolean;
  /** "East 1st Round - Game 7". */
  roundLabel?: string;
  /** The provider's remark outside the postseason, such as "SEC Championship". */
  note?: string;
  /** Week of a football regular season. */
  week?: number;
  series?: Series;
  /** Leg of a two-legged soccer tie. */
  leg?: number;
  /** 1 or 2 when the same teams play twice on one day. */
  doubleheaderNumber?: number;
  /** Present only while `status` is `scheduled`. */
  odds?: Odds;
  fieldPosition?: FieldPosition;
  baseball?: BaseballSituation;
  goals?: Goal[];
}
