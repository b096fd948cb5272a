import { type GameLeagueId, LEAGUES } from '../leagues/leagues';

/** Whether the league plays in rounds that are days apart, rather than every day. */
export function hasMatchdays(league: GameLeagueId): boolean {
  const { sport } = LEAGUES[league];
  return sport === 'football' || sport === 'soccer';
}
