import type { TextStyle, ViewStyle } from 'react-native';

const LENGTH_PROPERTY_PATTERN =
  /^(top|right|bottom|left|inset|flexBasis|margin\w*|padding\w*)$|width$|height$|radius$|gap$/i;

/** Converts every numeric length in `style` from canvas units to dp. */
export function scaleStyle<Style extends ViewStyle | TextStyle>(
  style: Style,
  scale: number,
): Style {
  const scaledStyle: Record<string, unknown> = {};
  for (const [property, value] of Object.entries(style)) {
    const isLength = typeof value === 'number' && LENGTH_PROPERTY_PATTERN.test(property);
    scaledStyle[property] = isLength ? value * scale : value;
  }
  return scaledStyle as Style;
}
