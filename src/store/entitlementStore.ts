import {
  type Entitlement,
  entitlementSchema,
  isEntitled,
} from '@rafters/domain/account/entitlement';
import { MINUTE_MS } from '@rafters/domain/time/durations';
import { create } from 'zustand';

import type { AccountDatabase } from '@/services/database';
import { readCache, writeCache } from '@/services/deviceCache';

interface EntitlementState {
  /** `unknown` until the device cache or the server has answered. */
  status: 'unknown' | 'active' | 'inactive';
  /** Null for an account that has never subscribed or has been deleted. */
  entitlement: Entitlement | null;
}

export const useEntitlementStore = create<EntitlementState>(() => ({
  status: 'unknown',
  entitlement: null,
}));

/** True while a store bills for the entitlement, which it does not for an operator's grant. */
export function selectIsStorePurchase({ status, entitlement }: EntitlementState): boolean {
  return status === 'active' && entitlement?.source !== 'operator';
}

/** Keeps the store and the device cache current until the result is called, which resets the store. */
export function syncEntitlement(database: AccountDatabase, uid: string): () => void {
  const cacheKey = `entitlement/${uid}`;
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;
  let acceptsCachedValue = true;

  function publish(entitlement: Entitlement | null): void {
    clearTimeout(expiryTimer);
    const isActive = isEntitled(entitlement, Date.now());
    useEntitlementStore.setState({ status: isActive ? 'active' : 'inactive', entitlement });
    if (!isActive || !entitlement?.expiresAt) return;
    // Expiry changes no document. A timer cannot span a month, and stops while the device sleeps.
    const delayMs = Math.min(entitlement.expiresAt - Date.now(), MINUTE_MS);
    expiryTimer = setTimeout(() => publish(entitlement), delayMs);
  }

  void readCache(cacheKey, entitlementSchema.nullable()).then((cached) => {
    if (acceptsCachedValue && cached !== undefined) publish(cached);
  });
  const unsubscribe = database.watchEntitlement({
    next: (entitlement) => {
      acceptsCachedValue = false;
      publish(entitlement);
      void writeCache(cacheKey, entitlement);
    },
  });

  return () => {
    acceptsCachedValue = false;
    clearTimeout(expiryTimer);
    unsubscribe();
    useEntitlementStore.setState(useEntitlementStore.getInitialState());
  };
}
