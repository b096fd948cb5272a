import type { PlayoffsSlide } from '@rafters/domain/playoffs/playoffsSlides';
import type { ReactElement } from 'react';

import { SlideFrame } from '@/components/display/SlideFrame';

export function PlayoffsSlideView({ slide }: { slide: PlayoffsSlide }): ReactElement {
  return <SlideFrame slide={slide} />;
}
