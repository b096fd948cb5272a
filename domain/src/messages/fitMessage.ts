import { MIN_FONT_SIZE, type Size } from '../slides/layout';
import { measureText } from '../text/measureText';

export const MESSAGE_FONT = 'semibold';
const LINE_HEIGHT_RATIO = 1.3;
/** A word is broken across lines only when keeping it whole would need a smaller size than this. */
const MIN_UNBROKEN_FONT_SIZE = 56;
/** A character with its combining marks and skin tone, a flag, or emoji joined into one. */
const GRAPHEME_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\u0300-\u036f\ufe0f\u20e3\u{1F3FB}-\u{1F3FF}]|\u200d.)*/gu;

export interface FittedMessage {
  fontSize: number;
  lines: string[];
}

function splitWords(paragraph: string): string[] {
  return paragraph.split(/\s+/).filter(Boolean);
}

/** Fills lines greedily. `maxWidth` is in multiples of the font size. */
function packLines(parts: string[], separator: string, maxWidth: number): string[] {
  const separatorWidth = measureText(separator, MESSAGE_FONT);
  const lines: string[][] = [];
  let lineWidth = Infinity;
  for (const part of parts) {
    const partWidth = measureText(part, MESSAGE_FONT);
    lineWidth += separatorWidth + partWidth;
    if (lineWidth > maxWidth) {
      lines.push([]);
      lineWidth = partWidth;
    }
    lines.at(-1)?.push(part);
  }
  return lines.map((line) => line.join(separator));
}

function wrapParagraph(paragraph: string, maxWidth: number): string[] {
  const words = splitWords(paragraph).flatMap((word) =>
    packLines(word.match(GRAPHEME_PATTERN) ?? [], '', maxWidth),
  );
  return words.length > 0 ? packLines(words, ' ', maxWidth) : [''];
}

function fitParagraphs(
  paragraphs: string[],
  box: Size,
  maxFontSize: number,
): FittedMessage | undefined {
  let best: FittedMessage | undefined;
  let low = MIN_FONT_SIZE;
  let high = Math.floor(maxFontSize);
  while (low <= high) {
    const fontSize = Math.floor((low + high) / 2);
    const lines = paragraphs.flatMap((paragraph) => wrapParagraph(paragraph, box.width / fontSize));
    if (lines.length * fontSize * LINE_HEIGHT_RATIO <= box.height) {
      best = { fontSize, lines };
      low = fontSize + 1;
    } else {
      high = fontSize - 1;
    }
  }
  return best;
}

/** Returns the largest font size at which `text` fits `box`, and its lines at that size. */
export function fitMessage(text: string, box: Size): FittedMessage {
  const longestWordWidth = Math.max(
    ...splitWords(text).map((word) => measureText(word, MESSAGE_FONT)),
    0.1,
  );
  const unbrokenFontSize = box.width / longestWordWidth - 1;
  const maxFontSize = unbrokenFontSize >= MIN_UNBROKEN_FONT_SIZE ? unbrokenFontSize : box.width / 2;
  return (
    fitParagraphs(text.split(/\r?\n/), box, maxFontSize) ??
    // With more line breaks than the screen has lines, they become spaces.
    fitParagraphs([text], box, maxFontSize) ?? {
      fontSize: MIN_FONT_SIZE,
      lines: wrapParagraph(text, box.width / MIN_FONT_SIZE),
    }
  );
}
