import { getDrawTimeMs, getLatestDrawDate } from '@rafters/domain/lottery/drawSchedule';
import type { LotteryDraw, LotteryGameId } from '@rafters/domain/lottery/lottery';
import { HOUR_MS } from '@rafters/domain/time/durations';
import type { CalendarDate } from '@rafters/domain/time/zonedTime';
import type { LotteryProvider } from '@rafters/functions/feeds/lottery/lotteryProvider';

import { createRandom } from '../random';

const PUBLICATION_DELAY_MS = 4.6 * HOUR_MS;

const BALL_RANGES: Record<LotteryGameId, { main: number; bonus: number; multipliers: number[] }> = {
  powerball: { main: 69, bonus: 26, multipliers: [2, 2, 2, 3, 3, 4, 5, 10] },
  megamillions: { main: 70, bonus: 24, multipliers: [] },
};

function createDraw(gameId: LotteryGameId, drawDate: CalendarDate): LotteryDraw {
  const { main, bonus, multipliers } = BALL_RANGES[gameId];
  const random = createRandom(`${gameId} ${drawDate}`);
  const drawNumber = (maxNumber: number): number => 1 + Math.floor(random() * maxNumber);
  const numbers = new Set<number>();
  while (numbers.size < 5) numbers.add(drawNumber(main));
  return {
    drawDate,
    numbers: [...numbers].sort((first, second) => first - second),
    bonus: drawNumber(bonus),
    multiplier: multipliers[drawNumber(multipliers.length) - 1],
  };
}

export function createSeededLotteryProvider(getNowMs: () => number): LotteryProvider {
  return {
    getLatestDraws: (gameId, drawCount) => {
      const draws: LotteryDraw[] = [];
      let latestMs = getNowMs() - PUBLICATION_DELAY_MS;
      while (draws.length < drawCount) {
        const drawDate = getLatestDrawDate(gameId, latestMs);
        draws.push(createDraw(gameId, drawDate));
        latestMs = getDrawTimeMs(gameId, drawDate) - 1;
      }
      return Promise.resolve(draws);
    },
  };
}
