import {
  PAIRING_CODE_LIFETIME_MS,
  PAIRING_POLL_INTERVAL_MS,
} from '@rafters/domain/account/pairingCode';
import { createFakeAuth } from '@test/fakes/fakeAuth';
import { createFakeBackend } from '@test/fakes/fakeBackend';

import { AuthError } from '@/services/auth';
import { BackendError } from '@/services/backend';

import { INITIAL_PAIRING_STATE, startPairing } from './pairing';

/** The server's clock is decades from the device's. */
const SERVER_TIME = 1000;

async function startOnFakes() {
  let codeCount = 0;
  let state = INITIAL_PAIRING_STATE;
  const auth = createFakeAuth(null, 'password');
  const backend = createFakeBackend(
    {},
    {
      createPairingCode: () => ({
        code: `CODE${++codeCount}`,
        deviceId: 'device',
        pollSecret: 'secret',
        expiresAt: SERVER_TIME + PAIRING_CODE_LIFETIME_MS,
        serverTime: SERVER_TIME,
      }),
      pollPairingCode: () => ({ status: 'pending' }),
    },
  );
  const pairing = startPairing({ auth, backend }, 'tv', (next) => (state = next));
  await jest.advanceTimersByTimeAsync(0);
  const getPollCount = () => backend.calls.filter(({ name }) => name === 'pollPairingCode').length;
  return { auth, backend, pairing, getPollCount, getState: () => state };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('polls every 3 s', async () => {
  const { getPollCount } = await startOnFakes();
  await jest.advanceTimersByTimeAsync(30_000);
  expect(getPollCount()).toBe(10);
});

test("keeps a code for its lifetime on the server's clock, then replaces it", async () => {
  const { getState } = await startOnFakes();
  await jest.advanceTimersByTimeAsync(PAIRING_CODE_LIFETIME_MS - 1);
  expect(getState().pairingCode?.code).toBe('CODE1');
  await jest.advanceTimersByTimeAsync(10);
  expect(getState().pairingCode?.code).toBe('CODE2');
});

test('collects an approval made in the last second', async () => {
  const { auth, backend } = await startOnFakes();
  await jest.advanceTimersByTimeAsync(PAIRING_CODE_LIFETIME_MS - 500);
  backend.handlers.pollPairingCode = () => ({ status: 'approved', token: 'token' });
  await jest.advanceTimersByTimeAsync(500);
  expect(auth.signInAsDisplay).toHaveBeenCalledWith('token');
});

test('asks for the token again when signing in with it fails', async () => {
  const { auth, backend } = await startOnFakes();
  backend.handlers.pollPairingCode = () => ({ status: 'approved', token: 'token' });
  auth.signInAsDisplay.mockRejectedValueOnce(new AuthError('unreachable'));
  await jest.advanceTimersByTimeAsync(2 * PAIRING_POLL_INTERVAL_MS);
  expect(auth.session.getState()).not.toBeNull();
});

test('keeps its code through an outage', async () => {
  const { backend, getState } = await startOnFakes();
  backend.isReachable = false;
  await jest.advanceTimersByTimeAsync(60_000);
  expect(getState()).toMatchObject({ pairingCode: { code: 'CODE1' }, problem: 'unreachable' });

  backend.isReachable = true;
  await jest.advanceTimersByTimeAsync(PAIRING_POLL_INTERVAL_MS);
  expect(getState()).toMatchObject({ pairingCode: { code: 'CODE1' }, problem: null });
});

test('shows no expired code while the server refuses a new one', async () => {
  const { backend, getState } = await startOnFakes();
  backend.handlers.createPairingCode = () => Promise.reject(new BackendError('rate-limited'));
  await jest.advanceTimersByTimeAsync(PAIRING_CODE_LIFETIME_MS + 10);
  expect(getState()).toEqual({ pairingCode: null, problem: 'rate-limited' });
});

test('sends nothing after it is stopped', async () => {
  const { pairing, getPollCount } = await startOnFakes();
  pairing.stop();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(getPollCount()).toBe(0);
});
