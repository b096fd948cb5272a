import { CADENCE_SECONDS } from '@rafters/domain/feeds/cadence';
import type { Game } from '@rafters/domain/games/game';
import { HOUR_MS } from '@rafters/domain/time/durations';

import type { FeedResult } from '../feedDefinition';

/** An upper bound on the time from a scheduled start to the final, delays included. */
export const MAX_GAME_DURATION_MS = 8 * HOUR_MS;

function getGameCadenceSeconds(game: Game, nowMs: number): number {
  const elapsedMs = nowMs - Date.parse(game.startUtc);
  const isInGameWindow = elapsedMs >= 0 && elapsedMs < MAX_GAME_DURATION_MS;
  if (game.status === 'live') return CADENCE_SECONDS.live;
  if (game.status === 'scheduled') {
    return isInGameWindow && !game.isTimeTbd ? CADENCE_SECONDS.live : CADENCE_SECONDS.scheduled;
  }
  // Records and series scores are updated some minutes after the final.
  return isInGameWindow ? CADENCE_SECONDS.scheduled : CADENCE_SECONDS.hourly;
}

/** Returns the cadence of the most urgent of `games`, and a refresh at the next start. */
export function getGamesCadence(
  games: readonly Game[],
  nowMs: number,
): Pick<FeedResult<unknown>, 'cadenceSeconds' | 'refreshAt'> {
  const futureStarts = games
    .filter((game) => game.status === 'scheduled' && !game.isTimeTbd)
    .map((game) => Date.parse(game.startUtc))
    .filter((startMs) => startMs > nowMs);
  const cadences = games.map((game) => getGameCadenceSeconds(game, nowMs));
  return {
    cadenceSeconds: Math.min(CADENCE_SECONDS.hourly, ...cadences),
    refreshAt: futureStarts.length > 0 ? Math.min(...futureStarts) : undefined,
  };
}
