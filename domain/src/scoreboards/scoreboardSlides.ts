import { getFollowedLeagues } from '../account/follows';
import { splitEvenly } from '../collections/arrays';
import { getFeedData } from '../feeds/feedKey';
import type { Game } from '../games/game';
import { type GameDay, getGameDay, isCurrentGame } from '../games/gameDay';
import { getScoreboardKey } from '../games/gameFeeds';
import { getStartMs } from '../games/gameOrder';
import { formatGameContext } from '../games/gameText';
import { applyOddsSetting } from '../games/odds';
import { isTeamLeagueId, LEAGUES, type TeamLeagueId } from '../leagues/leagues';
import {
  type FeedKeyContext,
  getPageFields,
  type SlideBase,
  type SlideContext,
  type SlideSource,
} from '../slides/slideSource';
import { formatPageLabel, joinDetails } from '../text/formatText';
import { selectScoreboardGames } from './scoreboardGames';
import { getPageSize } from './scoreboardGrid';

export interface ScoreboardSlide extends SlideBase<'scoreboards'> {
  games: Game[];
}

function getLeagues({ content }: FeedKeyContext): TeamLeagueId[] {
  return getFollowedLeagues(content.follows).filter(isTeamLeagueId);
}

/** Names what the games have in common: their week, or when they are played. */
function describeGames(games: Game[], day: GameDay): string {
  const week = games[0]?.week;
  if (week !== undefined && games.every((game) => game.week === week)) return `Week ${week}`;
  const currentGameCount = games.filter((game) => isCurrentGame(game, day)).length;
  if (currentGameCount === 0) return 'Coming up';
  if (currentGameCount < games.length) return 'Results and next games';
  const isEarlierFinal = (game: Game): boolean =>
    game.status === 'final' && getStartMs(game) < day.startMs;
  if (games.every(isEarlierFinal)) return 'Yesterday';
  return games.some(isEarlierFinal) ? 'Yesterday and today' : 'Today';
}

function buildLeagueSlides(
  league: TeamLeagueId,
  day: GameDay,
  context: SlideContext,
): ScoreboardSlide[] {
  const feedKey = getScoreboardKey(league);
  const gameList = getFeedData(context.feeds, feedKey);
  if (!gameList) return [];
  const games = selectScoreboardGames(gameList, day).map((game) =>
    applyOddsSetting(game, context.content.rotation.hideOdds),
  );
  const description = describeGames(games, day);
  const pages = splitEvenly(games, getPageSize(context.layout, games.length));
  // A single game fills the screen as a followed team's does, and takes the same heading.
  const onlyGame = games.length === 1 ? games[0] : undefined;

  return pages.map((pageGames, index) => ({
    ...getPageFields(`scoreboard/${league}`, index, pages.length),
    kind: 'scoreboards',
    title: LEAGUES[league].name,
    subtitle: onlyGame
      ? formatGameContext(onlyGame)
      : joinDetails(description, formatPageLabel(index, pages.length)),
    isLive: onlyGame?.status === 'live',
    feedKeys: [feedKey],
    games: pageGames,
  }));
}

export const scoreboardSlideSource: SlideSource<ScoreboardSlide> = {
  getFeedKeys: (context) => getLeagues(context).map(getScoreboardKey),
  buildSlides: (context) => {
    const day = getGameDay(context.nowMs, context.content.profile.timeZone);
    return getLeagues(context).flatMap((league) => buildLeagueSlides(league, day, context));
  },
};
