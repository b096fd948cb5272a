import { createHash } from 'node:crypto';

import { getBackoffMs } from '@rafters/domain/feeds/cadence';
import type { FeedErrorCode } from '@rafters/domain/feeds/feedApi';
import { MINUTE_MS, SECOND_MS } from '@rafters/domain/time/durations';
import { compare } from 'fast-json-patch';

import type { FeedResult } from '../feedDefinition';
import type { FeedRecord, FeedValue } from './feedStore';

/** With a patch of at most half its size, the document stays under Firestore's 1 MiB. */
export const MAX_FEED_BYTES = 680_000;
/** Leaves a display time to ask again within 60 s of a provider's recovery. */
const MAX_PROVIDER_BACKOFF_MS = 45 * SECOND_MS;
const PERMANENT_ERROR_RETRY_MS = 10 * MINUTE_MS;

function createPatch(previous: FeedValue | null, json: string): FeedValue['patch'] {
  if (!previous) return null;
  if (previous.json === json) return previous.patch;
  const patchJson = JSON.stringify(
    compare(JSON.parse(previous.json) as object, JSON.parse(json) as object),
  );
  const isSmall = Buffer.byteLength(patchJson) < Buffer.byteLength(json) / 2;
  return isSmall ? { baseEtag: previous.etag, json: patchJson } : null;
}

export function createLoadedRecord(
  previous: FeedRecord,
  result: FeedResult<unknown>,
  nowMs: number,
): FeedRecord {
  const json = JSON.stringify(result.data);
  const byteCount = Buffer.byteLength(json);
  if (byteCount > MAX_FEED_BYTES) {
    throw new Error(`Feed has ${byteCount} bytes, more than MAX_FEED_BYTES (${MAX_FEED_BYTES})`);
  }
  // Feeds of one cadence expire together, so a display refreshes all of them with one call.
  const cadenceMs = result.cadenceSeconds * SECOND_MS;
  const cadenceBoundary = (Math.floor(nowMs / cadenceMs) + 1) * cadenceMs;
  return {
    value: {
      json,
      etag: createHash('sha256').update(json).digest('base64url').slice(0, 16),
      fetchedAt: result.fetchedAt ?? nowMs,
      cadenceSeconds: result.cadenceSeconds,
      patch: createPatch(previous.value, json),
    },
    error: null,
    failureCount: 0,
    refreshAt: Math.min(cadenceBoundary, result.refreshAt ?? Infinity),
    leaseExpiresAt: 0,
  };
}

export function createFailedRecord(
  previous: FeedRecord,
  error: FeedErrorCode,
  nowMs: number,
): FeedRecord {
  const failureCount = previous.failureCount + 1;
  const isPermanent = error === 'not-found' && !previous.value;
  const delayMs = isPermanent
    ? PERMANENT_ERROR_RETRY_MS
    : getBackoffMs(failureCount, MAX_PROVIDER_BACKOFF_MS);
  return {
    value: previous.value,
    error,
    failureCount,
    refreshAt: nowMs + delayMs,
    leaseExpiresAt: 0,
  };
}
