import { PAIRING_CODE_LIFETIME_MS, pairingCodeSchema } from '@rafters/domain/account/pairingCode';
import { MAX_DEVICE_COUNT } from '@rafters/domain/api/callables';
import { getPrivateCollection } from '@rafters/functions/database';
import { getRateLimitReference, RATE_LIMITS } from '@rafters/functions/limits/rateLimits';
import { getDeviceReference } from '@rafters/functions/pairing/devices';
import { Timestamp } from 'firebase-admin/firestore';

import { callFunction, getFunctionUrl } from '../../dev/harness/emulatorClient';
import {
  createApprovedCode,
  createDisplay,
  createOwner,
  getOutcome,
  type OwnerSession,
  setRemainingQuota,
} from './support/sessions';

let owner: OwnerSession;
beforeEach(async () => {
  owner = await createOwner();
});

function createCode() {
  return callFunction('createPairingCode', { platform: 'tablet' });
}

function approve(code: string, { idToken } = owner) {
  return getOutcome(callFunction('approvePairingCode', { code, name: ' Kitchen ' }, idToken));
}

async function setCodeExpiry(code: string, expiresAt: number) {
  await getPrivateCollection('pairingCodes')
    .doc(code)
    .update({ expiresAt: Timestamp.fromMillis(expiresAt) });
}

describe('createPairingCode', () => {
  test('returns a canonical code that lasts ten minutes', async () => {
    const { code, expiresAt, serverTime } = await createCode();

    expect(pairingCodeSchema.parse(code)).toBe(code);
    expect(expiresAt - serverTime).toBe(PAIRING_CODE_LIFETIME_MS);
  });

  test('does not store the poll secret', async () => {
    const { code, pollSecret } = await createCode();

    const stored = await getPrivateCollection('pairingCodes').doc(code).get();
    expect(stored.exists).toBe(true);
    expect(JSON.stringify(stored.data())).not.toContain(pollSecret);
  });

  test('limits the codes of the address that the front end reports, and of no other', async () => {
    const { maxCount, windowMs } = RATE_LIMITS.pairingCodes;
    await getRateLimitReference('pairingCodes', { address: '192.0.2.1' }).set({
      count: maxCount - 1,
      expiresAt: Timestamp.fromMillis(Date.now() + windowMs),
    });
    const getStatus = async (forwardedFor: string) => {
      const headers = { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor };
      const url = getFunctionUrl('createPairingCode');
      return (await fetch(url, { method: 'POST', headers, body: '{"data":{}}' })).status;
    };

    expect(await getStatus('192.0.2.1')).toBe(200);
    expect(await getStatus('192.0.2.9, 192.0.2.1')).toBe(429);
    expect(await getStatus('192.0.2.2')).toBe(200);
  });
});

describe('pollPairingCode', () => {
  test('is pending before approval', async () => {
    expect(await callFunction('pollPairingCode', await createCode())).toEqual({
      status: 'pending',
    });
  });

  test('gives no token to someone who knows only the code on the screen', async () => {
    const { code } = await createApprovedCode(owner);

    for (const pollSecret of ['', code]) {
      expect(await callFunction('pollPairingCode', { code, pollSecret })).toEqual({
        status: 'expired',
      });
    }
  });

  test('gives a token again after a lost response', async () => {
    const display = await createDisplay(owner);

    expect(await callFunction('pollPairingCode', display)).toMatchObject({ status: 'approved' });
  });

  test('gives no token after the first heartbeat', async () => {
    const display = await createDisplay(owner);
    await callFunction('sendHeartbeat', {}, display.idToken);

    expect(await callFunction('pollPairingCode', display)).toEqual({ status: 'expired' });
  });

  test('gives no token after revocation', async () => {
    const pairing = await createApprovedCode(owner);
    await callFunction('revokeDevice', pairing, owner.idToken);

    expect(await callFunction('pollPairingCode', pairing)).toEqual({ status: 'expired' });
  });

  test('gives no token after the code has expired', async () => {
    const pairing = await createApprovedCode(owner);
    await setCodeExpiry(pairing.code, Date.now());

    expect(await callFunction('pollPairingCode', pairing)).toEqual({ status: 'expired' });
  });
});

describe('approvePairingCode', () => {
  test('creates the device from a code typed in lower case with a dash', async () => {
    const { code, deviceId } = await createCode();

    await approve(`${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase());

    expect((await getDeviceReference({ ...owner, deviceId }).get()).data()).toEqual({
      name: 'Kitchen',
      platform: 'tablet',
      revoked: false,
      lastSeenAt: null,
      createdAt: expect.any(Timestamp),
    });
  });

  test('refuses an unknown code', async () => {
    expect(await approve('AAAAAAAA')).toBe('code-not-found');
  });

  test('refuses an expired code', async () => {
    const { code } = await createCode();
    await setCodeExpiry(code, Date.now());

    expect(await approve(code)).toBe('code-expired');
  });

  test('accepts only one of two accounts that approve a code at once', async () => {
    const [{ code }, otherOwner] = await Promise.all([createCode(), createOwner()]);

    const outcomes = await Promise.all([approve(code), approve(code, otherOwner)]);

    expect(outcomes.sort()).toEqual(['accepted', 'code-used']);
  });

  test('counts wrong codes as attempts, and then refuses even a right one', async () => {
    await setRemainingQuota('approvalAttempts', owner.uid, 1);
    await approve('AAAAAAAA');

    expect(await approve((await createCode()).code)).toBe('rate-limited');
  });

  test('accepts attempts again when the window has ended', async () => {
    await setRemainingQuota('approvalAttempts', owner.uid, 0, Date.now());

    expect(await approve((await createCode()).code)).toBe('accepted');
  });

  test('limits the devices of an account, not counting revoked ones', async () => {
    const devices = Array.from({ length: MAX_DEVICE_COUNT }, (_, index) => ({
      name: 'Bar',
      revoked: index === 0,
    }));
    const busyOwner = await createOwner({ devices });

    expect(await approve((await createCode()).code, busyOwner)).toBe('accepted');
    expect(await approve((await createCode()).code, busyOwner)).toBe('limit-reached');
  });
});
