import { createHash } from 'node:crypto';

import {
  type CollectionReference,
  type DocumentReference,
  getFirestore,
} from 'firebase-admin/firestore';

export function getUserReference(uid: string): DocumentReference {
  return getFirestore().collection('users').doc(uid);
}

export function getUserCollection(
  uid: string,
  name: 'devices' | 'follows' | 'messages' | 'remotes' | 'reports' | 'settings',
): CollectionReference {
  return getUserReference(uid).collection(name);
}

export function getEntitlementReference(uid: string): DocumentReference {
  return getFirestore().collection('entitlements').doc(uid);
}

/** No client can read these. A document that belongs to an account has its `uid` as a field. */
export const PRIVATE_COLLECTION_NAMES = ['pairingCodes', 'rateLimits', 'receipts'] as const;

export function getPrivateCollection(
  name: (typeof PRIVATE_COLLECTION_NAMES)[number],
): CollectionReference {
  return getFirestore().collection(name);
}

/** Returns a digest that is safe as a document id, for a value that must not be stored as it is. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
