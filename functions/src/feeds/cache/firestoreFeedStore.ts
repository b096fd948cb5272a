import { DAY_MS } from '@rafters/domain/time/durations';
import {
  type DocumentReference,
  type Firestore,
  GrpcStatus,
  Timestamp,
} from 'firebase-admin/firestore';

import { EMPTY_FEED_RECORD, type FeedRecord, type FeedStore } from './feedStore';

const UNUSED_FEED_LIFETIME_MS = 7 * DAY_MS;
const CONFLICT_CODES: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
];

/** A TTL policy on `expiresAt` deletes a feed that no display has refreshed for a week. */
function addExpiry(record: FeedRecord): FeedRecord & { expiresAt: Timestamp } {
  return { ...record, expiresAt: Timestamp.fromMillis(Date.now() + UNUSED_FEED_LIFETIME_MS) };
}

export function createFirestoreFeedStore(firestore: Firestore): FeedStore {
  const getReference = (key: string): DocumentReference =>
    firestore.collection('feeds').doc(key.replaceAll('/', ':'));

  return {
    read: async (key) => {
      const snapshot = await getReference(key).get();
      return {
        record: snapshot.data() as FeedRecord | undefined,
        // A precondition fails at once for the losers, where a transaction would queue them.
        acquireLease: async (leaseExpiresAt) => {
          try {
            await (snapshot.exists
              ? snapshot.ref.update({ leaseExpiresAt }, { lastUpdateTime: snapshot.updateTime })
              : snapshot.ref.create(addExpiry({ ...EMPTY_FEED_RECORD, leaseExpiresAt })));
            return true;
          } catch (error) {
            if (CONFLICT_CODES.includes((error as { code?: unknown }).code)) return false;
            throw error;
          }
        },
      };
    },
    write: async (key, record) => {
      await getReference(key).set(addExpiry(record));
    },
  };
}
