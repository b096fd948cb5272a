import { useEffect, useEffectEvent, useRef } from 'react';

/** A turn that starts later than this after the last one elapsed was not started by it. */
const MAX_RENDER_LAG_MS = 500;

interface HoldTimerOptions {
  /** The timer restarts when this changes. */
  turn: number;
  holdMs: number;
  /** While false the timer is frozen, and keeps its remaining time. */
  isRunning: boolean;
  onElapsed: () => void;
}

export function useHoldTimer({ turn, holdMs, isRunning, onElapsed }: HoldTimerOptions): void {
  const progress = useRef({ turn, elapsedMs: 0, lastElapsedAt: -Infinity });
  const handleElapsed = useEffectEvent(onElapsed);

  useEffect(() => {
    const state = progress.current;
    const startedAt = performance.now();
    if (state.turn !== turn) {
      // Rendering the next slide counts towards its hold, so that a slow device keeps time.
      const lagMs = startedAt - state.lastElapsedAt;
      state.turn = turn;
      state.elapsedMs = lagMs <= MAX_RENDER_LAG_MS ? lagMs : 0;
    }
    if (!isRunning) return;

    const timer = setTimeout(() => {
      state.lastElapsedAt = performance.now();
      handleElapsed();
    }, holdMs - state.elapsedMs);
    return () => {
      clearTimeout(timer);
      state.elapsedMs += performance.now() - startedAt;
    };
  }, [turn, holdMs, isRunning]);
}
