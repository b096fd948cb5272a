import type { FeedKey } from '../feeds/feedKey';
import type { CalendarDate } from '../time/zonedTime';

export const LOTTERY_GAME_IDS = ['powerball', 'megamillions'] as const;
export type LotteryGameId = (typeof LOTTERY_GAME_IDS)[number];

export interface LotteryGame {
  name: string;
  bonusName: string;
  multiplierName: string;
  /** In US Eastern time; 0 is Sunday. */
  drawWeekdays: number[];
  drawMinuteOfDay: number;
}

export const LOTTERY_GAMES: Record<LotteryGameId, LotteryGame> = {
  powerball: {
    name: 'Powerball',
    bonusName: 'Powerball',
    multiplierName: 'Power Play',
    drawWeekdays: [1, 3, 6],
    drawMinuteOfDay: 22 * 60 + 59,
  },
  megamillions: {
    name: 'Mega Millions',
    bonusName: 'Mega Ball',
    multiplierName: 'Megaplier',
    drawWeekdays: [2, 5],
    drawMinuteOfDay: 23 * 60,
  },
};

export interface LotteryDraw {
  /** By the US Eastern calendar. */
  drawDate: CalendarDate;
  /** Five numbers in ascending order. `bonus` can equal one of them. */
  numbers: number[];
  bonus: number;
  multiplier?: number;
}

/** The latest published draw. */
export interface LotteryResults extends LotteryDraw {
  game: LotteryGameId;
  /** Latest first. */
  earlierDraws: LotteryDraw[];
}

export function getLotteryKey(gameId: LotteryGameId): FeedKey<LotteryResults> {
  return `lottery/${gameId}`;
}
