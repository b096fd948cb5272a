import { groupBy, splitEvenly } from '@rafters/domain/collections/arrays';
import { CADENCE_SECONDS, getBackoffMs } from '@rafters/domain/feeds/cadence';
import { type GetFeedsResponse, MAX_KEYS_PER_REQUEST } from '@rafters/domain/feeds/feedApi';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@rafters/domain/time/durations';

import { type Backend, getBackendFailure } from '@/services/backend';
import { isClockSynchronized, synchronizeClock } from '@/services/serverClock';

import { setBackendReachable } from '../connectionStore';
import { applyFeedReplies } from './applyFeedReplies';
import { removeSavedFeedsExcept, restoreFeeds, saveFeed } from './feedPersistence';
import {
  clearProblems,
  EMPTY_FEED_STATE,
  removeFeeds,
  setProblem,
  useFeedStore,
} from './feedStore';

/** Spreads the displays that share a feed, within the one second allowed beyond its cadence. */
const MAX_JITTER_MS = 300;
/** A feed that is due this soon after another is requested with it. */
const BATCH_WINDOW_MS = 250;
const MIN_POLL_DELAY_MS = 400;
const MAINTENANCE_INTERVAL_MS = 30 * SECOND_MS;
/** A picker's feed stays in memory this long after its screen closes. */
const RETENTION_MS = 2 * MINUTE_MS;
/** Limits flash wear from live feeds. */
const SAVE_INTERVAL_MS = MINUTE_MS;

/** Times are on the monotonic clock, which setting the device's clock does not affect. */
interface Subscription {
  subscriberCount: number;
  releasedAt: number;
  dueAt: number;
  savedAt: number;
  isInFlight: boolean;
  /** False after a start or a failed request: the data is then replaced whole rather than patched. */
  isVerified: boolean;
}

/** Keeps the subscribed feeds in the feed store current, asking for each at its `refreshAt`. */
export class FeedPoller {
  private readonly backend: Backend;
  private readonly subscriptions = new Map<string, Subscription>();
  private readonly jitterMs = Math.random() * MAX_JITTER_MS;
  private pollTimer: ReturnType<typeof setTimeout> | undefined;
  private maintenanceTimer: ReturnType<typeof setInterval> | undefined;
  private failureCount = 0;
  private prunedAt = -Infinity;

  constructor(backend: Backend) {
    this.backend = backend;
  }

  /** Polls until the result is called, which also empties the feed store. */
  start(): () => void {
    this.maintenanceTimer = setInterval(() => this.runMaintenance(), MAINTENANCE_INTERVAL_MS);
    this.schedulePoll();
    return () => {
      clearInterval(this.maintenanceTimer);
      clearTimeout(this.pollTimer);
      this.maintenanceTimer = undefined;
      this.subscriptions.clear();
      useFeedStore.setState(EMPTY_FEED_STATE);
    };
  }

  subscribe(keys: readonly string[]): () => void {
    const newKeys = keys.filter((key) => !this.subscriptions.has(key));
    const subscriptions = keys.map((key) => {
      const subscription = this.subscriptions.get(key) ?? {
        subscriberCount: 0,
        releasedAt: 0,
        dueAt: 0,
        savedAt: -Infinity,
        isInFlight: false,
        isVerified: false,
      };
      subscription.subscriberCount += 1;
      this.subscriptions.set(key, subscription);
      return subscription;
    });
    if (newKeys.length > 0) void restoreFeeds(newKeys, (key) => this.subscriptions.has(key));
    this.schedulePoll();
    return () => {
      for (const subscription of subscriptions) {
        subscription.subscriberCount -= 1;
        subscription.releasedAt = performance.now();
      }
    };
  }

  /** Requests `keys`, or every feed, without waiting for `refreshAt` or the backoff. */
  refresh(keys: readonly string[] = [...this.subscriptions.keys()]): void {
    for (const key of keys) {
      const subscription = this.subscriptions.get(key);
      if (subscription) subscription.dueAt = 0;
    }
    useFeedStore.setState((state) => clearProblems(state, keys));
    this.schedulePoll();
  }

  private get isRunning(): boolean {
    return this.maintenanceTimer !== undefined;
  }

  private getIdleSubscriptions(): [string, Subscription][] {
    return [...this.subscriptions].filter(
      ([, { subscriberCount, isInFlight }]) => subscriberCount > 0 && !isInFlight,
    );
  }

