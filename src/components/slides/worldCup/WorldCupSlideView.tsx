import type { WorldCupSlide } from '@rafters/domain/worldCup/worldCupSlides';
import type { ReactElement } from 'react';

import { SlideFrame } from '@/components/display/SlideFrame';

export function WorldCupSlideView({ slide }: { slide: WorldCupSlide }): ReactElement {
  return <SlideFrame slide={slide} />;
}
