import type { GameLeagueId } from '@rafters/domain/leagues/leagues';
import { rankTeams } from '@rafters/domain/standings/rankTeams';
import type {
  GroupLabel,
  Standings,
  StandingsGroup,
  TeamStanding,
} from '@rafters/domain/standings/standings';

import { buildTeam } from './games';

export function buildStanding(
  teamId: string,
  wins: number,
  losses: number,
  overrides: Partial<TeamStanding> = {},
): TeamStanding {
  return { team: buildTeam(teamId), wins, losses, ...overrides };
}

function buildLabel(name: string): GroupLabel {
  return { id: name, name, shortName: name };
}

export function buildGroup(
  name: string,
  rows: TeamStanding[],
  conferenceName?: string,
): StandingsGroup<TeamStanding> {
  return {
    ...buildLabel(name),
    conference: conferenceName ? buildLabel(conferenceName) : undefined,
    rows,
  };
}

/** Ranks each group as the feed does. */
export function buildStandings(
  league: GameLeagueId,
  groups: StandingsGroup<TeamStanding>[],
): Standings {
  return { groups: groups.map((group) => ({ ...group, rows: rankTeams(league, group.rows) })) };
}
