import type { OddsEntry } from '@rafters/domain/games/odds';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Panel } from '../shared/Box';
import { SlideText } from '../shared/SlideText';

const PADDING = 16;

/** Returns the width at which the odds read best beside another panel. */
export function getOddsPanelWidth(entries: OddsEntry[]): number {
  return 2 * PADDING + entries.length * 210;
}

interface OddsPanelProps {
  entries: OddsEntry[];
  width: number;
  height: number;
}

export function OddsPanel({ entries, width, height }: OddsPanelProps): ReactElement {
  const cellWidth = (width - 2 * PADDING) / entries.length;
  const size = Math.min(height * 0.36, cellWidth * 0.29);
  return (
    <Panel style={[styles.panel, { width, height }]} testID="odds">
      {entries.map(({ label, value }, index) => (
        <Box key={index} style={styles.cell}>
          <SlideText size={26} color="textSecondary" isUppercase fitWidth={cellWidth}>
            {label}
          </SlideText>
          <SlideText size={size} font="numeralBold">
            {value}
          </SlideText>
        </Box>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingHorizontal: PADDING,
  },
  cell: { alignItems: 'center', gap: 6 },
});
