import { z } from 'zod';

/** `entitlements/{uid}`, with `expiresAt` as epoch milliseconds. Only the server writes it. */
export const entitlementSchema = z.object({
  active: z.boolean(),
  expiresAt: z.number().nullable().default(null),
  source: z.string(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export function isEntitled(entitlement: Entitlement | null, nowMs: number): boolean {
  if (!entitlement?.active) return false;
  return entitlement.expiresAt === null || entitlement.expiresAt > nowMs;
}
