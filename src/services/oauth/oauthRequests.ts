import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery as GOOGLE_DISCOVERY } from 'expo-auth-session/providers/google';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { Linking } from 'react-native';
import { z } from 'zod';

import { withTimeout } from '@/utils/withTimeout';

import type { IdentityToken } from '../identity';
import { APPLE_RETURN_URL, getGoogleRedirectUrl } from './redirectUrls';

export interface GoogleSettings {
  clientId: string;
  applicationId: string;
}

export interface AppleSettings {
  servicesId: string;
  /** The address of the `appleSignInRelay` function. */
  relayUrl: string;
}

const APPLE_DISCOVERY = { authorizationEndpoint: 'https://appleid.apple.com/auth/authorize' };
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];
const LATE_REDIRECT_TIMEOUT_MS = 1000;
const TOKEN_EXCHANGE_TIMEOUT_MS = 20_000;
const claimsSchema = z.object({ nonce: z.string().optional() });

/** Resolves to the URL that the browser was redirected to, or null when the user closed it. */
async function openBrowser(url: string, returnUrl: string): Promise<string | null> {
  let subscription: { remove: () => void } | undefined;
  const redirect = new Promise<string>((resolve) => {
    subscription = Linking.addEventListener('url', (event) => {
      if (event.url.startsWith(returnUrl)) resolve(event.url);
    });
  });
  try {
    const result = await openAuthSessionAsync(url, returnUrl);
    if (result.type === 'success') return result.url;
    if (result.type !== WebBrowserResultType.DISMISS) return null;
    // Android reports `dismiss` when the app resumes, which can precede the redirect's event.
    return await withTimeout(redirect, LATE_REDIRECT_TIMEOUT_MS).catch(() => null);
  } finally {
    subscription?.remove();
  }
}

/** Resolves to the response's parameters once its `state` has been checked, or null on cancel. */
async function authorize(
  request: AuthRequest,
  discovery: Parameters<AuthRequest['makeAuthUrlAsync']>[0],
  returnUrl: string,
): Promise<Record<string, string> | null> {
  // Apple requires spaces as %20, and URLSearchParams writes them as +.
  const url = (await request.makeAuthUrlAsync(discovery)).replaceAll('+', '%20');
  const responseUrl = await openBrowser(url, returnUrl);
  if (responseUrl === null) return null;
  const result = request.parseReturnUrl(responseUrl);
  if (result.type === 'success') return result.params;
  const errorCode = result.type === 'error' ? result.error?.code : result.type;
  if (CANCELLATION_ERRORS.includes(errorCode ?? '')) return null;
  throw new Error(`Authorization failed with "${errorCode}"`);
}

/** Returns `idToken` if it answers this request. Firebase verifies its signature. */
function requireNonce(idToken: string | undefined, expectedNonce: string): string {
  const payload = idToken?.split('.')[1];
  if (!idToken || !payload) throw new Error('The response has no ID token');
  const base64 = payload.replaceAll('-', '+').replaceAll('_', '/');
  const json = atob(base64.padEnd(Math.ceil(base64.length / 4) * 4, '='));
  if (claimsSchema.parse(JSON.parse(json)).nonce !== expectedNonce)
    throw new Error("The ID token's nonce differs from the request's");
  return idToken;
}

export async function requestGoogleToken({
  clientId,
  applicationId,
}: GoogleSettings): Promise<IdentityToken | null> {
  const nonce = randomUUID();
  const redirectUri = getGoogleRedirectUrl(applicationId);
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
    state: randomUUID(),
    extraParams: { nonce },
  });
  const response = await authorize(request, GOOGLE_DISCOVERY, redirectUri);
  if (!response) return null;
  const exchange = exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: response.code ?? '',
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    GOOGLE_DISCOVERY,
  );
  const { idToken } = await withTimeout(exchange, TOKEN_EXCHANGE_TIMEOUT_MS);
  return { provider: 'google', idToken: requireNonce(idToken, nonce) };
}

/** Apple receives the SHA-256 of the nonce, and Firebase the nonce itself. */
export async function requestAppleToken({
  servicesId,
  relayUrl,
}: AppleSettings): Promise<IdentityToken | null> {
  const rawNonce = randomUUID();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  const request = new AuthRequest({
    clientId: servicesId,
    redirectUri: relayUrl,
    responseType: 'code id_token',
    scopes: ['email'],
    usePKCE: false,
    state: randomUUID(),
    extraParams: { nonce, response_mode: 'form_post' },
  });
  const response = await authorize(request, APPLE_DISCOVERY, APPLE_RETURN_URL);
  return (
    response && { provider: 'apple', idToken: requireNonce(response.id_token, nonce), rawNonce }
  );
}
