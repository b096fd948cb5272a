import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

const DIRECTIONS = {
  down: { start: { x: 0.5, y: 0 }, end: { x: 0.5, y: 1 } },
  right: { start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } },
  downRight: { start: { x: 0.3, y: 0 }, end: { x: 0.7, y: 1 } },
  downLeft: { start: { x: 0.7, y: 0 }, end: { x: 0.3, y: 1 } },
};

interface GradientProps {
  colors: readonly [string, string, ...string[]];
  /** One stop from 0 to 1 per colour; evenly spaced by default. */
  locations?: readonly [number, number, ...number[]];
  direction?: keyof typeof DIRECTIONS;
}

/** Fills its parent, behind the siblings that follow it. */
export function Gradient({ direction = 'down', ...props }: GradientProps): ReactElement {
  return <LinearGradient {...props} {...DIRECTIONS[direction]} style={StyleSheet.absoluteFill} />;
}
