import type { Golfer } from '@rafters/domain/golf/golf';
import { MIN_FONT_SIZE } from '@rafters/domain/slides/layout';
import { measureText } from '@rafters/domain/text/measureText';
import type { ReactElement } from 'react';

import { Box } from '../shared/Box';
import { SlideText, type SlideTextProps } from '../shared/SlideText';

/** A name is abbreviated rather than reduced below this share of its size. */
const MIN_SIZE_RATIO = 0.8;

/** Returns the longest of "Ludvig Åberg", "L. Åberg" and "Åberg" that is legible in `width`. */
function fitName(name: string, size: number, width: number): string {
  const lastName = name.replace(/^\S+ /, '');
  const fits = (text: string, minSize: number): boolean =>
    measureText(text, 'medium') * Math.max(MIN_FONT_SIZE, minSize) <= width;
  if (lastName === name || fits(name, size * MIN_SIZE_RATIO)) return name;
  const abbreviatedName = `${name[0]}. ${lastName}`;
  return fits(abbreviatedName, MIN_FONT_SIZE) ? abbreviatedName : lastName;
}

interface GolferNamesProps extends Pick<
  SlideTextProps,
  'size' | 'color' | 'customColor' | 'align'
> {
  golfers: Golfer[];
  /** These golfers' names are set in a heavier weight. */
  followedGolferIds: string[];
  width: number;
}

/** One name per line, each fitted to `width`. */
export function GolferNames({
  golfers,
  followedGolferIds,
  width,
  ...textProps
}: GolferNamesProps): ReactElement {
  return (
    <Box>
      {golfers.map(({ id, name }) => (
        <SlideText
          key={id}
          {...textProps}
          font={followedGolferIds.includes(id) ? 'medium' : 'regular'}
          fitWidth={width}
        >
          {fitName(name, textProps.size, width)}
        </SlideText>
      ))}
    </Box>
  );
}
