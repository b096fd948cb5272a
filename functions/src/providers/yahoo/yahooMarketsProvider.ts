import { FeedError } from '../../feeds/feedError';
import type { MarketsProvider } from '../../feeds/markets/marketsProvider';
import { type HttpClient, HttpError } from '../httpClient';
import { parseChart } from './parseChart';

const INTRADAY_QUERY = { range: '1d', interval: '5m', includePrePost: 'true' };
/** A mutual fund has one price a day, and its shortest range is a month. */
const DAILY_QUERY = { range: '1mo', interval: '1d' };

/** The provider writes a share class with a hyphen. Any other suffix names an exchange: VOD.L. */
function getChartPath(symbol: string): string {
  return `/v8/finance/chart/${encodeURIComponent(symbol.replace(/\.([ABC])$/, '-$1'))}`;
}

export function createYahooMarketsProvider(http: HttpClient): MarketsProvider {
  async function getChart(symbol: string): Promise<unknown> {
    try {
      return await http.getJson(getChartPath(symbol), INTRADAY_QUERY);
    } catch (error) {
      const status = error instanceof HttpError ? error.status : undefined;
      if (status === 404) throw new FeedError('not-found', `No quote for symbol "${symbol}"`);
      if (status === 422) return http.getJson(getChartPath(symbol), DAILY_QUERY);
      throw error;
    }
  }

  return { getQuote: async (symbol) => parseChart(await getChart(symbol), symbol) };
}
