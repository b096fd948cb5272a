import type { AccountContent } from '@rafters/domain/account/accountContent';
import type { Device } from '@rafters/domain/account/devices';
import type { Entitlement } from '@rafters/domain/account/entitlement';
import type { DisplayReport, Remote } from '@rafters/domain/remote/remote';
import { createStore, type StoreApi } from 'zustand';

import type { AccountDatabase, Observer } from '@/services/database';

export interface FakeRecords extends AccountContent {
  entitlement: Entitlement | null;
  devices: Device[];
  remote: Remote | null;
  report: DisplayReport | null;
  /** While false, no subscription receives anything. */
  isReachable: boolean;
  /** While true, every write is refused. */
  isReadOnly: boolean;
}

export interface FakeDatabase extends AccountDatabase {
  /** Read it to assert on writes, and set it to act as another phone or the server. */
  records: StoreApi<FakeRecords>;
}

export function createFakeDatabase(
  initialRecords: AccountContent & Partial<FakeRecords>,
): FakeDatabase {
  const records = createStore<FakeRecords>(() => ({
    entitlement: { active: true, expiresAt: null, source: 'test' },
    devices: [],
    remote: null,
    report: null,
    isReachable: true,
    isReadOnly: false,
    ...initialRecords,
  }));
  let idCount = 0;

  function watch<Value>(select: (state: FakeRecords) => Value, observer: Observer<Value>) {
    let lastValue: Value | undefined;
    const notify = (state: FakeRecords) => {
      if (!state.isReachable || select(state) === lastValue) return;
      lastValue = select(state);
      observer.next(lastValue);
    };
    notify(records.getState());
    return records.subscribe(notify);
  }

  function write(getChanges: (state: FakeRecords) => Partial<FakeRecords>) {
    if (records.getState().isReadOnly) return Promise.reject(new Error('permission-denied'));
    records.setState(getChanges);
    return Promise.resolve();
  }

  const omitId = <Item extends { id: string }>(items: Item[], id: string) =>
    items.filter((item) => item.id !== id);

  return {
    records,
    watchProfile: (observer) => watch((state) => state.profile, observer),
    watchRotation: (observer) => watch((state) => state.rotation, observer),
    watchFollows: (observer) => watch((state) => state.follows, observer),
    watchMessages: (observer) => watch((state) => state.messages, observer),
    watchEntitlement: (observer) => watch((state) => state.entitlement, observer),
    watchDevices: (observer) => watch((state) => state.devices, observer),
    watchDevice: (deviceId, observer) =>
      watch((state) => state.devices.find(({ id }) => id === deviceId) ?? null, observer),
    watchRemote: (_deviceId, observer) => watch((state) => state.remote, observer),
    watchReport: (_deviceId, observer) => watch((state) => state.report, observer),

    saveProfile: (profile) => write(() => ({ profile })),
    saveRotation: (changes) => write(({ rotation }) => ({ rotation: { ...rotation, ...changes } })),
    addFollow: (follow) =>
      write(({ follows }) => ({ follows: [...omitId(follows, follow.id), follow] })),
    deleteFollow: (followId) => write(({ follows }) => ({ follows: omitId(follows, followId) })),
    createMessageId: () => `new-message-${++idCount}`,
    saveMessage: (message) =>
      write(({ messages }) => ({ messages: [...omitId(messages, message.id), message] })),
    deleteMessage: (messageId) =>
      write(({ messages }) => ({ messages: omitId(messages, messageId) })),
    saveDevice: (deviceId, changes) =>
      write(({ devices }) => ({
        devices: devices.map((device) =>
          device.id === deviceId ? { ...device, ...changes } : device,
        ),
      })),
    setWatching: (_deviceId, isWatching) =>
      write(({ remote }) => ({
        remote: { command: remote?.command ?? null, watchedAt: isWatching ? Date.now() : null },
      })),
    sendCommand: (_deviceId, action) =>
      write(({ remote }) => ({
        remote: {
          watchedAt: remote?.watchedAt ?? null,
          command: { ...action, id: `command-${++idCount}`, issuedAt: Date.now() },
        },
      })),
  };
}
