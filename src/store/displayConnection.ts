import {
  type DisplayPreferences,
  displayPreferencesSchema,
  HEARTBEAT_INTERVAL_MS,
} from '@rafters/domain/account/devices';
import { getBackoffMs } from '@rafters/domain/feeds/cadence';
import {
  type DisplayReport,
  getNewCommand,
  getRemainingWatchMs,
  type Remote,
  type RemoteAction,
} from '@rafters/domain/remote/remote';
import { createStore } from 'zustand';

import { type Backend, getBackendFailure } from '@/services/backend';
import type { AccountDatabase } from '@/services/database';
import { readCache, writeCache } from '@/services/deviceCache';

import { setBackendReachable, useConnectionStore } from './connectionStore';

/** The display was revoked, or the account's entitlement lapsed. */
export type AccessEndStatus = 'revoked' | 'lapsed';

export interface DisplayConnectionOptions {
  backend: Backend;
  database: AccountDatabase;
  deviceId: string;
  onAccessEnded: (status: AccessEndStatus) => void;
}

/** A paired display's link to its account: heartbeat, preferences and the owner's remote. */
export class DisplayConnection {
  /** Null until they have come from the device cache or the server. */
  readonly preferences = createStore<DisplayPreferences | null>(() => null);
  private readonly options: DisplayConnectionOptions;
  private readonly commandListeners = new Set<(action: RemoteAction) => void>();
  private heartbeatTimer: ReturnType<typeof setTimeout> | undefined;
  private isRunning = false;
  private isSending = false;
  private failureCount = 0;
  /** Firestore's timestamps are on the server's system clock, which the heartbeat reports. */
  private clockOffsetMs = 0;
  private remote: Remote | null | undefined;
  private report: DisplayReport | undefined;
  private sentReport: DisplayReport | undefined;

  constructor(options: DisplayConnectionOptions) {
    this.options = options;
  }

  start(): () => void {
    const { database, deviceId } = this.options;
    this.isRunning = true;
    const stopFunctions = [
      this.watchPreferences(),
      database.watchRemote(deviceId, {
        next: (remote) => this.handleRemote(remote),
        // A denied read can mean that access has ended, which the heartbeat confirms.
        error: () => void this.sendHeartbeat(),
      }),
      useConnectionStore.subscribe((state, previous) => {
        if (state.hasNetwork && !previous.hasNetwork) void this.sendHeartbeat();
      }),
    ];
    void this.sendHeartbeat();
    return () => {
      this.isRunning = false;
      clearTimeout(this.heartbeatTimer);
      for (const stop of stopFunctions) stop();
    };
  }

  subscribeToCommands(listener: (action: RemoteAction) => void): () => void {
    this.commandListeners.add(listener);
    return () => this.commandListeners.delete(listener);
  }

  /** Records what is showing. It leaves the device only while an owner is looking. */
  setReport(report: DisplayReport): void {
    if (JSON.stringify(report) === JSON.stringify(this.report)) return;
    this.report = report;
    if (this.getUnsentReport()) void this.sendHeartbeat();
  }

  private watchPreferences(): () => void {
    const { database, deviceId, onAccessEnded } = this.options;
    const cacheKey = `preferences/${deviceId}`;
    void readCache(cacheKey, displayPreferencesSchema).then((cached) => {
      if (cached && !this.preferences.getState()) this.preferences.setState(cached, true);
    });
    return database.watchDevice(deviceId, {
      next: (device) => {
        if (!device || device.revoked) return onAccessEnded('revoked');
        // Each heartbeat changes the document's `lastSeenAt`, which must not render the display.
        const preferences = displayPreferencesSchema.parse(device);
        if (JSON.stringify(preferences) === JSON.stringify(this.preferences.getState())) return;
        this.preferences.setState(preferences, true);
        void writeCache(cacheKey, preferences);
      },
    });
  }

  private handleRemote(remote: Remote | null): void {
    const command = getNewCommand(this.remote, remote, Date.now() + this.clockOffsetMs);
    this.remote = remote;
    if (command) for (const listener of this.commandListeners) listener(command);
    if (this.getUnsentReport()) void this.sendHeartbeat();
  }

  private getUnsentReport(): DisplayReport | undefined {
    const isWatched = getRemainingWatchMs(this.remote ?? null, Date.now() + this.clockOffsetMs) > 0;
    return isWatched && this.report !== this.sentReport ? this.report : undefined;
  }

  /** One call is in flight at a time, so that reports reach the server in order. */
  private async sendHeartbeat(): Promise<void> {
    if (this.isSending || !this.isRunning) return;
    clearTimeout(this.heartbeatTimer);
    this.isSending = true;
    const startedAt = performance.now();
    const report = this.getUnsentReport();
    try {
      const { status, serverTime } = await this.options.backend.call('sendHeartbeat', { report });
      if (status !== 'active' && this.isRunning) this.options.onAccessEnded(status);
      this.clockOffsetMs = serverTime - Date.now();
      this.sentReport = report ?? this.sentReport;
      this.failureCount = 0;
      setBackendReachable(true);
    } catch (error) {
      // No failure signs the display out: even "signed-out" can mean only that a token refresh failed.
      this.failureCount += 1;
      setBackendReachable(getBackendFailure(error) !== 'unreachable');
    }
    this.isSending = false;
    if (!this.isRunning) return;

    const successDelayMs = this.getUnsentReport() ? 0 : HEARTBEAT_INTERVAL_MS;
    const delayMs =
      this.failureCount > 0
        ? getBackoffMs(this.failureCount, HEARTBEAT_INTERVAL_MS)
        : successDelayMs;
    this.heartbeatTimer = setTimeout(
      () => void this.sendHeartbeat(),
      Math.max(0, startedAt + delayMs - performance.now()),
    );
  }
}
