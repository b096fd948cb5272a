import type { GameLeagueId } from '@rafters/domain/leagues/leagues';
import type { Standings, TeamStanding } from '@rafters/domain/standings/standings';

export interface StandingsProvider {
  /** Rows are in no particular order, and teams may lack colours. */
  getStandings: (league: GameLeagueId) => Promise<Standings<TeamStanding>>;
}
