import { createRange } from '@rafters/domain/collections/arrays';
import type { HoleResult } from '@rafters/domain/golf/scoring';
import type { ReactElement } from 'react';
import { Circle, Polygon, Rect } from 'react-native-svg';

import { SlideSvg } from '../../shared/SlideSvg';
import { GOLF_COLORS } from '../golfColors';

const STAR_POINT_COUNT = 12;

function getStarPoints(radius: number): string {
  return createRange(2 * STAR_POINT_COUNT)
    .map((index) => {
      const angle = (index * Math.PI) / STAR_POINT_COUNT;
      const distance = index % 2 === 0 ? radius : radius * 0.78;
      return `${radius + distance * Math.sin(angle)},${radius - distance * Math.cos(angle)}`;
    })
    .join(' ');
}

interface ScoreMarkProps {
  result: Exclude<HoleResult, 'par'>;
  size: number;
}

/** Circles are under par and squares over, with an outline for two strokes; an ace has a star. */
export function ScoreMark({ result, size }: ScoreMarkProps): ReactElement {
  const radius = size / 2;
  const strokeWidth = Math.max(2, size * 0.035);
  const fillInset = Math.max(4, size * 0.08);
  const fill = GOLF_COLORS[result];
  const getSquare = (inset: number): Record<'x' | 'y' | 'width' | 'height' | 'rx', number> => ({
    x: inset,
    y: inset,
    width: size - 2 * inset,
    height: size - 2 * inset,
    rx: Math.max(2, size * 0.14 - inset),
  });

  return (
    <SlideSvg width={size} height={size}>
      {result === 'albatross' && <Polygon points={getStarPoints(radius)} fill={fill} />}
      {(result === 'eagle' || result === 'birdie') && (
        <Circle cx={radius} cy={radius} r={radius - fillInset} fill={fill} />
      )}
      {result === 'eagle' && (
        <Circle
          cx={radius}
          cy={radius}
          r={radius - strokeWidth / 2}
          fill="none"
          stroke={fill}
          strokeWidth={strokeWidth}
        />
      )}
      {(result === 'bogey' || result === 'doubleBogey') && (
        <Rect {...getSquare(fillInset)} fill={fill} />
      )}
      {result === 'doubleBogey' && (
        <Rect
          {...getSquare(strokeWidth / 2)}
          fill="none"
          stroke={GOLF_COLORS.doubleBogeyOutline}
          strokeWidth={strokeWidth}
        />
      )}
    </SlideSvg>
  );
}
