import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import type { Ball } from '@/components/lottery/lotteryColors';
import { getTextColorOn, mixColors } from '@/utils/color';

import { Box } from '../shared/Box';
import { SlideSvg } from '../shared/SlideSvg';
import { SlideText } from '../shared/SlideText';

export function LotteryBall({ value, color, size }: Ball & { size: number }): ReactElement {
  const gradientId = useId();
  return (
    <Box style={[styles.ball, { width: size, height: size }]}>
      <Box style={StyleSheet.absoluteFill}>
        <SlideSvg width={size} height={size}>
          <Defs>
            <RadialGradient id={gradientId} cx="36%" cy="28%" fx="36%" fy="28%" r="80%">
              <Stop offset="0" stopColor={mixColors(color, '#ffffff', 0.3)} />
              <Stop offset="0.5" stopColor={color} />
              <Stop offset="1" stopColor={mixColors(color, '#000000', 0.42)} />
            </RadialGradient>
          </Defs>
          <Circle cx={size / 2} cy={size / 2} r={size / 2} fill={`url(#${gradientId})`} />
        </SlideSvg>
      </Box>
      <SlideText
        size={size * 0.6}
        font="numeralBold"
        customColor={getTextColorOn(color)}
        style={{ marginBottom: size * 0.04 }}
      >
        {value}
      </SlideText>
    </Box>
  );
}

const styles = StyleSheet.create({ ball: { alignItems: 'center', justifyContent: 'center' } });
