import { createRange } from '@rafters/domain/collections/arrays';
import { HOLES_PER_NINE, type HoleValues } from '@rafters/domain/golf/golf';
import { sumKnownValues, sumStrokes } from '@rafters/domain/golf/scoring';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDE_COLORS } from '@/constants/colors';

import { Box, Panel, Row } from '../../shared/Box';
import { useSlideLayout } from '../../shared/slideEnvironment';
import { SlideText } from '../../shared/SlideText';
import { GOLF_COLORS } from '../golfColors';
import { HoleScore } from './HoleScore';

const LABEL_COLUMN_WIDTH = 132;
const TOTAL_COLUMN_RATIO = 1.15;
const MAX_MARK_SIZE = 124;

/** Returns the height of the hole row and of the par row of a nine of `height`. */
export function getHeadingRowHeight(height: number): number {
  return Math.min(68, Math.round(height * 0.21));
}

interface NineHolesProps {
  firstHole: 1 | 10;
  holes: HoleValues;
  pars: HoleValues;
  /** Takes the place of the scores before the first round. */
  yards?: HoleValues;
  currentHole?: number;
  width: number;
  height: number;
}

export function NineHoles({
  firstHole,
  holes,
  pars,
  yards,
  currentHole,
  width,
  height,
}: NineHolesProps): ReactElement {
  const hasLabels = useSlideLayout().shape !== 'tall';
  const holeWidth =
    (width - (hasLabels ? LABEL_COLUMN_WIDTH : 0)) / (HOLES_PER_NINE + TOTAL_COLUMN_RATIO);
  const rowHeight = getHeadingRowHeight(height);
  const scoreHeight = height - 2 * rowHeight;
  const markSize = Math.min(MAX_MARK_SIZE, holeWidth * 0.94, scoreHeight * 0.76);
  const textSize = Math.min(rowHeight * 0.66, holeWidth * 0.5);
  const getNine = (values: HoleValues): HoleValues =>
    values.slice(firstHole - 1, firstHole - 1 + HOLES_PER_NINE);

  const renderCells = (
    label: string,
    renderHole: (hole: number) => ReactNode,
    total: ReactNode,
  ): ReactElement => (
    <>
      {hasLabels && (
        <SlideText size={28} color="textSecondary" isUppercase style={styles.label}>
          {label}
        </SlideText>
      )}
      {createRange(HOLES_PER_NINE).map((index) => (
        <Box key={index} style={[styles.cell, { width: holeWidth }]}>
          {renderHole(firstHole + index)}
        </Box>
      ))}
      <Box style={[styles.cell, styles.totalCell]}>{total}</Box>
    </>
  );
  const renderNumber = (value: number | null | undefined, size = textSize): ReactElement => (
    <SlideText size={size} font="numeral" color="textSecondary">
      {value ?? '–'}
    </SlideText>
  );
  const renderHoleNumber = (hole: number): ReactElement => (
    <Box
      style={[
        styles.holeNumber,
        { width: Math.min(76, holeWidth - 8), height: rowHeight * 0.76 },
        hole === currentHole && styles.currentHole,
      ]}
    >
      <SlideText
        size={textSize}
        font="numeralBold"
        color={hole === currentHole ? 'textInverse' : 'text'}
      >
        {hole}
      </SlideText>
    </Box>
  );

  return (
    <Panel style={{ width, height }}>
      <Row style={[styles.holeRow, { height: rowHeight }]}>
        {renderCells(
          'Hole',
          renderHoleNumber,
          <SlideText size={textSize * 0.8} isUppercase>
            {firstHole === 1 ? 'Out' : 'In'}
          </SlideText>,
        )}
      </Row>
      <Row style={[styles.parRow, { height: rowHeight }]}>
        {renderCells(
          'Par',
          (hole) => renderNumber(pars[hole - 1]),
          renderNumber(sumKnownValues(getNine(pars))),
        )}
      </Row>
      <Row style={{ height: scoreHeight }}>
        {yards
          ? renderCells(
              'Yards',
              (hole) => renderNumber(yards[hole - 1], markSize * 0.5),
              renderNumber(sumKnownValues(getNine(yards)), markSize * 0.5),
            )
          : renderCells(
              'Score',
              (hole) => (
                <HoleScore
                  hole={hole}
                  par={pars[hole - 1] ?? null}
                  strokes={holes[hole - 1] ?? null}
                  isCurrent={hole === currentHole}
                  size={markSize}
                />
              ),
              <SlideText size={markSize * 0.72} font="numeralBold">
                {sumStrokes(getNine(holes)) ?? '–'}
              </SlideText>,
            )}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  holeRow: { backgroundColor: GOLF_COLORS.tableHeader },
  parRow: { borderBottomWidth: 2, borderColor: SLIDE_COLORS.separator },
  label: { width: LABEL_COLUMN_WIDTH, paddingLeft: 28 },
  cell: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  totalCell: { flex: 1, backgroundColor: GOLF_COLORS.totalColumn },
  holeNumber: { alignItems: 'center', justifyContent: 'center', borderRadius: 30 },
  currentHole: { backgroundColor: SLIDE_COLORS.text },
});
