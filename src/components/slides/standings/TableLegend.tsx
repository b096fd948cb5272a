import { LEGEND_METRICS } from '@rafters/domain/standings/legend';
import { LEGEND_MARGIN } from '@rafters/domain/standings/paginateView';
import type { LegendItem } from '@rafters/domain/standings/table';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDE_COLORS } from '@/constants/colors';

import { Box, Row } from '../shared/Box';
import { SlideText } from '../shared/SlideText';
import { ClinchMark } from './ClinchMark';

export function TableLegend({ lines }: { lines: LegendItem[][] }): ReactElement {
  return (
    <Box style={styles.legend}>
      {lines.map((items, lineIndex) => (
        <Row key={lineIndex} style={styles.line}>
          {items.map((item) => (
            <Row key={item.mark ?? item.label} style={styles.item}>
              {item.mark === undefined ? (
                <Box style={[styles.swatch, { backgroundColor: SLIDE_COLORS[item.tone] }]} />
              ) : (
                <ClinchMark item={item} />
              )}
              <SlideText size={LEGEND_METRICS.fontSize} color="textSecondary" style={styles.label}>
                {item.label}
              </SlideText>
            </Row>
          ))}
        </Row>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  legend: { marginTop: LEGEND_MARGIN },
  line: { height: LEGEND_METRICS.lineHeight, gap: LEGEND_METRICS.itemGap },
  item: { gap: 8, flexShrink: 1 },
  label: { flexShrink: 1 },
  swatch: { width: 18, height: 18, borderRadius: 4 },
});
