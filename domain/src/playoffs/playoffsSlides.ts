import type { SlideBase, SlideSource } from '../slides/slideSource';

export type PlayoffsSlide = SlideBase<'playoffs'>;

export const playoffsSlideSource: SlideSource<PlayoffsSlide> = {
  getFeedKeys: () => [],
  buildSlides: () => [],
};
