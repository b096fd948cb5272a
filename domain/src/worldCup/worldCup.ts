import type { FeedKey } from '../feeds/feedKey';
import type { Game, Team } from '../games/game';

export const WORLD_CUP_KEY: FeedKey<WorldCup> = 'bracket/world-cup';

export const KNOCKOUT_STAGES = [
  'roundOf32',
  'roundOf16',
  'quarterfinal',
  'semifinal',
  'final',
] as const;
export type KnockoutStage = (typeof KNOCKOUT_STAGES)[number];
export type Stage = 'group' | 'thirdPlace' | KnockoutStage;

export const STAGE_NAMES: Record<Stage, string> = {
  group: 'Group Stage',
  roundOf32: 'Round of 32',
  roundOf16: 'Round of 16',
  quarterfinal: 'Quarterfinals',
  semifinal: 'Semifinals',
  thirdPlace: 'Third Place',
  final: 'Final',
};

export interface WorldCupMatch {
  game: Game;
  stage: Stage;
  /** "Group A". */
  groupName?: string;
  /** Position in its knockout round from the top, where the provider's adapter knows it. */
  slot?: number;
}

/** A side has a `team` once it is decided, and until then at most a `placeholder`. */
export interface KnockoutSide {
  team?: Team;
  /** "Group A 2nd". */
  placeholder?: string;
}

export interface KnockoutSlot {
  /** 1 is the first knockout round. */
  round: number;
  /** From 0. The winner enters slot `slot >> 1` of the next round. */
  slot: number;
  stage: KnockoutStage;
  /** Top side, then bottom side. */
  sides: [KnockoutSide, KnockoutSide];
  game?: Game;
  winnerId?: string;
  /** False while it is unknown which match the winner enters; `slot` is then provisional. */
  isLinked: boolean;
}

/** The latest edition. */
export interface WorldCup {
  year: number;
  /** Every slot of the knockout bracket, by round and slot. */
  games: KnockoutSlot[];
  /** The group matches and the third-place match, in order of play. */
  otherMatches: WorldCupMatch[];
}

const REFERENCE_EDITION_YEAR = 2026;
export const EDITION_INTERVAL_YEARS = 4;

/** Returns the latest World Cup year that is not after `year`. */
export function getEditionYear(year: number): number {
  const editionCount = Math.floor((year - REFERENCE_EDITION_YEAR) / EDITION_INTERVAL_YEARS);
  return REFERENCE_EDITION_YEAR + editionCount * EDITION_INTERVAL_YEARS;
}
