import type { GamesProvider } from '@rafters/functions/feeds/games/gamesProvider';

export function createSeededGamesProvider(getNowMs: () => number): GamesProvider {
  return { getNowMs };
}
