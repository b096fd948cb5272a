import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

export const FADE_DURATION_MS = 400;
const FADE_ANIMATION = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: FADE_DURATION_MS,
};

/** A full-size layer that fades in over the ones before it when it mounts. */
export function FadeIn({
  isInstant = false,
  ...props
}: Omit<ViewProps, 'style'> & { isInstant?: boolean }): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      {...props}
      style={[StyleSheet.absoluteFill, !isInstant && !isMotionReduced && FADE_ANIMATION]}
    />
  );
}
