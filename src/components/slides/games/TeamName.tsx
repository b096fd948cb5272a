import type { Game, GameTeam, Side } from '@rafters/domain/games/game';
import { isLoser } from '@rafters/domain/games/gameStatus';
import { measureText } from '@rafters/domain/text/measureText';
import type { ReactElement } from 'react';

import { Row } from '../shared/Box';
import { SlideText, UPPERCASE_LETTER_SPACING } from '../shared/SlideText';

/** Relative to the name's font size. */
const RANK_SIZE_RATIO = 0.66;
const RANK_GAP_RATIO = 0.2;

/** Returns the width of the rank and the name at font size 1. */
function measureName({ shortName, apRank }: GameTeam, isUppercase: boolean): number {
  const rankWidth = apRank ? measureText(String(apRank), 'numeralBold') + RANK_GAP_RATIO : 0;
  const nameWidth = isUppercase
    ? measureText(shortName.toUpperCase(), 'semibold', UPPERCASE_LETTER_SPACING)
    : measureText(shortName, 'medium');
  return rankWidth + nameWidth;
}

interface TeamNameProps {
  game: Game;
  side: Side;
  maxSize: number;
  /** Both teams' names take the size at which the longer one fits this width. */
  width: number;
  isUppercase?: boolean;
}

/** The team's short name after its AP rank, dimmed when it has lost. */
export function TeamName({
  game,
  side,
  maxSize,
  width,
  isUppercase = false,
}: TeamNameProps): ReactElement {
  const { shortName, apRank } = game[side];
  const unitWidths = [game.home, game.away].map((team) => measureName(team, isUppercase));
  const size = Math.min(maxSize, Math.floor(width / Math.max(...unitWidths)));
  return (
    <Row style={{ gap: size * RANK_GAP_RATIO }}>
      {apRank !== undefined && (
        <SlideText size={size * RANK_SIZE_RATIO} font="numeralBold" color="textSecondary">
          {apRank}
        </SlideText>
      )}
      <SlideText
        size={size}
        font={isUppercase ? 'semibold' : 'medium'}
        color={isLoser(game, side) ? 'textMuted' : 'text'}
        isUppercase={isUppercase}
      >
        {shortName}
      </SlideText>
    </Row>
  );
}
