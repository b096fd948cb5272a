import type { FeedKey } from '@rafters/domain/feeds/feedKey';

import type { Providers } from '../providers/providers';

export interface FeedSnapshot<Data> {
  data: Data;
  fetchedAt: number;
  refreshAt: number;
  cadenceSeconds: number;
}

export interface FeedResult<Data> {
  data: Data;
  cadenceSeconds: number;
  /** Refreshes at this instant if it precedes the next cadence boundary, as for a game's start. */
  refreshAt?: number;
  /** Defaults to the time of the load. */
  fetchedAt?: number;
}

export interface FeedContext<Data> {
  /** The capture groups of `keyPattern`. */
  params: string[];
  nowMs: number;
  /** The last good value. */
  previous: Data | undefined;
  /** Throws `not-configured` when the deployment has no such provider. */
  getProvider: <Name extends keyof Providers>(name: Name) => Providers[Name];
  /** Reads another feed through the shared cache. Throws when that feed has no value. */
  readFeed: <Source>(key: FeedKey<Source>) => Promise<FeedSnapshot<Source>>;
  /** As `readFeed`, for a source that this feed can do without. */
  readOptionalFeed: <Source>(key: FeedKey<Source>) => Promise<FeedSnapshot<Source> | undefined>;
}

export interface FeedDefinition<Data = unknown> {
  /** Anchored. A key that matches no definition causes no request and no cache entry. */
  keyPattern: RegExp;
  /** An internal feed is a source for other feeds, and `getFeeds` refuses its key. */
  isInternal?: boolean;
  /** A rejection keeps the last good value and its `fetchedAt`. */
  load(context: FeedContext<Data>): Promise<FeedResult<Data>>;
}

/** Returns a result that refreshes when any of `sources` does, and is as old as the fastest one. */
export function deriveFeed<Data>(data: Data, sources: FeedSnapshot<unknown>[]): FeedResult<Data> {
  const cadenceSeconds = Math.min(...sources.map((source) => source.cadenceSeconds));
  const fastestSources = sources.filter((source) => source.cadenceSeconds === cadenceSeconds);
  return {
    data,
    cadenceSeconds,
    fetchedAt: Math.min(...fastestSources.map((source) => source.fetchedAt)),
    refreshAt: Math.min(...sources.map((source) => source.refreshAt)),
  };
}
