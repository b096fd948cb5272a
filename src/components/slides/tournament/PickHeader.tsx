import type { Size } from '@rafters/domain/slides/layout';
import {
  formatPickState,
  formatSeedAndRegion,
  type PickSummary,
} from '@rafters/domain/tournament/pickSummary';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDE_COLORS } from '@/constants/colors';
import { getTeamTint } from '@/utils/teamColors';

import { Box } from '../shared/Box';
import { Gradient } from '../shared/Gradient';
import { SlideIcon } from '../shared/SlideIcon';
import { SlideTeamBadge } from '../shared/SlideTeamBadge';
import { SlideText } from '../shared/SlideText';

/** A header this high has the badge above the name rather than beside it. */
const MIN_STACKED_HEIGHT = 300;
const MAX_BADGE_SIZE = 300;

/** A pick's badge, name, seed and region. Only a team that can still win has its colour. */
export function PickHeader({ pick, size }: { pick: PickSummary; size: Size }): ReactElement {
  const { team, name, state } = pick;
  const isEliminated = state === 'out' || state === 'notInField';
  const isStacked = size.height >= MIN_STACKED_HEIGHT;
  const badgeSize = isStacked
    ? Math.min(size.height * 0.42, size.width * 0.4, MAX_BADGE_SIZE)
    : Math.min(size.height * 0.68, size.width * 0.22);
  const padding = isStacked ? badgeSize * 0.08 : badgeSize * 0.22;
  const textWidth = size.width - 3 * padding - (isStacked ? 0 : badgeSize + 4);
  const nameSize = badgeSize * (isStacked ? 0.4 : 0.54);

  return (
    <Box
      style={[
        size,
        { gap: padding, paddingHorizontal: padding },
        isStacked ? styles.stacked : styles.inline,
      ]}
    >
      {team && !isEliminated && (
        <Gradient colors={[getTeamTint(team), SLIDE_COLORS.surfaceRaised]} direction="right" />
      )}
      {team ? (
        <Box style={isEliminated && styles.dimmed}>
          <SlideTeamBadge team={team} size={badgeSize} />
        </Box>
      ) : (
        <SlideIcon name="basketball-outline" size={badgeSize} color="line" />
      )}
      <Box style={isStacked && styles.stacked}>
        <SlideText
          size={nameSize}
          font="semibold"
          color={isEliminated ? 'textSecondary' : 'text'}
          fitWidth={textWidth}
        >
          {name}
        </SlideText>
        <SlideText size={nameSize * 0.48} color="textSecondary" fitWidth={textWidth}>
          {team && state !== 'notInField' ? formatSeedAndRegion(team) : formatPickState(pick)}
        </SlideText>
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  stacked: { alignItems: 'center', justifyContent: 'center' },
  inline: { flexDirection: 'row', alignItems: 'center' },
  dimmed: { opacity: 0.5 },
});
