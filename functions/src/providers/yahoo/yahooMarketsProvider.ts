import type { MarketsProvider } from '../../feeds/markets/marketsProvider';
import type { HttpClient } from '../httpClient';

export function createYahooMarketsProvider(http: HttpClient): MarketsProvider {
  return { http };
}
