import type { Href } from 'expo-router';
import { Platform } from 'react-native';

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

/** Returns the route at which the current user starts. */
export function useStartPath(): Href {
  const access = useAccess();
  const wasDisplay = useSessionStore((state) => state.unpairReason !== null);
  if (access === 'signed-out') return Platform.isTV || wasDisplay ? '/pair' : '/sign-in';
  if (access === 'display') return '/display';
  return access === 'unsubscribed' ? '/subscribe' : '/';
}
