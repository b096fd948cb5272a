import type { TimeRange } from '@rafters/domain/account/timeRange';
import { isQuietTime, WAKE_DURATION_MS } from '@rafters/domain/gameDay/quietHours';
import { useState } from 'react';

import { useClock } from '@/hooks/useClock';

export function useQuietHours(
  quietHours: TimeRange | null,
  hasFollowedLiveGame: boolean,
): { isQuiet: boolean; wakeDisplay: () => void } {
  const { nowMs, timeZone } = useClock();
  const [awakeUntil, setAwakeUntil] = useState(0);
  const isScheduledQuiet = isQuietTime(quietHours, nowMs, timeZone, hasFollowedLiveGame);
  return {
    isQuiet: isScheduledQuiet && nowMs >= awakeUntil,
    wakeDisplay: () => setAwakeUntil(isScheduledQuiet ? nowMs + WAKE_DURATION_MS : 0),
  };
}
