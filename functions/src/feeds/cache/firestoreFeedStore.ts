import { DAY_MS } from '@rafters/domain/time/durations';
import {
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  GrpcStatus,
  Timestamp,
  type WriteResult,
} from 'firebase-admin/firestore';

import { EMPTY_FEED_RECORD, type FeedLease, type FeedRecord, type FeedStore } from './feedStore';

const UNUSED_FEED_LIFETIME_MS = 7 * DAY_MS;
const CONFLICT_CODES: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

/** A TTL policy on `expiresAt` deletes a feed that no display has refreshed for a week. */
function addExpiry(record: FeedRecord): DocumentData {
  return { ...record, expiresAt: Timestamp.fromMillis(Date.now() + UNUSED_FEED_LIFETIME_MS) };
}

export function getFeedReference(firestore: Firestore, key: string): DocumentReference {
  return firestore.collection('feeds').doc(key.replaceAll('/', ':'));
}

/** Resolves to null when another caller wrote the document first. */
async function ignoreConflict(write: Promise<WriteResult>): Promise<WriteResult | null> {
  try {
    return await write;
  } catch (error) {
    if (CONFLICT_CODES.includes((error as { code?: unknown }).code)) return null;
    throw error;
  }
}

/** A precondition fails at once for the losers, where a transaction would queue them. */
async function acquireLease(
  { exists, ref, updateTime }: DocumentSnapshot,
  leaseExpiresAt: number,
): Promise<FeedLease | null> {
  const result = await ignoreConflict(
    exists
      ? ref.update({ leaseExpiresAt }, { lastUpdateTime: updateTime })
      : ref.create(addExpiry({ ...EMPTY_FEED_RECORD, leaseExpiresAt })),
  );
  if (!result) return null;
  return {
    release: async (record) => {
      await ignoreConflict(ref.update(addExpiry(record), { lastUpdateTime: result.writeTime }));
    },
  };
}

export function createFirestoreFeedStore(firestore: Firestore): FeedStore {
  return {
    read: async (key) => {
      const snapshot = await getFeedReference(firestore, key).get();
      return {
        record: snapshot.data() as FeedRecord | undefined,
        acquireLease: (leaseExpiresAt) => acquireLease(snapshot, leaseExpiresAt),
      };
    },
  };
}
