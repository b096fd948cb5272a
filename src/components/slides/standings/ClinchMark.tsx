import { MIN_FONT_SIZE } from '@rafters/domain/slides/layout';
import type { LegendItem } from '@rafters/domain/standings/table';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDE_COLORS } from '@/constants/colors';
import { addAlpha } from '@/utils/color';

import { Box } from '../shared/Box';
import { SlideIcon } from '../shared/SlideIcon';
import { SlideText } from '../shared/SlideText';
import { CLINCH_MARK_WIDTH } from './tableMetrics';

export function ClinchMark({ item }: { item: LegendItem }): ReactElement {
  const backgroundColor = addAlpha(SLIDE_COLORS[item.tone], 0.16);
  return (
    <Box style={[styles.mark, { backgroundColor }]} aria-label={item.label}>
      {/* The font's asterisk is a speck at this size. */}
      {item.mark === '*' ? (
        <SlideIcon name="star" size={20} color={item.tone} />
      ) : (
        <SlideText size={MIN_FONT_SIZE} font="numeralBold" color={item.tone} isUppercase>
          {item.mark}
        </SlideText>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: CLINCH_MARK_WIDTH,
    height: 30,
    borderRadius: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
