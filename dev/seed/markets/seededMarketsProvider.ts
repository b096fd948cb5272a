import type { MarketsProvider } from '@rafters/functions/feeds/markets/marketsProvider';

export function createSeededMarketsProvider(getNowMs: () => number): MarketsProvider {
  return { getNowMs };
}
