import { setTimeout as sleep } from 'node:timers/promises';

import type { FeedKey } from '@rafters/domain/feeds/feedKey';
import { SECOND_MS } from '@rafters/domain/time/durations';

import type { Providers } from '../../providers/providers';
import type { FeedContext, FeedDefinition, FeedSnapshot } from '../feedDefinition';
import { FeedError, getFeedErrorCode } from '../feedError';
import { createFailedRecord, createLoadedRecord } from './feedRecords';
import { EMPTY_FEED_RECORD, type FeedRecord, type FeedStore, type StoredFeed } from './feedStore';

export const LEASE_DURATION_MS = 30 * SECOND_MS;
/** How soon a caller that was given the last value during a refresh asks again. */
const LEASE_RETRY_MS = 500;
/** How long a caller that has no value to fall back on waits for another instance's refresh. */
const FIRST_VALUE_TIMEOUT_MS = 10 * SECOND_MS;
const FIRST_VALUE_POLL_MS = 100;
/** Below the app's timeout for a call, so that one slow feed cannot fail the others in a request. */
export const LOOKUP_TIMEOUT_MS = 12 * SECOND_MS;

export interface FeedCacheOptions {
  store: FeedStore;
  definitions: FeedDefinition[];
  providers: Partial<Providers>;
  getNowMs: () => number;
}

export interface FeedLookup {
  /** No account has requested the key before. */
  isMiss: boolean;
  /** Refreshes an expired record first, and returns it as it was after `LOOKUP_TIMEOUT_MS`. */
  getRecord: () => Promise<FeedRecord>;
}

/** Returns the pending promise for `key`, or starts `run` and keeps its promise until it settles. */
function sharePending<Value>(
  pending: Map<string, Promise<Value>>,
  key: string,
  run: () => Promise<Value>,
): Promise<Value> {
  const promise = pending.get(key) ?? run().finally(() => pending.delete(key));
  pending.set(key, promise);
  return promise;
}

/** A read-through cache shared by all accounts. A lease lets one caller refresh an expired feed. */
export class FeedCache {
  private readonly options: FeedCacheOptions;
  private readonly pendingReads = new Map<string, Promise<StoredFeed>>();
  private readonly pendingRefreshes = new Map<string, Promise<FeedRecord>>();

  constructor(options: FeedCacheOptions) {
    this.options = options;
  }

  isPublicKey(key: string): boolean {
    const definition = this.findDefinition(key);
    return definition !== undefined && !definition.isInternal;
  }

  /** Reads the store, and leaves it to the caller whether the provider may be asked. */
  async lookUp(key: string): Promise<FeedLookup> {
    const definition = this.requireDefinition(key);
    const stored = await this.readStore(key);
    return {
      isMiss: !stored.record,
      getRecord: () =>
        this.deferAfter(
          LOOKUP_TIMEOUT_MS,
          this.getCurrentRecord(key, definition, stored),
          stored.record ?? EMPTY_FEED_RECORD,
        ),
    };
  }

  /** Returns the feed's last good value, and throws `FeedError` when it has none. */
  async readFeed<Data>(key: FeedKey<Data>): Promise<FeedSnapshot<Data>> {
    const definition = this.requireDefinition(key);
    const stored = await this.readStore(key);
    const { value, error, refreshAt } = await this.getCurrentRecord(key, definition, stored);
    if (!value)
      throw new FeedError(
        error ?? 'unavailable',
        `Feed "${key}" has no value (${error ?? 'unavailable'})`,
      );
    const { fetchedAt, cadenceSeconds } = value;
    return { data: JSON.parse(value.json) as Data, fetchedAt, cadenceSeconds, refreshAt };
  }

  private findDefinition(key: string): FeedDefinition | undefined {
    return this.options.definitions.find((definition) => definition.keyPattern.test(key));
  }

  private requireDefinition(key: string): FeedDefinition {
    const definition = this.findDefinition(key);
    if (!definition) throw new FeedError('invalid-key', `No feed has the key "${key}"`);
    return definition;
  }

