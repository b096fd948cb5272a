import type { Size } from '../slides/layout';

/** Every length is in canvas units. */
export interface CardMetrics extends Size {
  /** Fonts, badges and padding are fractions of this length. */
  unit: number;
  rowHeight: number;
  /** 0 on a card that is too low for a footer; its status then sits beside the two rows. */
  footerHeight: number;
}

/** Card width, in units, that holds a seed, a badge, a name and a score. */
const WIDTH_IN_UNITS = 6.8;
const MIN_UNIT = 44;
const MAX_UNIT = 136;
/** The rows of a narrow card grow past `unit`, so that it still fills a high column. */
const MAX_ROW_HEIGHT_IN_UNITS = 1.45;
const FOOTER_HEIGHT_IN_ROWS = 0.72;
const HEIGHT_IN_ROWS = 2 + FOOTER_HEIGHT_IN_ROWS;
const FOOTERLESS_PADDING = 4;

export const MIN_HEIGHT_WITH_FOOTER = (MIN_UNIT + 2) * HEIGHT_IN_ROWS;

/** Returns the largest card of `space.width` that is no higher than `space.height`. */
export function getCardMetrics({ width, height }: Size): CardMetrics {
  if (height < MIN_HEIGHT_WITH_FOOTER) {
    const rowHeight = (height - FOOTERLESS_PADDING) / 2;
    const unit = Math.min(rowHeight * 1.05, Math.max(MIN_UNIT, width / WIDTH_IN_UNITS), 52);
    return { width, height, unit, rowHeight, footerHeight: 0 };
  }
  const maxRowHeight = height / HEIGHT_IN_ROWS;
  const unit = Math.max(MIN_UNIT, Math.min(MAX_UNIT, maxRowHeight * 0.92, width / WIDTH_IN_UNITS));
  const rowHeight = Math.min(maxRowHeight, unit * MAX_ROW_HEIGHT_IN_UNITS);
  return {
    width,
    height: rowHeight * HEIGHT_IN_ROWS,
    unit,
    rowHeight,
    footerHeight: rowHeight * FOOTER_HEIGHT_IN_ROWS,
  };
}
