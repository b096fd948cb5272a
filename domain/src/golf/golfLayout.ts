import { getFitCount, type LayoutShape, type SlideLayout } from '../slides/layout';

export const TABLE_HEADER_HEIGHT = 52;
/** The cut line, and the heading of the pinned rows. */
export const TABLE_DIVIDER_HEIGHT = 40;

const MIN_ROW_HEIGHTS: Record<'entry' | 'teeTime' | 'match', Record<LayoutShape, number>> = {
  entry: { wide: 74, compact: 64, tall: 78 },
  teeTime: { wide: 92, compact: 76, tall: 132 },
  match: { wide: 104, compact: 84, tall: 140 },
};

const CUP_SCORE_HEIGHTS: Record<LayoutShape, number> = { wide: 180, compact: 120, tall: 240 };

/** Returns the rows per page of a table, which leaves room for its header and both dividers. */
export function getTableCapacity(layout: SlideLayout, rowType: 'entry' | 'teeTime'): number {
  const rowsHeight = layout.contentHeight - TABLE_HEADER_HEIGHT - 2 * TABLE_DIVIDER_HEIGHT;
  return getFitCount(rowsHeight, MIN_ROW_HEIGHTS[rowType][layout.shape]);
}

export function getCupScoreHeight({ shape }: SlideLayout): number {
  return CUP_SCORE_HEIGHTS[shape];
}

export function getMatchListHeight(layout: SlideLayout): number {
  return layout.contentHeight - getCupScoreHeight(layout) - layout.gap;
}

export function getMatchCapacity(layout: SlideLayout): number {
  return getFitCount(getMatchListHeight(layout), MIN_ROW_HEIGHTS.match[layout.shape]);
}
