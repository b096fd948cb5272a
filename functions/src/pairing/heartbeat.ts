import { isEntitled } from '@rafters/domain/account/entitlement';
import type { CallableResponses, ParsedCallableRequest } from '@rafters/domain/api/callables';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import { getUserCollection } from '../database';
import { readEntitlement } from '../entitlements/entitlementRecords';
import { checkForRenewal } from '../entitlements/receipts';
import type { ReceiptVerifier } from '../entitlements/receiptVerifier';
import { type DeviceKey, getDeviceReference, isRevoked } from './devices';

export async function sendHeartbeat(
  { report }: ParsedCallableRequest<'sendHeartbeat'>,
  display: DeviceKey,
  verifier: ReceiptVerifier,
): Promise<CallableResponses['sendHeartbeat']> {
  const { uid, deviceId } = display;
  const [device, entitlement] = await Promise.all([
    getDeviceReference(display).get(),
    readEntitlement(uid),
  ]);
  if (isRevoked(device)) return { status: 'revoked', serverTime: Date.now() };
  if (!entitlement || !isEntitled(entitlement, Date.now())) {
    return { status: 'lapsed', serverTime: Date.now() };
  }

  // The update fails for a deleted device, so the batch cannot leave a report behind a deletion.
  const batch = getFirestore().batch();
  batch.update(device.ref, { lastSeenAt: FieldValue.serverTimestamp() });
  if (report) {
    const reportReference = getUserCollection(uid, 'reports').doc(deviceId);
    batch.set(reportReference, { ...report, updatedAt: FieldValue.serverTimestamp() });
  }
  await Promise.all([batch.commit(), checkForRenewal(uid, entitlement, verifier)]);
  return { status: 'active', serverTime: Date.now() };
}
