import type { TournamentProvider } from '@rafters/functions/feeds/tournament/tournamentProvider';

export function createSeededTournamentProvider(getNowMs: () => number): TournamentProvider {
  return { getNowMs };
}
