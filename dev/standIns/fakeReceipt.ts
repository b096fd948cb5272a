import { z } from 'zod';

const RECEIPT_PREFIX = 'fake-receipt:';

const fakePurchaseSchema = z.object({
  /** Stays the same across renewals. */
  purchaseId: z.string().min(1),
  /** Epoch milliseconds. */
  expiresAt: z.number(),
});
export type FakePurchase = z.infer<typeof fakePurchaseSchema>;

/** Returns a receipt that only the dev entry of the functions accepts. */
export function createFakeReceipt(purchase: FakePurchase): string {
  return RECEIPT_PREFIX + JSON.stringify(purchase);
}

/** Returns null for any text that `createFakeReceipt` did not produce. */
export function parseFakeReceipt(receipt: string): FakePurchase | null {
  if (!receipt.startsWith(RECEIPT_PREFIX)) return null;
  try {
    return fakePurchaseSchema.parse(JSON.parse(receipt.slice(RECEIPT_PREFIX.length)));
  } catch {
    return null;
  }
}
