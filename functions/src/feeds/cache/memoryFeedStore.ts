import { EMPTY_FEED_RECORD, type FeedRecord, type FeedStore } from './feedStore';

/** A store for one process, used where there is no Firestore, as in `npm run feed`. */
export function createMemoryFeedStore(): FeedStore {
  const records = new Map<string, FeedRecord>();
  return {
    read: (key) => {
      const record = records.get(key);
      return Promise.resolve({
        record,
        acquireLease: (leaseExpiresAt) => {
          const isUnchanged = records.get(key) === record;
          if (isUnchanged) records.set(key, { ...(record ?? EMPTY_FEED_RECORD), leaseExpiresAt });
          return Promise.resolve(isUnchanged);
        },
      });
    },
    write: (key, record) => {
      records.set(key, record);
      return Promise.resolve();
    },
  };
}
