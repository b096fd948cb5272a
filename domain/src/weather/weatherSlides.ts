import type { SlideBase, SlideSource } from '../slides/slideSource';

export type WeatherSlide = SlideBase<'weather'>;

export const weatherSlideSource: SlideSource<WeatherSlide> = {
  getFeedKeys: () => [],
  buildSlides: () => [],
};
