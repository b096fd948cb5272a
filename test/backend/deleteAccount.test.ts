import { setTimeout as sleep } from 'node:timers/promises';

import { DAY_MS } from '@rafters/domain/time/durations';
import { deleteAccount } from '@rafters/functions/accounts/deleteAccount';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { callFunction } from '../../dev/harness/emulatorClient';
import { findDocumentPaths } from '../../dev/harness/findDocumentPaths';
import { createFakeReceipt } from '../../dev/standIns/fakeReceipt';
import { createDisplay, createOwner, editClaims, getOutcome } from './support/sessions';

/** Returns an owner with a document in every collection that the server writes. */
async function createFurnishedOwner() {
  const owner = await createOwner({ follows: ['league:nba'], messages: [{ text: 'Welcome' }] });
  const display = await createDisplay(owner);
  const report = { slideId: null, isPaused: false, slides: [] };
  await callFunction('sendHeartbeat', { report }, display.idToken);
  const receipt = createFakeReceipt({ purchaseId: owner.uid, expiresAt: Date.now() + 60 * DAY_MS });
  await callFunction('submitReceipt', { receipt }, owner.idToken);
  return { ...owner, display };
}

test('deletion removes every document and the Auth user', async () => {
  const owner = await createFurnishedOwner();

  await callFunction('deleteAccount', {}, owner.idToken);

  expect(await findDocumentPaths(owner.uid)).toEqual([]);
  await expect(getAuth().getUser(owner.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('deletion signs the displays out', async () => {
  const { idToken, display } = await createFurnishedOwner();

  await callFunction('deleteAccount', {}, idToken);

  expect(await callFunction('sendHeartbeat', {}, display.idToken)).toMatchObject({
    status: 'revoked',
  });
});

test('deletion leaves another account as it was', async () => {
  const otherOwner = await createFurnishedOwner();
  const expectedPaths = await findDocumentPaths(otherOwner.uid);

  await callFunction('deleteAccount', {}, (await createOwner()).idToken);

  expect(expectedPaths).not.toEqual([]);
  expect(await findDocumentPaths(otherOwner.uid)).toEqual(expectedPaths);
});

test('deletion needs a recent sign-in', async () => {
  const { uid, idToken } = await createOwner();
  const staleIdToken = editClaims(idToken, { auth_time: Math.floor(Date.now() / 1000) - 301 });

  expect(await getOutcome(callFunction('deleteAccount', {}, staleIdToken))).toBe(
    'recent-sign-in-required',
  );
  expect(await findDocumentPaths(uid)).toContain(`entitlements/${uid}`);
});

test('deletion can be retried after a failure halfway', async () => {
  const { uid, idToken } = await createFurnishedOwner();
  jest.spyOn(getFirestore(), 'recursiveDelete').mockRejectedValueOnce(new Error('Unavailable'));
  await expect(deleteAccount({ uid, signedInAt: Date.now() })).rejects.toThrow('Unavailable');
  await expect(getAuth().getUser(uid)).resolves.toBeDefined();

  await callFunction('deleteAccount', {}, idToken);

  expect(await findDocumentPaths(uid)).toEqual([]);
});

test('deletion can be retried after a lost response', async () => {
  const { idToken } = await createOwner();
  await callFunction('deleteAccount', {}, idToken);

  expect(await getOutcome(callFunction('deleteAccount', {}, idToken))).toBe('accepted');
});

test('deleting the Auth user another way removes every document', async () => {
  const { uid } = await createFurnishedOwner();

  await getAuth().deleteUser(uid);

  const deadline = Date.now() + 30_000;
  while ((await findDocumentPaths(uid)).length > 0 && Date.now() < deadline) await sleep(200);
  expect(await findDocumentPaths(uid)).toEqual([]);
});
