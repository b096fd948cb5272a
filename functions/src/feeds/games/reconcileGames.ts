import type { Game } from '@rafters/domain/games/game';
import { hasStarted } from '@rafters/domain/games/gameStatus';

import { MAX_GAME_DURATION_MS } from './gameCadence';

/** Whether `next` reports a game that had started as missing, not started or blank. */
function isRegression(previous: Game, next: Game | undefined, nowMs: number): boolean {
  if (!hasStarted(previous)) return false;
  // A provider that keeps its new answer for this long is believed.
  if (nowMs - Date.parse(previous.startUtc) >= MAX_GAME_DURATION_MS) return false;
  if (!next) return true;
  if (next.status === 'scheduled') {
    const isRescheduled = next.startUtc !== previous.startUtc && Date.parse(next.startUtc) > nowMs;
    const isFalseStart = next.statusDetail === 'startDelayed' && !hasPoints(previous);
    return !isRescheduled && !isFalseStart;
  }
  return hasStarted(next) && !next.period && !hasPoints(next) && hasPoints(previous);
}

function hasPoints(game: Game): boolean {
  return game.home.score + game.away.score > 0;
}

/**
 * Returns `games` with the previous version of each game that regressed. A lower score in a live
 * game is a correction and is accepted. Throws when every live game regressed:
 * the feed then keeps its last value with its `fetchedAt`, and becomes stale if that continues.
 */
export function reconcileGames(
  previousGames: readonly Game[] | undefined = [],
  games: readonly Game[],
  nowMs: number,
): Game[] {
  const gamesById = new Map(games.map((game) => [game.id, game]));
  const regressedGames = previousGames.filter((previous) =>
    isRegression(previous, gamesById.get(previous.id), nowMs),
  );
  const regressedIds = new Set(regressedGames.map((game) => game.id));
  const liveGames = [...previousGames, ...games].filter((game) => game.status === 'live');
  if (liveGames.length > 0 && liveGames.every((game) => regressedIds.has(game.id))) {
    throw new Error(
      `Implausible response: games ${[...regressedIds].join(', ')} are missing or reset`,
    );
  }
  for (const previous of regressedGames) gamesById.set(previous.id, previous);
  return [...gamesById.values()];
}
