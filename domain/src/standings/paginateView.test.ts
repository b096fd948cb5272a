import { buildTeam } from '@test/builders/games';
import fc from 'fast-check';

import { createRange } from '../collections/arrays';
import { getSlideLayout, TV_LAYOUT } from '../slides/layout';
import { LEGEND_METRICS } from './legend';
import { LEGEND_MARGIN, paginateView, TABLE_HEIGHTS } from './paginateView';
import type { TableRow, TableView } from './table';

function buildView(rowCounts: number[]): TableView {
  const buildRow = (tableIndex: number, index: number): TableRow => ({
    rank: index + 1,
    team: buildTeam(`${tableIndex}-${index}`),
    cells: [],
    cutLine: index === 5 ? { label: 'Playoff line', tone: 'positive' } : undefined,
    clinch: { mark: String(index % 5), label: 'Clinched Playoff Berth', tone: 'positive' },
  });
  const tables = rowCounts.map((rowCount, tableIndex) => ({
    rows: createRange(rowCount).map((index) => buildRow(tableIndex, index)),
  }));
  return { id: 'view', name: 'View', columns: [], tables };
}

function getRowCounts(view: TableView, layout = TV_LAYOUT) {
  return paginateView(view, layout).map(({ grid }) =>
    grid.map((tables) => tables.map(({ rows }) => rows.length)),
  );
}

const length = fc.integer({ min: 320, max: 3840 });
const anyLayout = fc.record({ width: length, height: length }).map((size) => getSlideLayout(size));
const anyView = fc
  .array(fc.integer({ min: 1, max: 40 }), { minLength: 1, maxLength: 12 })
  .map(buildView);

test('each row shows exactly once, in order, at any viewport', () => {
  fc.assert(
    fc.property(anyView, anyLayout, (view, layout) => {
      const shownTables = paginateView(view, layout).flatMap((page) => page.grid.flat());

      expect(shownTables.flatMap(({ rows }) => rows)).toEqual(
        view.tables.flatMap(({ rows }) => rows),
      );
    }),
    { seed: 1 },
  );
});

test('every page fits the content area with legible rows', () => {
  fc.assert(
    fc.property(anyView, anyLayout, (view, layout) => {
      for (const { grid, tableHeight, rowHeight, legendLines } of paginateView(view, layout)) {
        const gridHeight = grid.length * (tableHeight + layout.gap) - layout.gap;
        const legendHeight = LEGEND_MARGIN + legendLines.length * LEGEND_METRICS.lineHeight;

        expect(gridHeight + legendHeight).toBeLessThan(layout.contentHeight + 0.01);
        expect(rowHeight).toBeGreaterThanOrEqual(TABLE_HEIGHTS[layout.shape].minRow);
      }
    }),
    { seed: 1 },
  );
});

test('a TV shows a conference as two halves', () => {
  expect(getRowCounts(buildView([15]))).toEqual([[[8, 7]]]);
});

test('a TV shows six divisions of five on one page', () => {
  expect(getRowCounts(buildView([5, 5, 5, 5, 5, 5]))).toEqual([
    [
      [5, 5, 5],
      [5, 5, 5],
    ],
  ]);
});

test('an upright phone shows three divisions of five on a page', () => {
  const layout = getSlideLayout({ width: 390, height: 844 });

  expect(getRowCounts(buildView([5, 5, 5, 5, 5, 5]), layout)).toEqual([
    [[5], [5], [5]],
    [[5], [5], [5]],
  ]);
});
