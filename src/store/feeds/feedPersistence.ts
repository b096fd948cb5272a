import { z } from 'zod';

import { clearCache, readCache, writeCache } from '@/services/deviceCache';

import { setFeed, useFeedStore } from './feedStore';

// One entry per feed, because Android limits the size of an entry.
const KEY_PREFIX = 'feed/';

const cachedFeedSchema = z.object({
  metadata: z.object({
    fetchedAt: z.number(),
    refreshAt: z.number(),
    cadenceSeconds: z.number(),
    etag: z.string(),
  }),
  data: z.looseObject({}),
});

/** Loads `keys` from the device cache, except any that the server has answered in the meantime. */
export async function restoreFeeds(
  keys: string[],
  isSubscribed: (key: string) => boolean,
): Promise<void> {
  const entries = await Promise.all(
    keys.map(async (key) => ({ key, feed: await readCache(KEY_PREFIX + key, cachedFeedSchema) })),
  );
  useFeedStore.setState((state) =>
    entries.reduce(
      (nextState, { key, feed }) =>
        feed && isSubscribed(key) && !(key in nextState.data)
          ? setFeed(nextState, key, feed.metadata, feed.data)
          : nextState,
      state,
    ),
  );
}

export function saveFeed(key: string): void {
  const { data, metadata } = useFeedStore.getState();
  if (key in data) void writeCache(KEY_PREFIX + key, { metadata: metadata[key], data: data[key] });
}

export function removeSavedFeedsExcept(keys: ReadonlySet<string>): Promise<void> {
  return clearCache(
    (cacheKey) => cacheKey.startsWith(KEY_PREFIX) && !keys.has(cacheKey.slice(KEY_PREFIX.length)),
  );
}
