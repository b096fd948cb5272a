import type { TablePage } from '@rafters/domain/standings/paginateView';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Row } from '../shared/Box';
import { useSlideLayout } from '../shared/slideEnvironment';
import { StandingsTable } from './StandingsTable';
import { TableLegend } from './TableLegend';
import { getTableMetrics } from './tableMetrics';
import { TeamCard } from './TeamCard';

const NO_AP_RANKS = {};
/** A portrait page with this few teams and no legend draws each as a card. */
const MAX_CARD_COUNT = 3;

interface TablePageViewProps {
  page: TablePage;
  followedTeamIds: readonly string[];
  /** By team id. */
  apRanks?: Record<string, number>;
}

/** Fills a slide's content area with one page from `paginateView`: its tables and their legend. */
export function TablePageView({
  page,
  followedTeamIds,
  apRanks = NO_AP_RANKS,
}: TablePageViewProps): ReactElement {
  const { shape, contentHeight, gap } = useSlideLayout();
  const metrics = useMemo(() => getTableMetrics(page, apRanks), [page, apRanks]);
  const rows = page.grid.flat().flatMap((table) => table.rows);

  if (shape === 'tall' && rows.length <= MAX_CARD_COUNT && page.legendLines.length === 0) {
    return (
      <Box style={{ gap }}>
        {rows.map((row) => (
          <TeamCard
            key={row.team.id}
            row={row}
            columns={page.columns}
            height={(contentHeight + gap) / rows.length - gap}
            isFollowed={followedTeamIds.includes(row.team.id)}
            apRank={apRanks[row.team.id]}
          />
        ))}
      </Box>
    );
  }
  return (
    <Box style={styles.page}>
      <Box style={{ gap }}>
        {page.grid.map((tables, gridRowIndex) => (
          <Row key={gridRowIndex} style={[styles.gridRow, { gap }]}>
            {tables.map((table, index) => (
              <StandingsTable
                key={index}
                table={table}
                page={page}
                metrics={metrics}
                followedTeamIds={followedTeamIds}
                apRanks={apRanks}
              />
            ))}
          </Row>
        ))}
      </Box>
      {page.legendLines.length > 0 && <TableLegend lines={page.legendLines} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
  gridRow: { justifyContent: 'center' },
});
