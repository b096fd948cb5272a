import type { ReceiptVerifier } from '@rafters/functions/entitlements/receiptVerifier';

import { parseFakeReceipt } from '../standIns/fakeReceipt';

export const fakeReceiptVerifier: ReceiptVerifier = {
  verify: (receipt) => {
    const purchase = parseFakeReceipt(receipt);
    return Promise.resolve(purchase && { ...purchase, active: true, source: 'fake-store' });
  },
};
