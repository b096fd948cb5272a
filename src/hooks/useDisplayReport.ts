import { type DisplayReport, WATCH_RENEWAL_MS } from '@rafters/domain/remote/remote';
import { useEffect, useState } from 'react';

import type { AccountDatabase } from '@/services/database';

import { useAccount } from './useAccount';
import { useIsVisible } from './useIsVisible';

/** One screen starts looking at a display before the previous one has stopped. */
const watcherCounts = new Map<string, number>();

function startWatching(database: AccountDatabase, deviceId: string): () => void {
  const setWatching = (isWatching: boolean): void =>
    void database.setWatching(deviceId, isWatching).catch(console.warn);
  watcherCounts.set(deviceId, (watcherCounts.get(deviceId) ?? 0) + 1);
  setWatching(true);
  const timer = setInterval(() => setWatching(true), WATCH_RENEWAL_MS);
  return () => {
    clearInterval(timer);
    const remainingCount = (watcherCounts.get(deviceId) ?? 1) - 1;
    watcherCounts.set(deviceId, remainingCount);
    if (remainingCount === 0) setWatching(false);
  };
}

/** Returns what a display is showing. The display reports only while this screen is visible. */
export function useDisplayReport(deviceId: string): DisplayReport | null {
  const { database } = useAccount();
  const isVisible = useIsVisible();
  const [report, setReport] = useState<DisplayReport | null>(null);
  useEffect(() => database.watchReport(deviceId, { next: setReport }), [database, deviceId]);
  useEffect(
    () => (isVisible ? startWatching(database, deviceId) : undefined),
    [database, deviceId, isVisible],
  );
  return report;
}
