import { getHoleResult } from '@rafters/domain/golf/scoring';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDE_COLORS } from '@/constants/colors';
import { getTextColorOn } from '@/utils/color';

import { Box } from '../../shared/Box';
import { PulseOnChange } from '../../shared/PulseOnChange';
import { SlideIcon } from '../../shared/SlideIcon';
import { SlideText } from '../../shared/SlideText';
import { GOLF_COLORS } from '../golfColors';
import { HOLE_RESULT_LABELS } from './ScoreLegend';
import { ScoreMark } from './ScoreMark';

interface HoleScoreProps {
  hole: number;
  par: number | null;
  strokes: number | null;
  isCurrent: boolean;
  size: number;
}

function describeHole({ hole, par, strokes, isCurrent }: HoleScoreProps): string {
  if (strokes === null) return `Hole ${hole}: ${isCurrent ? 'now playing' : 'not played'}`;
  const result = getHoleResult(strokes, par);
  return `Hole ${hole}: ${strokes}${result ? `, ${HOLE_RESULT_LABELS[result]}` : ''}`;
}

export function HoleScore(props: HoleScoreProps): ReactElement {
  const { par, strokes, isCurrent, size } = props;
  const result = strokes === null ? undefined : getHoleResult(strokes, par);
  const mark = result === 'par' ? undefined : result;
  return (
    <PulseOnChange value={strokes}>
      <Box style={[styles.cell, { width: size, height: size }]} aria-label={describeHole(props)}>
        {mark && (
          <Box style={StyleSheet.absoluteFill}>
            <ScoreMark result={mark} size={size} />
          </Box>
        )}
        {strokes !== null && (
          <SlideText
            size={size * 0.6}
            font="numeralBold"
            customColor={mark && getTextColorOn(GOLF_COLORS[mark])}
          >
            {strokes}
          </SlideText>
        )}
        {strokes === null &&
          (isCurrent ? (
            <SlideIcon name="golf" size={size * 0.45} color="textSecondary" />
          ) : (
            <Box style={styles.placeholder} />
          ))}
      </Box>
    </PulseOnChange>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center' },
  placeholder: { width: 6, height: 6, borderRadius: 3, backgroundColor: SLIDE_COLORS.line },
});
