import type { Team } from '@rafters/domain/games/game';
import type { TeamLeagueId } from '@rafters/domain/leagues/leagues';

import { COLLEGE_TEAMS } from './collegeTeams';
import { EPL_TEAMS } from './eplTeams';
import { MLB_TEAMS } from './mlbTeams';
import { MLS_TEAMS } from './mlsTeams';
import { NBA_TEAMS } from './nbaTeams';
import { NFL_TEAMS } from './nflTeams';
import { NHL_TEAMS } from './nhlTeams';
import type { TeamGroup } from './teamTable';
import { UCL_TEAMS } from './uclTeams';
import { WNBA_TEAMS } from './wnbaTeams';

export interface SeededTeam {
  team: Team;
  conference: string;
  division?: string;
}

function expandGroups(groups: TeamGroup[]): SeededTeam[] {
  return groups.flatMap(({ conference, division, rows }) =>
    rows.map(([id, abbreviation, name, shortName, color, alternateColor]) => ({
      team: {
        id,
        name,
        shortName,
        abbreviation,
        color: `#${color}`,
        alternateColor: `#${alternateColor}`,
      },
      conference,
      division,
    })),
  );
}

export const SEEDED_TEAMS: Record<TeamLeagueId, SeededTeam[]> = {
  nfl: expandGroups(NFL_TEAMS),
  nba: expandGroups(NBA_TEAMS),
  mlb: expandGroups(MLB_TEAMS),
  nhl: expandGroups(NHL_TEAMS),
  wnba: expandGroups(WNBA_TEAMS),
  ncaaf: expandGroups(COLLEGE_TEAMS),
  ncaab: expandGroups(COLLEGE_TEAMS),
  epl: expandGroups(EPL_TEAMS),
  ucl: expandGroups(UCL_TEAMS),
  mls: expandGroups(MLS_TEAMS),
};

export function getSeededTeams(league: TeamLeagueId): Team[] {
  return SEEDED_TEAMS[league].map(({ team }) => team);
}

export function getSeededTeam(league: TeamLeagueId, abbreviation: string): Team {
  const team = getSeededTeams(league).find((candidate) => candidate.abbreviation === abbreviation);
  if (!team) throw new Error(`League "${league}" has no seeded team "${abbreviation}"`);
  return team;
}
