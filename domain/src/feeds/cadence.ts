import { SECOND_MS } from '../time/durations';

export const CADENCE_SECONDS = {
  live: 15,
  quote: 60,
  scheduled: 5 * 60,
  weather: 15 * 60,
  hourly: 60 * 60,
  daily: 24 * 60 * 60,
} as const;

const STALE_CADENCE_COUNT = 3;
const FIRST_BACKOFF_MS = 2 * SECOND_MS;
export const MAX_BACKOFF_MS = 60 * SECOND_MS;

/** Returns the instant from which a feed's slides show the Delayed badge. */
export function getStaleAt(feed: { fetchedAt: number; cadenceSeconds: number }): number {
  return feed.fetchedAt + STALE_CADENCE_COUNT * feed.cadenceSeconds * SECOND_MS;
}

/** Returns the delay before the next attempt after `failureCount` consecutive failures. */
export function getBackoffMs(failureCount: number, maxBackoffMs = MAX_BACKOFF_MS): number {
  return Math.min(maxBackoffMs, FIRST_BACKOFF_MS * 2 ** (failureCount - 1));
}
