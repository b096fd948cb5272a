import { formatPrice, formatTradeTime, SESSION_LABELS } from '@rafters/domain/markets/formatQuote';
import { getQuoteSession } from '@rafters/domain/markets/marketSession';
import type { Quote } from '@rafters/domain/markets/quote';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../shared/Box';
import { useSlideClock } from '../shared/slideEnvironment';
import { SlideText } from '../shared/SlideText';
import { PriceChange } from './PriceChange';

export function getSessionLineHeight(size: number): number {
  return size * 1.4;
}

/** The foot of a card: the session, the extended-hours price, and the time of the latest trade. */
export function SessionLine({ quote, size }: { quote: Quote; size: number }): ReactElement {
  const clock = useSlideClock();
  const isOpen = getQuoteSession(quote, clock.nowMs) === 'regular';
  const extended = isOpen ? undefined : quote.extended;
  // An index or a fund has no extended hours, so it is closed whenever it is not open.
  const session = extended?.session ?? (isOpen ? 'regular' : 'closed');

  const tradeTime = formatTradeTime(Date.parse(extended?.asOf ?? quote.asOf), clock);

  return (
    <Row style={[styles.line, { height: getSessionLineHeight(size) }]}>
      <SlideText size={size} font="light" color="textSecondary">
        {SESSION_LABELS[session]}
      </SlideText>
      {extended && (
        <>
          <SlideText size={size * 1.15} font="numeralBold">
            {formatPrice(extended.price, quote.price)}
          </SlideText>
          <PriceChange price={extended.price} basePrice={quote.price} size={size} />
        </>
      )}
      <SlideText size={size} font="light" color="textSecondary" style={styles.time}>
        {extended ? tradeTime : `As of ${tradeTime}`}
      </SlideText>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { gap: 10 }, time: { marginLeft: 'auto' } });
