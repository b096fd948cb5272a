import { MAX_BACKOFF_MS } from '@rafters/domain/feeds/cadence';
import type {
  FeedFailure,
  FeedUpdate,
  GetFeedsRequest,
  GetFeedsResponse,
} from '@rafters/domain/feeds/feedApi';

import type { FeedCache, FeedLookup } from './cache/feedCache';
import type { FeedRecord } from './cache/feedStore';
import { FeedError, getFeedErrorCode } from './feedError';

const FAILURE_RETRY_MS = MAX_BACKOFF_MS / 2;

type RequestedFeed = GetFeedsRequest['feeds'][number];

export interface GetFeedsOptions {
  cache: FeedCache;
  getNowMs: () => number;
  /** Counts never-cached feeds against the caller, and returns how many of them may be loaded. */
  reserveMisses?: (missCount: number) => Promise<number>;
}

function createReply(
  { key, etag }: RequestedFeed,
  record: FeedRecord,
  acceptsPatch: boolean,
): FeedUpdate | FeedFailure {
  const { value, refreshAt } = record;
  if (!value) return { key, error: record.error ?? 'unavailable', refreshAt };

  const { fetchedAt, cadenceSeconds, patch } = value;
  const update = { key, fetchedAt, refreshAt, cadenceSeconds, etag: value.etag };
  if (etag === value.etag) return update;
  if (acceptsPatch && patch && patch.baseEtag === etag) {
    return { ...update, patch: JSON.parse(patch.json) as FeedUpdate['patch'] };
  }
  return { ...update, data: JSON.parse(value.json) };
}

async function lookUpPublicFeed(cache: FeedCache, key: string): Promise<FeedLookup> {
  if (!cache.isPublicKey(key)) throw new FeedError('invalid-key', `Invalid feed key "${key}"`);
  return cache.lookUp(key);
}

/** Answers each key independently, so that one failure never fails the others. */
export async function getFeeds(
  request: GetFeedsRequest,
  { cache, getNowMs, reserveMisses }: GetFeedsOptions,
): Promise<GetFeedsResponse> {
  const entries = request.feeds.map((feed) => ({
    feed,
    pendingLookup: lookUpPublicFeed(cache, feed.key),
  }));
  const misses = (await Promise.allSettled(entries.map((entry) => entry.pendingLookup)))
    .flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []))
    .filter((lookup) => lookup.isMiss);
  const refusedMisses =
    reserveMisses && misses.length > 0 ? misses.slice(await reserveMisses(misses.length)) : [];

  const feeds = await Promise.all(
    entries.map(async ({ feed, pendingLookup }) => {
      const { key } = feed;
      try {
        const lookup = await pendingLookup;
        if (refusedMisses.includes(lookup)) {
          throw new FeedError('rate-limited', `The account may not load feed "${key}" yet`);
        }
        return createReply(feed, await lookup.getRecord(), request.acceptsPatch ?? false);
      } catch (error) {
        if (!(error instanceof FeedError)) console.error(`Read of feed "${key}" failed`, error);
        return { key, error: getFeedErrorCode(error), refreshAt: getNowMs() + FAILURE_RETRY_MS };
      }
    }),
  );
  return { serverTime: getNowMs(), feeds };
}
