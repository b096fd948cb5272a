import type { ReactElement } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { ThemeColors } from '@/constants/colors';
import { FONT_STYLES } from '@/constants/fonts';
import { useThemeColors } from '@/hooks/useTheme';

export const MAX_FONT_SCALE = 1.6;

export const TEXT_VARIANTS = StyleSheet.create({
  hero: { ...FONT_STYLES.semibold, fontSize: 32, lineHeight: 42 },
  heading: { ...FONT_STYLES.medium, fontSize: 22, lineHeight: 30 },
  title: { ...FONT_STYLES.regular, fontSize: 17, lineHeight: 24 },
  button: { ...FONT_STYLES.medium, fontSize: 17, lineHeight: 24 },
  body: { ...FONT_STYLES.regular, fontSize: 15, lineHeight: 22 },
  detail: { ...FONT_STYLES.light, fontSize: 14, lineHeight: 20 },
  label: {
    ...FONT_STYLES.medium,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  caption: { ...FONT_STYLES.regular, fontSize: 12, lineHeight: 16 },
  numeral: { ...FONT_STYLES.numeralBold, fontSize: 24, lineHeight: 28 },
  numeralLarge: { ...FONT_STYLES.numeralBold, fontSize: 36, lineHeight: 42 },
});

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: keyof ThemeColors;
  align?: TextStyle['textAlign'];
}

/** The one text component of the owner's screens. */
export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useThemeColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[TEXT_VARIANTS[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
