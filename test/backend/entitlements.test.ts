import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { DAY_MS, MINUTE_MS } from '@rafters/domain/time/durations';
import {
  readEntitlement,
  writeEntitlement,
} from '@rafters/functions/entitlements/entitlementRecords';
import { submitReceipt } from '@rafters/functions/entitlements/receipts';
import { rejectingReceiptVerifier } from '@rafters/functions/entitlements/receiptVerifier';
import { sendHeartbeat } from '@rafters/functions/pairing/heartbeat';

import { PROJECT_ID } from '../../dev/harness/emulatorAdmin';
import { callFunction } from '../../dev/harness/emulatorClient';
import { createFakeReceipt } from '../../dev/standIns/fakeReceipt';
import { createOwner, getOutcome, type OwnerSession, setRemainingQuota } from './support/sessions';

const NEXT_MONTH = Date.now() + 30 * DAY_MS;

let owner: OwnerSession;
let purchaseId: string;
beforeEach(async () => {
  owner = await createOwner({ isEntitled: false, devices: [{ id: 'tv', name: 'Bar' }] });
  purchaseId = randomUUID();
});

function submitPurchase(expiresAt: number, { idToken } = owner) {
  const receipt = createFakeReceipt({ purchaseId, expiresAt });
  return callFunction('submitReceipt', { receipt }, idToken);
}

function getFeedsOutcome() {
  return getOutcome(callFunction('getFeeds', { feeds: [] }, owner.idToken));
}

describe('submitReceipt', () => {
  test('entitles the account until the purchase expires', async () => {
    expect(await submitPurchase(NEXT_MONTH)).toEqual({
      entitlement: { active: true, expiresAt: NEXT_MONTH, source: 'fake-store' },
    });
    expect(await getFeedsOutcome()).toBe('accepted');
  });

  test('does not entitle the account for an expired purchase', async () => {
    await submitPurchase(Date.now() - 1);

    expect(await getFeedsOutcome()).toBe('not-entitled');
  });

  test('extends the entitlement for a renewal', async () => {
    await submitPurchase(Date.now() + DAY_MS);
    await submitPurchase(NEXT_MONTH);

    expect(await readEntitlement(owner.uid)).toMatchObject({ expiresAt: NEXT_MONTH });
  });

  test('keeps a longer entitlement from another source', async () => {
    const grant = { active: true, expiresAt: null, source: 'operator' };
    await writeEntitlement(owner.uid, grant);

    expect(await submitPurchase(NEXT_MONTH)).toEqual({ entitlement: grant });
  });

  test('refuses a purchase that another account has submitted', async () => {
    await submitPurchase(NEXT_MONTH, await createOwner());

    expect(await getOutcome(submitPurchase(NEXT_MONTH))).toBe('receipt-in-use');
    expect(await readEntitlement(owner.uid)).toBeNull();
  });

  test('accepts a purchase whose previous account was deleted', async () => {
    const previousOwner = await createOwner();
    await submitPurchase(NEXT_MONTH, previousOwner);
    await callFunction('deleteAccount', {}, previousOwner.idToken);

    expect(await getOutcome(submitPurchase(NEXT_MONTH))).toBe('accepted');
  });

  test('refuses the remaining ID token of a deleted account', async () => {
    await callFunction('deleteAccount', {}, owner.idToken);

    expect(await getOutcome(submitPurchase(NEXT_MONTH))).toBe('signed-out');
  });

  test('refuses a receipt that the store does not know', async () => {
    const call = callFunction('submitReceipt', { receipt: 'paid' }, owner.idToken);

    expect(await getOutcome(call)).toBe('receipt-invalid');
  });

  test('limits the receipts of an account', async () => {
    await setRemainingQuota('receipts', owner.uid, 0);

    expect(await getOutcome(submitPurchase(NEXT_MONTH))).toBe('rate-limited');
  });

  test("refuses the fake store's receipt under the production verifier", async () => {
    const receipt = createFakeReceipt({ purchaseId, expiresAt: NEXT_MONTH });

    await expect(submitReceipt(owner.uid, receipt, rejectingReceiptVerifier)).rejects.toMatchObject(
      {
        details: { reason: 'receipt-invalid' },
      },
    );
  });
});

describe('the renewal check of a heartbeat', () => {
  const createVerifier = (active = true) => ({
    verify: jest.fn(() =>
      Promise.resolve({ purchaseId, source: 'fake-store', active, expiresAt: NEXT_MONTH }),
    ),
  });
  const sendHeartbeatWith = (verifier: ReturnType<typeof createVerifier>) =>
    sendHeartbeat({}, { uid: owner.uid, deviceId: 'tv' }, verifier);

  test('records a renewal shortly before the expiry', async () => {
    await submitPurchase(Date.now() + 10 * MINUTE_MS);

    await sendHeartbeatWith(createVerifier());

    expect(await readEntitlement(owner.uid)).toMatchObject({ expiresAt: NEXT_MONTH });
  });

  test('ends the entitlement of a refunded purchase', async () => {
    await submitPurchase(Date.now() + 10 * MINUTE_MS);

    await sendHeartbeatWith(createVerifier(false));

    expect(await getFeedsOutcome()).toBe('not-entitled');
  });

  test('does not ask the store long before the expiry', async () => {
    await submitPurchase(Date.now() + DAY_MS);
    const verifier = createVerifier();

    await sendHeartbeatWith(verifier);

    expect(verifier.verify).not.toHaveBeenCalled();
  });

  test('keeps the display active, and does not ask again at once, when the store is down', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    await submitPurchase(Date.now() + 10 * MINUTE_MS);
    const verifier = createVerifier();
    verifier.verify.mockRejectedValue(new Error('Store is down'));

    expect(await sendHeartbeatWith(verifier)).toMatchObject({ status: 'active' });
    await sendHeartbeatWith(verifier);
    expect(verifier.verify).toHaveBeenCalledTimes(1);
  });
});

describe('npm run entitlement', () => {
  const runCommand = (...options: string[]) =>
    promisify(execFile)(
      'npm',
      ['run', '-s', 'entitlement', '--', ...options, '--project', PROJECT_ID],
      {
        env: process.env,
      },
    );

  test('grants an entitlement until a time', async () => {
    await runCommand('grant', owner.email, '--until', new Date(NEXT_MONTH).toISOString());

    expect(await readEntitlement(owner.uid)).toMatchObject({ active: true, expiresAt: NEXT_MONTH });
  });

  test('ends an entitlement', async () => {
    await submitPurchase(NEXT_MONTH);

    await runCommand('end', owner.email);

    expect(await getFeedsOutcome()).toBe('not-entitled');
  });

  test('names an unknown email', async () => {
    await expect(runCommand('grant', 'nobody@example.com')).rejects.toMatchObject({
      code: 1,
      stderr: 'No account has the email "nobody@example.com"\n',
    });
  });
});
