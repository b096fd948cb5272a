/** Leagues whose teams play scheduled games, in picker order. */
export const TEAM_LEAGUE_IDS = [
  'nfl',
  'nba',
  'mlb',
  'nhl',
  'wnba',
  'ncaaf',
  'ncaab',
  'epl',
  'ucl',
  'mls',
] as const;
export type TeamLeagueId = (typeof TEAM_LEAGUE_IDS)[number];

/** Leagues whose records are `Game` objects. */
export type GameLeagueId = TeamLeagueId | 'world-cup';

export const LEAGUE_IDS = [...TEAM_LEAGUE_IDS, 'world-cup', 'pga', 'f1'] as const;
export type LeagueId = (typeof LEAGUE_IDS)[number];

export type Sport =
  'basketball' | 'football' | 'baseball' | 'hockey' | 'soccer' | 'golf' | 'racing';

export interface League {
  name: string;
  shortName: string;
  sport: Sport;
  /** Periods in regulation time; rounds in golf; 0 where the sport has none. */
  periodCount: number;
  isCollege: boolean;
}

function defineLeague(name: string, shortName: string, sport: Sport, periodCount: number): League {
  return { name, shortName, sport, periodCount, isCollege: false };
}

export const LEAGUES: Record<LeagueId, League> = {
  nfl: defineLeague('NFL', 'NFL', 'football', 4),
  nba: defineLeague('NBA', 'NBA', 'basketball', 4),
  mlb: defineLeague('MLB', 'MLB', 'baseball', 9),
  nhl: defineLeague('NHL', 'NHL', 'hockey', 3),
  wnba: defineLeague('WNBA', 'WNBA', 'basketball', 4),
  ncaaf: { ...defineLeague('College Football', 'NCAAF', 'football', 4), isCollege: true },
  ncaab: { ...defineLeague('College Basketball', 'NCAAB', 'basketball', 2), isCollege: true },
  epl: defineLeague('Premier League', 'EPL', 'soccer', 2),
  ucl: defineLeague('Champions League', 'UCL', 'soccer', 2),
  mls: defineLeague('MLS', 'MLS', 'soccer', 2),
  'world-cup': defineLeague('World Cup', 'World Cup', 'soccer', 2),
  pga: defineLeague('PGA Tour', 'PGA', 'golf', 4),
  f1: defineLeague('Formula 1', 'F1', 'racing', 0),
};

export function isLeagueId(value: string): value is LeagueId {
  return (LEAGUE_IDS as readonly string[]).includes(value);
}

export function isTeamLeagueId(value: string): value is TeamLeagueId {
  return (TEAM_LEAGUE_IDS as readonly string[]).includes(value);
}
