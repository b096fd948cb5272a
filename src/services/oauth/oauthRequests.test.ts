import { createHash } from 'node:crypto';

import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { Linking } from 'react-native';

import { redirectSystemPath } from '@/app/+native-intent';

import { requestAppleToken, requestGoogleToken } from './oauthRequests';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual<object>('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual<typeof import('node:crypto')>('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    randomUUID: () => crypto.randomUUID(),
    getRandomValues: (array: Uint8Array) => crypto.randomFillSync(array),
    digestStringAsync: (algorithm: string, text: string, options?: { encoding: 'base64' }) =>
      Promise.resolve(
        crypto
          .createHash(algorithm)
          .update(text)
          .digest(options?.encoding ?? 'hex'),
      ),
  };
});

const APPLE = { servicesId: 'com.example.web', relayUrl: 'https://relay.example/apple' };
const GOOGLE = { clientId: 'client', applicationId: 'com.example.app' };

type Query = Record<string, string>;

function createIdToken(nonce: string | undefined) {
  return `header.${Buffer.from(JSON.stringify({ nonce })).toString('base64url')}.signature`;
}

/** Makes the browser redirect with the request's `state` and the result of `respond`. */
function mockRedirect(respond: (query: Query) => Query) {
  const request: Query = {};
  jest.mocked(openAuthSessionAsync).mockImplementation((url, returnUrl) => {
    Object.assign(request, Object.fromEntries(new URL(url).searchParams));
    const response = new URLSearchParams({ state: request.state!, ...respond(request) });
    return Promise.resolve({ type: 'success', url: `${returnUrl}?${response.toString()}` });
  });
  return request;
}

function mockTokenEndpoint(getNonce: () => string | undefined) {
  return jest.spyOn(globalThis, 'fetch').mockImplementation(() =>
    Promise.resolve({
      headers: new Map(),
      json: () => Promise.resolve({ access_token: 'access', id_token: createIdToken(getNonce()) }),
    } as unknown as Response),
  );
}

describe('Apple', () => {
  test('posts to the relay with the hash of the nonce that Firebase gets', async () => {
    const request = mockRedirect(({ nonce }) => ({ id_token: createIdToken(nonce) }));

    const token = await requestAppleToken(APPLE);

    const rawNonce = token?.provider === 'apple' ? token.rawNonce : '';
    expect(request).toMatchObject({
      redirect_uri: APPLE.relayUrl,
      response_mode: 'form_post',
      nonce: createHash('sha256').update(rawNonce).digest('hex'),
    });
  });

  test('rejects a response with another state', async () => {
    mockRedirect(({ nonce }) => ({ state: 'other', id_token: createIdToken(nonce) }));
    await expect(requestAppleToken(APPLE)).rejects.toThrow('state_mismatch');
  });

  test('rejects a token with another nonce', async () => {
    mockRedirect(() => ({ id_token: createIdToken('other') }));
    await expect(requestAppleToken(APPLE)).rejects.toThrow('nonce');
  });

  test("Cancel on Apple's page yields no token", async () => {
    mockRedirect(() => ({ error: 'user_cancelled_authorize' }));
    expect(await requestAppleToken(APPLE)).toBeNull();
  });

  test('closing the browser yields no token', async () => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });
    expect(await requestAppleToken(APPLE)).toBeNull();
  });

  test('accepts a redirect that arrives after Android has reported a dismissal', async () => {
    jest.mocked(openAuthSessionAsync).mockImplementation((url, returnUrl) => {
      const { state, nonce } = Object.fromEntries(new URL(url).searchParams);
      const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
      const redirectUrl = `${returnUrl}?state=${state}&id_token=${createIdToken(nonce)}`;
      setTimeout(() => listener({ url: redirectUrl }), 0);
      return Promise.resolve({ type: WebBrowserResultType.DISMISS });
    });
    expect(await requestAppleToken(APPLE)).toMatchObject({ provider: 'apple' });
  });
});

describe('Google', () => {
  test('exchanges the code with the PKCE verifier of its challenge', async () => {
    const request = mockRedirect(() => ({ code: 'the-code' }));
    const fetchMock = mockTokenEndpoint(() => request.nonce);

    const token = await requestGoogleToken(GOOGLE);

    const body = new URLSearchParams(fetchMock.mock.lastCall![1]!.body as string);
    const challenge = createHash('sha256').update(body.get('code_verifier')!).digest('base64url');
    expect(challenge).toBe(request.code_challenge);
    expect(token).toEqual({ provider: 'google', idToken: createIdToken(request.nonce) });
  });

  test('rejects a token with another nonce', async () => {
    mockRedirect(() => ({ code: 'the-code' }));
    mockTokenEndpoint(() => 'other');
    await expect(requestGoogleToken(GOOGLE)).rejects.toThrow('nonce');
  });
});

test.each([
  ['rafters://auth/apple?state=1&id_token=2', null],
  ['com.example.app:/oauthredirect?code=1', null],
  ['rafters://approve/K7QM4XPD', 'rafters://approve/K7QM4XPD'],
])('for %s the router opens %s', (path, expectedPath) => {
  expect(redirectSystemPath({ path })).toBe(expectedPath);
});
