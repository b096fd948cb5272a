import type { TournamentProvider } from '../../../feeds/tournament/tournamentProvider';
import type { HttpClient } from '../../httpClient';

export function createEspnTournamentProvider(http: HttpClient): TournamentProvider {
  return { http };
}
