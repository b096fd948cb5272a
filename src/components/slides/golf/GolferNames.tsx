import type { Golfer } from '@rafters/domain/golf/golf';
import { MIN_FONT_SIZE } from '@rafters/domain/slides/layout';
import { measureText } from '@rafters/domain/text/measureText';
import type { ReactElement } from 'react';

import { Box, Row } from '../shared/Box';
import { SlideIcon } from '../shared/SlideIcon';
import { SlideText, type SlideTextProps } from '../shared/SlideText';

/** A name is abbreviated rather than reduced below this share of its size. */
const MIN_SIZE_RATIO = 0.8;
const STAR_GAP = 8;

/** Returns the longest of "Ludvig Åberg", "L. Åberg" and "Åberg" that is legible in `width`. */
function fitName(name: string, size: number, width: number): string {
  const lastName = name.replace(/^\S+ /, '');
  const fits = (text: string, minSize: number): boolean =>
    measureText(text, 'medium') * Math.max(MIN_FONT_SIZE, minSize) <= width;
  if (lastName === name || fits(name, size * MIN_SIZE_RATIO)) return name;
  const abbreviatedName = `${name[0]}. ${lastName}`;
  return fits(abbreviatedName, MIN_FONT_SIZE) ? abbreviatedName : lastName;
}

interface GolferNamesProps extends Pick<SlideTextProps, 'size' | 'color'> {
  golfers: Golfer[];
  /** These golfers' names are set in a heavier weight, and followed by a star with `hasStar`. */
  followedGolferIds: string[];
  hasStar?: boolean;
  align?: 'left' | 'right';
  width: number;
}

/** One name per line, each fitted to `width`. */
export function GolferNames({
  golfers,
  followedGolferIds,
  hasStar = false,
  align = 'left',
  size,
  color,
  width,
}: GolferNamesProps): ReactElement {
  const starSize = size * 0.7;
  return (
    <Box>
      {golfers.map(({ id, name }) => {
        const isFollowed = followedGolferIds.includes(id);
        const nameWidth = isFollowed && hasStar ? width - starSize - STAR_GAP : width;
        return (
          <Row
            key={id}
            style={{ flexDirection: align === 'left' ? 'row' : 'row-reverse', gap: STAR_GAP }}
          >
            <SlideText
              size={size}
              color={color}
              font={isFollowed ? 'medium' : 'regular'}
              fitWidth={nameWidth}
            >
              {fitName(name, size, nameWidth)}
            </SlideText>
            {isFollowed && hasStar && (
              <SlideIcon name="star" size={starSize} color="gold" label="Followed" />
            )}
          </Row>
        );
      })}
    </Box>
  );
}
