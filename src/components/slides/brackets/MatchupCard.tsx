import type { BracketMatchup } from '@rafters/domain/brackets/bracket';
import type { CardMetrics } from '@rafters/domain/brackets/cardMetrics';
import { getMatchupStatusParts, joinFittingParts } from '@rafters/domain/brackets/matchupStatus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDE_COLORS } from '@/constants/colors';
import { addAlpha } from '@/utils/color';

import { Box, Panel, Row } from '../shared/Box';
import { useSlideClock } from '../shared/slideEnvironment';
import { SlideIcon } from '../shared/SlideIcon';
import { SlideText } from '../shared/SlideText';
import { MatchupSideRow, ROW_RATIOS } from './MatchupSideRow';

const MAX_STATUS_FONT_SIZE = 48;
const CORNER_RADIUS = 12;
const STATUS_FILL = addAlpha(SLIDE_COLORS.text, 0.045);

interface MatchupCardProps {
  matchup: BracketMatchup;
  /** From `getCardMetrics`. */
  metrics: CardMetrics;
}

interface StatusProps {
  parts: string[];
  isLive: boolean;
  metrics: CardMetrics;
}

export function MatchupCard({ matchup, metrics }: MatchupCardProps): ReactElement {
  const { width, height, unit, rowHeight, footerHeight, sideStatusWidth } = metrics;
  const isLive = matchup.isLive ?? false;
  const parts = getMatchupStatusParts(matchup, useSlideClock());
  const hasFooter = footerHeight > 0 && parts.length > 0;
  const hasSideStatus = sideStatusWidth > 0 && parts.length > 0;
  const hasSeedColumn = matchup.sides.some((side) => side.seed !== undefined);

  return (
    <Panel
      testID={`matchup-${matchup.id}`}
      style={[styles.card, { width, height }, isLive && styles.liveCard]}
    >
      <Box>
        {matchup.sides.map((side, index) => (
          <MatchupSideRow
            key={index}
            side={side}
            width={hasSideStatus ? width - sideStatusWidth : width}
            height={footerHeight > 0 ? (height - (hasFooter ? footerHeight : 0)) / 2 : rowHeight}
            unit={unit}
            hasSeedColumn={hasSeedColumn}
          />
        ))}
        {hasFooter && <FooterStatus parts={parts} isLive={isLive} metrics={metrics} />}
      </Box>
      {hasSideStatus && <SideStatus parts={parts} isLive={isLive} metrics={metrics} />}
      {(isLive || matchup.isTitleMatchup) && (
        <Box
          style={[
            StyleSheet.absoluteFill,
            styles.outline,
            { borderColor: isLive ? SLIDE_COLORS.negative : SLIDE_COLORS.gold },
          ]}
        />
      )}
    </Panel>
  );
}

function FooterStatus({
  parts,
  isLive,
  metrics: { width, unit, footerHeight },
}: StatusProps): ReactElement {
  const padding = unit * ROW_RATIOS.padding;
  const dotSize = unit * 0.2;
  const textWidth = width - 2 * padding - (isLive ? 2 * dotSize : 0) - 4;
  return (
    <Row style={[styles.footer, { height: footerHeight, paddingLeft: padding, gap: dotSize }]}>
      {isLive && <SlideIcon name="ellipse" size={dotSize} color="negative" />}
      <SlideText
        size={Math.min(unit * 0.44, MAX_STATUS_FONT_SIZE)}
        color={isLive ? 'negative' : 'textSecondary'}
        fitWidth={textWidth}
      >
        {joinFittingParts(parts, textWidth)}
      </SlideText>
    </Row>
  );
}

function SideStatus({
  parts,
  isLive,
  metrics: { unit, sideStatusWidth },
}: StatusProps): ReactElement {
  return (
    <Box style={[styles.sideStatus, { width: sideStatusWidth }]}>
      {parts.slice(0, 2).map((part) => (
        <SlideText
          key={part}
          size={unit * 0.54}
          color={isLive ? 'negative' : 'textSecondary'}
          fitWidth={sideStatusWidth * 0.86}
        >
          {part}
        </SlideText>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', borderRadius: CORNER_RADIUS },
  liveCard: { backgroundColor: SLIDE_COLORS.liveSurface },
  outline: { borderWidth: 3, borderRadius: CORNER_RADIUS },
  footer: { backgroundColor: STATUS_FILL },
  sideStatus: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: STATUS_FILL,
  },
});
