import { createStore, type StoreApi } from 'zustand';

import { type Auth, AuthError, type SignInMethod } from '@/services/auth';
import type { Session } from '@/store/account';

export const OWNER_SESSION = { uid: 'owner', email: 'owner@example.com', deviceId: null };
export const DISPLAY_SESSION = { ...OWNER_SESSION, deviceId: 'device-1' };
export const OWNER_PASSWORD = 'correct horse';

export interface FakeAuth extends jest.Mocked<Auth> {
  session: StoreApi<Session | null>;
}

/** Knows one account. Every method but `watchSession` can be made to fail through its mock. */
export function createFakeAuth(initialSession: Session | null, method: SignInMethod): FakeAuth {
  const session = createStore<Session | null>(() => initialSession);
  const setSession = (next: Session | null) => Promise.resolve(session.setState(next, true));
  const checkPassword = (password: string) =>
    password === OWNER_PASSWORD
      ? Promise.resolve()
      : Promise.reject(new AuthError('wrong-credentials'));

  return {
    session,
    watchSession: jest.fn((listener) => {
      listener(session.getState());
      return session.subscribe(listener);
    }),
    signInWithPassword: jest.fn((_email, password) =>
      checkPassword(password).then(() => setSession(OWNER_SESSION)),
    ),
    signUpWithPassword: jest.fn((_email, _password) => setSession(OWNER_SESSION)),
    signInWithIdentity: jest.fn((_token) => setSession(OWNER_SESSION)),
    signInAsDisplay: jest.fn((_token) => setSession(DISPLAY_SESSION)),
    sendPasswordReset: jest.fn((_email) => Promise.resolve()),
    getSignInMethod: jest.fn(() => Promise.resolve(method)),
    reauthenticateWithPassword: jest.fn(checkPassword),
    reauthenticateWithIdentity: jest.fn((_token) => Promise.resolve()),
    signOut: jest.fn(() => setSession(null)),
  };
}
