import { createRange } from '@rafters/domain/collections/arrays';
import {
  type GolfCup,
  type GolfMatch,
  HOLE_COUNT,
  type SideIndex,
} from '@rafters/domain/golf/golf';
import type { Clock } from '@rafters/domain/time/formatTime';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDE_COLORS } from '@/constants/colors';
import { addAlpha } from '@/utils/color';

import { Box, Panel, Row } from '../../shared/Box';
import { Gradient } from '../../shared/Gradient';
import { PulseOnChange } from '../../shared/PulseOnChange';
import { useSlideClock, useSlideLayout } from '../../shared/slideEnvironment';
import { SlideText } from '../../shared/SlideText';
import { formatTeeTime } from '../formatTeeTime';
import { getCupTeamColor } from '../golfColors';
import { GolferNames } from '../GolferNames';

const METRICS = {
  wide: { centerWidth: 520, padding: 48, maxNameSize: 52 },
  compact: { centerWidth: 440, padding: 48, maxNameSize: 44 },
  tall: { centerWidth: 168, padding: 16, maxNameSize: 34 },
};
const HOLE_STRIP_HEIGHT = 10;
const SESSION_HEIGHT = 34;

interface MatchRowProps {
  match: GolfMatch;
  teams: GolfCup['teams'];
  height: number;
  isSessionShown: boolean;
  followedGolferIds: string[];
}

function describeMatch(match: GolfMatch, clock: Clock): { standing: string; progress: string } {
  const { status, leader, margin, thru, teeTimeUtc } = match;
  if (status === 'scheduled')
    return { standing: teeTimeUtc ? formatTeeTime(teeTimeUtc, clock) : 'TBD', progress: '' };
  const tieLabel = status === 'final' ? 'Halved' : 'Tied';
  return {
    standing: leader === null ? tieLabel : (margin ?? 'Won'),
    progress: status === 'final' ? 'Final' : `Thru ${thru}`,
  };
}

/** One segment per hole, in the colour of the side that won it. */
function HoleStrip({ match, colors }: { match: GolfMatch; colors: string[] }): ReactElement {
  const getColor = (winner: SideIndex | null | undefined): string | undefined => {
    if (winner === undefined) return SLIDE_COLORS.surfaceRaised;
    return winner === null ? SLIDE_COLORS.line : colors[winner];
  };
  return (
    <Row style={styles.holeStrip}>
      {createRange(HOLE_COUNT).map((index) => (
        <Box
          key={index}
          style={[styles.hole, { backgroundColor: getColor(match.holeWinners[index]) }]}
        />
      ))}
    </Row>
  );
}

export function MatchRow({
  match,
  teams,
  height,
  isSessionShown,
  followedGolferIds,
}: MatchRowProps): ReactElement {
  const { shape, contentWidth } = useSlideLayout();
  const { standing, progress } = describeMatch(match, useSlideClock());
  const { centerWidth, padding, maxNameSize } = METRICS[shape];
  const isTall = shape === 'tall';
  const colors = teams.map(({ abbreviation }) => getCupTeamColor(abbreviation));
  const sideWidth = (contentWidth - centerWidth) / 2;
  const namesHeight = height - (isTall && isSessionShown ? SESSION_HEIGHT : 0);
  const standingSize = Math.min(isTall ? 52 : 72, height * 0.46);

  const renderSide = (side: SideIndex): ReactElement => {
    const golfers = match.sides[side];
    const hasLost = match.status === 'final' && match.leader !== null && match.leader !== side;

    const color = colors[side] ?? SLIDE_COLORS.line;
    const fills = [addAlpha(color, 0.62), addAlpha(color, 0)] as const;
    return (
      <Box
        style={[
          styles.side,
          { width: sideWidth, paddingHorizontal: padding },
          { flexDirection: side === 0 ? 'row' : 'row-reverse' },
        ]}
      >
        {match.leader === side && (
          <Gradient colors={side === 0 ? fills : [fills[1], fills[0]]} direction="right" />
        )}
        <GolferNames
          golfers={golfers}
          followedGolferIds={followedGolferIds}
          size={Math.min(maxNameSize, namesHeight * (golfers.length > 1 ? 0.32 : 0.42))}
          color={hasLost ? 'textMuted' : 'text'}
          align={side === 0 ? 'left' : 'right'}
          width={sideWidth - 2 * padding}
          hasStar
        />
      </Box>
    );
  };

  return (
    <Panel style={{ height }}>
      {isTall && isSessionShown && (
        <Box style={styles.session}>
          <SlideText size={24} color="textSecondary" isUppercase>
            {match.session}
          </SlideText>
        </Box>
      )}
      <Row style={styles.sides}>
        {renderSide(0)}
        <Box style={[styles.center, { width: centerWidth }]}>
          {isSessionShown && !isTall && (
            <SlideText size={24} color="textSecondary" isUppercase>
              {match.session}
            </SlideText>
          )}
          <Box style={[styles.standing, !isTall && styles.wideStanding]}>
            <PulseOnChange value={standing}>
              <SlideText
                size={match.status === 'scheduled' ? standingSize * 0.85 : standingSize}
                font="numeralBold"
                isUppercase
                fitWidth={centerWidth - 8}
              >
                {standing}
              </SlideText>
            </PulseOnChange>
            {progress !== '' && (
              <SlideText
                size={standingSize * 0.5}
                color={match.status === 'live' ? 'negative' : 'textSecondary'}
                isUppercase
              >
                {progress}
              </SlideText>
            )}
          </Box>
          {match.holeWinners.length > 0 && <HoleStrip match={match} colors={colors} />}
        </Box>
        {renderSide(1)}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  session: {
    height: SESSION_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: SLIDE_COLORS.surfaceRaised,
  },
  sides: { flex: 1 },
  side: { alignSelf: 'stretch', alignItems: 'center' },
  center: { alignItems: 'center', gap: 4 },
  standing: { alignItems: 'center' },
  wideStanding: { flexDirection: 'row', gap: 20 },
  holeStrip: { alignSelf: 'stretch', gap: 2 },
  hole: { flex: 1, height: HOLE_STRIP_HEIGHT, borderRadius: 2 },
});
