import { isDefined } from '@rafters/domain/collections/arrays';
import { getBackoffMs } from '@rafters/domain/feeds/cadence';
import {
  type CollectionReference,
  type DocumentReference,
  type DocumentSnapshot,
  onSnapshot,
  type QuerySnapshot,
  type SnapshotMetadata,
  Timestamp,
} from 'firebase/firestore';
import type { z } from 'zod';

import type { Observer, Unsubscribe } from '../database';

const LISTEN_OPTIONS = { includeMetadataChanges: true };

function convertTimestamps(value: unknown): unknown {
  if (value instanceof Timestamp) return value.toMillis();
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value).map(([name, field]) => [name, convertTimestamps(field)]),
  );
}

function parseDocument<Value>(schema: z.ZodType<Value>, snapshot: DocumentSnapshot): Value | null {
  if (!snapshot.exists()) return null;
  const result = schema.safeParse(convertTimestamps({ ...snapshot.data(), id: snapshot.id }));
  if (!result.success) console.warn(`Document ${snapshot.ref.path} is malformed`, result.error);
  return result.data ?? null;
}

function watchSnapshots<Snapshot extends { metadata: SnapshotMetadata }, Value>(
  listen: (next: (snapshot: Snapshot) => void, error: (error: Error) => void) => Unsubscribe,
  parse: (snapshot: Snapshot) => Value,
  observer: Observer<Value>,
): Unsubscribe {
  let stopListening: Unsubscribe;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let lastJson: string | undefined;

  function startListening(): void {
    let hasServerSnapshot = false;
    stopListening = listen(
      (snapshot) => {
        // Offline, a new listener reports an empty result from Firestore's empty memory cache.
        hasServerSnapshot ||= !snapshot.metadata.fromCache;
        if (!hasServerSnapshot) return;
        failureCount = 0;
        const value = parse(snapshot);
        const json = JSON.stringify(value);
        if (json === lastJson) return;
        lastJson = json;
        observer.next(value);
      },
      // Firestore reconnects by itself, but a listener that it has ended with an error stays ended.
      (error) => {
        failureCount += 1;
        lastJson = undefined;
        retryTimer = setTimeout(startListening, getBackoffMs(failureCount));
        observer.error?.(error);
      },
    );
  }

  startListening();
  return () => {
    clearTimeout(retryTimer);
    stopListening();
  };
}

export function watchDocument<Value>(
  reference: DocumentReference,
  schema: z.ZodType<Value>,
  observer: Observer<Value | null>,
): Unsubscribe {
  return watchSnapshots<DocumentSnapshot, Value | null>(
    (next, error) => onSnapshot(reference, LISTEN_OPTIONS, next, error),
    (snapshot) => parseDocument(schema, snapshot),
    observer,
  );
}

export function watchCollection<Value>(
  reference: CollectionReference,
  schema: z.ZodType<Value>,
  observer: Observer<Value[]>,
): Unsubscribe {
  return watchSnapshots<QuerySnapshot, Value[]>(
    (next, error) => onSnapshot(reference, LISTEN_OPTIONS, next, error),
    (snapshot) =>
      snapshot.docs.map((document) => parseDocument(schema, document)).filter(isDefined),
    observer,
  );
}
