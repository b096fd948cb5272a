import { MAX_BACKOFF_MS } from '@rafters/domain/feeds/cadence';
import type {
  FeedFailure,
  FeedUpdate,
  GetFeedsRequest,
  GetFeedsResponse,
} from '@rafters/domain/feeds/feedApi';

import type { FeedCache } from './cache/feedCache';
import type { FeedRecord } from './cache/feedStore';
import { FeedError, getFeedErrorCode } from './feedError';

type RequestedFeed = GetFeedsRequest['feeds'][number];

export interface GetFeedsOptions {
  cache: FeedCache;
  getNowMs: () => number;
  /** Counts a feed that was never cached against the caller; throws `FeedError` past the limit. */
  authorizeMiss?: () => Promise<void>;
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

/** Answers each key independently, so that one failure never fails the others. */
export async function getFeeds(
  request: GetFeedsRequest,
  { cache, getNowMs, authorizeMiss }: GetFeedsOptions,
): Promise<GetFeedsResponse> {
  const feeds = await Promise.all(
    request.feeds.map(async (feed) => {
      try {
        if (!cache.isPublicKey(feed.key))
          throw new FeedError('invalid-key', `Invalid feed key "${feed.key}"`);
        return createReply(
          feed,
          await cache.getRecord(feed.key, authorizeMiss),
          request.acceptsPatch ?? false,
        );
      } catch (error) {
        if (!(error instanceof FeedError))
          console.error(`Read of feed "${feed.key}" failed`, error);
        return {
          key: feed.key,
          error: getFeedErrorCode(error),
          refreshAt: getNowMs() + MAX_BACKOFF_MS / 2,
        };
      }
    }),
  );
  return { serverTime: getNowMs(), feeds };
}
