import { deduplicateBy } from '@rafters/domain/collections/arrays';
import { CADENCE_SECONDS } from '@rafters/domain/feeds/cadence';
import type { Game, GameTeam } from '@rafters/domain/games/game';
import { type GameList, getTeamsKey, type TeamList } from '@rafters/domain/games/gameFeeds';
import { compareByStart } from '@rafters/domain/games/gameOrder';
import type { TeamLeagueId } from '@rafters/domain/leagues/leagues';

import type { FeedDefinition } from '../feedDefinition';
import { addApRanks, readPoll } from './apRanks';
import { LEAGUE_PATTERN } from './dayFeed';

/** More than one of each lets a display that is offline move on to the following game. */
const RESULT_COUNT = 2;
const UPCOMING_GAME_COUNT = 4;

/** A schedule's teams have no colours. */
function addTeamColors(games: Game[], teamList: TeamList | undefined): Game[] {
  const teamsById = new Map(teamList?.teams.map((team) => [team.id, team]));
  const addColors = (team: GameTeam): GameTeam => ({
    ...team,
    color: team.color ?? teamsById.get(team.id)?.color,
    alternateColor: team.alternateColor ?? teamsById.get(team.id)?.alternateColor,
  });
  return games.map((game) => ({ ...game, home: addColors(game.home), away: addColors(game.away) }));
}

/** A team's latest results and next games. Games in progress are read from the scoreboard. */
export const scheduleFeed: FeedDefinition<GameList> = {
  keyPattern: new RegExp(`^schedule/${LEAGUE_PATTERN}/(\\d{1,9})$`),
  load: async ({ params, nowMs, getProvider, readOptionalFeed }) => {
    const [league, teamId] = params as [TeamLeagueId, string];
    const [season, teams, poll] = await Promise.all([
      getProvider('games').getSchedule(league, teamId),
      readOptionalFeed(getTeamsKey(league)),
      readPoll(league, readOptionalFeed),
    ]);
    const seasonGames = deduplicateBy(season, (game) => game.id).sort(compareByStart);
    const results = seasonGames.filter((game) => game.status === 'final');
    const upcomingGames = seasonGames.filter(
      (game) => game.status === 'scheduled' && Date.parse(game.startUtc) > nowMs,
    );
    const games = [...results.slice(-RESULT_COUNT), ...upcomingGames.slice(0, UPCOMING_GAME_COUNT)];
    return {
      data: { games: addApRanks(addTeamColors(games, teams?.data), poll) },
      cadenceSeconds: CADENCE_SECONDS.hourly,
    };
  },
};
