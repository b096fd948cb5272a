import type { LotteryDraw, LotteryGameId } from '@rafters/domain/lottery/lottery';

const MAIN_BALL_COLOR = '#fafafa';

export const LOTTERY_COLORS: Record<LotteryGameId, { bonusBall: string; backdrop: string }> = {
  powerball: { bonusBall: '#d9232d', backdrop: '#6b1219' },
  megamillions: { bonusBall: '#f7c331', backdrop: '#163c8c' },
};

export interface Ball {
  value: number;
  color: string;
}

/** Returns the five white balls of `draw`, then the bonus ball in the game's colour. */
export function getBalls(gameId: LotteryGameId, { numbers, bonus }: LotteryDraw): Ball[] {
  return [
    ...numbers.map((value) => ({ value, color: MAIN_BALL_COLOR })),
    { value: bonus, color: LOTTERY_COLORS[gameId].bonusBall },
  ];
}
