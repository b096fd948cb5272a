import type { Game, Side } from '@rafters/domain/games/game';
import { isLoser } from '@rafters/domain/games/gameStatus';
import type { ReactElement } from 'react';

import { Row } from '../shared/Box';
import { SlideText } from '../shared/SlideText';

const RANK_SIZE_RATIO = 0.66;

interface TeamNameProps {
  game: Game;
  side: Side;
  size: number;
  /** The name shrinks to fit this width, with its rank. */
  width: number;
  isUppercase?: boolean;
}

/** The team's short name after its AP rank, dimmed when it has lost. */
export function TeamName({ game, side, size, width, isUppercase }: TeamNameProps): ReactElement {
  const { shortName, apRank } = game[side];
  const gap = size * 0.2;
  const rankSize = size * RANK_SIZE_RATIO;
  const rankWidth = apRank ? String(apRank).length * rankSize * 0.5 + gap : 0;
  return (
    <Row style={{ gap }}>
      {apRank !== undefined && (
        <SlideText size={rankSize} font="numeralBold" color="textSecondary">
          {apRank}
        </SlideText>
      )}
      <SlideText
        size={size}
        font={isUppercase ? 'semibold' : 'medium'}
        color={isLoser(game, side) ? 'textMuted' : 'text'}
        isUppercase={isUppercase}
        fitWidth={width - rankWidth}
      >
        {shortName}
      </SlideText>
    </Row>
  );
}
