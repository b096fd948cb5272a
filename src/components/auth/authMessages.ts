import { type AuthFailure, getAuthFailure } from '@/services/auth';
import type { IdentityProvider } from '@/services/identity';

import { IDENTITY_PROVIDERS } from './identityProviders';

const FAILURE_MESSAGES: Record<AuthFailure, string> = {
  'wrong-credentials': 'That email and password don’t match. Check them, or reset your password.',
  'invalid-email': 'That email address isn’t valid.',
  'weak-password': 'Choose a stronger password.',
  'email-in-use':
    'That email already has an account. Sign in with its password, or with Apple or Google.',
  'email-uses-other-method':
    'That email already signs in another way. Use the method you first signed up with.',
  'different-account': 'That’s a different account. Use the one you’re signed in with.',
  'account-disabled': 'This account has been disabled.',
  'method-unavailable': 'That way of signing in isn’t available. Choose another.',
  'rate-limited': 'Too many attempts. Wait a few minutes and try again.',
  unreachable: 'Couldn’t reach Rafters. Check your connection and try again.',
  unknown: 'That didn’t work. Try again.',
};

export function getAuthMessage(error: unknown): string {
  return FAILURE_MESSAGES[getAuthFailure(error)];
}

/** As `getAuthMessage`, for a failure that involved no password. */
export function getProviderMessage(error: unknown, provider: IdentityProvider): string {
  const failure = getAuthFailure(error);
  if (failure !== 'unknown' && failure !== 'wrong-credentials') return FAILURE_MESSAGES[failure];
  return `Signing in with ${IDENTITY_PROVIDERS[provider].name} didn’t work. Try again.`;
}
