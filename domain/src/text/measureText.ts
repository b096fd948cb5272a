import { FIRST_CODE_POINT, type FontName, GLYPH_WIDTHS } from './glyphWidths';

/** Upper bounds, in percent of the font size, for characters outside the glyph table. */
const ALPHABETIC_WIDTH = 80;
const EMOJI_OR_IDEOGRAPH_WIDTH = 140;
const FIRST_EMOJI_OR_IDEOGRAPH = 0x2300;
const ZERO_WIDTH_PATTERN = /[\u0300-\u036f\u200d\ufe0f]/g;

/**
 * Returns the width of `text` at font size 1. Native platforms measure text only after layout and
 * the web has no `adjustsFontSizeToFit`, so fitting is computed from font metrics.
 */
export function measureText(text: string, font: FontName, letterSpacing = 0): number {
  let width = 0;
  for (const character of text.normalize('NFD').replace(ZERO_WIDTH_PATTERN, '')) {
    const codePoint = character.codePointAt(0) ?? 0;
    const fallbackWidth =
      codePoint < FIRST_EMOJI_OR_IDEOGRAPH ? ALPHABETIC_WIDTH : EMOJI_OR_IDEOGRAPH_WIDTH;
    width +=
      (GLYPH_WIDTHS[font][codePoint - FIRST_CODE_POINT] ?? fallbackWidth) / 100 + letterSpacing;
  }
  return width;
}
