import type { SlideBase, SlideSource } from '../slides/slideSource';

export type StandingsSlide = SlideBase<'standings'>;

export const standingsSlideSource: SlideSource<StandingsSlide> = {
  getFeedKeys: () => [],
  buildSlides: () => [],
};
