import type { Quote } from '@rafters/domain/markets/quote';

export type ProviderQuote = Omit<Quote, 'session' | 'changePct'>;

export interface MarketsProvider {
  /**
   * `symbol` has the form "BRK.B", or "^GSPC" for an index. Throws `FeedError('not-found')` when
   * the provider has no quote for it.
   */
  getQuote: (symbol: string) => Promise<ProviderQuote>;
}
