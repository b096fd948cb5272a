import { TABLE_DIVIDER_HEIGHT, TABLE_HEADER_HEIGHT } from '@rafters/domain/golf/golfLayout';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDE_COLORS, type SlideColor } from '@/constants/colors';

import { Box, Panel, Row } from '../../shared/Box';
import { Gradient } from '../../shared/Gradient';
import { SlideText } from '../../shared/SlideText';
import { GOLF_COLORS } from '../golfColors';

export const TABLE_PADDING = 16;

export interface TableColumn {
  label: string;
  /** The column without a width takes the rest, and is aligned left. */
  width?: number;
}

/** A table whose rows share the height of the slide. */
export function GolfTable({
  columns,
  note,
  children,
}: {
  columns: TableColumn[];
  /** Follows the label of the column without a width. */
  note?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Panel style={styles.fill}>
      <Row style={styles.header}>
        {columns.map(({ label, width }) => (
          <Row
            key={label}
            style={width === undefined ? styles.mainHeading : [styles.heading, { width }]}
          >
            <SlideText size={24} isUppercase>
              {label}
            </SlideText>
            {width === undefined && note !== undefined && (
              <SlideText size={24} font="light" color="textSecondary">
                {note}
              </SlideText>
            )}
          </Row>
        ))}
      </Row>
      {children}
    </Panel>
  );
}

export function GolfTableRow({
  isFollowed,
  children,
}: {
  isFollowed: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <Row style={styles.row} testID={isFollowed ? 'followed-row' : undefined}>
      {isFollowed && (
        <Gradient
          colors={[GOLF_COLORS.followedRow, SLIDE_COLORS.surface]}
          locations={[0.1, 0.9]}
          direction="right"
        />
      )}
      {children}
    </Row>
  );
}

export function GolfTableDivider({
  label,
  color,
}: {
  label: string;
  color: SlideColor;
}): ReactElement {
  return (
    <Row style={styles.divider}>
      <SlideText size={24} color={color} isUppercase>
        {label}
      </SlideText>
      <Box style={[styles.rule, { backgroundColor: SLIDE_COLORS[color] }]} />
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    height: TABLE_HEADER_HEIGHT,
    paddingHorizontal: TABLE_PADDING,
    backgroundColor: GOLF_COLORS.tableHeader,
  },
  heading: { justifyContent: 'center' },
  mainHeading: { flex: 1, gap: 20 },
  row: {
    flex: 1,
    paddingHorizontal: TABLE_PADDING,
    borderTopWidth: 1,
    borderColor: SLIDE_COLORS.separator,
  },
  divider: {
    height: TABLE_DIVIDER_HEIGHT,
    paddingHorizontal: TABLE_PADDING + 12,
    gap: 16,
    backgroundColor: SLIDE_COLORS.surfaceRaised,
  },
  rule: { flex: 1, height: 2, opacity: 0.6 },
});
