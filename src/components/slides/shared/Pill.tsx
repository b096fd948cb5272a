import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { SLIDE_COLORS, type SlideColor } from '@/constants/colors';
import { getTextColorOn } from '@/utils/color';

import { Row } from './Box';
import { SlideIcon } from './SlideIcon';
import { SlideText } from './SlideText';

interface PillProps {
  label: string;
  fill: SlideColor;
  icon?: IconName;
  iconSize?: number;
}

/** A short status label, such as Live or Paused. */
export function Pill({ label, fill, icon, iconSize = 26 }: PillProps): ReactElement {
  const textColor = getTextColorOn(SLIDE_COLORS[fill]);
  return (
    <Row style={[styles.pill, { backgroundColor: SLIDE_COLORS[fill] }]}>
      {icon && <SlideIcon name={icon} size={iconSize} customColor={textColor} />}
      <SlideText size={26} font="medium" customColor={textColor} isUppercase>
        {label}
      </SlideText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { height: 48, borderRadius: 24, paddingHorizontal: 18, gap: 8 },
});
