import { createRange } from '@rafters/domain/collections/arrays';
import type { GolfEntry } from '@rafters/domain/golf/golf';
import type { LeaderboardSlide } from '@rafters/domain/golf/leaderboardSlides';
import { formatToPar, isActiveEntry } from '@rafters/domain/golf/scoring';
import { Fragment, type ReactElement } from 'react';

import { useSlideLayout } from '../../shared/slideEnvironment';
import { GolfTable, GolfTableDivider, type TableColumn } from './GolfTable';
import { getLeaderboardMetrics } from './leaderboardMetrics';
import { LeaderboardRow } from './LeaderboardRow';

export function LeaderboardView({ slide }: { slide: LeaderboardSlide }): ReactElement {
  const { event, rows, pinnedRows, cutLine, followedGolferIds } = slide;
  const layout = useSlideLayout();
  const metrics = getLeaderboardMetrics(layout, event);
  const activeEntries = [...rows, ...pinnedRows].filter(isActiveEntry);
  const hasOnlyTeeTimes = activeEntries.every(({ status }) => status === 'scheduled');
  const progressColumns = hasOnlyTeeTimes
    ? [{ label: 'Tee time', width: metrics.today + metrics.thru }]
    : [
        { label: 'Today', width: metrics.today },
        { label: 'Thru', width: metrics.thru },
      ];
  const hasBackNineMark =
    metrics.thru > 0 &&
    activeEntries.some(({ status, startHole = 1 }) => status !== 'finished' && startHole > 1);
  const note = hasBackNineMark && layout.shape !== 'tall' ? '* Back-nine start' : undefined;
  const allColumns: TableColumn[] = [
    { label: 'Pos', width: metrics.position },
    { label: '', width: metrics.movement },
    { label: event.format === 'pairs' ? 'Team' : 'Player' },
    { label: event.format === 'stableford' ? 'Points' : 'Total', width: metrics.total },
    ...progressColumns,
    ...createRange(event.roundCount).map((index) => ({
      label: `R${index + 1}`,
      width: metrics.round,
    })),
  ];
  const columns = allColumns.filter(({ width }) => width !== 0);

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
    <GolfTable columns={columns} note={note}>
      {rows.map((entry) => (
        <Fragment key={entry.id}>
          {entry.id === cutLine?.entryId && (
            <GolfTableDivider
              label={`${cutLine.isProjected ? 'Projected cut' : 'Cut line'}: ${formatToPar(cutLine.toPar, event.format)}`}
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
