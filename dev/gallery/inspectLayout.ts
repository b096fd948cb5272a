import { MIN_FONT_SIZE, type SlideLayout } from '@rafters/domain/slides/layout';

import type { GalleryReport } from './galleryApi';

const TOLERANCE_PX = 1.5;
/** An overflow of a fraction of a pixel draws an ellipsis, so this covers rounding only. */
const ELLIPSIS_TOLERANCE_PX = 0.05;
/** Height of capitals and digits over the font size. A line box also holds empty leading. */
const INK_HEIGHT_RATIO = 0.7;

interface TextBlock {
  element: HTMLElement;
  text: string;
  fontSize: number;
  ink: DOMRect;
  /** How much wider the text is than its box, in px. */
  overflowWidth: number;
}

function getTextBlock(element: HTMLElement): TextBlock {
  const style = getComputedStyle(element);
  const fontSize = parseFloat(style.fontSize);
  const box = element.getBoundingClientRect();
  const range = document.createRange();
  range.selectNodeContents(element);
  const glyphs = range.getBoundingClientRect();
  const left = Math.max(box.left, glyphs.left);
  const leading = (parseFloat(style.lineHeight) - fontSize * INK_HEIGHT_RATIO) / 2;
  const ink = new DOMRect(
    left,
    box.top + leading,
    Math.min(box.right, glyphs.right) - left,
    box.height - 2 * leading,
  );
  const overflowWidth = glyphs.width - box.width;
  return { element, text: element.textContent, fontSize, ink, overflowWidth };
}

function isInside(inner: DOMRect, outer: DOMRect): boolean {
  return (
    Math.max(
      outer.left - inner.left,
      inner.right - outer.right,
      outer.top - inner.top,
      inner.bottom - outer.bottom,
    ) <= TOLERANCE_PX
  );
}

function isOverlapping(first: DOMRect, second: DOMRect): boolean {
  const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return Math.min(width, height) > TOLERANCE_PX;
}

function isClipped({ element, ink, fontSize }: TextBlock): boolean {
  if (element.clientHeight < fontSize) return true;
  for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
    const isBoundary =
      getComputedStyle(ancestor).overflow === 'hidden' ||
      ancestor.dataset.testid === 'slide-content';
    if (isBoundary && !isInside(ink, ancestor.getBoundingClientRect())) return true;
  }
  return false;
}

function isTruncated({ element, fontSize, overflowWidth }: TextBlock): boolean {
  return (
    overflowWidth > ELLIPSIS_TOLERANCE_PX ||
    element.scrollHeight > element.clientHeight + fontSize / 2
  );
}

/** Checks the slide in the DOM. Icons and team monograms are graphics and are not checked. */
export function inspectLayout(layout: SlideLayout): Omit<GalleryReport, 'mountMs'> {
  const blocks = [...document.querySelectorAll<HTMLElement>('[data-testid="slide-frame"] div[dir]')]
    .filter(
      (element) =>
        element.textContent.trim() && !element.closest('[aria-hidden="true"], [role="img"]'),
    )
    .map(getTextBlock);

  const faults = blocks.flatMap((block, index) => [
    ...(block.fontSize < MIN_FONT_SIZE * layout.scale - 0.01 ? [`too small: "${block.text}"`] : []),
    ...(isClipped(block) ? [`clipped: "${block.text}"`] : []),
    ...blocks
      .slice(index + 1)
      .filter((other) => isOverlapping(block.ink, other.ink))
      .map((other) => `overlap: "${block.text}" and "${other.text}"`),
  ]);

  const content = document.querySelector('[data-testid="slide-content"]');
  const contentBox = content?.getBoundingClientRect() ?? new DOMRect();
  const boxes = [...(content?.querySelectorAll('div:not([dir])') ?? [])];
  if (boxes.some((box) => !isInside(box.getBoundingClientRect(), contentBox)))
    faults.push('a box overflows the content area');

  return { faults, truncatedTexts: blocks.filter(isTruncated).map((block) => block.text) };
}
