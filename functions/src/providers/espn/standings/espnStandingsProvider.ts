import type { StandingsProvider } from '../../../feeds/standings/standingsProvider';
import type { HttpClient } from '../../httpClient';

export function createEspnStandingsProvider(http: HttpClient): StandingsProvider {
  return { http };
}
