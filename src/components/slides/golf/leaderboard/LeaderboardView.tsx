import { createRange } from '@rafters/domain/collections/arrays';
import type { GolfEntry } from '@rafters/domain/golf/golf';
import type { LeaderboardSlide } from '@rafters/domain/golf/leaderboardSlides';
import { formatToPar } from '@rafters/domain/golf/scoring';
import { Fragment, type ReactElement } from 'react';

import { useSlideLayout } from '../../shared/slideEnvironment';
import { GolfTable, GolfTableDivider, type TableColumn } from './GolfTable';
import { getLeaderboardMetrics } from './leaderboardMetrics';
import { LeaderboardRow } from './LeaderboardRow';

export function LeaderboardView({ slide }: { slide: LeaderboardSlide }): ReactElement {
  const { event, rows, pinnedRows, cutLine, followedGolferIds, page } = slide;
  const metrics = getLeaderboardMetrics(useSlideLayout(), event);
  const columns: TableColumn[] = [
    { label: 'Pos', width: metrics.position },
    { label: '', width: metrics.movement },
    { label: event.format === 'pairs' ? 'Team' : 'Player' },
    { label: event.format === 'stableford' ? 'Points' : 'Total', width: metrics.total },
    { label: 'Today', width: metrics.today },
    { label: 'Thru', width: metrics.thru },
    ...createRange(event.roundCount).map((index) => ({
      label: `R${index + 1}`,
      width: metrics.round,
    })),
  ].filter(({ width }) => width !== 0);

  const renderRow = (entry: GolfEntry): ReactElement => (
    <LeaderboardRow
      key={entry.id}
      entry={entry}
      event={event}
      metrics={metrics}
      followedGolferIds={followedGolferIds}
    />
  );

  return (
    <GolfTable columns={columns} page={page}>
      {rows.map((entry) => (
        <Fragment key={entry.id}>
          {entry.id === cutLine?.entryId && (
            <GolfTableDivider
              label={`${cutLine.isProjected ? 'Projected cut' : 'Cut'} ${formatToPar(cutLine.toPar, event.format)}`}
              color="gold"
            />
          )}
          {renderRow(entry)}
        </Fragment>
      ))}
      {pinnedRows.length > 0 && <GolfTableDivider label="Your golfers" color="positive" />}
      {pinnedRows.map(renderRow)}
    </GolfTable>
  );
}
