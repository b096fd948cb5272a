import type { MarketsSlide } from '@rafters/domain/markets/marketsSlides';
import type { ReactElement } from 'react';

import { SlideFrame } from '@/components/display/SlideFrame';

export function MarketsSlideView({ slide }: { slide: MarketsSlide }): ReactElement {
  return <SlideFrame slide={slide} />;
}
