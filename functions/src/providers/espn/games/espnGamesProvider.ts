import type { GamesProvider } from '../../../feeds/games/gamesProvider';
import type { HttpClient } from '../../httpClient';

export function createEspnGamesProvider(http: HttpClient): GamesProvider {
  return { http };
}
