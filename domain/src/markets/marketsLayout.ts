import { getFitCount, type LayoutShape, type SlideLayout } from '../slides/layout';

const MIN_CARD_SIZE = { width: 540, height: 260 };
const MAX_ROW_COUNTS: Record<LayoutShape, number> = { wide: 2, compact: 2, tall: 5 };

export const INDEX_STRIP_HEIGHTS: Record<LayoutShape, number> = {
  wide: 156,
  compact: 124,
  tall: 156,
};

export interface CardGrid {
  /** The height that the index strip leaves to the cards. */
  height: number;
  columnCount: number;
  rowCount: number;
}

/** Returns the largest grid of quote cards that one page holds. */
export function getCardGrid(layout: SlideLayout, hasIndexStrip: boolean): CardGrid {
  const { shape, contentWidth, contentHeight, gap } = layout;
  const height = contentHeight - (hasIndexStrip ? INDEX_STRIP_HEIGHTS[shape] + gap : 0);
  return {
    height,
    columnCount: Math.min(3, getFitCount(contentWidth, MIN_CARD_SIZE.width, gap)),
    rowCount: Math.min(MAX_ROW_COUNTS[shape], getFitCount(height, MIN_CARD_SIZE.height, gap)),
  };
}
