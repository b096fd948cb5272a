import type { Session } from '@/store/account';

import type { Unsubscribe } from './database';
import type { IdentityProvider, IdentityToken } from './identity';

export type SignInMethod = 'password' | IdentityProvider;

export type AuthFailure =
  | 'wrong-credentials'
  | 'invalid-email'
  | 'weak-password'
  | 'email-in-use'
  | 'email-uses-other-method'
  /** A reauthentication used an account other than the signed-in one. */
  | 'different-account'
  | 'account-disabled'
  | 'method-unavailable'
  | 'rate-limited'
  | 'unreachable'
  | 'unknown';

export class AuthError extends Error {
  readonly reason: AuthFailure;

  constructor(reason: AuthFailure, message: string = reason) {
    super(message);
    this.reason = reason;
  }
}

export function getAuthFailure(error: unknown): AuthFailure {
  return error instanceof AuthError ? error.reason : 'unknown';
}

/** The account service. A call rejects with `AuthError`. */
export interface Auth {
  /** First reports the session saved on the device, without waiting for the network. */
  watchSession: (listener: (session: Session | null) => void) => Unsubscribe;
  signInWithPassword: (email: string, password: string) => Promise<void>;
  signUpWithPassword: (email: string, password: string) => Promise<void>;
  signInWithIdentity: (token: IdentityToken) => Promise<void>;
  /** `token` is the custom token of an approved pairing code. */
  signInAsDisplay: (token: string) => Promise<void>;
  /** Also resolves for an address that has no account. */
  sendPasswordReset: (email: string) => Promise<void>;
  getSignInMethod: () => Promise<SignInMethod>;
  reauthenticateWithPassword: (password: string) => Promise<void>;
  reauthenticateWithIdentity: (token: IdentityToken) => Promise<void>;
  signOut: () => Promise<void>;
}
