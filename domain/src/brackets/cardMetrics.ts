import type { Size } from '../slides/layout';

/** Every length is in canvas units. */
export interface CardMetrics extends Size {
  /** Fonts, badges and padding are fractions of this length. */
  unit: number;
  rowHeight: number;
  /** 0 on a card that is too low for a footer. */
  footerHeight: number;
  /** The width of the status beside the two rows; 0 on a card with a footer or a narrow one. */
  sideStatusWidth: number;
}

/** Card width, in units, that holds a seed, a badge, a name and a score. */
const WIDTH_IN_UNITS = 6.8;
const MIN_UNIT = 44;
const MAX_UNIT = 136;
/** The rows of a narrow card grow past `unit`, so that it still fills a high column. */
const MAX_ROW_HEIGHT_IN_UNITS = 1.7;
const FOOTER_HEIGHT_IN_ROWS = 0.72;
const HEIGHT_IN_ROWS = 2 + FOOTER_HEIGHT_IN_ROWS;
const FOOTERLESS_PADDING = 4;
const SIDE_STATUS_WIDTH_IN_UNITS = 4;
const MIN_WIDTH_WITH_SIDE_STATUS = 500;
/** A flatter card shows larger text with its status at the side than with a footer. */
const MAX_ASPECT_RATIO_WITH_FOOTER = 3.8;

export const MIN_HEIGHT_WITH_FOOTER = (MIN_UNIT + 2) * HEIGHT_IN_ROWS;

function getFooterlessMetrics({ width, height }: Size, maxUnit: number): CardMetrics {
  const statusWidthInUnits = width >= MIN_WIDTH_WITH_SIDE_STATUS ? SIDE_STATUS_WIDTH_IN_UNITS : 0;
  const rowHeight = (height - FOOTERLESS_PADDING) / 2;
  const unitByWidth = Math.max(MIN_UNIT, width / (WIDTH_IN_UNITS + statusWidthInUnits));
  const unit = Math.min(maxUnit, rowHeight * 1.05, unitByWidth);
  const sideStatusWidth = Math.max(unit, MIN_UNIT + 4) * statusWidthInUnits;
  return { width, height, unit, rowHeight, footerHeight: 0, sideStatusWidth };
}

/** Returns the largest card of `space.width` that is no higher than `space.height`. */
export function getCardMetrics(space: Size, maxUnit = MAX_UNIT): CardMetrics {
  const { width, height } = space;
  if (height < MIN_HEIGHT_WITH_FOOTER || width / height > MAX_ASPECT_RATIO_WITH_FOOTER) {
    return getFooterlessMetrics(space, maxUnit);
  }
  const maxRowHeight = height / HEIGHT_IN_ROWS;
  const unit = Math.max(MIN_UNIT, Math.min(maxUnit, maxRowHeight * 0.92, width / WIDTH_IN_UNITS));
  const rowHeight = Math.min(maxRowHeight, unit * MAX_ROW_HEIGHT_IN_UNITS);
  return {
    width,
    height: rowHeight * HEIGHT_IN_ROWS,
    unit,
    rowHeight,
    footerHeight: rowHeight * FOOTER_HEIGHT_IN_ROWS,
    sideStatusWidth: 0,
  };
}
