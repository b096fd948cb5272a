import type { LotteryProvider } from '@rafters/functions/feeds/lottery/lotteryProvider';

export function createSeededLotteryProvider(getNowMs: () => number): LotteryProvider {
  return { getNowMs };
}
