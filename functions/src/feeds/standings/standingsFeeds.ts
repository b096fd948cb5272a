import { CADENCE_SECONDS } from '@rafters/domain/feeds/cadence';
import type { Team } from '@rafters/domain/games/game';
import { getTeamsKey } from '@rafters/domain/games/gameFeeds';
import { type GameLeagueId, TEAM_LEAGUE_IDS } from '@rafters/domain/leagues/leagues';
import { rankTeams } from '@rafters/domain/standings/rankTeams';
import type { Standings, TeamStanding } from '@rafters/domain/standings/standings';

import type { FeedDefinition } from '../feedDefinition';

/** Tables do not disappear in the middle of a season; such a response has lost its conferences. */
function assertPlausible(standings: Standings<TeamStanding>, previous?: Standings): void {
  const isSameSeason = standings.season !== undefined && standings.season === previous?.season;
  if (isSameSeason && previous.groups.length > 0 && standings.groups.length === 0) {
    throw new Error(`Standings of season ${standings.season} no longer have any group`);
  }
}

function addTeamArtwork(standing: TeamStanding, teamsById: Map<string, Team>): TeamStanding {
  const { color, alternateColor, logoUrl } = {
    ...standing.team,
    ...teamsById.get(standing.team.id),
  };
  return { ...standing, team: { ...standing.team, color, alternateColor, logoUrl } };
}

const standingsFeed: FeedDefinition<Standings> = {
  keyPattern: new RegExp(`^standings/(${TEAM_LEAGUE_IDS.join('|')}|world-cup)$`),
  async load({ params, previous, getProvider, readOptionalFeed }) {
    const league = params[0] as GameLeagueId;
    const [standings, teamList] = await Promise.all([
      getProvider('standings').getStandings(league),
      league === 'world-cup' ? undefined : readOptionalFeed(getTeamsKey(league)),
    ]);
    assertPlausible(standings, previous);

    const teamsById = new Map(teamList?.data.teams.map((team) => [team.id, team]));
    const groups = standings.groups.map((group) => ({
      ...group,
      rows: rankTeams(
        league,
        group.rows.map((standing) => addTeamArtwork(standing, teamsById)),
      ),
    }));
    return { data: { ...standings, groups }, cadenceSeconds: CADENCE_SECONDS.hourly };
  },
};

export const standingsFeeds: FeedDefinition[] = [standingsFeed];
