import type { Unsubscribe } from './database';

/** The subscription as the store describes it, in the buyer's language and currency. */
export interface Plan {
  title: string;
  /** Such as "$2.99". */
  price: string;
  period: 'month' | 'year';
}

export type PurchaseResult =
  | { status: 'approved'; receipt: string }
  /** `pending` waits for someone else, such as a parent or a bank. */
  | { status: 'refused' | 'cancelled' | 'pending' };

/** The app store. It only supplies receipts: the server verifies them and writes the entitlement. */
export interface Billing {
  /** Resolves to null when no store is connected. */
  getPlan: () => Promise<Plan | null>;
  purchase: () => Promise<PurchaseResult>;
  /** Resolves to the receipt of the store account's subscription, or null when it has none. */
  restore: () => Promise<string | null>;
  /** Reports the receipt of a renewal, a refund or a pending purchase that has completed. */
  entitlementChanged: (listener: (receipt: string) => void) => Unsubscribe;
}

/** The `Billing` of a build without a store adapter. */
export const disconnectedBilling: Billing = {
  getPlan: () => Promise.resolve(null),
  purchase: () => Promise.resolve({ status: 'refused' }),
  restore: () => Promise.resolve(null),
  entitlementChanged: () => () => undefined,
};
