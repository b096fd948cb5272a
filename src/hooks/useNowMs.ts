import { MINUTE_MS } from '@rafters/domain/time/durations';
import { useSyncExternalStore } from 'react';

import { getServerNowMs, subscribeToClock } from '@/services/serverClock';

function getMinuteMs(): number {
  return Math.floor(getServerNowMs() / MINUTE_MS) * MINUTE_MS;
}

function subscribeToMinute(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function notifyAndSchedule(): void {
    clearTimeout(timer);
    timer = setTimeout(notifyAndSchedule, MINUTE_MS - (getServerNowMs() % MINUTE_MS));
    listener();
  }
  notifyAndSchedule();
  const unsubscribeFromClock = subscribeToClock(notifyAndSchedule);
  return () => {
    clearTimeout(timer);
    unsubscribeFromClock();
  };
}

/** Returns the start of the current minute on the server's clock, and renders once a minute. */
export function useNowMs(): number {
  return useSyncExternalStore(subscribeToMinute, getMinuteMs);
}
