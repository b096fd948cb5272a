import { memoizeByIdentity } from '../collections/memoize';
import type { Game } from '../games/game';
import { type GameDay, isCurrentGame, isFutureGame } from '../games/gameDay';
import type { GameList } from '../games/gameFeeds';
import { compareByRank, compareByStart, compareByStatus } from '../games/gameOrder';
import { getGameDate } from '../games/gameStatus';
import { hasMatchdays } from '../games/matchdays';
import { LEAGUES } from '../leagues/leagues';
import { addDays } from '../time/zonedTime';

/** Friday to Monday. */
const MATCHDAY_DAY_COUNT = 4;

const sortForDisplay = memoizeByIdentity(({ games }: GameList): Game[] => {
  const isCollege = games.some((game) => LEAGUES[game.league].isCollege);
  return [...games].sort(isCollege ? compareByRank : compareByStatus);
});

/** Returns the next football week, soccer matchday or, in other sports, day among `futureGames`. */
function selectNextRound(futureGames: Game[], timeZone: string): Game[] {
  const [firstGame] = [...futureGames].sort(compareByStart);
  if (!firstGame) return [];
  if (firstGame.week !== undefined)
    return futureGames.filter((game) => game.week === firstGame.week);
  const dayCount = hasMatchdays(firstGame.league) ? MATCHDAY_DAY_COUNT : 1;
  const endDate = addDays(getGameDate(firstGame, timeZone), dayCount);
  return futureGames.filter((game) => getGameDate(game, timeZone) < endDate);
}

/** College results are left alone, because rank order would interleave two weeks of games. */
function isMatchdayResult({ league, status }: Game): boolean {
  const isOver = status === 'final' || status === 'postponed';
  return isOver && hasMatchdays(league) && !LEAGUES[league].isCollege;
}

/**
 * Returns the current games in display order. The next round follows when there are none and,
 * in a league with matchdays, when all of them are over.
 */
export function selectScoreboardGames(gameList: GameList, day: GameDay): Game[] {
  const games = sortForDisplay(gameList);
  const currentGames = games.filter((game) => isCurrentGame(game, day));
  if (!currentGames.every(isMatchdayResult)) return currentGames;
  const futureGames = games.filter((game) => isFutureGame(game, day));
  return [...currentGames, ...selectNextRound(futureGames, day.timeZone)];
}