  private readStore(key: string): Promise<StoredFeed> {
    return sharePending(this.pendingReads, key, () => this.options.store.read(key));
  }

  /** Resolves to the result of `refresh`, or after `timeoutMs` to `previous` while it continues. */
  private deferAfter(
    timeoutMs: number,
    refresh: Promise<FeedRecord>,
    previous: FeedRecord,
  ): Promise<FeedRecord> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => resolve(this.deferRefresh(previous)), timeoutMs);
      refresh.then(resolve, reject).finally(() => clearTimeout(timer));
    });
  }

  private deferRefresh(record: FeedRecord): FeedRecord {
    return { ...record, refreshAt: this.options.getNowMs() + LEASE_RETRY_MS };
  }

  private async getCurrentRecord(
    key: string,
    definition: FeedDefinition,
    stored: StoredFeed,
  ): Promise<FeedRecord> {
    const { record } = stored;
    if (record && record.refreshAt > this.options.getNowMs()) return record;

    const hasPendingRefresh = this.pendingRefreshes.has(key);
    // A refresh that outlives its lease stops being shared, so that this instance can start another.
    const refresh = sharePending(this.pendingRefreshes, key, () =>
      this.deferAfter(
        LEASE_DURATION_MS,
        this.refresh(key, definition, stored),
        record ?? EMPTY_FEED_RECORD,
      ),
    );
    if (!hasPendingRefresh || !record?.value) return refresh;
    // A prompt refresh is worth waiting for; a provider that hangs holds up only the lease holder.
    return this.deferAfter(LEASE_RETRY_MS, refresh, record);
  }

  private async refresh(
    key: string,
    definition: FeedDefinition,
    stored: StoredFeed,
  ): Promise<FeedRecord> {
    const { getNowMs } = this.options;
    const previous = stored.record ?? EMPTY_FEED_RECORD;
    const nowMs = getNowMs();
    const lease =
      previous.leaseExpiresAt <= nowMs && (await stored.acquireLease(nowMs + LEASE_DURATION_MS));
    if (!lease) return previous.value ? this.deferRefresh(previous) : this.waitForFirstValue(key);

    let record: FeedRecord;
    try {
      const result = await definition.load(this.createContext(key, definition, previous, nowMs));
      record = createLoadedRecord(previous, result, nowMs);
    } catch (error) {
      console.warn(`Refresh of feed "${key}" failed: ${String(error)}`);
      record = createFailedRecord(previous, getFeedErrorCode(error), getNowMs());
    }
    await lease.release(record);
    return record;
  }

  private async waitForFirstValue(key: string): Promise<FeedRecord> {
    for (let elapsedMs = 0; elapsedMs < FIRST_VALUE_TIMEOUT_MS; elapsedMs += FIRST_VALUE_POLL_MS) {
      await sleep(FIRST_VALUE_POLL_MS);
      const { record } = await this.options.store.read(key);
      if (record && record.leaseExpiresAt <= this.options.getNowMs()) return record;
    }
    return this.deferRefresh(EMPTY_FEED_RECORD);
  }

  private createContext(
    key: string,
    definition: FeedDefinition,
    { value }: FeedRecord,
    nowMs: number,
  ): FeedContext<unknown> {
    return {
      params: definition.keyPattern.exec(key)?.slice(1) ?? [],
      nowMs,
      previous: value ? JSON.parse(value.json) : undefined,
      getProvider: <Name extends keyof Providers>(name: Name): Providers[Name] => {
        const provider = this.options.providers[name];
        if (!provider)
          throw new FeedError('not-configured', `No URL is set for the ${name} provider`);
        return provider;
      },
      readFeed: (sourceKey) => this.readFeed(sourceKey),
      readOptionalFeed: (sourceKey) => this.readFeed(sourceKey).catch(() => undefined),
    };
  }
}
