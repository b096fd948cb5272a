import type { LotterySlide } from '@rafters/domain/lottery/lotterySlides';
import type { ReactElement } from 'react';

import { SlideFrame } from '@/components/display/SlideFrame';

export function LotterySlideView({ slide }: { slide: LotterySlide }): ReactElement {
  return <SlideFrame slide={slide} />;
}
