import type { CallableResponses } from '@rafters/domain/api/callables';
import { MINUTE_MS } from '@rafters/domain/time/durations';
import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { Owner } from '../callables/callers';
import { Refusal } from '../callables/refusal';
import {
  getEntitlementReference,
  getPrivateCollection,
  getUserReference,
  PRIVATE_COLLECTION_NAMES,
} from '../database';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

export function isUserNotFoundError(error: unknown): boolean {
  return error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
}

/** Idempotent. The entitlement goes first, because without it no client can add a document. */
export async function deleteAccountData(uid: string): Promise<void> {
  await getEntitlementReference(uid).delete();
  await getFirestore().recursiveDelete(getUserReference(uid));
  for (const name of PRIVATE_COLLECTION_NAMES) {
    const { docs } = await getPrivateCollection(name).where('uid', '==', uid).get();
    await Promise.all(docs.map((document) => document.ref.delete()));
  }
}

/** The Auth user goes last, so that the owner can sign in and retry after a failure. */
export async function deleteAccount({
  uid,
  signedInAt,
}: Owner): Promise<CallableResponses['deleteAccount']> {
  if (Date.now() - signedInAt > MAX_SIGN_IN_AGE_MS) {
    throw new Refusal(
      'recent-sign-in-required',
      `auth_time is more than ${MAX_SIGN_IN_AGE_MS / MINUTE_MS} minutes ago`,
    );
  }
  await deleteAccountData(uid);
  try {
    await getAuth().deleteUser(uid);
  } catch (error) {
    if (!isUserNotFoundError(error)) throw error;
  }
  return {};
}
