import type { BracketSide } from '@rafters/domain/brackets/bracket';
import { formatTeamNames } from '@rafters/domain/brackets/teamNames';
import { measureText } from '@rafters/domain/text/measureText';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { addAlpha } from '@/utils/color';
import { getTeamTint } from '@/utils/teamColors';

import { Box, Row } from '../shared/Box';
import { Gradient } from '../shared/Gradient';
import { PulseOnChange } from '../shared/PulseOnChange';
import { SlideIcon } from '../shared/SlideIcon';
import { SlideTeamBadge } from '../shared/SlideTeamBadge';
import { SlideText } from '../shared/SlideText';

/** Lengths as fractions of the card's `unit`. */
export const ROW_RATIOS = {
  padding: 0.26,
  gap: 0.17,
  seed: 0.56,
  badge: 0.76,
  name: 0.63,
  mark: 0.48,
  score: 0.8,
};
const MIN_TINTED_UNIT = 66;

interface MatchupSideRowProps {
  side: BracketSide;
  width: number;
  height: number;
  unit: number;
  /** Reserves the seed's width, so that both rows align when one has no seed. */
  hasSeedColumn: boolean;
}

/** Returns the width that remains for the name beside the row's other parts. */
function getNameWidth({ side, width, unit, hasSeedColumn }: MatchupSideRowProps): number {
  const partRatios = [
    hasSeedColumn && ROW_RATIOS.seed,
    side.team !== undefined && ROW_RATIOS.badge,
    side.isStarred === true && ROW_RATIOS.mark,
    side.isUpset === true && ROW_RATIOS.mark,
    side.shootoutScore !== undefined && ROW_RATIOS.badge,
    side.score !== undefined && ROW_RATIOS.score * measureText(`${side.score}`, 'numeralBold'),
  ].filter((ratio) => ratio !== false);
  const usedRatio = partRatios.reduce((total, ratio) => total + ratio + ROW_RATIOS.gap, 0);
  return width - unit * (usedRatio + 2 * ROW_RATIOS.padding + 0.1);
}

export function MatchupSideRow(props: MatchupSideRowProps): ReactElement {
  const { side, width, height, unit, hasSeedColumn } = props;
  const { team, isLoser } = side;
  const color = isLoser ? 'textMuted' : 'text';
  const nameWidth = getNameWidth(props);
  const tint = team && !isLoser && unit >= MIN_TINTED_UNIT ? getTeamTint(team) : undefined;

  return (
    <Row
      style={{
        width,
        height,
        gap: unit * ROW_RATIOS.gap,
        paddingHorizontal: unit * ROW_RATIOS.padding,
      }}
    >
      {tint && <Gradient colors={[tint, addAlpha(tint, 0)]} direction="right" />}
      {hasSeedColumn && (
        <SlideText
          size={unit * 0.52}
          font="numeralBold"
          color={tint ? 'textSecondary' : 'textMuted'}
          style={{ width: unit * ROW_RATIOS.seed }}
        >
          {side.seed}
        </SlideText>
      )}
      {team ? (
        <>
          <Box style={isLoser && styles.dimmed}>
            <SlideTeamBadge team={team} size={unit * ROW_RATIOS.badge} />
          </Box>
          <SlideText size={unit * ROW_RATIOS.name} color={color} fitWidth={nameWidth}>
            {formatTeamNames([team], nameWidth)}
          </SlideText>
        </>
      ) : (
        <SlideText size={unit * 0.52} color="textMuted" fitWidth={nameWidth}>
          {side.contenders
            ? formatTeamNames(side.contenders, nameWidth)
            : (side.placeholder ?? 'To be decided')}
        </SlideText>
      )}
      {side.isStarred && (
        <SlideIcon name="star" size={unit * ROW_RATIOS.mark} color="gold" label="Your team" />
      )}
      {side.isUpset && (
        <SlideIcon name="flash" size={unit * ROW_RATIOS.mark} color="blue" label="Upset" />
      )}
      {side.score !== undefined && (
        <Row style={[styles.scores, { gap: unit * ROW_RATIOS.gap }]}>
          {side.shootoutScore !== undefined && (
            <SlideText size={unit * 0.52} font="numeral" color={color}>
              {`(${side.shootoutScore})`}
            </SlideText>
          )}
          <PulseOnChange value={side.score}>
            <SlideText size={unit * ROW_RATIOS.score} font="numeralBold" color={color}>
              {side.score}
            </SlideText>
          </PulseOnChange>
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.5 },
  scores: { marginLeft: 'auto' },
});
