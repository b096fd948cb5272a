import type { Size } from '@rafters/domain/slides/layout';
import type { TeamCampaign } from '@rafters/domain/worldCup/teamCampaign';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { SlideColor } from '@/constants/colors';

import { Box, Row } from '../shared/Box';
import { useSlideLayout } from '../shared/slideEnvironment';
import { SlideIcon } from '../shared/SlideIcon';
import { SlideTeamBadge } from '../shared/SlideTeamBadge';
import { SlideText } from '../shared/SlideText';
import { CampaignMatchRow } from './CampaignMatchRow';

const ROW_GAP = 10;
const MAX_ROW_PITCH = 200;
const HEADLINE_COLORS: Record<TeamCampaign['state'], SlideColor> = {
  alive: 'text',
  out: 'textSecondary',
  champion: 'gold',
};

/** One of the owner's teams: how far it has come, and each of its matches. */
export function TeamCampaignView({ campaign }: { campaign: TeamCampaign }): ReactElement {
  const { shape, contentWidth, contentHeight, gap } = useSlideLayout();
  const { matches } = campaign;
  const isTall = shape === 'tall';
  const rowPitch = Math.min(MAX_ROW_PITCH, (contentHeight * (isTall ? 0.64 : 1)) / matches.length);
  const rowSize = { width: contentWidth * (isTall ? 1 : 0.56), height: rowPitch - ROW_GAP };
  const heroSize = isTall
    ? { width: contentWidth, height: contentHeight - rowPitch * matches.length - gap }
    : { width: contentWidth - rowSize.width - gap, height: contentHeight };

  return (
    <Box style={[styles.content, { flexDirection: isTall ? 'column' : 'row' }]}>
      <TeamHero campaign={campaign} size={heroSize} />
      <Box style={styles.matches}>
        {matches.map((match) => (
          <CampaignMatchRow key={match.game.id} match={match} size={rowSize} />
        ))}
      </Box>
    </Box>
  );
}

function TeamHero({
  campaign: { team, headline, state },
  size,
}: {
  campaign: TeamCampaign;
  size: Size;
}): ReactElement {
  const unit = Math.min(size.height, size.width * 1.15) / 100;
  const textWidth = size.width * 0.94;
  return (
    <Box style={[styles.hero, size]}>
      <SlideTeamBadge team={team} size={unit * 48} />
      <SlideText
        size={unit * 15}
        font="semibold"
        isUppercase
        fitWidth={textWidth}
        style={{ marginTop: unit * 3 }}
      >
        {team.name}
      </SlideText>
      <Row style={{ gap: unit * 2 }}>
        {state === 'champion' && <SlideIcon name="trophy" size={unit * 7} color="gold" />}
        <SlideText size={unit * 7.5} color={HEADLINE_COLORS[state]} fitWidth={textWidth}>
          {headline}
        </SlideText>
      </Row>
    </Box>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'space-between' },
  hero: { alignItems: 'center', justifyContent: 'center' },
  matches: { gap: ROW_GAP },
});
