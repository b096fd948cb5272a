import { useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/store/toastStore';

import { buySubscription, type CheckoutProblem, restoreSubscription } from './checkout';

export const STALL_TIMEOUT_MS = 20_000;

const ACTIONS = { buy: buySubscription, restore: restoreSubscription };
type CheckoutAction = keyof typeof ACTIONS;

interface CheckoutState {
  busyAction?: CheckoutAction;
  problem?: CheckoutProblem;
}

/** On success the entitlement reaches the route guards, which leave the screen. */
export function useCheckout(): [state: CheckoutState, start: (action: CheckoutAction) => void] {
  const services = useServices();
  const [state, setState] = useState<CheckoutState>({});

  async function runAction(action: CheckoutAction): Promise<void> {
    setState({ busyAction: action });
    // A stalled request is not abandoned: the store may still charge, and then its receipt counts.
    const stallTimer = setTimeout(() => setState({ problem: 'stalled' }), STALL_TIMEOUT_MS);
    const outcome = await ACTIONS[action](services).catch((error: unknown) => {
      console.warn(`The store failed to ${action}`, error);
      return 'store-failed' as const;
    });
    clearTimeout(stallTimer);
    setState(outcome === 'subscribed' || outcome === 'cancelled' ? {} : { problem: outcome });
    if (outcome !== 'subscribed') return;
    playHaptic('success');
    showToast({ message: 'You’re subscribed. Welcome to Rafters.' });
  }

  return [state, (action) => void runAction(action)];
}
