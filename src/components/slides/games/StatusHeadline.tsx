import type { Game } from '@rafters/domain/games/game';
import type { ReactElement } from 'react';

import { SlideText } from '../shared/SlideText';
import { getStatusColor } from './statusColor';

interface StatusHeadlineProps {
  game: Game;
  text: string;
  size: number;
  width: number;
}

export function StatusHeadline({ game, text, size, width }: StatusHeadlineProps): ReactElement {
  // The numeral font's O looks like its zero, so "3OT" would read as "30T".
  const spacedText = text.replace(/(\d)OT/, '$1 OT');
  return (
    <SlideText size={size} font="numeralBold" color={getStatusColor(game)} fitWidth={width}>
      {spacedText}
    </SlideText>
  );
}
