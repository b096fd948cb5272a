import { MIN_FONT_SIZE } from '@rafters/domain/slides/layout';
import { TABLE_HEIGHTS, type TablePage } from '@rafters/domain/standings/paginateView';
import type { CutLine, Table } from '@rafters/domain/standings/table';
import { measureText } from '@rafters/domain/text/measureText';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Line } from 'react-native-svg';

import { SLIDE_COLORS } from '@/constants/colors';

import { Panel, Row } from '../shared/Box';
import { useSlideLayout } from '../shared/slideEnvironment';
import { SlideSvg } from '../shared/SlideSvg';
import { SlideText } from '../shared/SlideText';
import type { TableMetrics } from './tableMetrics';
import { TeamRow } from './TeamRow';

const CUT_LINE_LABEL_GAP = 20;

interface StandingsTableProps {
  table: Table;
  page: TablePage;
  metrics: TableMetrics;
  followedTeamIds: readonly string[];
  apRanks: Record<string, number>;
}

export function StandingsTable({
  table,
  page,
  metrics,
  followedTeamIds,
  apRanks,
}: StandingsTableProps): ReactElement {
  const heights = TABLE_HEIGHTS[useSlideLayout().shape];
  const { padding, smallFontSize } = metrics;
  const dividerStyle = [styles.divider, { height: heights.divider, paddingHorizontal: padding }];
  const titleWidth = metrics.rankWidth + metrics.badgeSize + metrics.gap + metrics.nameWidth;
  const firstHeading = table.rows[0]?.heading;

  return (
    <Panel style={{ width: page.tableWidth, height: page.tableHeight }}>
      <Row style={{ height: heights.header, paddingHorizontal: padding }}>
        <SlideText
          size={firstHeading ? MIN_FONT_SIZE : 30}
          font="medium"
          isUppercase
          fitWidth={titleWidth}
          style={{ width: titleWidth }}
        >
          {firstHeading ?? table.title}
        </SlideText>
        {metrics.columns.map(({ index, label, width }) => (
          <SlideText
            key={index}
            size={smallFontSize}
            color="textMuted"
            align="right"
            isUppercase
            style={{ width }}
          >
            {label}
          </SlideText>
        ))}
      </Row>
      {table.rows.map((row, index) => (
        <Fragment key={row.team.id}>
          {index > 0 && row.heading !== undefined && (
            <Row style={[dividerStyle, styles.heading]}>
              <SlideText size={MIN_FONT_SIZE} font="medium" isUppercase>
                {row.heading}
              </SlideText>
            </Row>
          )}
          <TeamRow
            row={row}
            height={page.rowHeight}
            metrics={metrics}
            isFollowed={followedTeamIds.includes(row.team.id)}
            apRank={apRanks[row.team.id]}
          />
          {row.cutLine && (
            <Row style={dividerStyle}>
              <CutLineContent cutLine={row.cutLine} width={page.tableWidth - 2 * padding} />
            </Row>
          )}
        </Fragment>
      ))}
    </Panel>
  );
}

function CutLineContent({ cutLine, width }: { cutLine: CutLine; width: number }): ReactElement {
  const labelWidth = measureText(cutLine.label.toUpperCase(), 'regular', 0.04) * MIN_FONT_SIZE;
  const lineWidth = width - labelWidth - CUT_LINE_LABEL_GAP;
  return (
    <>
      <SlideText size={MIN_FONT_SIZE} color={cutLine.tone} isUppercase>
        {cutLine.label}
      </SlideText>
      <SlideSvg width={lineWidth} height={4}>
        <Line
          x2={lineWidth}
          y1={2}
          y2={2}
          stroke={SLIDE_COLORS[cutLine.tone]}
          strokeWidth={2}
          strokeDasharray="7 5"
        />
      </SlideSvg>
    </>
  );
}

const styles = StyleSheet.create({
  divider: { justifyContent: 'space-between' },
  heading: { backgroundColor: SLIDE_COLORS.surfaceRaised },
});
