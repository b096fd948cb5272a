import type { GolfSlide } from '@rafters/domain/golf/golfSlides';
import type { ReactElement } from 'react';

import { SlideFrame } from '@/components/display/SlideFrame';

export function GolfSlideView({ slide }: { slide: GolfSlide }): ReactElement {
  return <SlideFrame slide={slide} />;
}
