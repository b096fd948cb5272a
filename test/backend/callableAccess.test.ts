import { CALLABLE_REQUEST_SCHEMAS, type CallableName } from '@rafters/domain/api/callables';
import { MAX_KEYS_PER_REQUEST } from '@rafters/domain/feeds/feedApi';
import { MAX_REQUEST_BYTES } from '@rafters/functions/callables/createCallable';
import { writeEntitlement } from '@rafters/functions/entitlements/entitlementRecords';

import { callFunction } from '../../dev/harness/emulatorClient';
import { createDisplay, createOwner, editClaims, getOutcome } from './support/sessions';

async function createIdTokens() {
  const owner = await createOwner();
  const display = await createDisplay(owner);
  const revokedDisplay = await createDisplay(owner);
  await callFunction('revokeDevice', revokedDisplay, owner.idToken);
  const lapsedOwner = await createOwner();
  const lapsedDisplay = await createDisplay(lapsedOwner);
  await writeEntitlement(lapsedOwner.uid, { active: true, expiresAt: Date.now(), source: 'test' });
  return {
    owner: owner.idToken,
    lapsedOwner: lapsedOwner.idToken,
    display: display.idToken,
    revokedDisplay: revokedDisplay.idToken,
    lapsedDisplay: lapsedDisplay.idToken,
    displayWithoutClaim: editClaims(display.idToken, { deviceId: undefined }),
    signedOut: undefined,
  };
}

type Outcomes = Record<keyof Awaited<ReturnType<typeof createIdTokens>>, string>;

const ANYONE: Outcomes = {
  owner: 'authorized',
  lapsedOwner: 'authorized',
  display: 'authorized',
  revokedDisplay: 'authorized',
  lapsedDisplay: 'authorized',
  displayWithoutClaim: 'authorized',
  signedOut: 'authorized',
};
const ANY_OWNER: Outcomes = {
  owner: 'authorized',
  lapsedOwner: 'authorized',
  display: 'forbidden',
  revokedDisplay: 'forbidden',
  lapsedDisplay: 'forbidden',
  displayWithoutClaim: 'forbidden',
  signedOut: 'signed-out',
};
const ENTITLED_OWNER: Outcomes = { ...ANY_OWNER, lapsedOwner: 'not-entitled' };

/** No request names an account, so another account acts only on its own data; see each function's tests. */
const EXPECTED_OUTCOMES: Record<CallableName, Outcomes> = {
  createPairingCode: ANYONE,
  pollPairingCode: ANYONE,
  approvePairingCode: ENTITLED_OWNER,
  sendHeartbeat: {
    ...ANYONE,
    owner: 'forbidden',
    lapsedOwner: 'forbidden',
    displayWithoutClaim: 'forbidden',
    signedOut: 'signed-out',
  },
  revokeDevice: ANY_OWNER,
  getFeeds: {
    ...ENTITLED_OWNER,
    display: 'authorized',
    revokedDisplay: 'device-revoked',
    lapsedDisplay: 'not-entitled',
  },
  lookUpZip: ENTITLED_OWNER,
  addZip: ENTITLED_OWNER,
  addSymbol: ENTITLED_OWNER,
  submitReceipt: ANY_OWNER,
  deleteAccount: ANY_OWNER,
};

let idTokens: Awaited<ReturnType<typeof createIdTokens>>;
beforeAll(async () => {
  idTokens = await createIdTokens();
});

test.each(Object.keys(CALLABLE_REQUEST_SCHEMAS) as CallableName[])(
  '%s authorizes the expected callers',
  async (name) => {
    const outcomes: Record<string, string> = {};
    for (const [role, idToken] of Object.entries(idTokens)) {
      // Parsing follows authorization, so a malformed request shows the verdict and changes nothing.
      const outcome = await getOutcome(callFunction(name, 'malformed' as never, idToken));
      outcomes[role] = outcome === 'invalid-request' ? 'authorized' : outcome;
    }

    expect(outcomes).toEqual(EXPECTED_OUTCOMES[name]);
  },
);

test('a request over the size limit is refused', async () => {
  const request = { feeds: [], padding: 'a'.repeat(MAX_REQUEST_BYTES) };

  expect(await getOutcome(callFunction('getFeeds', request, idTokens.owner))).toBe(
    'invalid-request',
  );
});

test.each([
  [MAX_KEYS_PER_REQUEST, 'accepted'],
  [MAX_KEYS_PER_REQUEST + 1, 'invalid-request'],
])('getFeeds with %i keys is %s', async (length, expected) => {
  const feeds = Array.from({ length }, () => ({ key: 'unknown' }));

  expect(await getOutcome(callFunction('getFeeds', { feeds }, idTokens.owner))).toBe(expected);
});
