import type { StandingsSlide } from '@rafters/domain/standings/standingsSlides';
import type { ReactElement } from 'react';

import { SlideFrame } from '@/components/display/SlideFrame';

export function StandingsSlideView({ slide }: { slide: StandingsSlide }): ReactElement {
  return <SlideFrame slide={slide} />;
}
