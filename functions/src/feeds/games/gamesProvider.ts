import type { Game, Team } from '@rafters/domain/games/game';
import type { Poll, PollLeagueId } from '@rafters/domain/games/gameFeeds';
import type { TeamLeagueId } from '@rafters/domain/leagues/leagues';

export interface GamesProvider {
  /** Returns the games that start on a US Eastern day (`YYYY-MM-DD`) or month (`YYYY-MM`). */
  getGames(league: TeamLeagueId, dayOrMonth: string): Promise<Game[]>;
  /** Returns a team's season in any order. Throws `not-found` for an unknown `teamId`. */
  getSchedule(league: TeamLeagueId, teamId: string): Promise<Game[]>;
  getTeams(league: TeamLeagueId): Promise<Team[]>;
  getPoll(league: PollLeagueId): Promise<Poll>;
}
