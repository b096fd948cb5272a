import { useEffect } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import type { Services } from '@/services/services';
import { syncEntitlement } from '@/store/entitlementStore';
import { showToast } from '@/store/toastStore';

function connectOwner({ backend, billing, push }: Services): () => void {
  push.register().catch((error: unknown) => console.warn('Push registration failed', error));
  const stopMessages = push.onMessage(({ text }) => showToast({ message: text }));
  const stopReceipts = billing.entitlementChanged((receipt) => {
    backend
      .call('submitReceipt', { receipt })
      .catch((error: unknown) => console.warn('Submitting a changed receipt failed', error));
  });
  return () => {
    stopMessages();
    stopReceipts();
  };
}

/** Runs the subscriptions that last as long as a session. */
export function AccountConnections(): null {
  const services = useServices();
  const { session, database } = useAccount();
  useEffect(() => syncEntitlement(database, session.uid), [database, session]);
  useEffect(
    () => (session.deviceId === null ? connectOwner(services) : undefined),
    [services, session],
  );
  return null;
}
