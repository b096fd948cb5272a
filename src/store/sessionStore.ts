import { z } from 'zod';
import { create } from 'zustand';

import { createSavedValue } from '@/services/savedValue';
import type { Services } from '@/services/services';

import type { Session } from './account';
import type { AccessEndStatus } from './displayConnection';
import { useEntitlementStore } from './entitlementStore';

const unpairReasonSchema = z.enum(['signed-out', 'lapsed', 'account-deleted']);
export type UnpairReason = z.infer<typeof unpairReasonSchema>;

interface SessionState {
  /** Undefined until the saved session has been read. It keeps its identity until it changes. */
  session: Session | null | undefined;
  /** Why this device's last pairing ended. While it is set, the device starts at Code sign-in. */
  unpairReason: UnpairReason | null;
  /** What the server said when it ended this session. It can precede the entitlement snapshot. */
  accessEndStatus: AccessEndStatus | null;
}

export const useSessionStore = create<SessionState>(() => ({
  session: undefined,
  unpairReason: null,
  accessEndStatus: null,
}));

export function clearUnpairReason(): void {
  useSessionStore.setState({ unpairReason: null });
}

export function recordAccessEnd(accessEndStatus: AccessEndStatus): void {
  useSessionStore.setState({ accessEndStatus });
}

function getUnpairReason({ accessEndStatus }: SessionState): UnpairReason {
  const { status, entitlement } = useEntitlementStore.getState();
  if (status === 'inactive') return entitlement ? 'lapsed' : 'account-deleted';
  return accessEndStatus === 'lapsed' ? 'lapsed' : 'signed-out';
}

function setSession(session: Session | null): void {
  useSessionStore.setState((state) => {
    if (session) return { session, unpairReason: null, accessEndStatus: null };
    return state.session?.deviceId
      ? { session, unpairReason: getUnpairReason(state) }
      : { session };
  });
}

/** Keeps the store current and `unpairReason` saved until the result is called. */
export function syncSession({ auth, storage }: Services): () => void {
  const savedReason = createSavedValue(storage, 'rafters.unpairReason', unpairReasonSchema);
  const stopFunctions: (() => void)[] = [];
  let isActive = true;

  void savedReason.read().then((unpairReason) => {
    if (!isActive) return;
    useSessionStore.setState({ unpairReason });
    stopFunctions.push(
      useSessionStore.subscribe((state, previous) => {
        if (state.unpairReason !== previous.unpairReason)
          void savedReason.write(state.unpairReason);
      }),
      auth.watchSession(setSession),
    );
  });

  return () => {
    isActive = false;
    for (const stop of stopFunctions) stop();
    useSessionStore.setState(useSessionStore.getInitialState());
  };
}
