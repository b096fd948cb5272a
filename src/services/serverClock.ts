import { z } from 'zod';

import { readCache, writeCache } from './deviceCache';

const CACHE_KEY = 'clock';
const SAVE_INTERVAL_MS = 60_000;
/** A smaller difference is network latency rather than a wrong clock. */
const TOLERANCE_MS = 1500;
const savedClockSchema = z.object({ offsetMs: z.number(), serverTime: z.number() });

let offsetMs = 0;
/** The wall clock minus the monotonic clock at the last synchronisation. */
let synchronizedOriginMs: number | undefined;
let savedServerTime = 0;
const listeners = new Set<() => void>();

function setOffset(nextOffsetMs: number): void {
  if (Math.abs(nextOffsetMs - offsetMs) <= TOLERANCE_MS) return;
  offsetMs = nextOffsetMs;
  for (const listener of listeners) listener();
}

/** Returns the current time on the feed server's clock, because a TV's own can be hours wrong. */
export function getServerNowMs(): number {
  return Date.now() + offsetMs;
}

export function synchronizeClock(serverTime: number): void {
  synchronizedOriginMs = Date.now() - performance.now();
  setOffset(serverTime - Date.now());
  if (Math.abs(serverTime - savedServerTime) < SAVE_INTERVAL_MS) return;
  savedServerTime = serverTime;
  void writeCache(CACHE_KEY, { offsetMs, serverTime });
}

/** False until the first server reply, and again after the device's clock has been set. */
export function isClockSynchronized(): boolean {
  return (
    synchronizedOriginMs !== undefined &&
    Math.abs(Date.now() - performance.now() - synchronizedOriginMs) <= TOLERANCE_MS
  );
}

/** Applies the last known offset at start-up. Time never runs back past the last server reply. */
export async function restoreClock(): Promise<void> {
  const saved = await readCache(CACHE_KEY, savedClockSchema);
  if (saved && !isClockSynchronized())
    setOffset(Math.max(saved.offsetMs, saved.serverTime - Date.now()));
}

export function resetClock(): void {
  synchronizedOriginMs = undefined;
  savedServerTime = 0;
  setOffset(0);
}

/** Calls `listener` whenever the clock is corrected. */
export function subscribeToClock(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
