import type { SlideBase, SlideSource } from '../slides/slideSource';

export type GolfSlide = SlideBase<'golf'>;

export const golfSlideSource: SlideSource<GolfSlide> = {
  getFeedKeys: () => [],
  buildSlides: () => [],
};
