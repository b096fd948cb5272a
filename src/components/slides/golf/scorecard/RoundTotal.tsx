import type { GolfFormat } from '@rafters/domain/golf/golf';
import type { ScorecardRound } from '@rafters/domain/golf/golfFeeds';
import { formatToPar } from '@rafters/domain/golf/scoring';
import { joinDetails } from '@rafters/domain/text/formatText';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDE_COLORS } from '@/constants/colors';

import { Box, Panel, Row } from '../../shared/Box';
import { PulseOnChange } from '../../shared/PulseOnChange';
import { SlideText } from '../../shared/SlideText';
import { getScoreColor, GOLF_COLORS } from '../golfColors';

interface RoundTotalProps {
  round: ScorecardRound;
  par: number | null;
  format: GolfFormat;
}

/** The round's strokes, in a column beside both nines. */
export function RoundTotalColumn({
  round,
  par,
  format,
  width,
  rowHeight,
}: RoundTotalProps & { width: number; rowHeight: number }): ReactElement {
  return (
    <Panel style={[styles.column, { width }]}>
      <Box style={[styles.cell, styles.heading, { height: rowHeight }]}>
        <SlideText size={rowHeight * 0.53} isUppercase>
          Round
        </SlideText>
      </Box>
      <Box style={[styles.cell, styles.parCell, { height: rowHeight }]}>
        <SlideText size={rowHeight * 0.66} font="numeral" color="textSecondary">
          {par ?? '–'}
        </SlideText>
      </Box>
      <Box style={[styles.cell, styles.strokesCell]}>
        <PulseOnChange value={round.strokes}>
          <SlideText size={width * 0.62} font="numeralBold" testID="round-strokes">
            {round.strokes ?? '–'}
          </SlideText>
        </PulseOnChange>
        <SlideText size={width * 0.3} font="numeralBold" color={getScoreColor(round.toPar, format)}>
          {formatToPar(round.toPar, format)}
        </SlideText>
      </Box>
    </Panel>
  );
}

/** The round's strokes with the course, in a strip under both nines. */
export function RoundTotalStrip({
  round,
  par,
  courseName,
  width,
}: {
  round?: ScorecardRound;
  par: number | null;
  courseName?: string;
  width: number;
}): ReactElement {
  return (
    <Panel>
      <Row style={styles.strip}>
        <SlideText size={28} font="light" color="textSecondary" fitWidth={width - 220}>
          {joinDetails(courseName, par !== null && `Par ${par}`)}
        </SlideText>
        {round && (
          <Row style={styles.stripTotal}>
            <SlideText size={26} color="textSecondary" isUppercase>
              {`Round ${round.round}`}
            </SlideText>
            <SlideText size={52} font="numeralBold" testID="round-strokes">
              {round.strokes ?? '–'}
            </SlideText>
          </Row>
        )}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'stretch', backgroundColor: SLIDE_COLORS.surfaceRaised },
  cell: { alignItems: 'center', justifyContent: 'center' },
  heading: { backgroundColor: GOLF_COLORS.followedRow },
  parCell: { borderBottomWidth: 2, borderColor: SLIDE_COLORS.separator },
  strokesCell: { flex: 1 },
  strip: { height: 72, paddingHorizontal: 18, justifyContent: 'space-between' },
  stripTotal: { gap: 14 },
});
