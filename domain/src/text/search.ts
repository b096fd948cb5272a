/** Letters that Unicode decomposition does not reduce to an ASCII base letter. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
};

/** Lowercases `text` and removes accents and punctuation, so "St. John's" equals "st johns". */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.]/g, '')
    .replace(/[øæœßđðłı]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[\s\-–—_/&(),]+/g, ' ')
    .trim();
}

/**
 * Indexes `items` once and returns a search over them. Every word of the query must occur in an
 * item's text. Items in which each one starts a word come first; ties keep their input order.
 */
export function createSearch<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): (query: string) => Item[] {
  const entries = items.map((item) => ({ item, text: ` ${normalizeSearchText(getText(item))}` }));
  return (query) => {
    const words = normalizeSearchText(query).split(' ');
    const prefixMatches: Item[] = [];
    const otherMatches: Item[] = [];
    for (const { item, text } of entries) {
      if (words.every((word) => text.includes(` ${word}`))) prefixMatches.push(item);
      else if (words.every((word) => text.includes(word))) otherMatches.push(item);
    }
    return [...prefixMatches, ...otherMatches];
  };
}
