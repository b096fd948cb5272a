import { splitEvenly } from '../collections/arrays';

/** Pinned rows never displace these from the first page. */
const MIN_LEADING_ROW_COUNT = 3;

export interface RowPage<Row> {
  rows: Row[];
  /** Rows of later pages that the first page repeats. */
  pinnedRows: Row[];
}

/** Splits `rows` into pages of at most `capacity`, counting the pinned rows of the first page. */
export function paginateRows<Row>(
  rows: Row[],
  capacity: number,
  isPinned: (row: Row) => boolean,
): RowPage<Row>[] {
  if (rows.length === 0) return [];
  const firstPageSize = Math.ceil(rows.length / Math.ceil(rows.length / capacity));
  const pinnedRows = rows.slice(firstPageSize).filter(isPinned);

  let leadingRowCount = firstPageSize;
  while (
    leadingRowCount + pinnedRows.length > capacity &&
    leadingRowCount > MIN_LEADING_ROW_COUNT
  ) {
    leadingRowCount -= 1;
    const displacedRow = rows[leadingRowCount];
    if (displacedRow !== undefined && isPinned(displacedRow)) pinnedRows.unshift(displacedRow);
  }

  return [
    {
      rows: rows.slice(0, leadingRowCount),
      pinnedRows: pinnedRows.slice(0, capacity - leadingRowCount),
    },
    ...splitEvenly(rows.slice(leadingRowCount), capacity).map((pageRows) => ({
      rows: pageRows,
      pinnedRows: [],
    })),
  ];
}
