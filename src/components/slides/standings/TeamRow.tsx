import type { Team } from '@rafters/domain/games/game';
import type { TableCell, TableRow } from '@rafters/domain/standings/table';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDE_COLORS } from '@/constants/colors';
import { addAlpha, getColorDistance } from '@/utils/color';
import { getTeamTint } from '@/utils/teamColors';

import { Box, Row } from '../shared/Box';
import { Gradient } from '../shared/Gradient';
import { SlideIcon } from '../shared/SlideIcon';
import { SlideTeamBadge } from '../shared/SlideTeamBadge';
import { SlideText } from '../shared/SlideText';
import { ClinchMark } from './ClinchMark';
import { ARROW_RATIO, getAnnotationWidth, type TableMetrics } from './tableMetrics';

const MIN_HIGHLIGHT_DISTANCE = 30;

/** A team whose colour is close to the panel's is highlighted in its alternate colour. */
function getHighlightTint(team: Team): string {
  const tint = getTeamTint(team);
  const isDistinct = getColorDistance(tint, SLIDE_COLORS.surface) >= MIN_HIGHLIGHT_DISTANCE;
  return isDistinct ? tint : getTeamTint({ color: team.alternateColor });
}

interface TeamRowProps {
  row: TableRow;
  height: number;
  metrics: TableMetrics;
  isFollowed: boolean;
  apRank?: number;
}

export function TeamRow({ row, height, metrics, isFollowed, apRank }: TeamRowProps): ReactElement {
  const { fontSize, smallFontSize, padding, gap, rankWidth, badgeSize, nameWidth } = metrics;
  const { team, zone } = row;
  const tint = isFollowed ? getHighlightTint(team) : undefined;
  return (
    <Row
      style={[styles.row, isFollowed && styles.followedRow, { height, paddingHorizontal: padding }]}
      testID={isFollowed ? 'followed-row' : 'team-row'}
    >
      {tint && <Gradient colors={[addAlpha(tint, 0.9), addAlpha(tint, 0.15)]} direction="right" />}
      {zone && <Box style={[styles.zone, { backgroundColor: SLIDE_COLORS[zone.tone] }]} />}
      {rankWidth > 0 && (
        <SlideText
          size={fontSize * 0.95}
          font="numeralBold"
          color={row.isBelowCut && !isFollowed ? 'textMuted' : 'text'}
          style={{ width: rankWidth }}
        >
          {row.rank}
        </SlideText>
      )}
      <SlideTeamBadge team={team} size={badgeSize} />
      <Row style={{ width: nameWidth, marginLeft: gap, gap }}>
        {apRank !== undefined && (
          <SlideText size={smallFontSize} font="numeralBold" color="gold">
            {apRank}
          </SlideText>
        )}
        <SlideText
          size={fontSize}
          font={isFollowed ? 'semibold' : 'regular'}
          fitWidth={nameWidth - getAnnotationWidth(row, apRank, metrics)}
          style={styles.name}
        >
          {metrics.hasFullNames ? team.name : team.shortName}
        </SlideText>
        {row.clinch && <ClinchMark item={row.clinch} />}
      </Row>
      {metrics.columns.map(({ index, width, isPrimary }) => (
        <Row key={index} style={[styles.cell, { width }]}>
          <CellContent cell={row.cells[index]} fontSize={fontSize} isPrimary={isPrimary} />
        </Row>
      ))}
    </Row>
  );
}

interface CellContentProps {
  cell: TableCell | undefined;
  fontSize: number;
  isPrimary?: boolean;
}

function CellContent({ cell, fontSize, isPrimary }: CellContentProps): ReactElement {
  const color = cell?.tone ?? (isPrimary ? 'text' : 'textSecondary');
  return (
    <>
      {cell?.arrow && (
        <SlideIcon
          name={cell.arrow === 'up' ? 'caret-up' : 'caret-down'}
          label={cell.arrow === 'up' ? 'Up' : 'Down'}
          size={fontSize * ARROW_RATIO}
          color={color}
        />
      )}
      <SlideText size={fontSize} font={isPrimary ? 'numeralBold' : 'numeral'} color={color}>
        {cell?.text}
      </SlideText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, borderTopColor: SLIDE_COLORS.separator },
  followedRow: { backgroundColor: SLIDE_COLORS.surfaceRaised },
  zone: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 7 },
  name: { flexShrink: 1 },
  cell: { justifyContent: 'flex-end' },
});
