/**
 * Slides are measured in canvas units, and one `scale` converts them to dp. A 1920 × 1080 TV has
 * scale 1. No text is smaller than `MIN_FONT_SIZE` units, which is never under 11 dp.
 */
export const MIN_FONT_SIZE = 24;
const MIN_SCALE = 11 / MIN_FONT_SIZE;

const WIDE_CANVAS = { width: 1920, height: 1080 };
const TALL_CANVAS = { width: 780, height: 1380 };

export interface Size {
  width: number;
  height: number;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** `wide`: TV or tablet in landscape. `compact`: phone in landscape. `tall`: any portrait screen. */
export type LayoutShape = 'wide' | 'compact' | 'tall';

/** Every length is in canvas units. */
export interface SlideLayout extends Size {
  shape: LayoutShape;
  /** dp per canvas unit. */
  scale: number;
  /** Distance from each screen edge to the header and content; includes the safe area. */
  margins: Insets;
  headerHeight: number;
  contentWidth: number;
  contentHeight: number;
  /** Standard space between cards. */
  gap: number;
}

const FRAMES: Record<LayoutShape, { margins: Insets; headerHeight: number; gap: number }> = {
  wide: { margins: { top: 48, right: 88, bottom: 60, left: 88 }, headerHeight: 100, gap: 24 },
  compact: { margins: { top: 20, right: 40, bottom: 32, left: 40 }, headerHeight: 88, gap: 16 },
  tall: { margins: { top: 28, right: 32, bottom: 44, left: 32 }, headerHeight: 136, gap: 20 },
};

const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };

/** `viewport` and `safeArea` are in dp. */
export function getSlideLayout(viewport: Size, safeArea: Insets = NO_INSETS): SlideLayout {
  const isPortrait = viewport.height > viewport.width;
  const canvas = isPortrait ? TALL_CANVAS : WIDE_CANVAS;
  const fittedScale = Math.min(viewport.width / canvas.width, viewport.height / canvas.height);
  const scale = Math.max(fittedScale, MIN_SCALE);
  const landscapeShape = fittedScale < MIN_SCALE ? 'compact' : 'wide';
  const shape = isPortrait ? 'tall' : landscapeShape;

  const frame = FRAMES[shape];
  const getMargin = (edge: keyof Insets): number =>
    Math.max(frame.margins[edge], Math.ceil(safeArea[edge] / scale));
  const margins = {
    top: getMargin('top'),
    right: getMargin('right'),
    bottom: getMargin('bottom'),
    left: getMargin('left'),
  };
  const width = Math.round(viewport.width / scale);
  const height = Math.round(viewport.height / scale);
  return {
    ...frame,
    shape,
    scale,
    width,
    height,
    margins,
    contentWidth: width - margins.left - margins.right,
    contentHeight: height - margins.top - margins.bottom - frame.headerHeight,
  };
}

export const TV_LAYOUT = getSlideLayout(WIDE_CANVAS);

/** Returns the TV layout reduced to `width` dp, for a preview on the owner's phone. */
export function getPreviewLayout(width: number): SlideLayout {
  return { ...TV_LAYOUT, scale: width / TV_LAYOUT.width };
}

/** Returns how many items of `itemLength`, `gap` apart, fit in `length`; at least 1. */
export function getFitCount(length: number, itemLength: number, gap = 0): number {
  return Math.max(1, Math.floor((length + gap) / (itemLength + gap)));
}
