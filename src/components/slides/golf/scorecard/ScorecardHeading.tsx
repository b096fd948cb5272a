import type { StrokePlayScorecard } from '@rafters/domain/golf/golfFeeds';
import { describeDeficit } from '@rafters/domain/golf/scorecardState';
import { formatRoundScore } from '@rafters/domain/golf/scoring';
import { joinDetails } from '@rafters/domain/text/formatText';
import { measureText } from '@rafters/domain/text/measureText';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Row } from '../../shared/Box';
import { PulseOnChange } from '../../shared/PulseOnChange';
import { SlideText } from '../../shared/SlideText';
import type { ScorecardStat } from './scorecardStats';

const STAT_LABEL_RATIO = 0.24;
const STAT_GAP_RATIO = 0.52;

/** Returns the width of `stats` with values of `size`. */
export function measureStats(stats: ScorecardStat[], size: number): number {
  return stats.reduce((width, { label, value }) => {
    const labelWidth = measureText(label.toUpperCase(), 'regular', 0.04) * STAT_LABEL_RATIO;
    const valueWidth = measureText(value.replace('−', '+'), 'numeralBold');
    return width + size * (Math.max(labelWidth, valueWidth) + STAT_GAP_RATIO);
  }, 0);
}

export function ScorecardStats({
  stats,
  size,
  isSpread = false,
}: {
  stats: ScorecardStat[];
  size: number;
  isSpread?: boolean;
}): ReactElement {
  return (
    <Row style={isSpread ? styles.spread : { gap: size * STAT_GAP_RATIO }}>
      {stats.map(({ label, value, color }) => (
        <Box key={label} style={styles.stat} aria-label={`${label}: ${value}`}>
          <PulseOnChange value={value}>
            <SlideText size={size} font="numeralBold" color={color}>
              {value}
            </SlideText>
          </PulseOnChange>
          <SlideText size={size * STAT_LABEL_RATIO} color="textSecondary" isUppercase>
            {label}
          </SlideText>
        </Box>
      ))}
    </Row>
  );
}

interface GolferHeadingProps {
  scorecard: StrokePlayScorecard;
  nameLines: string[];
  nameSize: number;
  detailSize: number;
  width: number;
}

/** The name, over the country, the earlier rounds and the distance from the lead. */
export function GolferHeading({
  scorecard,
  nameLines,
  nameSize,
  detailSize,
  width,
}: GolferHeadingProps): ReactElement {
  const { entry, event, rounds } = scorecard;
  const countries = joinDetails(...new Set(entry.golfers.map(({ country }) => country)));
  const details: { text: string; score?: string }[] = [
    { text: countries },
    ...rounds
      .slice(0, -1)
      .map((round) => ({ text: `R${round.round} `, score: formatRoundScore(round, event.format) })),
    { text: describeDeficit(scorecard) ?? '' },
  ].filter(({ text }) => text !== '');

  const detailText = details.map(({ text, score = '' }) => text + score).join(' - ');
  const fittedDetailSize = Math.min(detailSize, width / measureText(detailText, 'regular'));
  const widestName = Math.max(...nameLines.map((line) => measureText(line, 'semibold')));
  return (
    <Box style={{ width }}>
      {nameLines.map((line) => (
        <SlideText key={line} size={Math.min(nameSize, width / widestName)} font="semibold">
          {line}
        </SlideText>
      ))}
      <SlideText size={fittedDetailSize} font="light" color="textSecondary">
        {details.map(({ text, score }, index) => (
          <Fragment key={text}>
            {index > 0 && ' · '}
            {text}
            {score !== undefined && (
              <SlideText size={fittedDetailSize} font="medium">
                {score}
              </SlideText>
            )}
          </Fragment>
        ))}
      </SlideText>
    </Box>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-around' },
  stat: { alignItems: 'center' },
});
