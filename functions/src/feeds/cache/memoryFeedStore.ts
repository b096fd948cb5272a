import { EMPTY_FEED_RECORD, type FeedRecord, type FeedStore } from './feedStore';

/** A store for one process, used where there is no Firestore, as in `npm run feed`. */
export function createMemoryFeedStore(): FeedStore {
  const records = new Map<string, FeedRecord>();

  function compareAndSet(key: string, expected: FeedRecord | undefined, next: FeedRecord): boolean {
    if (records.get(key) !== expected) return false;
    records.set(key, next);
    return true;
  }

  return {
    read: (key) => {
      const record = records.get(key);
      return Promise.resolve({
        record,
        acquireLease: (leaseExpiresAt) => {
          const leased = { ...(record ?? EMPTY_FEED_RECORD), leaseExpiresAt };
          const release = (next: FeedRecord): Promise<void> => {
            compareAndSet(key, leased, next);
            return Promise.resolve();
          };
          return Promise.resolve(compareAndSet(key, record, leased) ? { release } : null);
        },
      });
    },
  };
}
