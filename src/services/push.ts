import type { Unsubscribe } from './database';

export interface PushMessage {
  text: string;
}

export interface Push {
  /** Called after each sign-in of an owner. */
  register: () => Promise<'registered' | 'unavailable'>;
  /** Reports the messages that arrive while the app is open. */
  onMessage: (listener: (message: PushMessage) => void) => Unsubscribe;
}

/** The `Push` of a build without a push service. */
export const unavailablePush: Push = {
  register: () => Promise.resolve('unavailable'),
  onMessage: () => () => undefined,
};
