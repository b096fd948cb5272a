import { MIN_FONT_SIZE } from '@rafters/domain/slides/layout';
import type { FontName } from '@rafters/domain/text/glyphWidths';
import { measureText } from '@rafters/domain/text/measureText';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, Text, type TextStyle } from 'react-native';

import { SLIDE_COLORS, type SlideColor } from '@/constants/colors';
import { FONT_STYLES, getLineHeightRatio } from '@/constants/fonts';

import { roundFontSize } from './roundFontSize';
import { scaleStyle } from './scaleStyle';
import { useSlideLayout } from './slideEnvironment';

export const UPPERCASE_LETTER_SPACING = 0.04;

export interface SlideTextProps {
  /** In canvas units; never drawn under `MIN_FONT_SIZE`. */
  size: number;
  font?: FontName;
  color?: SlideColor;
  /** A colour computed from data, such as the text on a team's fill. Overrides `color`. */
  customColor?: string;
  align?: TextStyle['textAlign'];
  isUppercase?: boolean;
  /** Longer text ends in an ellipsis. */
  maxLines?: number;
  /** Reduces `size` until a string child fits this width in canvas units. */
  fitWidth?: number;
  /** Lengths are in canvas units. */
  style?: StyleProp<TextStyle>;
  testID?: string;
  children: ReactNode;
}

/** The one text component of slides. */
export function SlideText({
  size,
  font = 'regular',
  color = 'text',
  customColor,
  align,
  isUppercase = false,
  maxLines = 1,
  fitWidth,
  style,
  testID,
  children,
}: SlideTextProps): ReactElement {
  const { scale } = useSlideLayout();
  const letterSpacing = isUppercase ? UPPERCASE_LETTER_SPACING : 0;
  let fittedSize = size;
  if (fitWidth !== undefined && typeof children === 'string') {
    const text = isUppercase ? children.toUpperCase() : children;
    fittedSize = Math.min(size, Math.floor(fitWidth / measureText(text, font, letterSpacing)));
  }
  const fontSize = roundFontSize(Math.max(fittedSize, MIN_FONT_SIZE) * scale);

  return (
    <Text
      allowFontScaling={false}
      numberOfLines={maxLines}
      testID={testID}
      style={[
        FONT_STYLES[font],
        {
          color: customColor ?? SLIDE_COLORS[color],
          fontSize,
          includeFontPadding: false,
          letterSpacing: letterSpacing * fontSize,
          lineHeight: fontSize * getLineHeightRatio(font),
          textAlign: align,
          textTransform: isUppercase ? 'uppercase' : 'none',
        },
        style && scaleStyle(StyleSheet.flatten([style]), scale),
      ]}
    >
      {children}
    </Text>
  );
}
