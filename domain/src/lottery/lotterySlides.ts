import type { SlideBase, SlideSource } from '../slides/slideSource';

export type LotterySlide = SlideBase<'lottery'>;

export const lotterySlideSource: SlideSource<LotterySlide> = {
  getFeedKeys: () => [],
  buildSlides: () => [],
};
