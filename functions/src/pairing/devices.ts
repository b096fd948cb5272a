import type { CallableResponses } from '@rafters/domain/api/callables';
import { DAY_MS } from '@rafters/domain/time/durations';
import {
  type DocumentReference,
  type DocumentSnapshot,
  getFirestore,
  Timestamp,
} from 'firebase-admin/firestore';

import { Refusal } from '../callables/refusal';
import { getUserCollection } from '../database';

/** A TTL policy on `expiresAt` then deletes the document. */
const REVOKED_DEVICE_LIFETIME_MS = 7 * DAY_MS;

export interface DeviceKey {
  uid: string;
  deviceId: string;
}

export function getDeviceReference({ uid, deviceId }: DeviceKey): DocumentReference {
  return getUserCollection(uid, 'devices').doc(deviceId);
}

/** A device without a document counts as revoked. */
export function isRevoked(device: DocumentSnapshot): boolean {
  return device.get('revoked') !== false;
}

export async function isDeviceActive(key: DeviceKey): Promise<boolean> {
  return !isRevoked(await getDeviceReference(key).get());
}

export async function revokeDevice(key: DeviceKey): Promise<CallableResponses['revokeDevice']> {
  const { uid, deviceId } = key;
  await getFirestore().runTransaction(async (transaction) => {
    const device = await transaction.get(getDeviceReference(key));
    if (!device.exists) throw new Refusal('not-found', `No device has the id "${deviceId}"`);
    const expiresAt = Timestamp.fromMillis(Date.now() + REVOKED_DEVICE_LIFETIME_MS);
    transaction
      .update(device.ref, { revoked: true, expiresAt })
      .delete(getUserCollection(uid, 'remotes').doc(deviceId))
      .delete(getUserCollection(uid, 'reports').doc(deviceId));
  });
  return {};
}
