import { PLAYOFF_LEAGUE_IDS } from '@rafters/domain/playoffs/playoffFormats';
import { getPlayoffsKey } from '@rafters/domain/playoffs/playoffs';
import { addDays } from '@rafters/domain/time/zonedTime';
import { createLocalFeedCache } from '@rafters/functions/feeds/localFeedCache';

import { createSeededProviders } from '../devProviders';
import { getRoundStartDate } from './simulatePostseason';

it.each(PLAYOFF_LEAGUE_IDS)(
  'takes the %s postseason through to a final with games',
  async (league) => {
    const getNowMs = () =>
      Date.parse(addDays(getRoundStartDate(league, 'final', Date.parse('2027-01-01')), 2));
    const cache = createLocalFeedCache(createSeededProviders(getNowMs), getNowMs);

    const { matchups } = (await cache.readFeed(getPlayoffsKey(league))).data;

    expect(matchups.at(-1)?.games[0]?.status).toBe('final');
    expect(matchups.slice(0, -1).filter(({ winnerId }) => !winnerId)).toEqual([]);
  },
);
