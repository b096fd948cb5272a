import { buildSlideContext } from '@test/builders/slideContext';
import { buildWeather } from '@test/builders/weather';

import { weatherSlideSource } from './weatherSlides';

test('builds a slide for each followed ZIP code that is loaded', () => {
  const context = buildSlideContext({
    follows: ['zip:10001', 'zip:02108'],
    feeds: { 'weather/02108': buildWeather(), 'weather/60601': buildWeather({ zip: '60601' }) },
  });

  expect(weatherSlideSource.buildSlides(context)).toMatchObject([
    { id: 'weather/02108', subtitle: 'Boston, MA 02108', feedKeys: ['weather/02108'] },
  ]);
});
