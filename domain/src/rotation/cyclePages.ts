import type { SlidePage } from '../slides/slideSource';

export const MAX_PAGES_PER_CYCLE = 3;

/**
 * Long content shows its first page and the next two unseen pages in each cycle, so that all of it
 * is reached and no cycle is taken over.
 */
export function isInCycle({ page }: { page?: SlidePage }, cycle: number): boolean {
  if (!page || page.count <= MAX_PAGES_PER_CYCLE || page.index === 0) return true;
  const laterPageCount = page.count - 1;
  const windowSize = MAX_PAGES_PER_CYCLE - 1;
  const windowStart = (cycle * windowSize) % laterPageCount;
  return (page.index - 1 - windowStart + laterPageCount) % laterPageCount < windowSize;
}
