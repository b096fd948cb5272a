import type { LotteryDraw, LotteryGameId } from '@rafters/domain/lottery/lottery';
import { z } from 'zod';

import type { LotteryProvider } from '../../feeds/lottery/lotteryProvider';
import type { HttpClient } from '../httpClient';
import { lenient, parseRecords } from '../parseRecords';

const DATASET_IDS: Record<LotteryGameId, string> = {
  powerball: 'd6yy-54nr',
  megamillions: '5xaw-6ayf',
};

const MAIN_NUMBER_COUNT = 5;

/** Every value is a string, with or without a leading zero. */
const numberSchema = z
  .string()
  .regex(/^\d{1,2}$/)
  .transform(Number)
  .pipe(z.int().positive());

const drawSchema: z.ZodType<LotteryDraw> = z
  .object({
    // The value has a time of day but no offset, so only its date has a meaning.
    draw_date: z
      .string()
      .transform((text) => text.slice(0, 10))
      .pipe(z.iso.date()),
    winning_numbers: z
      .string()
      .transform((text) => text.trim().split(/\s+/))
      .pipe(z.array(numberSchema)),
    mega_ball: numberSchema.optional(),
    multiplier: lenient(numberSchema),
  })
  .transform(({ draw_date, winning_numbers, mega_ball, multiplier }) => {
    // Powerball lists its bonus as the sixth number, and Mega Millions in a column of its own.
    const balls = mega_ball ? [...winning_numbers, mega_ball] : winning_numbers;
    return {
      drawDate: draw_date,
      numbers: balls.slice(0, -1).sort((first, second) => first - second),
      bonus: balls.at(-1) ?? NaN,
      multiplier,
    };
  })
  .refine(
    ({ numbers }) =>
      numbers.length === MAIN_NUMBER_COUNT && new Set(numbers).size === MAIN_NUMBER_COUNT,
    `Expected ${MAIN_NUMBER_COUNT} distinct numbers and a bonus`,
  );

export function createSocrataLotteryProvider(http: HttpClient): LotteryProvider {
  return {
    getLatestDraws: async (gameId, drawCount) => {
      const body = await http.getJson(`/resource/${DATASET_IDS[gameId]}.json`, {
        $order: 'draw_date DESC',
        $limit: drawCount,
      });
      return parseRecords(drawSchema, z.array(z.unknown()).parse(body), 'lottery draw')
        .sort((first, second) => second.drawDate.localeCompare(first.drawDate))
        .slice(0, drawCount);
    },
  };
}
