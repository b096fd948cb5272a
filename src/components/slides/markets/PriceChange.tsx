import { formatChangePct, formatPrice } from '@rafters/domain/markets/formatQuote';
import { getChangePct, getTrend } from '@rafters/domain/markets/quote';
import type { ReactElement } from 'react';

import { TRENDS } from '@/components/markets/trends';

import { Row } from '../shared/Box';
import { SlideIcon } from '../shared/SlideIcon';
import { SlideText } from '../shared/SlideText';

interface PriceChangeProps {
  price: number;
  basePrice: number;
  size: number;
  hasAmount?: boolean;
  /** Reduces the text until the arrow and the text fit this width. */
  fitWidth?: number;
}

export function PriceChange({
  price,
  basePrice,
  size,
  hasAmount = false,
  fitWidth,
}: PriceChangeProps): ReactElement {
  const { color, arrow } = TRENDS[getTrend(price, basePrice)];
  const percentage = formatChangePct(getChangePct(price, basePrice));
  const amount = formatPrice(Math.abs(price - basePrice), price);
  return (
    <Row style={{ gap: size * 0.12 }}>
      {arrow && <SlideIcon {...arrow} size={size * 0.85} color={color} />}
      <SlideText
        size={size}
        font="numeralBold"
        color={color}
        fitWidth={fitWidth && fitWidth - size}
      >
        {hasAmount ? `${amount} (${percentage})` : percentage}
      </SlideText>
    </Row>
  );
}
