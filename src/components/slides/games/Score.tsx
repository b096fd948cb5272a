import type { Game, Side } from '@rafters/domain/games/game';
import { isLoser } from '@rafters/domain/games/gameStatus';
import type { ReactElement } from 'react';

import { PulseOnChange } from '../shared/PulseOnChange';
import { SlideText } from '../shared/SlideText';

/** The advance of one tabular digit of the score's font, at font size 1. */
const DIGIT_WIDTH = 0.52;

/** Returns the width, at font size 1, of the longer of the game's two scores. */
export function measureScores({ home, away }: Game): number {
  return String(Math.max(home.score, away.score)).length * DIGIT_WIDTH;
}

export interface ScoreProps {
  game: Game;
  side: Side;
  size: number;
}

export function Score({ game, side, size }: ScoreProps): ReactElement {
  const { score } = game[side];
  return (
    <PulseOnChange value={score}>
      <SlideText
        size={size}
        font="numeralBold"
        color={isLoser(game, side) ? 'textMuted' : 'text'}
        testID={`score-${side}`}
      >
        {score}
      </SlideText>
    </PulseOnChange>
  );
}
