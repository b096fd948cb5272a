import type { BaseballSituation } from '@rafters/domain/games/game';
import type { ReactElement } from 'react';
import { Polygon } from 'react-native-svg';

import { SLIDE_COLORS } from '@/constants/colors';

import { Box } from '../shared/Box';
import { SlideSvg } from '../shared/SlideSvg';

/** Centres, as fractions of the drawing's width. */
const BASES = [
  { name: 'first', x: 0.77, y: 0.5 },
  { name: 'second', x: 0.5, y: 0.23 },
  { name: 'third', x: 0.23, y: 0.5 },
];

/** The three bases, filled where a runner stands. */
export function BaseDiamond({
  bases,
  width,
}: {
  bases: BaseballSituation['bases'];
  width: number;
}): ReactElement {
  const radius = width * 0.2;
  const occupiedNames = BASES.filter((_, index) => bases[index]).map(({ name }) => name);
  const label = occupiedNames.length > 0 ? `On base: ${occupiedNames.join(', ')}` : 'Bases empty';
  return (
    <Box aria-label={label}>
      <SlideSvg width={width} height={width * 0.73}>
        {BASES.map((base, index) => {
          const [x, y] = [base.x * width, base.y * width];
          return (
            <Polygon
              key={base.name}
              points={`${x},${y - radius} ${x + radius},${y} ${x},${y + radius} ${x - radius},${y}`}
              fill={bases[index] ? SLIDE_COLORS.gold : 'none'}
              stroke={bases[index] ? SLIDE_COLORS.gold : SLIDE_COLORS.textMuted}
              strokeWidth={Math.max(2, width * 0.025)}
              strokeLinejoin="round"
            />
          );
        })}
      </SlideSvg>
    </Box>
  );
}
