import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SLIDE_COLORS } from '@/constants/colors';

import { scaleStyle } from './scaleStyle';
import { useSlideLayout } from './slideEnvironment';

export interface BoxProps {
  /** Lengths are in canvas units. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  testID?: string;
  'aria-label'?: string;
}

/** The `View` of slides: it converts the lengths in its style from canvas units to dp. */
export function Box({ style, ...props }: BoxProps): ReactElement {
  const { scale } = useSlideLayout();
  return <View {...props} style={scaleStyle(StyleSheet.flatten([style]), scale)} />;
}

/** A horizontal `Box` whose children are centred vertically. */
export function Row({ style, ...props }: BoxProps): ReactElement {
  return <Box {...props} style={[styles.row, style]} />;
}

/** The filled, rounded surface of a card or a table. */
export function Panel({ style, ...props }: BoxProps): ReactElement {
  return <Box {...props} style={[styles.panel, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  panel: { backgroundColor: SLIDE_COLORS.surface, borderRadius: 16, overflow: 'hidden' },
});
