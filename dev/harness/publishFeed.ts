import { CADENCE_SECONDS } from '@rafters/domain/feeds/cadence';
import type { FeedKey } from '@rafters/domain/feeds/feedKey';
import { createLoadedRecord } from '@rafters/functions/feeds/cache/feedRecords';
import { EMPTY_FEED_RECORD, type FeedRecord } from '@rafters/functions/feeds/cache/feedStore';
import { getFeedReference } from '@rafters/functions/feeds/cache/firestoreFeedStore';
import { getFirestore } from 'firebase-admin/firestore';

export interface PublishOptions {
  cadenceSeconds?: number;
  /** Defaults to now. */
  fetchedAt?: number;
}

/**
 * Makes the server answer `key` with `data`. The record is expired and leased forever, so no
 * provider replaces it and displays ask for it again every 500 ms.
 */
export async function publishFeed<Data>(
  key: FeedKey<Data>,
  data: Data,
  { cadenceSeconds = CADENCE_SECONDS.scheduled, fetchedAt }: PublishOptions = {},
): Promise<void> {
  const reference = getFeedReference(getFirestore(), key);
  const previous = (await reference.get()).data() as FeedRecord | undefined;
  await reference.set({
    ...createLoadedRecord(
      previous ?? EMPTY_FEED_RECORD,
      { data, cadenceSeconds, fetchedAt },
      Date.now(),
    ),
    refreshAt: 0,
    leaseExpiresAt: Number.MAX_SAFE_INTEGER,
  });
}

/** Removes published feeds and those derived from them, and resets the shared rate limits. */
export async function resetServerState(): Promise<void> {
  const firestore = getFirestore();
  await Promise.all(
    ['feeds', 'rateLimits'].map((name) => firestore.recursiveDelete(firestore.collection(name))),
  );
}
