import { getStaleAt } from '@rafters/domain/feeds/cadence';
import { useCallback, useSyncExternalStore } from 'react';

import { getServerNowMs, subscribeToClock } from '@/services/serverClock';
import { useFeedStore } from '@/store/feeds/feedStore';

function getTimeUntilStaleMs(feedKeys: readonly string[]): number {
  const { metadata } = useFeedStore.getState();
  const staleTimes = feedKeys.flatMap((key) => (metadata[key] ? [getStaleAt(metadata[key])] : []));
  return Math.min(...staleTimes) - getServerNowMs();
}

/** Returns whether any of `feedKeys` is older than three cadences, and renders only when that changes. */
export function useIsDelayed(feedKeys: readonly string[]): boolean {
  const subscribe = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function notifyAndSchedule(): void {
        clearTimeout(timer);
        const remainingMs = getTimeUntilStaleMs(feedKeys);
        if (remainingMs > 0 && remainingMs < Infinity)
          timer = setTimeout(notifyAndSchedule, remainingMs);
        notify();
      }
      notifyAndSchedule();
      const stopFunctions = [
        useFeedStore.subscribe(notifyAndSchedule),
        subscribeToClock(notifyAndSchedule),
      ];
      return () => {
        clearTimeout(timer);
        for (const stop of stopFunctions) stop();
      };
    },
    [feedKeys],
  );
  return useSyncExternalStore(subscribe, () => getTimeUntilStaleMs(feedKeys) <= 0);
}
