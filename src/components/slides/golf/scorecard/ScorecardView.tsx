import { isDefined } from '@rafters/domain/collections/arrays';
import type { Golfer } from '@rafters/domain/golf/golf';
import type { StrokePlayScorecard } from '@rafters/domain/golf/golfFeeds';
import { getCurrentHole, type ScorecardState } from '@rafters/domain/golf/scorecardState';
import { getHoleResult, sumKnownValues } from '@rafters/domain/golf/scoring';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Row } from '../../shared/Box';
import { useSlideClock, useSlideLayout } from '../../shared/slideEnvironment';
import { SlideText } from '../../shared/SlideText';
import { getHeadingRowHeight, NineHoles } from './NineHoles';
import { NoticeBanner } from './NoticeBanner';
import { RoundTotalColumn, RoundTotalStrip } from './RoundTotal';
import { GolferHeading, measureStats, ScorecardStats } from './ScorecardHeading';
import { getScorecardNotice } from './scorecardNotice';
import { getScorecardStats } from './scorecardStats';
import { ScoreLegend } from './ScoreLegend';

const LANDSCAPE_METRICS = {
  wide: { headingHeight: 184, statSize: 124, textSize: 32, footerHeight: 64, totalWidth: 176 },
  compact: { headingHeight: 140, statSize: 96, textSize: 28, footerHeight: 52, totalWidth: 140 },
};
/** Width of the legend, per unit of its font size. */
const LEGEND_WIDTH_RATIO = 28;

interface ScorecardViewProps {
  scorecard: StrokePlayScorecard;
  state: ScorecardState;
}

/** Returns a pair's two names, or one golfer's first name over the rest. */
function splitNames(golfers: Golfer[]): string[] {
  const names = golfers.map(({ name }) => name);
  return names.length > 1 ? names : names.flatMap((name) => name.split(/ (.*)/).filter(Boolean));
}

export function ScorecardView({ scorecard, state }: ScorecardViewProps): ReactElement {
  const { shape, contentWidth, contentHeight, gap } = useSlideLayout();
  const clock = useSlideClock();
  const { entry, event, rounds, openingRound } = scorecard;
  const round = rounds.at(-1);
  const { pars = [], courseName } = round ?? openingRound ?? {};
  const holes = round?.holes ?? [];
  const par = sumKnownValues(pars);
  const stats = getScorecardStats(scorecard, state, clock);
  const notice = getScorecardNotice(scorecard, state, clock);
  const hasAlbatross = holes.some(
    (strokes, index) =>
      strokes !== null && getHoleResult(strokes, pars[index] ?? null) === 'albatross',
  );

  const renderNines = (width: number, height: number): ReactElement[] =>
    ([1, 10] as const).map((firstHole) => (
      <NineHoles
        key={firstHole}
        firstHole={firstHole}
        holes={holes}
        pars={pars}
        yards={openingRound?.yards.some(isDefined) ? openingRound.yards : undefined}
        currentHole={getCurrentHole(scorecard)}
        width={width}
        height={height}
      />
    ));

  if (shape === 'tall') {
    return (
      <Box style={[styles.fill, { gap: 16 }]}>
        <Box style={styles.tallHeading}>
          <GolferHeading
            scorecard={scorecard}
            nameLines={splitNames(entry.golfers)}
            nameSize={Math.min(112, contentHeight * 0.072)}
            detailSize={32}
            width={contentWidth}
          />
          <ScorecardStats stats={stats} size={Math.min(116, contentHeight * 0.088)} isSpread />
        </Box>
        {notice && <NoticeBanner notice={notice} height={68} maxWidth={contentWidth} />}
        {renderNines(contentWidth, contentHeight * 0.175)}
        <RoundTotalStrip round={round} par={par} courseName={courseName} width={contentWidth} />
        {round && <ScoreLegend size={24} hasAlbatross={hasAlbatross} />}
      </Box>
    );
  }

  const { headingHeight, statSize, textSize, footerHeight, totalWidth } = LANDSCAPE_METRICS[shape];
  const cardGap = gap * 0.75;
  const nineHeight = (contentHeight - headingHeight - footerHeight - 3 * cardGap) / 2;
  const legendSize = textSize - 4;
  const footerTextWidth = contentWidth - legendSize * LEGEND_WIDTH_RATIO;
  return (
    <Box style={{ gap: cardGap }}>
      <Row style={[styles.line, styles.heading, { height: headingHeight }]}>
        <GolferHeading
          scorecard={scorecard}
          nameLines={entry.golfers.map(({ name }) => name)}
          nameSize={(headingHeight * 0.56) / entry.golfers.length}
          detailSize={textSize}
          width={contentWidth - measureStats(stats, statSize)}
        />
        <ScorecardStats stats={stats} size={statSize} />
      </Row>
      <Row style={{ gap: cardGap }}>
        <Box style={{ gap: cardGap }}>
          {renderNines(contentWidth - (round ? totalWidth + cardGap : 0), nineHeight)}
        </Box>
        {round && (
          <RoundTotalColumn
            round={round}
            par={par}
            format={event.format}
            width={totalWidth}
            rowHeight={getHeadingRowHeight(nineHeight)}
          />
        )}
      </Row>
      <Row style={[styles.line, { height: footerHeight }]}>
        {notice ? (
          <NoticeBanner notice={notice} height={footerHeight} maxWidth={footerTextWidth} />
        ) : (
          <SlideText size={textSize} font="light" color="textSecondary" fitWidth={footerTextWidth}>
            {courseName}
          </SlideText>
        )}
        {round && <ScoreLegend size={legendSize} hasAlbatross={hasAlbatross} />}
      </Row>
    </Box>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tallHeading: { flex: 1, justifyContent: 'space-around' },
  line: { justifyContent: 'space-between' },
  heading: { alignItems: 'flex-end', paddingBottom: 4 },
});
