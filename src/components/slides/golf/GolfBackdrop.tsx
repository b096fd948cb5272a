import type { ReactElement } from 'react';

import { SLIDE_COLORS } from '@/constants/colors';

import { Gradient } from '../shared/Gradient';
import { GOLF_COLORS } from './golfColors';

export function GolfBackdrop({ isChampion = false }: { isChampion?: boolean }): ReactElement {
  const color = isChampion ? GOLF_COLORS.championBackdrop : GOLF_COLORS.backdrop;
  return (
    <Gradient
      colors={[color, SLIDE_COLORS.background]}
      locations={[0, 0.55]}
      direction="downRight"
    />
  );
}
