import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useSlideLayout } from '@/components/slides/shared/slideEnvironment';
import { SLIDE_COLORS } from '@/constants/colors';

const BAR_HEIGHT = 8;
const FILL_KEYFRAMES = { from: { transform: [{ scaleX: 0 }] }, to: { transform: [{ scaleX: 1 }] } };

/** Fills over `holdMs` on the UI thread. Give it a new `key` to restart it. */
export function ProgressBar({
  holdMs,
  isRunning,
}: {
  holdMs: number;
  isRunning: boolean;
}): ReactElement {
  const { scale } = useSlideLayout();
  return (
    <View aria-hidden style={[styles.track, { height: Math.max(2, BAR_HEIGHT * scale) }]}>
      <Animated.View
        style={[
          styles.fill,
          {
            animationName: FILL_KEYFRAMES,
            animationDuration: holdMs,
            animationTimingFunction: 'linear',
            animationFillMode: 'both',
            animationPlayState: isRunning ? 'running' : 'paused',
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The track is dark enough for the white fill to show on a light message.
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: SLIDE_COLORS.surfaceRaised,
  },
  fill: { flex: 1, backgroundColor: SLIDE_COLORS.text, transformOrigin: 'left' },
});
