import type { WorldCupProvider } from '@rafters/functions/feeds/worldCup/worldCupProvider';

export function createSeededWorldCupProvider(getNowMs: () => number): WorldCupProvider {
  return { getNowMs };
}
