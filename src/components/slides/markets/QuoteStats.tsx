import { formatPrice, formatVolume } from '@rafters/domain/markets/formatQuote';
import type { PriceRange, Quote } from '@rafters/domain/markets/quote';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDE_COLORS } from '@/constants/colors';

import { Box, Row } from '../shared/Box';
import { SlideText } from '../shared/SlideText';

export const STAT_ROW_HEIGHT = 56;
const MAX_TEXT_SCALE = 1.35;

interface Stat {
  label: string;
  value: string;
}

/** Returns the figures that the provider has for `quote`, most useful first. */
export function getStats({ price, previousClose, dayRange, yearRange, volume }: Quote): Stat[] {
  const formatRange = ({ low, high }: PriceRange): string =>
    `${formatPrice(low, price)} – ${formatPrice(high, price)}`;
  return [
    { label: 'Previous close', value: formatPrice(previousClose, price) },
    ...(dayRange ? [{ label: 'Day range', value: formatRange(dayRange) }] : []),
    ...(yearRange ? [{ label: '52 weeks', value: formatRange(yearRange) }] : []),
    ...(volume ? [{ label: 'Volume', value: formatVolume(volume) }] : []),
  ];
}

export function QuoteStats({
  stats,
  width,
  rowHeight,
}: {
  stats: Stat[];
  width: number;
  rowHeight: number;
}): ReactElement {
  const textScale = Math.min(rowHeight / STAT_ROW_HEIGHT, MAX_TEXT_SCALE);
  return (
    <Box>
      {stats.map(({ label, value }) => (
        <Row key={label} style={[styles.row, { height: rowHeight }]}>
          <SlideText size={28 * textScale} font="light" color="textSecondary">
            {label}
          </SlideText>
          <SlideText size={36 * textScale} font="numeral" fitWidth={width * 0.66}>
            {value}
          </SlideText>
        </Row>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'space-between',
    borderTopWidth: 2,
    borderTopColor: SLIDE_COLORS.separator,
  },
});
