import type { Clock } from '@rafters/domain/time/formatTime';
import { useMemo } from 'react';

import { useAccountContent } from './useAccountContent';
import { useNowMs } from './useNowMs';

/** Returns the owner's time zone and clock format with the current minute. */
export function useClock(): Clock {
  const { profile } = useAccountContent();
  const nowMs = useNowMs();
  return useMemo(() => ({ ...profile, nowMs }), [profile, nowMs]);
}
