import type { BracketColumn } from '@rafters/domain/brackets/bracket';
import type { PlayoffsSlide } from '@rafters/domain/playoffs/playoffsSlides';
import type { ReactElement } from 'react';

import { SlideFrame } from '@/components/display/SlideFrame';
import { SLIDE_COLORS } from '@/constants/colors';

import { BracketView } from '../brackets/BracketView';
import { ChampionBackdrop, ChampionView } from '../brackets/ChampionView';
import { Gradient } from '../shared/Gradient';
import { useSlideLayout } from '../shared/slideEnvironment';
import { MatchupGrid } from './MatchupGrid';
import { SpotlightBackdrop, SpotlightView } from './SpotlightView';

const BACKDROP_COLOR = '#23284a';

export function PlayoffsSlideView({ slide }: { slide: PlayoffsSlide }): ReactElement {
  const { content } = slide;
  const backdrop = (
    <Gradient
      colors={[BACKDROP_COLOR, SLIDE_COLORS.background]}
      locations={[0, 0.7]}
      direction="downLeft"
    />
  );
  switch (content.view) {
    case 'bracket':
      return (
        <SlideFrame slide={slide} backdrop={backdrop}>
          <Bracket columns={content.columns} />
        </SlideFrame>
      );
    case 'ties':
      return (
        <SlideFrame slide={slide} backdrop={backdrop}>
          <MatchupGrid matchups={content.matchups} />
        </SlideFrame>
      );
    case 'spotlight':
      return (
        <SlideFrame slide={slide} backdrop={<SpotlightBackdrop sides={content.spotlight.sides} />}>
          <SpotlightView spotlight={content.spotlight} />
        </SlideFrame>
      );
    case 'champion':
      return (
        <SlideFrame slide={slide} backdrop={<ChampionBackdrop team={content.champion.team} />}>
          <ChampionView champion={content.champion} />
        </SlideFrame>
      );
  }
}

/** The play-in's two columns are too narrow on a portrait screen, which lists its games instead. */
function Bracket({ columns }: { columns: BracketColumn[] }): ReactElement {
  const isList = useSlideLayout().shape === 'tall' && columns.length === 2;
  return isList ? (
    <MatchupGrid matchups={columns.flatMap(({ matchups }) => matchups)} />
  ) : (
    <BracketView columns={columns} />
  );
}
