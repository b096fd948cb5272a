import type { TeamLeagueId } from '@rafters/domain/leagues/leagues';
import type { Clinch } from '@rafters/domain/standings/standings';

/** Values by the last seed that they apply to, in ascending order. */
type SeedRanges<Value> = [lastSeed: number, value: Value | undefined][];

const PLAYOFF_BERTH = { mark: 'x', description: 'Clinched Playoff Berth' };
const ELIMINATED = { mark: 'e', description: 'Eliminated From Playoffs' };

const CLINCHES: Partial<Record<TeamLeagueId, SeedRanges<Clinch>>> = {
  nba: [
    [1, { mark: 'z', description: 'Clinched Conference' }],
    [6, PLAYOFF_BERTH],
    [10, { mark: 'pb', description: 'Clinched Play-in Berth' }],
    [Infinity, ELIMINATED],
  ],
  wnba: [
    [1, { mark: '*', description: 'Clinched Best League Record' }],
    [8, PLAYOFF_BERTH],
    [Infinity, ELIMINATED],
  ],
  nhl: [
    [1, { mark: 'z', description: 'Clinched Best Record in Conference' }],
    [8, PLAYOFF_BERTH],
    [Infinity, ELIMINATED],
  ],
  nfl: [
    [1, { mark: '*', description: 'Clinched Division and Bye' }],
    [4, { mark: 'z', description: 'Clinched Division' }],
    [7, { mark: 'y', description: 'Clinched Wild Card' }],
    [Infinity, ELIMINATED],
  ],
  mlb: [
    [1, { mark: '*', description: 'Clinched Best League Record' }],
    [3, { mark: 'x', description: 'Clinched Division' }],
    [6, { mark: 'y', description: 'Clinched Wild Card' }],
    [Infinity, ELIMINATED],
  ],
};

const ZONES: Partial<Record<TeamLeagueId, SeedRanges<string>>> = {
  epl: [
    [4, 'Champions League'],
    [5, 'Europa League'],
    [17, undefined],
    [20, 'Relegation'],
  ],
  ucl: [
    [8, 'Round of 16'],
    [16, 'Playoffs, seeded'],
    [24, 'Playoffs, unseeded'],
    [36, 'Eliminated'],
  ],
  mls: [
    [7, 'MLS Cup Playoffs'],
    [9, 'Wild Card'],
  ],
};

function findValue<Value>(ranges: SeedRanges<Value> | undefined, seed: number): Value | undefined {
  return ranges?.find(([lastSeed]) => seed <= lastSeed)?.[1];
}

export function getSeededClinch(league: TeamLeagueId, seed: number): Clinch | undefined {
  return findValue(CLINCHES[league], seed);
}

export function getSeededZone(league: TeamLeagueId, seed: number): string | undefined {
  return findValue(ZONES[league], seed);
}
