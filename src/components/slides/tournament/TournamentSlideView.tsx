import type { TournamentSlide } from '@rafters/domain/tournament/slideTypes';
import type { ReactElement } from 'react';

import { SlideFrame } from '@/components/display/SlideFrame';
import { SLIDE_COLORS } from '@/constants/colors';

import { BracketView } from '../brackets/BracketView';
import { ChampionBackdrop, ChampionView } from '../brackets/ChampionView';
import { Gradient } from '../shared/Gradient';
import { BerthsView } from './BerthsView';
import { PicksView } from './PicksView';

const BACKDROP_COLORS = ['#1d2d52', SLIDE_COLORS.background] as const;

export function TournamentSlideView({ slide }: { slide: TournamentSlide }): ReactElement {
  const backdrop =
    slide.view === 'champion' ? (
      <ChampionBackdrop team={slide.champion.team} />
    ) : (
      <Gradient colors={BACKDROP_COLORS} locations={[0, 0.7]} direction="downLeft" />
    );
  return (
    <SlideFrame slide={slide} backdrop={backdrop}>
      {slide.view === 'bracket' && <BracketView columns={slide.columns} />}
      {slide.view === 'berths' && <BerthsView berths={slide.berths} />}
      {slide.view === 'champion' && <ChampionView champion={slide.champion} />}
      {slide.view === 'picks' && <PicksView rows={slide.rows} />}
    </SlideFrame>
  );
}
