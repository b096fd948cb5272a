import { CADENCE_SECONDS } from '@rafters/domain/feeds/cadence';
import {
  getLatestDrawDate,
  getNextDrawDate,
  isDrawDay,
} from '@rafters/domain/lottery/drawSchedule';
import {
  getLotteryKey,
  LOTTERY_GAME_IDS,
  type LotteryGameId,
  type LotteryResults,
} from '@rafters/domain/lottery/lottery';
import { EASTERN_TIME_ZONE, getCalendarDate, getEpochMs } from '@rafters/domain/time/zonedTime';

import type { FeedDefinition } from '../feedDefinition';

const DRAW_COUNT = 3;

function createLotteryFeed(gameId: LotteryGameId): FeedDefinition<LotteryResults> {
  return {
    keyPattern: new RegExp(`^${getLotteryKey(gameId)}$`),
    load: async ({ nowMs, previous, getProvider }) => {
      const [draw, ...earlierDraws] = await getProvider('lottery').getLatestDraws(
        gameId,
        DRAW_COUNT,
      );
      if (!draw) throw new Error(`The provider returned no draw for "${gameId}"`);
      if (previous && draw.drawDate < previous.drawDate) {
        throw new Error(`drawDate ${draw.drawDate} precedes the cached ${previous.drawDate}`);
      }
      const data = { game: gameId, ...draw, earlierDraws };

      // A draw is published at about 03:35 on the next day, which is usually not a draw day.
      const isAwaitingDraw = draw.drawDate < getLatestDrawDate(gameId, nowMs);
      if (isAwaitingDraw || isDrawDay(gameId, getCalendarDate(nowMs, EASTERN_TIME_ZONE))) {
        return { data, cadenceSeconds: CADENCE_SECONDS.hourly };
      }
      return {
        data,
        cadenceSeconds: CADENCE_SECONDS.daily,
        refreshAt: getEpochMs(getNextDrawDate(gameId, nowMs), 0, EASTERN_TIME_ZONE),
      };
    },
  };
}

export const lotteryFeeds: FeedDefinition[] = LOTTERY_GAME_IDS.map(createLotteryFeed);
