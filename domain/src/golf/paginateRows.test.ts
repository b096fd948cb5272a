import fc from 'fast-check';

import { createRange } from '../collections/arrays';
import { paginateRows } from './paginateRows';

test('every row is on exactly one page, and no page exceeds the capacity', () => {
  fc.assert(
    fc.property(
      fc.nat(200),
      fc.integer({ min: 4, max: 20 }),
      fc.array(fc.nat(200)),
      (rowCount, capacity, pinned) => {
        const pages = paginateRows(createRange(rowCount), capacity, (row) => pinned.includes(row));

        expect(pages.flatMap(({ rows }) => rows)).toEqual(createRange(rowCount));
        for (const { rows, pinnedRows } of pages)
          expect(rows.length + pinnedRows.length).toBeLessThanOrEqual(capacity);
      },
    ),
    { seed: 1 },
  );
});

test('does not repeat a pinned row that is among the leaders', () => {
  const [firstPage] = paginateRows(createRange(10), 5, (row) => row === 1);

  expect(firstPage).toEqual({ rows: [0, 1, 2, 3, 4], pinnedRows: [] });
});

test('pins a row that another pinned row displaces', () => {
  const [firstPage] = paginateRows(createRange(12), 6, (row) => row === 5 || row === 9);

  expect(firstPage).toEqual({ rows: [0, 1, 2, 3], pinnedRows: [5, 9] });
});

test('keeps three leaders when the pinned rows would fill the page', () => {
  const [firstPage] = paginateRows(createRange(20), 5, (row) => row >= 10);

  expect(firstPage).toEqual({ rows: [0, 1, 2], pinnedRows: [10, 11] });
});
