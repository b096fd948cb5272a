import type { WorldCupProvider } from '../../../feeds/worldCup/worldCupProvider';
import type { HttpClient } from '../../httpClient';

export function createEspnWorldCupProvider(http: HttpClient): WorldCupProvider {
  return { http };
}
