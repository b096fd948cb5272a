import { type Follow, getFollowsOfKind } from '../account/follows';
import { getFeedData } from '../feeds/feedKey';
import type { SlideBase, SlideSource } from '../slides/slideSource';
import {
  getLotteryKey,
  LOTTERY_GAME_IDS,
  LOTTERY_GAMES,
  type LotteryGameId,
  type LotteryResults,
} from './lottery';

export interface LotterySlide extends SlideBase<'lottery'> {
  results: LotteryResults;
}

function getFollowedGameIds(follows: readonly Follow[]): LotteryGameId[] {
  const refs = getFollowsOfKind(follows, 'lottery').map(({ ref }) => ref);
  return LOTTERY_GAME_IDS.filter((gameId) => refs.includes(gameId));
}

export const lotterySlideSource: SlideSource<LotterySlide> = {
  getFeedKeys: ({ content }) => getFollowedGameIds(content.follows).map(getLotteryKey),

  buildSlides: ({ content, feeds }) =>
    getFollowedGameIds(content.follows).flatMap((gameId): LotterySlide[] => {
      const key = getLotteryKey(gameId);
      const results = getFeedData(feeds, key);
      if (!results) return [];
      const heading = { title: LOTTERY_GAMES[gameId].name, subtitle: 'Winning numbers' };
      return [{ id: key, kind: 'lottery', ...heading, feedKeys: [key], results }];
    }),
};
