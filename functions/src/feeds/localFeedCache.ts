import type { Providers } from '../providers/providers';
import { FeedCache } from './cache/feedCache';
import { createMemoryFeedStore } from './cache/memoryFeedStore';
import { FEED_DEFINITIONS } from './feedDefinitions';

/** Returns a cache of every feed that lives in this process and needs no Firestore. */
export function createLocalFeedCache(
  providers: Partial<Providers>,
  getNowMs: () => number,
): FeedCache {
  return new FeedCache({
    store: createMemoryFeedStore(),
    definitions: FEED_DEFINITIONS,
    providers,
    getNowMs,
  });
}
