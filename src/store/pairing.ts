import type { DevicePlatform } from '@rafters/domain/account/devices';
import { PAIRING_POLL_INTERVAL_MS } from '@rafters/domain/account/pairingCode';
import { getBackoffMs } from '@rafters/domain/feeds/cadence';

import { getBackendFailure } from '@/services/backend';
import type { Services } from '@/services/services';

const MAX_CREATE_BACKOFF_MS = 30_000;

export interface PairingCode {
  code: string;
  pollSecret: string;
  /** On the monotonic clock, so that a wrong wall clock does not change the countdown. */
  expiresAt: number;
}

export interface PairingState {
  /** Null while a new code is being requested. */
  pairingCode: PairingCode | null;
  /** Why the last request failed; null after one that succeeded. */
  problem: 'unreachable' | 'rate-limited' | null;
}

export const INITIAL_PAIRING_STATE: PairingState = { pairingCode: null, problem: null };

export interface Pairing {
  /** Sends the next request now, unless one is in flight. */
  retry: () => void;
  stop: () => void;
}

/** Shows codes, one after another, until the owner approves one and the display has signed in. */
export function startPairing(
  { auth, backend }: Pick<Services, 'auth' | 'backend'>,
  platform: DevicePlatform,
  onChange: (state: PairingState) => void,
): Pairing {
  let state = INITIAL_PAIRING_STATE;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function update(changes: Partial<PairingState>): void {
    state = { ...state, ...changes };
    if (!isStopped) onChange(state);
  }

  async function createCode(): Promise<void> {
    const { code, pollSecret, expiresAt, serverTime } = await backend.call('createPairingCode', {
      platform,
    });
    const lifetimeMs = expiresAt - serverTime;
    update({ pairingCode: { code, pollSecret, expiresAt: performance.now() + lifetimeMs } });
  }

  async function pollCode({ code, pollSecret }: PairingCode): Promise<void> {
    const response = await backend.call('pollPairingCode', { code, pollSecret });
    if (response.status === 'expired') update({ pairingCode: null });
    if (response.status !== 'approved' || isStopped) return;
    await auth.signInAsDisplay(response.token);
    isStopped = true;
  }

  function getDelayMs(startedAt: number): number {
    if (!state.pairingCode)
      return failureCount === 0 ? 0 : getBackoffMs(failureCount, MAX_CREATE_BACKOFF_MS);
    const dueAt = Math.min(startedAt + PAIRING_POLL_INTERVAL_MS, state.pairingCode.expiresAt);
    return Math.max(0, Math.ceil(dueAt - performance.now()));
  }

  async function sendRequest(): Promise<void> {
    timer = undefined;
    const startedAt = performance.now();
    const { pairingCode } = state;
    try {
      await (pairingCode ? pollCode(pairingCode) : createCode());
      failureCount = 0;
      if (state.problem) update({ problem: null });
    } catch (error) {
      failureCount += 1;
      const isRateLimited = getBackendFailure(error) === 'rate-limited';
      update({ problem: isRateLimited ? 'rate-limited' : 'unreachable' });
    }
    // A code is dropped only after a poll sent at its expiry, which collects a last-second approval.
    if (pairingCode && startedAt >= pairingCode.expiresAt) update({ pairingCode: null });
    if (!isStopped) timer = setTimeout(() => void sendRequest(), getDelayMs(startedAt));
  }

  void sendRequest();
  return {
    retry: () => {
      if (timer === undefined || isStopped) return;
      clearTimeout(timer);
      update({ problem: null });
      void sendRequest();
    },
    stop: () => {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
