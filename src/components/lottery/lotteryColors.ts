import type { LotteryGameId } from '@rafters/domain/lottery/lottery';

export const MAIN_BALL_COLOR = '#f4f4f4';

export const LOTTERY_COLORS: Record<LotteryGameId, { bonusBall: string; backdrop: string }> = {
  powerball: { bonusBall: '#d9232d', backdrop: '#6b1219' },
  megamillions: { bonusBall: '#f7c331', backdrop: '#163c8c' },
};
