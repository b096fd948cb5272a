import type { GolfProvider } from '@rafters/functions/feeds/golf/golfProvider';

export function createSeededGolfProvider(getNowMs: () => number): GolfProvider {
  return { getNowMs };
}
