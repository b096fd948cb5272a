import { splitEvenly, sumBy } from '../collections/arrays';
import { memoizeByIdentity } from '../collections/memoize';
import { getFitCount, type LayoutShape, type SlideLayout } from '../slides/layout';
import { getLegendLines, LEGEND_METRICS } from './legend';
import type { LegendItem, Table, TableColumn, TableView } from './table';

interface TableHeights {
  header: number;
  /** A cut line or a section heading. */
  divider: number;
  minRow: number;
}

/** In canvas units. */
export const TABLE_HEIGHTS: Record<LayoutShape, TableHeights> = {
  wide: { header: 60, divider: 36, minRow: 58 },
  compact: { header: 46, divider: 32, minRow: 50 },
  tall: { header: 52, divider: 36, minRow: 50 },
};
const MAX_ROW_HEIGHT = 272;
const MIN_TABLE_WIDTH = 560;
/** A landscape screen shows a longer table as two halves, side by side. */
const MAX_UNSPLIT_ROW_COUNT = 9;
const MAX_LANDSCAPE_GRID_ROW_COUNT = 2;
export const LEGEND_MARGIN = 10;

/** One screen of a view. Lengths are in canvas units. */
export interface TablePage {
  name: string;
  columns: TableColumn[];
  /** Rows of tables. */
  grid: Table[][];
  tableWidth: number;
  tableHeight: number;
  rowHeight: number;
  legendLines: LegendItem[][];
}

/** Returns the height of everything but the rows. The first heading takes the title's position. */
function getFixedHeight({ rows }: Table, { shape }: SlideLayout): number {
  const { header, divider } = TABLE_HEIGHTS[shape];
  const dividerCount = sumBy(rows, (row) => (row.cutLine ? 1 : 0) + (row.heading ? 1 : 0));
  return header + (dividerCount - (rows[0]?.heading ? 1 : 0)) * divider;
}

function getHeightAboveLegend(legendLineCount: number, layout: SlideLayout): number {
  if (legendLineCount === 0) return layout.contentHeight;
  return layout.contentHeight - LEGEND_MARGIN - legendLineCount * LEGEND_METRICS.lineHeight;
}

function createPage(view: TableView, tables: Table[], layout: SlideLayout): TablePage {
  const { contentWidth, gap } = layout;
  const grid = splitEvenly(tables, getFitCount(contentWidth, MIN_TABLE_WIDTH, gap));
  const gridColumnCount = grid[0]?.length ?? 1;
  const legendLines = getLegendLines(tables, contentWidth);
  const gridHeight = getHeightAboveLegend(legendLines.length, layout);
  const maxTableHeight = (gridHeight - gap * (grid.length - 1)) / grid.length;
  const rowHeight = Math.min(
    MAX_ROW_HEIGHT,
    ...tables.map((table) => (maxTableHeight - getFixedHeight(table, layout)) / table.rows.length),
  );
  const parentName = tables[0]?.parentName;
  const hasOneParent = tables.every((table) => table.parentName === parentName);
  return {
    name: (hasOneParent ? parentName : undefined) ?? view.name,
    columns: view.columns,
    grid,
    tableWidth: (contentWidth - gap * (gridColumnCount - 1)) / gridColumnCount,
    tableHeight: Math.max(
      ...tables.map((table) => getFixedHeight(table, layout) + table.rows.length * rowHeight),
    ),
    rowHeight,
    legendLines,
  };
}

/** Returns the parts of `table` on each of `pageCount` pages. */
function splitTable(table: Table, pageCount: number, layout: SlideLayout): Table[][] {
  const hasRoomForHalves = getFitCount(layout.contentWidth, MIN_TABLE_WIDTH, layout.gap) > 1;
  return splitEvenly(table.rows, Math.ceil(table.rows.length / pageCount)).map((pageRows) => {
    const partCount = hasRoomForHalves && pageRows.length > MAX_UNSPLIT_ROW_COUNT ? 2 : 1;
    const parts = splitEvenly(pageRows, Math.ceil(pageRows.length / partCount));
    return parts.map((rows) => ({ ...table, rows }));
  });
}

function isLegible(pages: TablePage[], { shape }: SlideLayout): boolean {
  return pages.every((page) => page.rowHeight >= TABLE_HEIGHTS[shape].minRow);
}

/** Returns the fewest pages on which the rows of `table` are legible. */
function paginateLongTable(view: TableView, table: Table, layout: SlideLayout): TablePage[] {
  for (let pageCount = 1; ; pageCount += 1) {
    const pages = splitTable(table, pageCount, layout).map((parts) =>
      createPage(view, parts, layout),
    );
    if (isLegible(pages, layout) || pageCount >= table.rows.length) return pages;
  }
}

/** Returns the fewest pages of whole tables, or undefined when a table needs more than a page. */
function paginateShortTables(view: TableView, layout: SlideLayout): TablePage[] | undefined {
  const maxTableCount =
    layout.shape === 'tall'
      ? view.tables.length
      : getFitCount(layout.contentWidth, MIN_TABLE_WIDTH, layout.gap) *
        MAX_LANDSCAPE_GRID_ROW_COUNT;
  for (let tableCount = maxTableCount; tableCount >= 1; tableCount -= 1) {
    const pages = splitEvenly(view.tables, tableCount).map((tables) =>
      createPage(view, tables, layout),
    );
    if (isLegible(pages, layout)) return pages;
  }
  return undefined;
}

const getPaginator = memoizeByIdentity((layout: SlideLayout) =>
  memoizeByIdentity((view: TableView): TablePage[] => {
    const pages = view.tables.length > 1 ? paginateShortTables(view, layout) : undefined;
    return pages ?? view.tables.flatMap((table) => paginateLongTable(view, table, layout));
  }),
);

/** Divides `view` into pages that show each row exactly once, in order. */
export function paginateView(view: TableView, layout: SlideLayout): TablePage[] {
  return getPaginator(layout)(view);
}
