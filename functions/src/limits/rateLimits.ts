import { HOUR_MS, MINUTE_MS } from '@rafters/domain/time/durations';
import { type DocumentReference, getFirestore, Timestamp } from 'firebase-admin/firestore';

import { Refusal } from '../callables/refusal';
import { getPrivateCollection, hashText } from '../database';

/** Each window starts at the first use after the previous one ended. docs/security.md lists these. */
export const RATE_LIMITS = {
  pairingCodes: { maxCount: 60, windowMs: 10 * MINUTE_MS },
  approvalAttempts: { maxCount: 30, windowMs: 10 * MINUTE_MS },
  uncachedFeeds: { maxCount: 600, windowMs: HOUR_MS },
  lookups: { maxCount: 120, windowMs: HOUR_MS },
  receipts: { maxCount: 30, windowMs: HOUR_MS },
  renewalChecks: { maxCount: 1, windowMs: 5 * MINUTE_MS },
};
export type RateLimitName = keyof typeof RATE_LIMITS;

export type RateLimitSubject = { uid: string } | { address: string };

interface RateLimitWindow {
  count: number;
  expiresAt: Timestamp;
}

export function getRateLimitReference(
  name: RateLimitName,
  subject: RateLimitSubject,
): DocumentReference {
  const subjectId = 'uid' in subject ? subject.uid : hashText(subject.address);
  return getPrivateCollection('rateLimits').doc(`${name}:${subjectId}`);
}

/** Counts up to `requestedCount` uses, and returns how many of them fit the limit. */
export function reserveQuota(
  name: RateLimitName,
  subject: RateLimitSubject,
  requestedCount = 1,
): Promise<number> {
  const { maxCount, windowMs } = RATE_LIMITS[name];
  const reference = getRateLimitReference(name, subject);
  return getFirestore().runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data() as RateLimitWindow | undefined;
    const { count, expiresAt } =
      stored && stored.expiresAt.toMillis() > Date.now()
        ? stored
        : { count: 0, expiresAt: Timestamp.fromMillis(Date.now() + windowMs) };
    const grantedCount = Math.max(0, Math.min(requestedCount, maxCount - count));
    if (grantedCount > 0) {
      const uid = 'uid' in subject ? subject.uid : null;
      transaction.set(reference, { uid, count: count + grantedCount, expiresAt });
    }
    return grantedCount;
  });
}

/** Counts one use, and refuses the request when it does not fit the limit. */
export async function enforceRateLimit(
  name: RateLimitName,
  subject: RateLimitSubject,
): Promise<void> {
  if ((await reserveQuota(name, subject)) > 0) return;
  const { maxCount, windowMs } = RATE_LIMITS[name];
  throw new Refusal(
    'rate-limited',
    `The limit of ${maxCount} ${name} per ${windowMs / MINUTE_MS} minutes is reached`,
  );
}
