import type { Slide } from '@rafters/domain/slides/buildSlides';
import type { ReactElement } from 'react';

import { F1SlideView } from './f1/F1SlideView';
import { GameSlideView } from './games/GameSlideView';
import { GolfSlideView } from './golf/GolfSlideView';
import { LotterySlideView } from './lottery/LotterySlideView';
import { MarketsSlideView } from './markets/MarketsSlideView';
import { MessageSlideView } from './messages/MessageSlideView';
import { PlayoffsSlideView } from './playoffs/PlayoffsSlideView';
import { ScoreboardSlideView } from './scoreboards/ScoreboardSlideView';
import { StandingsSlideView } from './standings/StandingsSlideView';
import { TournamentSlideView } from './tournament/TournamentSlideView';
import { WeatherSlideView } from './weather/WeatherSlideView';
import { WorldCupSlideView } from './worldCup/WorldCupSlideView';

export function SlideView({ slide }: { slide: Slide }): ReactElement {
  switch (slide.kind) {
    case 'games':
      return <GameSlideView slide={slide} />;
    case 'scoreboards':
      return <ScoreboardSlideView slide={slide} />;
    case 'bracket':
      return <TournamentSlideView slide={slide} />;
    case 'golf':
      return <GolfSlideView slide={slide} />;
    case 'standings':
      return <StandingsSlideView slide={slide} />;
    case 'playoffs':
      return <PlayoffsSlideView slide={slide} />;
    case 'worldCup':
      return <WorldCupSlideView slide={slide} />;
    case 'f1':
      return <F1SlideView slide={slide} />;
    case 'weather':
      return <WeatherSlideView slide={slide} />;
    case 'markets':
      return <MarketsSlideView slide={slide} />;
    case 'lottery':
      return <LotterySlideView slide={slide} />;
    case 'messages':
      return <MessageSlideView slide={slide} />;
  }
}
