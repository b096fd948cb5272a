import type { GameSlide } from '@rafters/domain/games/gameSlides';
import type { ReactElement } from 'react';

import { SlideFrame } from '@/components/display/SlideFrame';

import { GameDetail } from './GameDetail';
import { MatchupBackdrop } from './MatchupBackdrop';

export function GameSlideView({ slide }: { slide: GameSlide }): ReactElement {
  return (
    <SlideFrame slide={slide} backdrop={<MatchupBackdrop game={slide.game} />}>
      <GameDetail game={slide.game} lastResult={slide.lastResult} />
    </SlideFrame>
  );
}
