import { getFollowsOfKind } from '../account/follows';
import { getFeedData } from '../feeds/feedKey';
import type { SlideBase, SlideSource } from '../slides/slideSource';
import { getWeatherKey, type Weather } from './weather';

export interface WeatherSlide extends SlideBase<'weather'> {
  weather: Weather;
}

export const weatherSlideSource: SlideSource<WeatherSlide> = {
  getFeedKeys: ({ content }) =>
    getFollowsOfKind(content.follows, 'zip').map(({ ref }) => getWeatherKey(ref)),

  buildSlides: ({ content, feeds }) =>
    getFollowsOfKind(content.follows, 'zip').flatMap(({ ref }): WeatherSlide[] => {
      const key = getWeatherKey(ref);
      const weather = getFeedData(feeds, key);
      if (!weather) return [];
      const subtitle = `${weather.place} ${ref}`;
      return [{ id: key, kind: 'weather', title: 'Weather', subtitle, feedKeys: [key], weather }];
    }),
};
