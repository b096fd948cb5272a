import type { LotteryResults } from '@rafters/domain/lottery/lottery';

export function buildLotteryResults(fields: Partial<LotteryResults> = {}): LotteryResults {
  return {
    game: 'powerball',
    drawDate: '2027-01-09',
    numbers: [4, 12, 19, 33, 61],
    bonus: 7,
    multiplier: 3,
    earlierDraws: [],
    ...fields,
  };
}
