import { isDefined } from '@rafters/domain/collections/arrays';
import { CADENCE_SECONDS } from '@rafters/domain/feeds/cadence';
import type { FeedKey } from '@rafters/domain/feeds/feedKey';
import type { Game } from '@rafters/domain/games/game';
import type { GameList } from '@rafters/domain/games/gameFeeds';
import { compareByStart } from '@rafters/domain/games/gameOrder';
import { getGameDate } from '@rafters/domain/games/gameStatus';
import { hasMatchdays } from '@rafters/domain/games/matchdays';
import type { TeamLeagueId } from '@rafters/domain/leagues/leagues';
import { addDays, EASTERN_TIME_ZONE, getCalendarDate } from '@rafters/domain/time/zonedTime';

import { deriveFeed, type FeedDefinition } from '../feedDefinition';
import { addApRanks, readPoll } from './apRanks';
import { getDayKey, LEAGUE_PATTERN } from './dayFeed';

const DAY_OFFSETS = [-1, 0, 1];
/** Spans an international break or the interval between two Champions League matchdays. */
const LOOKAHEAD_DAY_COUNT = 21;
const UPCOMING_DAY_COUNT = 7;

function getUpcomingKey(league: TeamLeagueId): FeedKey<GameList> {
  return `upcoming-games/${league}`;
}

/** One week of games, from the first game day after tomorrow. */
export const upcomingGamesFeed: FeedDefinition<GameList> = {
  keyPattern: new RegExp(`^upcoming-games/${LEAGUE_PATTERN}$`),
  isInternal: true,
  load: async ({ params, nowMs, getProvider }) => {
    const [league] = params as [TeamLeagueId];
    const today = getCalendarDate(nowMs, EASTERN_TIME_ZONE);
    const firstDate = addDays(today, 2);
    const lastDate = addDays(today, LOOKAHEAD_DAY_COUNT);
    const months = [...new Set([firstDate, lastDate].map((date) => date.slice(0, 7)))];
    const monthGames = await Promise.all(
      months.map((month) => getProvider('games').getGames(league, month)),
    );

    const getDate = (game: Game): string => getGameDate(game, EASTERN_TIME_ZONE);
    const games = monthGames
      .flat()
      .filter((game) => getDate(game) >= firstDate && getDate(game) <= lastDate)
      .sort(compareByStart);
    const endDate = addDays(games[0] ? getDate(games[0]) : firstDate, UPCOMING_DAY_COUNT);
    return {
      data: { games: games.filter((game) => getDate(game) < endDate) },
      cadenceSeconds: CADENCE_SECONDS.hourly,
    };
  },
};

/** Keeps the first version of a game that several sources list. */
function mergeGames(games: Game[]): Game[] {
  const gamesById = new Map<string, Game>();
  for (const game of games) {
    const first = gamesById.get(game.id);
    // A postponed game can be played on a later day under the same id.
    if (!first || first.status === 'postponed') gamesById.set(game.id, game);
  }
  return [...gamesById.values()];
}

/** Yesterday to tomorrow, US Eastern, and the coming week in leagues that play in matchdays. */
export const scoreboardFeed: FeedDefinition<GameList> = {
  keyPattern: new RegExp(`^scoreboard/${LEAGUE_PATTERN}$`),
  load: async ({ params, nowMs, readFeed, readOptionalFeed }) => {
    const [league] = params as [TeamLeagueId];
    const today = getCalendarDate(nowMs, EASTERN_TIME_ZONE);
    const [days, upcoming, poll] = await Promise.all([
      Promise.all(DAY_OFFSETS.map((offset) => readFeed(getDayKey(league, addDays(today, offset))))),
      hasMatchdays(league) ? readOptionalFeed(getUpcomingKey(league)) : undefined,
      readPoll(league, readOptionalFeed),
    ]);
    const games = mergeGames(
      [...days, upcoming].filter(isDefined).flatMap(({ data }) => data.games),
    );
    // Only the days set the timing, so a failing poll or lookahead never marks the scores stale.
    return deriveFeed({ games: addApRanks(games, poll) }, days);
  },
};
