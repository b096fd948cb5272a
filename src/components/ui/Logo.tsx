import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { FONT_STYLES } from '@/constants/fonts';
import { useThemeColors } from '@/hooks/useTheme';

/** The hanging scoreboard and the name. `size` is the mark's height in dp. */
export function Logo({ size }: { size: number }): ReactElement {
  const colors = useThemeColors();
  return (
    <View accessible role="img" aria-label="Rafters" style={[styles.logo, { gap: size * 0.26 }]}>
      <Svg width={size * 1.25} height={size} viewBox="0 0 80 64">
        <G
          fill="none"
          stroke={colors.text}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Rect x={3} y={21} width={74} height={40} rx={7} />
          <Path d="M21 21 40 3l19 18M19 33v16" />
          <Rect x={50} y={33} width={12} height={16} rx={2} />
        </G>
        <Circle cx={34.5} cy={35.5} r={3.6} fill={colors.negativeFill} />
        <Circle cx={34.5} cy={46.5} r={3.6} fill={colors.negativeFill} />
      </Svg>
      <Text
        allowFontScaling={false}
        style={[
          FONT_STYLES.semibold,
          {
            color: colors.text,
            fontSize: size * 0.84,
            lineHeight: size * 1.15,
            letterSpacing: size * 0.08,
          },
        ]}
      >
        RAFTERS
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ logo: { flexDirection: 'row', alignItems: 'center' } });
