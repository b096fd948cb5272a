import { createSocrataLotteryProvider } from '@rafters/functions/providers/socrata/socrataLotteryProvider';

import { createFakeHttpClient } from '../fakes/fakeHttpClient';
import { readSample } from './samples';

test.each([
  ['powerball', 'latest-3', 0, '2026-10-26', [18, 26, 49, 50, 54], 1, 3],
  ['powerball', 'latest-3', 1, '2026-10-24', [4, 5, 15, 19, 55], 19, 2],
  ['powerball', '2021-no-double-play', 0, '2021-10-30', [5, 23, 28, 43, 56], 19, 2],
  ['megamillions', 'latest-3', 0, '2026-10-23', [3, 7, 46, 49, 51], 5, undefined],
] as const)(
  '%s-%s, row %i, is the draw of %s',
  async (gameId, name, rowIndex, drawDate, numbers, bonus, multiplier) => {
    const http = createFakeHttpClient(() => readSample(`lottery/${gameId}-${name}.json`));

    const draws = await createSocrataLotteryProvider(http).getLatestDraws(gameId, 3);

    expect(draws[rowIndex]).toEqual({ drawDate, numbers, bonus, multiplier });
  },
);
