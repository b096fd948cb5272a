import type { Game, Side } from '@rafters/domain/games/game';
import type { LineScoreColumn } from '@rafters/domain/games/lineScore';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Panel } from '../shared/Box';
import { SlideText } from '../shared/SlideText';

const SIDES: Side[] = ['away', 'home'];
const TEAM_COLUMN_WIDTH = 104;
const PADDING = 26;
const COLUMN_WIDTH = 88;
const INNING_COLUMN_WIDTH = 62;

/** Returns the width at which the table reads best beside another panel. */
export function getLineScoreWidth(columns: LineScoreColumn[]): number {
  const columnWidth = columns.length > 7 ? INNING_COLUMN_WIDTH : COLUMN_WIDTH;
  return 2 * PADDING + TEAM_COLUMN_WIDTH + columns.length * columnWidth;
}

interface LineScoreProps {
  game: Game;
  columns: LineScoreColumn[];
  width: number;
  height: number;
}

export function LineScore({ game, columns, width, height }: LineScoreProps): ReactElement {
  const columnWidth = (width - 2 * PADDING - TEAM_COLUMN_WIDTH) / columns.length;
  const rowHeight = height * 0.28;
  const size = Math.min(height * 0.23, columnWidth * 0.74);
  const rowStyle = [styles.cell, { height: rowHeight }];
  return (
    <Panel
      style={[styles.table, { width, height, paddingBottom: height * 0.11 }]}
      testID="line-score"
    >
      <Box style={styles.teamColumn}>
        {SIDES.map((side) => (
          <Box key={side} style={rowStyle}>
            <SlideText size={size} font="numeralBold" fitWidth={TEAM_COLUMN_WIDTH - 8}>
              {game[side].abbreviation}
            </SlideText>
          </Box>
        ))}
      </Box>
      {columns.map((column) => (
        <Box key={column.label} style={styles.column}>
          <SlideText size={size * 0.62} font="numeral" color="textMuted">
            {column.label}
          </SlideText>
          {SIDES.map((side) => (
            <Box key={side} style={rowStyle}>
              <SlideText
                size={size}
                font={column.type === 'score' ? 'numeralBold' : 'numeral'}
                color={column.type === 'score' ? 'text' : 'textSecondary'}
              >
                {column[side] ?? '·'}
              </SlideText>
            </Box>
          ))}
        </Box>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  table: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: PADDING,
  },
  teamColumn: { width: TEAM_COLUMN_WIDTH },
  column: { flex: 1, alignItems: 'center' },
  cell: { justifyContent: 'center' },
});
