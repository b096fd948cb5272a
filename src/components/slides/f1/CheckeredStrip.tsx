import { createRange } from '@rafters/domain/collections/arrays';
import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { SLIDE_COLORS } from '@/constants/colors';

import { SlideSvg } from '../shared/SlideSvg';

/** Two rows of a checkered flag that fade out to the right. */
export function CheckeredStrip({
  width,
  squareSize,
}: {
  width: number;
  squareSize: number;
}): ReactElement {
  const columnCount = Math.floor(width / squareSize);
  return (
    <SlideSvg width={width} height={2 * squareSize}>
      {createRange(columnCount).map((column) => (
        <Rect
          key={column}
          x={column * squareSize}
          y={(column % 2) * squareSize}
          width={squareSize}
          height={squareSize}
          fill={SLIDE_COLORS.text}
          opacity={(1 - column / columnCount) ** 2}
        />
      ))}
    </SlideSvg>
  );
}
