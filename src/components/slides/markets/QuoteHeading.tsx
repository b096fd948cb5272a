import { formatCompanyName, formatPrice } from '@rafters/domain/markets/formatQuote';
import type { Quote } from '@rafters/domain/markets/quote';
import { joinDetails } from '@rafters/domain/text/formatText';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '../shared/Box';
import { SlideText } from '../shared/SlideText';
import { PriceChange } from './PriceChange';

/** Heights at `textScale` 1. */
export const HEADING_HEIGHTS = { stacked: 310, inline: 118 };

interface HeadingProps {
  quote: Quote;
  width: number;
  /** Multiplies every font size. */
  textScale: number;
}

/** An index is known by its name, and a stock by its symbol. */
function getTitles({ symbol, name, currency = 'USD' }: Quote): { title: string; subtitle: string } {
  if (symbol.startsWith('^')) return { title: name, subtitle: 'Index' };
  const subtitle = joinDetails(
    name !== symbol && formatCompanyName(name),
    currency !== 'USD' && currency,
  );
  return { title: symbol, subtitle };
}

/** Symbol, name, price and change, one under the other. */
export function StackedHeading({ quote, width, textScale }: HeadingProps): ReactElement {
  const { title, subtitle } = getTitles(quote);
  return (
    <Box style={{ height: HEADING_HEIGHTS.stacked * textScale }}>
      <SlideText size={58 * textScale} font="semibold" fitWidth={width}>
        {title}
      </SlideText>
      <SlideText size={28 * textScale} font="light" color="textSecondary" fitWidth={width}>
        {subtitle}
      </SlideText>
      <Box style={styles.stackedPrice}>
        <SlideText size={130 * textScale} font="numeralBold" fitWidth={width}>
          {formatPrice(quote.price)}
        </SlideText>
      </Box>
      <PriceChange
        price={quote.price}
        basePrice={quote.previousClose}
        size={46 * textScale}
        fitWidth={width}
        hasAmount
      />
    </Box>
  );
}

/** Symbol and name on the left, price and change on the right. */
export function InlineHeading({ quote, width, textScale }: HeadingProps): ReactElement {
  const { title, subtitle } = getTitles(quote);
  return (
    <Box style={[styles.inline, { height: HEADING_HEIGHTS.inline * textScale }]}>
      <Box style={styles.inlineTitles}>
        <SlideText size={42 * textScale} font="semibold" fitWidth={width * 0.45}>
          {title}
        </SlideText>
        <SlideText size={24 * textScale} font="light" color="textSecondary" maxLines={2}>
          {subtitle}
        </SlideText>
      </Box>
      <Box style={styles.inlinePrice}>
        <SlideText size={66 * textScale} font="numeralBold" fitWidth={width * 0.48}>
          {formatPrice(quote.price)}
        </SlideText>
        <PriceChange
          price={quote.price}
          basePrice={quote.previousClose}
          size={32 * textScale}
          hasAmount
        />
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  stackedPrice: { flex: 1, justifyContent: 'center' },
  inline: { flexDirection: 'row', gap: 16 },
  inlineTitles: { flex: 1 },
  inlinePrice: { alignItems: 'flex-end' },
});