  private schedulePoll(): void {
    clearTimeout(this.pollTimer);
    const dueTimes = this.getIdleSubscriptions().map(([, { dueAt }]) => dueAt);
    if (!this.isRunning || dueTimes.length === 0) return;
    const firstDueAt = Math.min(...dueTimes);
    // Waiting for the last feed of the batch means that none is requested before its `refreshAt`.
    const batchDueAt = Math.max(
      ...dueTimes.filter((dueAt) => dueAt <= firstDueAt + BATCH_WINDOW_MS),
    );
    this.pollTimer = setTimeout(
      () => this.poll(batchDueAt),
      Math.max(0, batchDueAt - performance.now()),
    );
  }

  private poll(batchDueAt: number): void {
    const dueLimit = Math.max(batchDueAt, performance.now());
    const dueKeys = this.getIdleSubscriptions()
      .filter(([, { dueAt }]) => dueAt <= dueLimit)
      .map(([key]) => key);
    // Live feeds have a request of their own, so that a slow provider of other data never delays a score.
    const { metadata } = useFeedStore.getState();
    const batches = groupBy(
      dueKeys,
      (key) => (metadata[key]?.cadenceSeconds ?? Infinity) <= CADENCE_SECONDS.live,
    );
    for (const keys of [...batches.values()].flatMap((batch) =>
      splitEvenly(batch, MAX_KEYS_PER_REQUEST),
    ))
      void this.request(keys);
    this.schedulePoll();
  }

  private async request(keys: string[]): Promise<void> {
    const startedAt = performance.now();
    const { metadata } = useFeedStore.getState();
    const feeds = keys.map((key) => ({
      key,
      etag: this.subscriptions.get(key)?.isVerified ? metadata[key]?.etag : null,
    }));
    this.updateSubscriptions(keys, { isInFlight: true });
    try {
      const response = await this.backend.call('getFeeds', { feeds, acceptsPatch: true });
      if (this.isRunning) this.handleResponse(response);
    } catch (error) {
      if (this.isRunning) this.handleFailure(keys, error, startedAt);
    }
    this.updateSubscriptions(keys, { isInFlight: false });
    this.schedulePoll();
  }

  private handleResponse({ serverTime, feeds }: GetFeedsResponse): void {
    synchronizeClock(serverTime);
    const isVerified = (key: string): boolean => this.subscriptions.get(key)?.isVerified ?? false;
    useFeedStore.setState((state) => applyFeedReplies(state, feeds, isVerified));
    setBackendReachable(true);
    this.failureCount = 0;

    const now = performance.now();
    for (const reply of feeds) {
      const subscription = this.subscriptions.get(reply.key);
      if (!subscription) continue;
      subscription.dueAt =
        now + Math.max(MIN_POLL_DELAY_MS, reply.refreshAt - serverTime + this.jitterMs);
      if ('error' in reply) continue;
      subscription.isVerified = true;
      if (now - subscription.savedAt < SAVE_INTERVAL_MS) continue;
      subscription.savedAt = now;
      saveFeed(reply.key);
    }
  }

  private handleFailure(keys: string[], error: unknown, startedAt: number): void {
    this.failureCount += 1;
    // Counted from the request's start and only ever shortened by jitter, so attempts are under 60 s apart.
    const dueAt = startedAt + getBackoffMs(this.failureCount) * (0.75 + Math.random() * 0.2);
    this.updateSubscriptions(keys, { dueAt, isVerified: false });
    useFeedStore.setState((state) =>
      keys.reduce((nextState, key) => setProblem(nextState, key, 'unreachable'), state),
    );
    setBackendReachable(getBackendFailure(error) !== 'unreachable');
  }

  private updateSubscriptions(keys: string[], changes: Partial<Subscription>): void {
    for (const key of keys) Object.assign(this.subscriptions.get(key) ?? {}, changes);
  }

  private runMaintenance(): void {
    const now = performance.now();
    const expiredKeys = [...this.subscriptions]
      .filter(
        ([, { subscriberCount, isInFlight, releasedAt }]) =>
          subscriberCount === 0 && !isInFlight && now - releasedAt >= RETENTION_MS,
      )
      .map(([key]) => key);
    for (const key of expiredKeys) this.subscriptions.delete(key);
    if (expiredKeys.length > 0) useFeedStore.setState((state) => removeFeeds(state, expiredKeys));

    if (this.subscriptions.size > 0 && now - this.prunedAt >= HOUR_MS) {
      this.prunedAt = now;
      void removeSavedFeedsExcept(new Set(this.subscriptions.keys()));
    }
    // A request for no feeds still returns the server's time.
    if (!isClockSynchronized()) void this.request([]);
  }
}
