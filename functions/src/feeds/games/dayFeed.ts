import { groupBy } from '@rafters/domain/collections/arrays';
import type { FeedKey } from '@rafters/domain/feeds/feedKey';
import type { Game } from '@rafters/domain/games/game';
import type { GameList } from '@rafters/domain/games/gameFeeds';
import { compareByStart } from '@rafters/domain/games/gameOrder';
import { LEAGUES, TEAM_LEAGUE_IDS, type TeamLeagueId } from '@rafters/domain/leagues/leagues';
import type { CalendarDate } from '@rafters/domain/time/zonedTime';

import type { FeedDefinition } from '../feedDefinition';
import { getGamesCadence } from './gameCadence';
import { reconcileGames } from './reconcileGames';

/** A capture group that matches any `TeamLeagueId`. */
export const LEAGUE_PATTERN = `(${TEAM_LEAGUE_IDS.join('|')})`;

/** The games that start on the US Eastern `date`, in start order. */
export function getDayKey(league: TeamLeagueId, date: CalendarDate): FeedKey<GameList> {
  return `games/${league}/${date}`;
}

/** Numbers the doubleheaders that the provider did not mark. `games` is one day in start order. */
function numberDoubleheaders(games: Game[]): Game[] {
  const getMatchupId = (game: Game): string => [game.home.id, game.away.id].sort().join(':');
  const playedGames = games.filter(
    (game) => game.status !== 'postponed' && !game.home.isPlaceholder,
  );
  const gamesByMatchupId = groupBy(playedGames, getMatchupId);
  return games.map((game) => {
    const meetings = gamesByMatchupId.get(getMatchupId(game)) ?? [];
    if (game.doubleheaderNumber || meetings.length !== 2 || !meetings.includes(game)) return game;
    return { ...game, doubleheaderNumber: meetings.indexOf(game) + 1 };
  });
}

export const dayFeed: FeedDefinition<GameList> = {
  keyPattern: new RegExp(`^games/${LEAGUE_PATTERN}/(\\d{4}-\\d\\d-\\d\\d)$`),
  isInternal: true,
  load: async ({ params, nowMs, previous, getProvider }) => {
    const [league, date] = params as [TeamLeagueId, CalendarDate];
    const loadedGames = await getProvider('games').getGames(league, date);
    const games = reconcileGames(previous?.games, loadedGames, nowMs).sort(compareByStart);
    return {
      data: { games: LEAGUES[league].sport === 'baseball' ? numberDoubleheaders(games) : games },
      ...getGamesCadence(games, nowMs),
    };
  },
};
