import type { FeedKey } from '../feeds/feedKey';
import type { Team } from '../games/game';
import type { GameLeagueId } from '../leagues/leagues';

export interface WinLossRecord {
  wins: number;
  losses: number;
  /** Draws in soccer. */
  ties?: number;
}

/** A mark's meaning differs by league, so it travels with the provider's description. */
export interface Clinch {
  mark: string;
  description?: string;
}

/** The only mark that means the same in every league. */
export const ELIMINATED_MARK = 'e';

/** A team's season so far. */
export interface TeamStanding extends WinLossRecord {
  team: Team;
  /**
   * The provider's position in the conference (in the table, in soccer), with tiebreakers applied.
   * It is not a league-wide seed in the WNBA or in college. Absent before the first game.
   */
  seed?: number;
  overtimeLosses?: number;
  /** Hockey and soccer only. */
  points?: number;
  goalDifference?: number;
  /** Positive for consecutive wins, negative for consecutive losses. */
  streak?: number;
  conferenceRecord?: WinLossRecord;
  divisionRecord?: WinLossRecord;
  clinch?: Clinch;
  /** Soccer: where this position leads, such as "Relegation". It is not a certainty. */
  zone?: string;
  /** World Cup: the team is certain to play in the knockout stage. */
  advanced?: boolean;
}

export interface StandingsRow extends TeamStanding {
  /** Position in the table, from 1. */
  rank: number;
}

export interface GroupLabel {
  id: string;
  /** "Southeastern Conference". */
  name: string;
  /** "SEC". */
  shortName: string;
}

/** A lowest-level table: a division, or a conference, league or group that has no divisions. */
export interface StandingsGroup<Row = StandingsRow> extends GroupLabel {
  /** Present when this group is a division. */
  conference?: GroupLabel;
  rows: Row[];
}

/** `groups` is empty while a league has only preseason records. */
export interface Standings<Row = StandingsRow> {
  /** The ending year in the NBA, NHL and college basketball; otherwise the starting year. */
  season?: number;
  /** "2026-27". */
  seasonLabel?: string;
  groups: StandingsGroup<Row>[];
}

export function getStandingsKey(league: GameLeagueId): FeedKey<Standings> {
  return `standings/${league}`;
}
