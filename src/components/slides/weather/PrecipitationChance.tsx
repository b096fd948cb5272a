import type { ReactElement } from 'react';

import { SKY_TEXT_COLORS } from '@/components/weather/skyColors';

import { SlideText } from '../shared/SlideText';

/** Forecasters mention precipitation from this chance on. */
const MIN_CHANCE_PCT = 15;

export function PrecipitationChance({
  chancePct,
  size,
}: {
  chancePct: number;
  size: number;
}): ReactElement | null {
  if (chancePct < MIN_CHANCE_PCT) return null;
  return (
    <SlideText size={size} font="medium" customColor={SKY_TEXT_COLORS.precipitation}>
      {`${Math.round(chancePct / 10) * 10}%`}
    </SlideText>
  );
}
