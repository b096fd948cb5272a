import type { TournamentSlide } from '@rafters/domain/tournament/tournamentSlides';
import type { ReactElement } from 'react';

import { SlideFrame } from '@/components/display/SlideFrame';

export function TournamentSlideView({ slide }: { slide: TournamentSlide }): ReactElement {
  return <SlideFrame slide={slide} />;
}
