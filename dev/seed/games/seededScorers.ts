import type { Team } from '@rafters/domain/games/game';

const SCORERS_BY_TEAM_NAME: Partial<Record<string, string[]>> = {
  Arsenal: ['B. Saka', 'M. Ødegaard', 'D. Rice'],
  'Aston Villa': ['O. Watkins', 'J. McGinn'],
  Barcelona: ['L. Yamal', 'Raphinha'],
  Chelsea: ['C. Palmer', 'João Pedro'],
  Liverpool: ['F. Wirtz', 'D. Szoboszlai'],
  'Manchester City': ['E. Haaland', 'P. Foden'],
  'Manchester United': ['B. Fernandes', 'B. Mbeumo'],
  'Real Madrid': ['K. Mbappé', 'J. Bellingham'],
};

const POSITIONS = ['Striker', 'Winger', 'Midfielder'];

/** Returns one of the team's players, or a position for a team without a list of them. */
export function getSeededScorer(team: Team, playIndex: number): string {
  const scorers = SCORERS_BY_TEAM_NAME[team.name] ?? POSITIONS;
  return scorers[playIndex % scorers.length] ?? team.shortName;
}
