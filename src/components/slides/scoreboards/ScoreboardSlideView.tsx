import type { ScoreboardSlide } from '@rafters/domain/scoreboards/scoreboardSlides';
import type { ReactElement } from 'react';

import { SlideFrame } from '@/components/display/SlideFrame';

export function ScoreboardSlideView({ slide }: { slide: ScoreboardSlide }): ReactElement {
  return <SlideFrame slide={slide} />;
}
