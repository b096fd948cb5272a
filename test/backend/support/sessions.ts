import {
  getRateLimitReference,
  RATE_LIMITS,
  type RateLimitName,
} from '@rafters/functions/limits/rateLimits';
import { Timestamp } from 'firebase-admin/firestore';

import { connectAdminToEmulators } from '../../../dev/harness/emulatorAdmin';
import {
  CallableError,
  callFunction,
  signInWithCustomToken,
  signInWithPassword,
} from '../../../dev/harness/emulatorClient';
import { type AccountOptions, createAccount } from '../../../dev/seed/accounts/createAccount';

connectAdminToEmulators();

export type OwnerSession = Awaited<ReturnType<typeof createOwner>>;

export async function createOwner(options?: AccountOptions) {
  const account = await createAccount(options);
  return { ...account, idToken: await signInWithPassword(account) };
}

export async function createApprovedCode({ idToken }: OwnerSession) {
  const pairing = await callFunction('createPairingCode', { platform: 'tv' });
  await callFunction('approvePairingCode', { code: pairing.code, name: 'Bar' }, idToken);
  return pairing;
}

/** Pairs a display through the callables. It has not sent a heartbeat yet. */
export async function createDisplay(owner: OwnerSession) {
  const pairing = await createApprovedCode(owner);
  const poll = await callFunction('pollPairingCode', pairing);
  if (poll.status !== 'approved') throw new Error(`Expected approved, got ${poll.status}`);
  return { ...pairing, idToken: await signInWithCustomToken(poll.token) };
}

/** Resolves to the reason for which `call` is refused, or to `accepted`. */
export async function getOutcome(call: Promise<unknown>) {
  try {
    await call;
    return 'accepted';
  } catch (error) {
    if (error instanceof CallableError && error.reason) return error.reason;
    throw error;
  }
}

export async function setRemainingQuota(
  name: RateLimitName,
  uid: string,
  remainingCount: number,
  expiresAt = Date.now() + RATE_LIMITS[name].windowMs,
) {
  await getRateLimitReference(name, { uid }).set({
    uid,
    count: RATE_LIMITS[name].maxCount - remainingCount,
    expiresAt: Timestamp.fromMillis(expiresAt),
  });
}

/** Returns `idToken` with other claims. The emulators do not check a token's signature. */
export function editClaims(idToken: string, claims: Record<string, unknown>) {
  const [header, payload = ''] = idToken.split('.');
  const edited = { ...JSON.parse(Buffer.from(payload, 'base64url').toString()), ...claims };
  return `${header}.${Buffer.from(JSON.stringify(edited)).toString('base64url')}.`;
}
