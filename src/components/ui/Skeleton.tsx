import { createRange } from '@rafters/domain/collections/arrays';
import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

import { RADIUS } from '@/constants/spacing';
import { useThemeColors } from '@/hooks/useTheme';

import { ROW_GAP } from './Section';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 0.4 }, to: { opacity: 1 } },
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} satisfies CSSAnimationProperties;

interface SkeletonProps {
  count?: number;
  height?: number;
  /** Of each block; narrower blocks wrap into a grid. */
  width?: DimensionValue;
}

/** Pulsing blocks in the shape of the rows or cards that are loading. */
export function Skeleton({ count = 6, height = 56, width = '100%' }: SkeletonProps): ReactElement {
  const colors = useThemeColors();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.grid, !isMotionReduced && PULSE_ANIMATION]}
    >
      {createRange(count).map((index) => (
        <Animated.View
          key={index}
          style={{
            width,
            height,
            borderRadius: RADIUS.card,
            backgroundColor: colors.surfaceRaised,
          }}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: ROW_GAP,
  },
});
