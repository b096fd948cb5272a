import { type Entitlement, isEntitled } from '@rafters/domain/account/entitlement';
import type { CallableResponses } from '@rafters/domain/api/callables';
import { HOUR_MS } from '@rafters/domain/time/durations';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { isUserNotFoundError } from '../accounts/deleteAccount';
import { Refusal } from '../callables/refusal';
import { getEntitlementReference, getPrivateCollection, hashText } from '../database';
import { enforceRateLimit, reserveQuota } from '../limits/rateLimits';
import { decodeEntitlement, encodeEntitlement, type EntitlementRecord } from './entitlementRecords';
import type { ReceiptVerifier, VerifiedPurchase } from './receiptVerifier';

/** Stores charge for the next period during the last day of the current one. */
const RENEWAL_CHECK_LEAD_MS = HOUR_MS;

/** The store's word on the current purchase is final; another purchase must improve on it. */
function shouldReplace(current: EntitlementRecord, next: EntitlementRecord): boolean {
  if (current.receiptId === next.receiptId || !isEntitled(current, Date.now())) return true;
  return next.active && (next.expiresAt ?? Infinity) > (current.expiresAt ?? Infinity);
}

/** Binds the purchase to `uid`, and returns the entitlement that the account then has. */
function recordPurchase(
  uid: string,
  receipt: string,
  { purchaseId, active, expiresAt, source }: VerifiedPurchase,
): Promise<Entitlement> {
  const receiptId = hashText(`${source}:${purchaseId}`);
  const receiptReference = getPrivateCollection('receipts').doc(receiptId);
  const entitlementReference = getEntitlementReference(uid);
  const next = { active, expiresAt, source, receiptId };

  return getFirestore().runTransaction(async (transaction) => {
    const binding = await transaction.get(receiptReference);
    if (binding.exists && binding.get('uid') !== uid) {
      throw new Refusal('receipt-in-use', 'The purchase is bound to another account');
    }
    const current = decodeEntitlement(await transaction.get(entitlementReference));
    const entitlement = current && !shouldReplace(current, next) ? current : next;
    transaction.set(receiptReference, { uid, receipt });
    transaction.set(entitlementReference, encodeEntitlement(entitlement));
    return entitlement;
  });
}

/** An ID token outlives its user by up to an hour, and must not bind a purchase to nobody. */
async function requireExistingUser(uid: string): Promise<void> {
  try {
    await getAuth().getUser(uid);
  } catch (error) {
    throw isUserNotFoundError(error) ? new Refusal('signed-out', 'The account is deleted') : error;
  }
}

export async function submitReceipt(
  uid: string,
  receipt: string,
  verifier: ReceiptVerifier,
): Promise<CallableResponses['submitReceipt']> {
  await requireExistingUser(uid);
  await enforceRateLimit('receipts', { uid });
  const purchase = await verifier.verify(receipt).catch((error: unknown) => {
    console.error('Receipt verification failed', error);
    throw new Refusal('provider-unavailable', 'The store could not be reached');
  });
  if (!purchase) throw new Refusal('receipt-invalid', 'The store does not know the receipt');

  const { active, expiresAt, source } = await recordPurchase(uid, receipt, purchase);
  return { entitlement: { active, expiresAt, source } };
}

/**
 * Asks the store about a purchase that is about to expire, so that a renewal reaches the displays
 * while the owner's phone is closed. A failure leaves the entitlement as it is.
 */
export async function checkForRenewal(
  uid: string,
  { receiptId, expiresAt }: EntitlementRecord,
  verifier: ReceiptVerifier,
): Promise<void> {
  if (!receiptId || expiresAt === null || expiresAt > Date.now() + RENEWAL_CHECK_LEAD_MS) return;
  try {
    if ((await reserveQuota('renewalChecks', { uid })) === 0) return;
    const binding = await getPrivateCollection('receipts').doc(receiptId).get();
    const receipt = binding.get('receipt') as string;
    const purchase = await verifier.verify(receipt);
    if (purchase) await recordPurchase(uid, receipt, purchase);
  } catch (error) {
    console.error(`Renewal check for uid "${uid}" failed`, error);
  }
}
