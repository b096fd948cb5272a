import { arrangeRows } from '@rafters/domain/scoreboards/scoreboardGrid';
import type { ScoreboardSlide } from '@rafters/domain/scoreboards/scoreboardSlides';
import type { ReactElement } from 'react';

import { SlideFrame } from '@/components/display/SlideFrame';

import { GameDetail } from '../games/GameDetail';
import { MatchupBackdrop } from '../games/MatchupBackdrop';
import { Box, Row } from '../shared/Box';
import { useSlideLayout } from '../shared/slideEnvironment';
import { GameCard } from './GameCard';

export function ScoreboardSlideView({ slide }: { slide: ScoreboardSlide }): ReactElement {
  const layout = useSlideLayout();
  const { contentWidth, contentHeight, gap } = layout;
  const [firstGame] = slide.games;
  if (firstGame && slide.games.length === 1) {
    return (
      <SlideFrame slide={slide} backdrop={<MatchupBackdrop game={firstGame} />}>
        <GameDetail game={firstGame} />
      </SlideFrame>
    );
  }

  const rows = arrangeRows(slide.games, layout);
  const divideLength = (length: number, count: number): number => (length + gap) / count - gap;
  return (
    <SlideFrame slide={slide}>
      <Box style={{ gap }}>
        {rows.map((games, rowIndex) => (
          <Row key={rowIndex} style={{ gap }}>
            {games.map((game) => (
              <GameCard
                key={game.id}
                game={game}
                width={divideLength(contentWidth, games.length)}
                height={divideLength(contentHeight, rows.length)}
              />
            ))}
          </Row>
        ))}
      </Box>
    </SlideFrame>
  );
}
