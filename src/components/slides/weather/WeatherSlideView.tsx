import type { WeatherSlide } from '@rafters/domain/weather/weatherSlides';
import type { ReactElement } from 'react';

import { SlideFrame } from '@/components/display/SlideFrame';

export function WeatherSlideView({ slide }: { slide: WeatherSlide }): ReactElement {
  return <SlideFrame slide={slide} />;
}
