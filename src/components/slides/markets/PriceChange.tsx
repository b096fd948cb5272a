import { formatChangePct, formatPrice } from '@rafters/domain/markets/formatQuote';
import { getChangePct } from '@rafters/domain/markets/quote';
import type { ReactElement } from 'react';

import { Row } from '../shared/Box';
import { SlideIcon } from '../shared/SlideIcon';
import { SlideText } from '../shared/SlideText';

interface PriceChangeProps {
  price: number;
  basePrice: number;
  size: number;
  hasAmount?: boolean;
}

/** The arrow marks the direction as well as the colour does. */
export function PriceChange({
  price,
  basePrice,
  size,
  hasAmount = false,
}: PriceChangeProps): ReactElement {
  const isRising = price > basePrice;
  const trendColor = isRising ? 'positive' : 'negative';
  const isUnchanged = price === basePrice;
  const percentage = formatChangePct(getChangePct(price, basePrice));
  const amount = formatPrice(Math.abs(price - basePrice), price);
  return (
    <Row style={{ gap: size * 0.12 }}>
      {!isUnchanged && (
        <SlideIcon
          name={isRising ? 'caret-up' : 'caret-down'}
          label={isRising ? 'Up' : 'Down'}
          size={size * 0.85}
          color={trendColor}
        />
      )}
      <SlideText size={size} font="numeralBold" color={isUnchanged ? 'textSecondary' : trendColor}>
        {hasAmount ? `${amount} (${percentage})` : percentage}
      </SlideText>
    </Row>
  );
}
