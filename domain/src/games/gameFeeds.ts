import type { FeedKey } from '../feeds/feedKey';
import type { TeamLeagueId } from '../leagues/leagues';
import type { Game, Team } from './game';

export interface GameList {
  games: Game[];
}

export interface TeamList {
  teams: Team[];
}

export interface PollEntry {
  rank: number;
  /** Absent when the team was unranked in the previous poll. */
  previousRank?: number;
  team: Team;
  record?: string;
  points?: number;
  firstPlaceVotes?: number;
}

/** The AP Top 25. `ranks` is empty when no poll is published. */
export interface Poll {
  publishedUtc?: string;
  ranks: PollEntry[];
}

export type PollLeagueId = 'ncaaf' | 'ncaab';

export function isPollLeagueId(league: string): league is PollLeagueId {
  return league === 'ncaaf' || league === 'ncaab';
}

export function getScoreboardKey(league: TeamLeagueId): FeedKey<GameList> {
  return `scoreboard/${league}`;
}

export function getScheduleKey(league: TeamLeagueId, teamId: string): FeedKey<GameList> {
  return `schedule/${league}/${teamId}`;
}

export function getTeamsKey(league: TeamLeagueId): FeedKey<TeamList> {
  return `teams/${league}`;
}

export function getRankingsKey(league: PollLeagueId): FeedKey<Poll> {
  return `rankings/${league}`;
}
