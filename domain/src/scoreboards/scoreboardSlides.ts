import type { SlideBase, SlideSource } from '../slides/slideSource';

export type ScoreboardSlide = SlideBase<'scoreboards'>;

export const scoreboardSlideSource: SlideSource<ScoreboardSlide> = {
  getFeedKeys: () => [],
  buildSlides: () => [],
};
