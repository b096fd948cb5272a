import type { Entitlement } from '@rafters/domain/account/entitlement';

/** A subscription as the store knows it now. `source` names the store. */
export interface VerifiedPurchase extends Entitlement {
  /** Unique within `source`, and the same across renewals. */
  purchaseId: string;
}

export interface ReceiptVerifier {
  /** Resolves to null when the store does not know `receipt`; rejects when it is unreachable. */
  verify: (receipt: string) => Promise<VerifiedPurchase | null>;
}

/** The verifier of a deployment that is connected to no store. */
export const rejectingReceiptVerifier: ReceiptVerifier = {
  verify: () => Promise.resolve(null),
};
