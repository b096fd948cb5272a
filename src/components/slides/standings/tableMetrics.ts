import { sumBy } from '@rafters/domain/collections/arrays';
import { MIN_FONT_SIZE } from '@rafters/domain/slides/layout';
import type { TablePage } from '@rafters/domain/standings/paginateView';
import type { TableCell, TableColumn, TableRow } from '@rafters/domain/standings/table';
import { measureText } from '@rafters/domain/text/measureText';

/** Lengths in font sizes. */
const BADGE_RATIO = 1.55;
const RANK_RATIO = 1.15;
const GAP_RATIO = 0.4;
const MIN_CELL_RATIO = 0.75;
const MIN_COLUMN_GAP_RATIO = 0.55;
const MAX_COLUMN_GAP_RATIO = 1.6;
export const ARROW_RATIO = 0.75;
/** A long name may shrink this far before the whole table does. */
const MIN_NAME_RATIO = 0.95;

const ROW_FONT_RATIO = 0.54;
const MAX_FONT_SIZE = 80;
const MAX_SMALL_FONT_SIZE = 34;
/** Optional columns are left out before the font gets smaller than this. */
const COMFORTABLE_FONT_SIZE = 28;
const MIN_WIDTH_WITH_RANK = 600;
const MIN_WIDTH_WITH_FULL_NAME = 1300;
export const CLINCH_MARK_WIDTH = 36;

/** What every table of a page shares. Lengths are in canvas units. */
export interface TableMetrics {
  fontSize: number;
  /** For column labels and AP ranks. */
  smallFontSize: number;
  padding: number;
  gap: number;
  /** 0 where a narrow table leaves the rank out. */
  rankWidth: number;
  badgeSize: number;
  /** Room for the name with its AP rank and clinch mark. */
  nameWidth: number;
  hasFullNames: boolean;
  /** `index` is the position of the column's cell in each row. */
  columns: (TableColumn & { index: number; width: number })[];
}

/** Returns the width that a row's AP rank and clinch mark take from its name. */
export function getAnnotationWidth(
  row: TableRow,
  apRank: number | undefined,
  { smallFontSize, gap }: Pick<TableMetrics, 'smallFontSize' | 'gap'>,
): number {
  const apRankWidth = apRank ? measureText(String(apRank), 'numeralBold') * smallFontSize + gap : 0;
  return apRankWidth + (row.clinch ? CLINCH_MARK_WIDTH + gap : 0);
}

function measureCell({ text, arrow }: TableCell): number {
  // Tabular figures are all as wide as the widest digit.
  return measureText(text.replace(/\d/g, '4'), 'numeralBold') + (arrow ? ARROW_RATIO : 0);
}

/** Returns the largest type at which every name and column of `page` fits its table. */
export function getTableMetrics(page: TablePage, apRanks: Record<string, number>): TableMetrics {
  const { tableWidth, rowHeight } = page;
  const rows = page.grid.flat().flatMap((table) => table.rows);
  const hasFullNames = tableWidth >= MIN_WIDTH_WITH_FULL_NAME;
  const names = rows.map((row) => ({
    row,
    width: measureText(hasFullNames ? row.team.name : row.team.shortName, 'semibold'),
  }));
  const allColumns = page.columns.map((column, index) => ({
    ...column,
    index,
    labelWidth: measureText(column.label, 'regular', 0.04),
    cellWidth: Math.max(...rows.map(({ cells }) => measureCell(cells[index] ?? { text: '' }))),
  }));

  const fitColumns = (
    fontSize: number,
    columns: typeof allColumns,
  ): { metrics: TableMetrics; spareWidth: number } => {
    const smallFontSize = Math.min(MAX_SMALL_FONT_SIZE, Math.max(MIN_FONT_SIZE, fontSize * 0.62));
    const gap = fontSize * GAP_RATIO;
    const padding = fontSize * 0.6;
    const rankWidth = tableWidth < MIN_WIDTH_WITH_RANK ? 0 : fontSize * RANK_RATIO + gap;
    const badgeSize = Math.min(fontSize * BADGE_RATIO, rowHeight - 10);
    const getTextWidth = ({ labelWidth, cellWidth }: (typeof columns)[number]): number =>
      Math.ceil(
        Math.max(labelWidth * smallFontSize, Math.max(cellWidth, MIN_CELL_RATIO) * fontSize),
      );
    const nameFontSize = Math.max(MIN_FONT_SIZE, fontSize * MIN_NAME_RATIO);
    const minNameWidth = Math.max(
      ...names.map(
        ({ row, width }) =>
          width * nameFontSize +
          getAnnotationWidth(row, apRanks[row.team.id], { smallFontSize, gap }),
      ),
    );

    const flexibleWidth =
      tableWidth - 2 * padding - rankWidth - badgeSize - gap - sumBy(columns, getTextWidth);
    const minColumnGap = fontSize * MIN_COLUMN_GAP_RATIO;
    const spareWidth = flexibleWidth - minNameWidth - columns.length * minColumnGap;
    // The names and the columns share what is spare.
    const columnGap = Math.min(
      fontSize * MAX_COLUMN_GAP_RATIO,
      minColumnGap + (Math.max(0, spareWidth) * 0.55) / columns.length,
    );
    const metrics = {
      fontSize,
      smallFontSize,
      padding,
      gap,
      rankWidth,
      badgeSize,
      nameWidth: flexibleWidth - columns.length * columnGap,
      hasFullNames,
      columns: columns.map((column) => ({ ...column, width: getTextWidth(column) + columnGap })),
    };
    return { metrics, spareWidth };
  };

  const hasRoomForAll = fitColumns(COMFORTABLE_FONT_SIZE, allColumns).spareWidth >= 0;
  const columns = hasRoomForAll ? allColumns : allColumns.filter((column) => !column.isOptional);
  // Taller rows add space as well as size, so that a short table does not look swollen.
  let fontSize = Math.floor(
    Math.min(MAX_FONT_SIZE, rowHeight * ROW_FONT_RATIO, 16 + rowHeight * 0.28),
  );
  while (fontSize > MIN_FONT_SIZE && fitColumns(fontSize, columns).spareWidth < 0) fontSize -= 1;
  return fitColumns(Math.max(fontSize, MIN_FONT_SIZE), columns).metrics;
}
