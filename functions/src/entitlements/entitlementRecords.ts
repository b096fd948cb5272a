import type { Entitlement } from '@rafters/domain/account/entitlement';
import { type DocumentData, type DocumentSnapshot, Timestamp } from 'firebase-admin/firestore';

import { getEntitlementReference } from '../database';

export interface EntitlementRecord extends Entitlement {
  /** The id of the document in `receipts` that grants the entitlement, if a purchase does. */
  receiptId: string | null;
}

interface EntitlementDocument {
  active: boolean;
  expiresAt?: Timestamp | null;
  source: string;
  receiptId?: string | null;
}

export function decodeEntitlement(snapshot: DocumentSnapshot): EntitlementRecord | null {
  if (!snapshot.exists) return null;
  const { active, expiresAt, source, receiptId = null } = snapshot.data() as EntitlementDocument;
  return { active, expiresAt: expiresAt?.toMillis() ?? null, source, receiptId };
}

export function encodeEntitlement(entitlement: Entitlement | EntitlementRecord): DocumentData {
  const { expiresAt } = entitlement;
  return { ...entitlement, expiresAt: expiresAt === null ? null : Timestamp.fromMillis(expiresAt) };
}

export async function readEntitlement(uid: string): Promise<EntitlementRecord | null> {
  return decodeEntitlement(await getEntitlementReference(uid).get());
}

export async function writeEntitlement(uid: string, entitlement: Entitlement): Promise<void> {
  await getEntitlementReference(uid).set(encodeEntitlement(entitlement));
}
