import { getMatchupStatusParts, joinFittingParts } from '@rafters/domain/brackets/matchupStatus';
import { formatTeamNames } from '@rafters/domain/brackets/teamNames';
import type { Size } from '@rafters/domain/slides/layout';
import type { RegionalBerth } from '@rafters/domain/tournament/slideTypes';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDE_COLORS } from '@/constants/colors';
import { getTeamTint } from '@/utils/teamColors';

import { Box, Panel, Row } from '../shared/Box';
import { Gradient } from '../shared/Gradient';
import { useSlideClock, useSlideLayout } from '../shared/slideEnvironment';
import { SlideIcon } from '../shared/SlideIcon';
import { SlideTeamBadge } from '../shared/SlideTeamBadge';
import { SlideText } from '../shared/SlideText';

/** The four regional winners side by side, with nothing that suggests who meets whom. */
export function BerthsView({ berths }: { berths: RegionalBerth[] }): ReactElement {
  const { shape, contentWidth, contentHeight, gap } = useSlideLayout();
  const columnCount = shape === 'tall' ? 2 : berths.length;
  const rowCount = Math.ceil(berths.length / columnCount);
  const size = {
    width: Math.floor((contentWidth + gap) / columnCount - gap) - 1,
    height: (contentHeight + gap) / rowCount - gap,
  };
  return (
    <Row style={[styles.grid, { rowGap: gap }]}>
      {berths.map((berth) => (
        <BerthCard key={berth.region} berth={berth} size={size} />
      ))}
    </Row>
  );
}

function BerthCard({ berth, size }: { berth: RegionalBerth; size: Size }): ReactElement {
  const { region, winner, contenders, game, isStarred } = berth;
  const statusParts = getMatchupStatusParts({ game }, useSlideClock());
  const badgeSize = Math.min(size.width * 0.66, size.height * 0.4);
  const textWidth = size.width * 0.88;
  const teams = winner ? [winner] : contenders;
  const isLive = game?.status === 'live';

  return (
    <Panel style={[styles.card, size]}>
      {winner && <Gradient colors={[getTeamTint(winner), SLIDE_COLORS.surface]} />}
      <SlideText size={badgeSize * 0.17} font="medium" isUppercase fitWidth={textWidth}>
        {region}
      </SlideText>
      <Row style={[styles.badges, { height: badgeSize }]}>
        {teams?.map((team) => (
          <SlideTeamBadge key={team.id} team={team} size={winner ? badgeSize : badgeSize * 0.58} />
        )) ?? <SlideIcon name="basketball-outline" size={badgeSize} color="surfaceRaised" />}
      </Row>
      <Box style={styles.caption}>
        <SlideText
          size={badgeSize * (winner ? 0.26 : 0.18)}
          font={winner ? 'semibold' : 'regular'}
          color={winner ? 'text' : 'textSecondary'}
          fitWidth={textWidth}
        >
          {teams ? formatTeamNames(teams, textWidth) : 'To be decided'}
        </SlideText>
        <Row style={styles.detail}>
          {isStarred && <SlideIcon name="star" size={28} color="gold" label="Your team" />}
          <SlideText size={32} color={isLive ? 'negative' : 'textSecondary'} fitWidth={textWidth}>
            {winner ? `No. ${winner.seed} seed` : joinFittingParts(statusParts, textWidth)}
          </SlideText>
        </Row>
      </Box>
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap', justifyContent: 'space-between' },
  card: { alignItems: 'center', justifyContent: 'space-evenly' },
  caption: { alignItems: 'center', justifyContent: 'flex-end', height: 140 },
  badges: { gap: 16 },
  detail: { gap: 10 },
});
