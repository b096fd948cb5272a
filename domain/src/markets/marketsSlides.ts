import type { SlideBase, SlideSource } from '../slides/slideSource';

export type MarketsSlide = SlideBase<'markets'>;

export const marketsSlideSource: SlideSource<MarketsSlide> = {
  getFeedKeys: () => [],
  buildSlides: () => [],
};
