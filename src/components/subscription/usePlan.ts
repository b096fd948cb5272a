import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { Plan } from '@/services/billing';
import { withTimeout } from '@/utils/withTimeout';

const PLAN_TIMEOUT_MS = 15_000;

type PlanState = { status: 'loading' | 'failed' | 'no-store' } | { status: 'ready'; plan: Plan };

export function usePlan(): [state: PlanState, retry: () => void] {
  const { billing } = useServices();
  const [state, setState] = useState<PlanState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    withTimeout(billing.getPlan(), PLAN_TIMEOUT_MS).then(
      (plan) => setState(plan ? { status: 'ready', plan } : { status: 'no-store' }),
      () => setState({ status: 'failed' }),
    );
  }, [billing, isLoading]);

  return [state, () => setState({ status: 'loading' })];
}
