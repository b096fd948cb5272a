import type { Push, PushMessage } from '@/services/push';

export interface FakePush extends Push {
  /** Delivers a message, once the app has registered. */
  send: (text: string) => void;
}

export function createFakePush(): FakePush {
  const listeners = new Set<(message: PushMessage) => void>();
  let isRegistered = false;
  return {
    register: () => {
      isRegistered = true;
      return Promise.resolve('registered');
    },
    onMessage: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    send: (text) => {
      if (isRegistered) for (const listener of listeners) listener({ text });
    },
  };
}
