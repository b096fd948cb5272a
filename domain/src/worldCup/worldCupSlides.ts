import type { SlideBase, SlideSource } from '../slides/slideSource';

export type WorldCupSlide = SlideBase<'worldCup'>;

export const worldCupSlideSource: SlideSource<WorldCupSlide> = {
  getFeedKeys: () => [],
  buildSlides: () => [],
};
