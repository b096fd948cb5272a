import type { StandingsSlide } from '@rafters/domain/standings/standingsSlides';
import type { ReactElement } from 'react';

import { SlideFrame } from '@/components/display/SlideFrame';

import { TablePageView } from './TablePageView';

export function StandingsSlideView({ slide }: { slide: StandingsSlide }): ReactElement {
  return (
    <SlideFrame slide={slide}>
      <TablePageView
        page={slide.tablePage}
        followedTeamIds={slide.followedTeamIds}
        apRanks={slide.apRanks}
      />
    </SlideFrame>
  );
}
