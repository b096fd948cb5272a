import { getClockPosition } from '@rafters/domain/gameDay/quietHours';
import { formatTime } from '@rafters/domain/time/formatTime';
import { getWallClock } from '@rafters/domain/time/zonedTime';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/slides/shared/Box';
import { useSlideClock, useSlideLayout } from '@/components/slides/shared/slideEnvironment';
import { SlideText } from '@/components/slides/shared/SlideText';

import { FadeIn } from './FadeIn';

const DIM_TEXT_COLOR = '#767676';

/** Replaces the rotation during quiet hours. It drifts each minute so that it cannot burn in. */
export function QuietClock(): ReactElement {
  const { shape, margins, headerHeight, contentWidth, contentHeight } = useSlideLayout();
  const clock = useSlideClock();
  const size = shape === 'tall' ? 170 : 280;
  const width = size * 3.6;
  const height = size * 1.4;
  const { x, y } = getClockPosition(clock.nowMs);
  const position = {
    left: margins.left + x * (contentWidth - width),
    top: margins.top + y * (headerHeight + contentHeight - height),
  };
  return (
    <FadeIn testID="quiet-clock">
      <Box style={styles.screen}>
        <Box style={[styles.clock, position, { width, height }]}>
          <SlideText size={size} font="numeral" customColor={DIM_TEXT_COLOR} fitWidth={width}>
            {formatTime(clock.nowMs, clock)}
          </SlideText>
          <SlideText size={size / 5} font="light" customColor={DIM_TEXT_COLOR}>
            {getWallClock(clock.nowMs, clock.timeZone).format('dddd, MMMM D')}
          </SlideText>
        </Box>
      </Box>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: '#000000' },
  clock: { position: 'absolute', alignItems: 'center' },
});
