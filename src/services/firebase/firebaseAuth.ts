import { FirebaseError } from 'firebase/app';
import {
  type Auth as FirebaseAuth,
  type AuthCredential,
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  GoogleAuthProvider,
  OAuthProvider,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type User,
} from 'firebase/auth';

import { TimeoutError, withTimeout } from '@/utils/withTimeout';

import { type Auth, AuthError, type AuthFailure, type SignInMethod } from '../auth';
import type { IdentityToken } from '../identity';
import type { KeyValueStorage } from '../secureStorage';
import { watchFirebaseSession } from './watchFirebaseSession';

const REQUEST_TIMEOUT_MS = 20_000;

const FAILURES_BY_CODE: Record<string, AuthFailure> = {
  'auth/invalid-credential': 'wrong-credentials',
  'auth/wrong-password': 'wrong-credentials',
  'auth/user-not-found': 'wrong-credentials',
  'auth/invalid-email': 'invalid-email',
  'auth/weak-password': 'weak-password',
  'auth/password-does-not-meet-requirements': 'weak-password',
  'auth/email-already-in-use': 'email-in-use',
  'auth/account-exists-with-different-credential': 'email-uses-other-method',
  'auth/user-mismatch': 'different-account',
  'auth/user-disabled': 'account-disabled',
  'auth/operation-not-allowed': 'method-unavailable',
  'auth/too-many-requests': 'rate-limited',
  'auth/network-request-failed': 'unreachable',
};

const METHODS_BY_PROVIDER_ID: Record<string, SignInMethod> = {
  'apple.com': 'apple',
  'google.com': 'google',
};

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof FirebaseError && error.code === code;
}

function getFailure(error: unknown): AuthFailure {
  if (error instanceof TimeoutError) return 'unreachable';
  return (error instanceof FirebaseError ? FAILURES_BY_CODE[error.code] : undefined) ?? 'unknown';
}

async function runRequest<Result>(request: Promise<Result>): Promise<Result> {
  try {
    return await withTimeout(request, REQUEST_TIMEOUT_MS);
  } catch (error) {
    throw new AuthError(getFailure(error), String(error));
  }
}

function createCredential(token: IdentityToken): AuthCredential {
  return token.provider === 'google'
    ? GoogleAuthProvider.credential(token.idToken)
    : new OAuthProvider('apple.com').credential({
        idToken: token.idToken,
        rawNonce: token.rawNonce,
      });
}

export function createFirebaseAuth(auth: FirebaseAuth, storage: KeyValueStorage): Auth {
  async function requireUser(): Promise<User> {
    await runRequest(auth.authStateReady());
    if (!auth.currentUser) throw new AuthError('unknown', 'No user is signed in');
    return auth.currentUser;
  }

  return {
    watchSession: (listener) => watchFirebaseSession(auth, storage, listener),

    signInWithPassword: async (email, password) => {
      await runRequest(signInWithEmailAndPassword(auth, email, password));
    },
    signUpWithPassword: async (email, password) => {
      await runRequest(createUserWithEmailAndPassword(auth, email, password));
    },
    signInWithIdentity: async (token) => {
      await runRequest(signInWithCredential(auth, createCredential(token)));
    },
    signInAsDisplay: async (token) => {
      await runRequest(signInWithCustomToken(auth, token));
    },

    sendPasswordReset: (email) =>
      runRequest(
        sendPasswordResetEmail(auth, email).catch((error: unknown) => {
          if (!hasErrorCode(error, 'auth/user-not-found')) throw error;
        }),
      ),

    getSignInMethod: async () => {
      const { signInProvider } = await runRequest((await requireUser()).getIdTokenResult());
      return METHODS_BY_PROVIDER_ID[signInProvider ?? ''] ?? 'password';
    },
    reauthenticateWithPassword: async (password) => {
      const user = await requireUser();
      const credential = EmailAuthProvider.credential(user.email ?? '', password);
      await runRequest(reauthenticateWithCredential(user, credential));
    },
    reauthenticateWithIdentity: async (token) => {
      await runRequest(reauthenticateWithCredential(await requireUser(), createCredential(token)));
    },

    signOut: () => signOut(auth),
  };
}
