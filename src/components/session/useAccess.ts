import { useEntitlementStore } from '@/store/entitlementStore';
import { useSessionStore } from '@/store/sessionStore';

/** Which part of the app is open. `checking` is an owner whose entitlement is not known yet. */
export type Access = 'signed-out' | 'display' | 'checking' | 'unsubscribed' | 'owner';

const OWNER_ACCESS = { unknown: 'checking', inactive: 'unsubscribed', active: 'owner' } as const;

export function useAccess(): Access {
  const session = useSessionStore((state) => state.session);
  const entitlementStatus = useEntitlementStore((state) => state.status);
  if (!session) return 'signed-out';
  return session.deviceId === null ? OWNER_ACCESS[entitlementStatus] : 'display';
}
