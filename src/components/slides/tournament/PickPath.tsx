import { createRange } from '@rafters/domain/collections/arrays';
import type { Size } from '@rafters/domain/slides/layout';
import {
  formatOpponent,
  formatResult,
  type PathStep,
} from '@rafters/domain/tournament/pickSummary';
import { getRoundAbbreviation, getRoundLabel, ROUNDS } from '@rafters/domain/tournament/rounds';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDE_COLORS, type SlideColor } from '@/constants/colors';
import { addAlpha } from '@/utils/color';

import { Box, Row } from '../shared/Box';
import { SlideIcon } from '../shared/SlideIcon';
import { SlideTeamBadge } from '../shared/SlideTeamBadge';
import { SlideText } from '../shared/SlideText';

const OUTCOME_STYLES: Record<PathStep['outcome'], { color: SlideColor; mark?: string }> = {
  won: { color: 'positive', mark: 'W' },
  lost: { color: 'text', mark: 'L' },
  live: { color: 'negative' },
  upcoming: { color: 'blue' },
};
/** A list this wide spells out the rounds. */
const MIN_WIDTH_WITH_ROUND_LABELS = 640;

interface PathProps {
  steps: PathStep[];
  size: Size;
}

interface Stage {
  round: number;
  /** Absent for a round that the team has not reached. */
  step?: PathStep;
}

/** Returns every round from the team's first to the championship. */
function getStages(steps: PathStep[]): Stage[] {
  return createRange(ROUNDS.championship + 1)
    .map((round) => ({ round, step: steps.find((step) => step.round === round) }))
    .filter(({ round, step }) => step !== undefined || round >= ROUNDS.first);
}

function getStageColor({ step }: Stage): SlideColor {
  return step ? OUTCOME_STYLES[step.outcome].color : 'textMuted';
}

function StageBadge({ stage, size }: { stage: Stage; size: number }): ReactElement {
  const opponent = stage.step?.opponent;
  if (opponent) return <SlideTeamBadge team={opponent} size={size} />;
  return (
    <Box style={[styles.emptyBadge, { width: size, height: size, borderRadius: size / 2 }]}>
      {stage.round === ROUNDS.championship && (
        <SlideIcon name="trophy" size={size * 0.5} color="line" />
      )}
    </Box>
  );
}

/** One badge per round, for a small card. */
export function PathStrip({ steps, size }: PathProps): ReactElement {
  const badgeSize = Math.min(size.height * 0.46, size.width / 9);
  return (
    <Row style={[styles.path, styles.strip, size]}>
      {getStages(steps).map((stage) => (
        <Box key={stage.round} style={styles.stripStage}>
          <StageBadge stage={stage} size={badgeSize} />
          <SlideText size={24} font="numeralBold" color={getStageColor(stage)}>
            {getRoundAbbreviation(stage.round)}
          </SlideText>
        </Box>
      ))}
    </Row>
  );
}

/** One row per round, with the opponent and the score. */
export function PathList({ steps, size }: PathProps): ReactElement {
  const stages = getStages(steps);
  const rowSize = { width: size.width, height: size.height / stages.length };
  return (
    <Box style={[styles.path, size]}>
      {stages.map((stage) => (
        <StageRow key={stage.round} stage={stage} size={rowSize} />
      ))}
    </Box>
  );
}

function StageRow({ stage, size }: { stage: Stage; size: Size }): ReactElement {
  const { round, step } = stage;
  const hasRoundLabel = size.width >= MIN_WIDTH_WITH_ROUND_LABELS;
  const unit = Math.min(size.height, size.width / (hasRoundLabel ? 9 : 8));
  const roundWidth = hasRoundLabel ? Math.max(unit * 2.3, 150) : Math.max(unit * 0.8, 42);
  const result = step && formatResult(step);
  const resultWidth = result === undefined ? 0 : Math.max(unit * 2, 104);
  const textWidth = size.width - roundWidth - resultWidth - unit * 2;
  const unreachedText = hasRoundLabel ? '' : getRoundLabel(round);

  return (
    <Row style={[styles.row, size, { gap: unit * 0.18, paddingHorizontal: unit * 0.36 }]}>
      <SlideText
        size={unit * 0.36}
        color={step ? 'textSecondary' : 'textMuted'}
        style={{ width: roundWidth }}
      >
        {hasRoundLabel ? getRoundLabel(round) : getRoundAbbreviation(round)}
      </SlideText>
      <StageBadge stage={stage} size={unit * 0.7} />
      <SlideText
        size={unit * 0.44}
        font={step ? 'regular' : 'light'}
        color={step?.opponent ? 'text' : 'textMuted'}
        fitWidth={textWidth}
      >
        {step ? formatOpponent(step, textWidth) : unreachedText}
      </SlideText>
      {step && result !== undefined && (
        <SlideText
          size={unit * 0.48}
          font="numeralBold"
          color={getStageColor(stage)}
          style={styles.result}
        >
          {`${OUTCOME_STYLES[step.outcome].mark ?? ''} ${result}`.trim()}
        </SlideText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  path: { backgroundColor: addAlpha(SLIDE_COLORS.text, 0.045) },
  strip: { justifyContent: 'space-evenly' },
  stripStage: { alignItems: 'center', gap: 4 },
  emptyBadge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: SLIDE_COLORS.separator,
  },
  row: { borderTopWidth: 1, borderTopColor: SLIDE_COLORS.separator },
  result: { marginLeft: 'auto' },
});
