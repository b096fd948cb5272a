import type { FeedErrorCode } from '@rafters/domain/feeds/feedApi';

export interface FeedValue {
  /** JSON text, because Firestore cannot hold nested arrays and would index every field. */
  json: string;
  etag: string;
  fetchedAt: number;
  cadenceSeconds: number;
  /** Transforms the version with `baseEtag` into this one. */
  patch: { baseEtag: string; json: string } | null;
}

export interface FeedRecord {
  /** The last good value. */
  value: FeedValue | null;
  /** The outcome of the last refresh, if it failed. */
  error: FeedErrorCode | null;
  failureCount: number;
  refreshAt: number;
  /** No other caller starts a refresh before this instant. */
  leaseExpiresAt: number;
}

export const EMPTY_FEED_RECORD: FeedRecord = {
  value: null,
  error: null,
  failureCount: 0,
  refreshAt: 0,
  leaseExpiresAt: 0,
};

export interface FeedLease {
  /** Stores `record`, unless the lease has expired and another caller has taken it over. */
  release: (record: FeedRecord) => Promise<void>;
}

export interface StoredFeed {
  /** Undefined for a key that has never been requested. */
  record: FeedRecord | undefined;
  /** Resolves to null when the record has changed since it was read. */
  acquireLease: (leaseExpiresAt: number) => Promise<FeedLease | null>;
}

export interface FeedStore {
  read: (key: string) => Promise<StoredFeed>;
}
