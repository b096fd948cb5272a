import { getFunctionUrl } from '../../dev/harness/emulatorClient';

const RELAY_URL = getFunctionUrl('appleSignInRelay');

async function postForm(fields: Record<string, string>) {
  const body = new URLSearchParams(fields);
  const response = await fetch(RELAY_URL, { method: 'POST', body, redirect: 'manual' });
  return { status: response.status, location: response.headers.get('location') };
}

test('forwards the state and the ID token, and no other field', async () => {
  const fields = { state: 'a', id_token: 'b.c.d', code: 'e', redirect_uri: 'other://callback' };

  expect(await postForm(fields)).toEqual({
    status: 303,
    location: 'rafters://auth/apple?state=a&id_token=b.c.d',
  });
});

test('forwards an error', async () => {
  expect(await postForm({ state: 'a', error: 'user_cancelled_authorize' })).toEqual({
    status: 303,
    location: 'rafters://auth/apple?state=a&error=user_cancelled_authorize',
  });
});

test('keeps URL and header syntax inside its parameter', async () => {
  const fields = { state: 'a&id_token=b#c\r\nd: é', id_token: 'e' };

  const { location } = await postForm(fields);

  expect([...new URL(location!).searchParams]).toEqual(Object.entries(fields));
});

test.each<[string, Record<string, string>]>([
  ['no state', { id_token: 'b' }],
  ['no token or error', { state: 'a' }],
  ['an oversized token', { state: 'a', id_token: 'b'.repeat(4097) }],
])('refuses a form with %s', async (_description, fields) => {
  expect(await postForm(fields)).toEqual({ status: 400, location: null });
});

test('refuses GET', async () => {
  const response = await fetch(`${RELAY_URL}?state=a&id_token=b`, { redirect: 'manual' });

  expect(response.status).toBe(405);
});
