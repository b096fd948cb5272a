import { splitEvenly } from '../collections/arrays';
import { getFitCount, type SlideLayout } from '../slides/layout';

const MIN_CARD_WIDTH = 520;
const MIN_CARD_HEIGHT = 270;
/** A TV keeps larger cards until the games would need more than two pages of them. */
const LARGE_CARD_HEIGHT = 340;
const MAX_LARGE_CARD_PAGE_COUNT = 2;

function getColumnCount({ contentWidth, gap }: SlideLayout): number {
  return getFitCount(contentWidth, MIN_CARD_WIDTH, gap);
}

/** Returns the most cards on one page of a scoreboard with `gameCount` games. */
export function getPageSize(layout: SlideLayout, gameCount: number): number {
  const getCardCount = (cardHeight: number): number =>
    getColumnCount(layout) * getFitCount(layout.contentHeight, cardHeight, layout.gap);
  const largeCardCount = getCardCount(LARGE_CARD_HEIGHT);
  const hasLargeCards =
    layout.shape === 'wide' && gameCount <= largeCardCount * MAX_LARGE_CARD_PAGE_COUNT;
  return hasLargeCards ? largeCardCount : getCardCount(MIN_CARD_HEIGHT);
}

/** Splits one page into rows that each fill the width: 5 games as 3 and 2, 4 as 2 and 2. */
export function arrangeRows<Item>(items: Item[], layout: SlideLayout): Item[][] {
  return splitEvenly(items, getColumnCount(layout));
}
