import type { LeagueId } from '@rafters/domain/leagues/leagues';

export const LEAGUE_PATHS: Record<LeagueId, string> = {
  nfl: 'football/nfl',
  nba: 'basketball/nba',
  mlb: 'baseball/mlb',
  nhl: 'hockey/nhl',
  wnba: 'basketball/wnba',
  ncaaf: 'football/college-football',
  ncaab: 'basketball/mens-college-basketball',
  epl: 'soccer/eng.1',
  ucl: 'soccer/uefa.champions',
  mls: 'soccer/usa.1',
  'world-cup': 'soccer/fifa.world',
  pga: 'golf/pga',
  f1: 'racing/f1',
};

/** The provider silently truncates a scoreboard whose `limit` is higher. */
export const MAX_EVENT_LIMIT = 500;

export function getSitePath(league: LeagueId, resource: string): string {
  return `/apis/site/v2/sports/${LEAGUE_PATHS[league]}/${resource}`;
}
