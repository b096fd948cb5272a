import type { FeedKey } from '../feeds/feedKey';
import type { Game, Team } from '../games/game';
import type { CalendarDate } from '../time/zonedTime';

/** A game as the provider lists it, before it has a slot. */
export interface TournamentEvent {
  /** "East". Absent from the Final Four on. */
  region?: string;
  /** A value of `ROUNDS`. */
  round: number;
  game: Game;
  homeSeed?: number;
  awaySeed?: number;
}

export interface TournamentTeam extends Team {
  seed?: number;
  region?: string;
}

/** The ids of the top and the bottom team; null while a side is undecided. */
export type SlotTeamIds = [string | null, string | null];

/** A position in the bracket. It exists whether or not the provider lists its game. */
export interface TournamentSlot {
  region?: string;
  round: number;
  /** From 0 at the top of its region and round. The winner enters slot `slot >> 1`. */
  slot: number;
  /** Includes winners that the provider has not yet entered in `game`. */
  teamIds: SlotTeamIds;
  game?: Game;
  /** The US Eastern date of a slot without `game`, when every candidate game has that date. */
  date?: CalendarDate;
  winnerId?: string;
}

export interface Tournament {
  year: number;
  /** In alphabetical order. */
  regions: string[];
  /** The two regions that meet in each semifinal slot. Absent until a semifinal has both teams. */
  semifinalRegions?: string[][];
  /** Empty until the field is announced. */
  teams: TournamentTeam[];
  /** Ordered by round, region and slot. */
  games: TournamentSlot[];
  /** ISO 8601: the start of the last listed game. */
  lastStartUtc?: string;
}

export const TOURNAMENT_KEY: FeedKey<Tournament> = 'bracket/ncaab';
