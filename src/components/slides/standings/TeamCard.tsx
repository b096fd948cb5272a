import type { TableColumn, TableRow } from '@rafters/domain/standings/table';
import { formatOrdinal, joinDetails } from '@rafters/domain/text/formatText';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { addAlpha } from '@/utils/color';
import { getTeamTint } from '@/utils/teamColors';

import { Box, Panel, Row } from '../shared/Box';
import { Gradient } from '../shared/Gradient';
import { useSlideLayout } from '../shared/slideEnvironment';
import { SlideIcon } from '../shared/SlideIcon';
import { SlideTeamBadge } from '../shared/SlideTeamBadge';
import { SlideText } from '../shared/SlideText';

const PADDING = 32;
const GAP = 24;
const MAX_BADGE_SIZE = 200;

interface TeamCardProps {
  row: TableRow;
  columns: TableColumn[];
  height: number;
  isFollowed: boolean;
  apRank?: number;
}

/** One row of a table that is too short to fill a portrait screen: the team above its figures. */
export function TeamCard({
  row,
  columns,
  height,
  isFollowed,
  apRank,
}: TeamCardProps): ReactElement {
  const innerWidth = useSlideLayout().contentWidth - 2 * PADDING;
  const badgeSize = Math.min(height * 0.34, MAX_BADGE_SIZE);
  const tint = getTeamTint(row.team);
  return (
    <Panel style={[styles.card, { height }]} testID={isFollowed ? 'followed-row' : 'team-row'}>
      <Gradient colors={[addAlpha(tint, 0.7), addAlpha(tint, 0)]} direction="downRight" />
      <Row style={styles.team}>
        <SlideTeamBadge team={row.team} size={badgeSize} />
        <Box>
          <Row style={styles.rank}>
            <SlideText size={badgeSize * 0.26} isUppercase>
              {joinDetails(formatOrdinal(row.rank), apRank !== undefined && `AP No. ${apRank}`)}
            </SlideText>
            {isFollowed && (
              <SlideIcon name="star" size={badgeSize * 0.24} color="gold" label="Your team" />
            )}
          </Row>
          <SlideText size={badgeSize * 0.5} font="semibold" fitWidth={innerWidth - badgeSize - GAP}>
            {row.team.shortName}
          </SlideText>
        </Box>
      </Row>
      <Row>
        {columns.map(({ label, isPrimary }, index) => (
          <Box key={index} style={styles.figure}>
            <SlideText
              size={badgeSize * 0.6}
              font={isPrimary ? 'numeralBold' : 'numeral'}
              color={row.cells[index]?.tone}
              fitWidth={innerWidth / columns.length - GAP}
            >
              {row.cells[index]?.text}
            </SlideText>
            <SlideText size={badgeSize * 0.18} color="textSecondary" isUppercase>
              {label}
            </SlideText>
          </Box>
        ))}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: PADDING, justifyContent: 'space-evenly' },
  team: { gap: GAP },
  rank: { gap: 12 },
  figure: { flex: 1, alignItems: 'center' },
});
