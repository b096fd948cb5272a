import { isEntitled } from '@rafters/domain/account/entitlement';

import { type Backend, getBackendFailure } from '@/services/backend';
import type { Services } from '@/services/services';

export type CheckoutProblem =
  | 'refused'
  | 'pending'
  | 'stalled'
  | 'store-failed'
  | 'nothing-to-restore'
  | 'expired'
  | 'receipt-invalid'
  | 'receipt-in-use'
  /** The store has answered, but the server has not recorded it. */
  | 'unconfirmed';

export type CheckoutOutcome = CheckoutProblem | 'subscribed' | 'cancelled';

async function submitReceipt(backend: Backend, receipt: string): Promise<CheckoutOutcome> {
  try {
    const { entitlement } = await backend.call('submitReceipt', { receipt });
    return isEntitled(entitlement, Date.now()) ? 'subscribed' : 'expired';
  } catch (error) {
    const reason = getBackendFailure(error);
    return reason === 'receipt-invalid' || reason === 'receipt-in-use' ? reason : 'unconfirmed';
  }
}

export async function buySubscription({ billing, backend }: Services): Promise<CheckoutOutcome> {
  const result = await billing.purchase();
  return result.status === 'approved' ? submitReceipt(backend, result.receipt) : result.status;
}

export async function restoreSubscription({
  billing,
  backend,
}: Services): Promise<CheckoutOutcome> {
  const receipt = await billing.restore();
  return receipt === null ? 'nothing-to-restore' : submitReceipt(backend, receipt);
}
