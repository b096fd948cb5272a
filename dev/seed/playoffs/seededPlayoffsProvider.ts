import { getGameDate } from '@rafters/domain/games/gameStatus';
import { EASTERN_TIME_ZONE } from '@rafters/domain/time/zonedTime';
import type { PlayoffsProvider } from '@rafters/functions/feeds/playoffs/playoffsProvider';

import { simulatePostseason } from './simulatePostseason';

export function createSeededPlayoffsProvider(getNowMs: () => number): PlayoffsProvider {
  return {
    getPostseasonGames: (league, dayOrMonth) =>
      Promise.resolve(
        simulatePostseason(league, getNowMs()).filter(({ game }) =>
          getGameDate(game, EASTERN_TIME_ZONE).startsWith(dayOrMonth),
        ),
      ),
  };
}
