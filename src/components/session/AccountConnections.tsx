import { useEffect } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { syncEntitlement } from '@/store/entitlementStore';

/** Runs the subscriptions that last as long as a session. */
export function AccountConnections(): null {
  const { session, database } = useAccount();
  useEffect(() => syncEntitlement(database, session.uid), [database, session]);
  return null;
}
