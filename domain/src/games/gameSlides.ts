import type { SlideBase, SlideSource } from '../slides/slideSource';

export type GameSlide = SlideBase<'games'>;

export const gameSlideSource: SlideSource<GameSlide> = {
  getFeedKeys: () => [],
  buildSlides: () => [],
};
