export function isDefined<Value>(value: Value | undefined | null): value is Value {
  return value !== undefined && value !== null;
}

/** Returns `[0, 1, ..., length - 1]`. */
export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Keeps one item per key: the last one, at the index of the first. */
export function deduplicateBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  return [...new Map(items.map((item) => [getKey(item), item])).values()];
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Splits `items` into the fewest chunks of at most `maxSize`, with sizes that differ by at most 1. */
export function splitEvenly<Item>(items: readonly Item[], maxSize: number): Item[][] {
  const chunkCount = Math.ceil(items.length / Math.max(1, maxSize));
  const getStartIndex = (chunkIndex: number): number =>
    Math.ceil((chunkIndex * items.length) / chunkCount);
  return createRange(chunkCount).map((index) =>
    items.slice(getStartIndex(index), getStartIndex(index + 1)),
  );
}
