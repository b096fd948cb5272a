import type { GameSlide } from '@rafters/domain/games/gameSlides';
import type { ReactElement } from 'react';

import { SlideFrame } from '@/components/display/SlideFrame';

export function GameSlideView({ slide }: { slide: GameSlide }): ReactElement {
  return <SlideFrame slide={slide} />;
}
