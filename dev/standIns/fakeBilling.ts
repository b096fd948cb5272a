import { DAY_MS } from '@rafters/domain/time/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Billing, PurchaseResult } from '@/services/billing';

import { createFakeReceipt } from './fakeReceipt';

export const STORE_OUTCOMES = ['Approve', 'Approve later', 'Refuse', 'Stall', 'Cancel'] as const;
export type StoreOutcome = (typeof STORE_OUTCOMES)[number];

export const LATE_APPROVAL_DELAY_MS = 5000;
const PERIOD_MS = 30 * DAY_MS;
/** Stands for the store account of the device, so it outlasts a sign-out. */
const RECEIPT_KEY = 'fake-store/receipt';

async function recordPurchase(): Promise<string> {
  const receipt = createFakeReceipt({
    purchaseId: `${Date.now()}-${Math.random()}`,
    expiresAt: Date.now() + PERIOD_MS,
  });
  await AsyncStorage.setItem(RECEIPT_KEY, receipt);
  return receipt;
}

/** A store that ends each purchase as `chooseOutcome` says. */
export function createFakeBilling(chooseOutcome: () => Promise<StoreOutcome>): Billing {
  const listeners = new Set<(receipt: string) => void>();

  async function approveLater(): Promise<void> {
    const receipt = await recordPurchase();
    for (const listener of listeners) listener(receipt);
  }

  async function purchase(): Promise<PurchaseResult> {
    switch (await chooseOutcome()) {
      case 'Approve':
        return { status: 'approved', receipt: await recordPurchase() };
      case 'Approve later':
        setTimeout(() => void approveLater(), LATE_APPROVAL_DELAY_MS);
        return { status: 'pending' };
      case 'Refuse':
        return { status: 'refused' };
      case 'Stall':
        return new Promise(() => undefined);
      case 'Cancel':
        return { status: 'cancelled' };
    }
  }

  return {
    getPlan: () => Promise.resolve({ title: 'Rafters Monthly', price: '$2.99', period: 'month' }),
    purchase,
    restore: () => AsyncStorage.getItem(RECEIPT_KEY),
    entitlementChanged: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
