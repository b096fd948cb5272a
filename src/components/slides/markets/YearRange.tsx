import { formatPrice } from '@rafters/domain/markets/formatQuote';
import type { Quote } from '@rafters/domain/markets/quote';
import type { Size } from '@rafters/domain/slides/layout';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDE_COLORS } from '@/constants/colors';

import { Box, Row } from '../shared/Box';
import { SlideText } from '../shared/SlideText';

/** Replaces the chart of a quote without intraday prices, such as a mutual fund. */
export function YearRange({ quote, width, height }: Size & { quote: Quote }): ReactElement {
  const { price, yearRange } = quote;
  const textSize = Math.min(Math.max(24, height / 8), width / 16);
  const markerSize = textSize * 0.8;
  if (!yearRange) {
    return (
      <Box style={[styles.container, { width, height }]}>
        <SlideText size={textSize} font="light" color="textSecondary" align="center">
          No chart for today
        </SlideText>
      </Box>
    );
  }

  const low = Math.min(yearRange.low, price);
  const high = Math.max(yearRange.high, price);
  const ratio = high === low ? 0.5 : (price - low) / (high - low);
  const markerLeft = ratio * (width - markerSize);
  const barStyle = { height: markerSize / 2.5, borderRadius: markerSize };
  return (
    <Box style={[styles.container, { width, height, gap: textSize / 4 }]}>
      <Row style={{ height: markerSize }}>
        <Box style={[styles.track, barStyle]} />
        <Box style={[styles.filledTrack, barStyle, { width: markerLeft + markerSize / 2 }]} />
        <Box
          style={[
            styles.marker,
            { left: markerLeft, width: markerSize, height: markerSize, borderRadius: markerSize },
          ]}
        />
      </Row>
      <Row style={styles.labels}>
        <SlideText size={textSize * 1.15} font="numeral">
          {formatPrice(low, price)}
        </SlideText>
        <SlideText size={textSize * 0.8} font="light" color="textSecondary">
          52-week range
        </SlideText>
        <SlideText size={textSize * 1.15} font="numeral">
          {formatPrice(high, price)}
        </SlideText>
      </Row>
    </Box>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  track: { flex: 1, backgroundColor: SLIDE_COLORS.line },
  filledTrack: { position: 'absolute', backgroundColor: SLIDE_COLORS.blue },
  marker: { position: 'absolute', backgroundColor: SLIDE_COLORS.text },
  labels: { justifyContent: 'space-between' },
});
