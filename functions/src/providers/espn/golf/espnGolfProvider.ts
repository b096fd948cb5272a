import { createRange, deduplicateBy } from '@rafters/domain/collections/arrays';
import type { Golfer } from '@rafters/domain/golf/golf';
import { z } from 'zod';

import type { GolfProvider } from '../../../feeds/golf/golfProvider';
import type { HttpClient } from '../../httpClient';
import { lenient, parseRecords } from '../../parseRecords';
import { golferSchema, listSchema } from './golfSchemas';
import { parseLeaderboard } from './parseLeaderboard';
import { parseScoreboard } from './parseScoreboard';

const GOLF_PATH = '/apis/site/v2/sports/golf';
const TOUR_GOLFERS_PATH = '/apis/common/v3/sports/golf/pga/statistics/byathlete';
const GOLFERS_PER_PAGE = 50;
const MAX_PAGE_COUNT = 10;

const golferPageSchema = z.object({
  athletes: listSchema.default([]),
  pagination: lenient(z.object({ pages: z.int().positive() })),
});
const listedGolferSchema = z.object({ athlete: golferSchema }).transform(({ athlete }) => athlete);

async function getGolferPage(
  http: HttpClient,
  page: number,
): Promise<{ golfers: Golfer[]; pageCount: number }> {
  const query = { limit: GOLFERS_PER_PAGE, page, sort: 'general.cupPoints:desc' };
  const body = golferPageSchema.parse(await http.getJson(TOUR_GOLFERS_PATH, query));
  return {
    golfers: parseRecords(listedGolferSchema, body.athletes, 'golfer'),
    pageCount: Math.min(body.pagination?.pages ?? 1, MAX_PAGE_COUNT),
  };
}

export function createEspnGolfProvider(http: HttpClient): GolfProvider {
  return {
    getEvents: async () =>
      parseLeaderboard(await http.getJson(`${GOLF_PATH}/leaderboard`, { league: 'pga' })),
    getEventCards: async () => parseScoreboard(await http.getJson(`${GOLF_PATH}/pga/scoreboard`)),
    getTourGolfers: async () => {
      const firstPage = await getGolferPage(http, 1);
      const laterPages = await Promise.all(
        createRange(firstPage.pageCount - 1).map((index) => getGolferPage(http, index + 2)),
      );
      const golfers = [firstPage, ...laterPages].flatMap((page) => page.golfers);
      return deduplicateBy(golfers, ({ id }) => id);
    },
  };
}
