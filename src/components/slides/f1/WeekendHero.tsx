import { getCountdownSession, type Weekend } from '@rafters/domain/f1/weekend';
import type { Size } from '@rafters/domain/slides/layout';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '../shared/Box';
import { useSlideClock } from '../shared/slideEnvironment';
import { SlideText } from '../shared/SlideText';
import { CheckeredStrip } from './CheckeredStrip';
import { Countdown } from './Countdown';

/** Stands in for the classification while a weekend has none. */
export function WeekendHero({ weekend, size }: { weekend: Weekend; size: Size }): ReactElement {
  const nextSession = getCountdownSession(weekend, useSlideClock().nowMs);
  const unit = Math.min(size.width, size.height) / 100;
  const textWidth = size.width - 4 * unit;
  return (
    <Box style={[size, styles.hero, { gap: 5 * unit }]}>
      <SlideText size={15 * unit} font="semibold" fitWidth={textWidth}>
        {weekend.name}
      </SlideText>
      <CheckeredStrip width={textWidth} squareSize={2.6 * unit} />
      {nextSession && <Countdown session={nextSession} fontSize={28 * unit} />}
    </Box>
  );
}

const styles = StyleSheet.create({ hero: { justifyContent: 'center' } });
