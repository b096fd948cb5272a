import { getUserCollection } from '@rafters/functions/database';
import { writeEntitlement } from '@rafters/functions/entitlements/entitlementRecords';
import { getDeviceReference } from '@rafters/functions/pairing/devices';
import { Timestamp } from 'firebase-admin/firestore';

import { callFunction } from '../../dev/harness/emulatorClient';
import { createDisplay, createOwner, getOutcome, type OwnerSession } from './support/sessions';

const REPORT = {
  slideId: 'messages:a',
  isPaused: false,
  slides: [{ id: 'messages:a', kind: 'messages' as const, label: 'Welcome' }],
};

let owner: OwnerSession;
let display: Awaited<ReturnType<typeof createDisplay>>;
beforeEach(async () => {
  owner = await createOwner();
  display = await createDisplay(owner);
});

async function sendHeartbeat(report?: typeof REPORT) {
  return (await callFunction('sendHeartbeat', { report }, display.idToken)).status;
}

function revokeDevice({ idToken } = owner) {
  return callFunction('revokeDevice', { deviceId: display.deviceId }, idToken);
}

function getDevice() {
  return getDeviceReference({ uid: owner.uid, deviceId: display.deviceId });
}

async function readReport() {
  return (await getUserCollection(owner.uid, 'reports').doc(display.deviceId).get()).data();
}

test('a heartbeat records when the display was last seen', async () => {
  expect(await sendHeartbeat()).toBe('active');
  expect((await getDevice().get()).get('lastSeenAt')).toBeInstanceOf(Timestamp);
});

test('a heartbeat stores its report', async () => {
  await sendHeartbeat(REPORT);

  expect(await readReport()).toEqual({ ...REPORT, updatedAt: expect.any(Timestamp) });
});

test('a revoked display is told so, and its report is not stored', async () => {
  await revokeDevice();

  expect(await sendHeartbeat(REPORT)).toBe('revoked');
  expect(await readReport()).toBeUndefined();
});

test('a display without a device document counts as revoked', async () => {
  await getDevice().delete();

  expect(await sendHeartbeat()).toBe('revoked');
});

test('the display of a lapsed account is told so', async () => {
  await writeEntitlement(owner.uid, { active: false, expiresAt: null, source: 'operator' });

  expect(await sendHeartbeat()).toBe('lapsed');
});

test('revocation deletes the report and schedules the device for deletion', async () => {
  await sendHeartbeat(REPORT);

  await revokeDevice();

  expect(await readReport()).toBeUndefined();
  expect((await getDevice().get()).get('expiresAt')).toBeInstanceOf(Timestamp);
});

test('another account cannot revoke the display', async () => {
  expect(await getOutcome(revokeDevice(await createOwner()))).toBe('not-found');
  expect(await sendHeartbeat()).toBe('active');
});
