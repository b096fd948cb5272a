import type { WorldCupContent, WorldCupSlide } from '@rafters/domain/worldCup/worldCupSlides';
import type { ReactElement } from 'react';

import { SlideFrame } from '@/components/display/SlideFrame';
import { SLIDE_COLORS } from '@/constants/colors';

import { BracketView } from '../brackets/BracketView';
import { ChampionBackdrop, ChampionView } from '../brackets/ChampionView';
import { MatchupGrid } from '../playoffs/MatchupGrid';
import { SpotlightBackdrop, SpotlightView } from '../playoffs/SpotlightView';
import { Gradient } from '../shared/Gradient';
import { TablePageView } from '../standings/TablePageView';
import { TeamCampaignView } from './TeamCampaignView';

const BACKDROP_COLOR = '#143a2e';

export function WorldCupSlideView({ slide }: { slide: WorldCupSlide }): ReactElement {
  return (
    <SlideFrame slide={slide} backdrop={<Backdrop content={slide.content} />}>
      <Content content={slide.content} />
    </SlideFrame>
  );
}

function Backdrop({ content }: { content: WorldCupContent }): ReactElement {
  if (content.view === 'champion') return <ChampionBackdrop team={content.champion.team} />;
  if (content.view === 'spotlight') return <SpotlightBackdrop sides={content.spotlight.sides} />;
  if (content.view === 'team') return <ChampionBackdrop team={content.campaign.team} />;
  return (
    <Gradient
      colors={[BACKDROP_COLOR, SLIDE_COLORS.background]}
      locations={[0, 0.7]}
      direction="downLeft"
    />
  );
}

function Content({ content }: { content: WorldCupContent }): ReactElement {
  switch (content.view) {
    case 'matches':
      return <MatchupGrid matchups={content.matchups} />;
    case 'spotlight':
      return <SpotlightView spotlight={content.spotlight} />;
    case 'groups':
      return <TablePageView page={content.tablePage} followedTeamIds={content.followedTeamIds} />;
    case 'bracket':
      return <BracketView columns={content.columns} />;
    case 'team':
      return <TeamCampaignView campaign={content.campaign} />;
    case 'champion':
      return <ChampionView champion={content.champion} />;
  }
}
