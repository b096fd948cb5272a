import type { GolfSlide } from '@rafters/domain/golf/golfSlides';
import type { ReactElement } from 'react';

import { SlideFrame } from '@/components/display/SlideFrame';

import { CupView } from './cup/CupView';
import { GolfBackdrop } from './GolfBackdrop';
import { LeaderboardView } from './leaderboard/LeaderboardView';
import { PreviewView } from './leaderboard/PreviewView';
import { TeeTimesView } from './leaderboard/TeeTimesView';
import { ScorecardView } from './scorecard/ScorecardView';

function GolfContent({ slide }: { slide: GolfSlide }): ReactElement {
  switch (slide.view) {
    case 'scorecard':
      return <ScorecardView scorecard={slide.scorecard} state={slide.state} />;
    case 'leaderboard':
      return <LeaderboardView slide={slide} />;
    case 'teeTimes':
      return <TeeTimesView slide={slide} />;
    case 'preview':
      return <PreviewView slide={slide} />;
    case 'cup':
      return <CupView slide={slide} />;
  }
}

export function GolfSlideView({ slide }: { slide: GolfSlide }): ReactElement {
  const isChampion = slide.view === 'scorecard' && slide.state === 'winner';
  return (
    <SlideFrame slide={slide} backdrop={<GolfBackdrop isChampion={isChampion} />}>
      <GolfContent slide={slide} />
    </SlideFrame>
  );
}
