import { getPrivateCollection } from '@rafters/functions/database';
import { Timestamp } from 'firebase-admin/firestore';

import { getButton, getField } from '../../dev/harness/accountPages';
import { readPairingCode, TV_VIEWPORT } from '../../dev/harness/appPages';
import { callFunction, signInWithPassword } from '../../dev/harness/emulatorClient';
import { expect, test } from './fixtures';

test('a code approved on the phone opens Display within 5 s', async ({
  createAccount,
  openOwner,
  openPage,
}) => {
  const phone = await openOwner(await createAccount());
  const display = await openPage({ viewport: TV_VIEWPORT });
  await display.goto('/pair');
  await phone.goto(`/approve/${await readPairingCode(display)}`);

  await getField(phone, 'Display name').fill('Kitchen');
  await getButton(phone, 'Approve').click();
  await expect(phone).toHaveURL('/displays');

  await expect(display.getByTestId('display-screen')).toBeVisible({ timeout: 5000 });
});

test('after 10 minutes the code has expired and a new one appears', async ({
  createAccount,
  openPage,
}) => {
  const idToken = await signInWithPassword(await createAccount());
  const display = await openPage({
    viewport: TV_VIEWPORT,
    prepare: (page) => page.clock.install(),
  });
  await display.goto('/pair');
  const code = await readPairingCode(display);

  await display.clock.fastForward('09:00');
  await expect(display.getByTestId('pairing-countdown')).toHaveText(/^(1:00|0:[45]\d)$/);
  // The emulator's clock cannot be advanced, so its record is aged instead.
  await getPrivateCollection('pairingCodes').doc(code).update({ expiresAt: Timestamp.now() });
  await display.clock.fastForward('01:00');

  await expect.poll(() => readPairingCode(display)).not.toBe(code);
  await expect(
    callFunction('approvePairingCode', { code, name: 'Kitchen' }, idToken),
  ).rejects.toMatchObject({ reason: 'code-expired' });
});

test('a restarted display plays its cache with an expired token and a network that hangs', async ({
  createAccount,
  openDisplay,
}) => {
  const display = await openDisplay(await createAccount({ messages: [{ text: 'Game night' }] }));
  await expect(display.getByText('Game night')).toBeVisible();
  const appOrigin = new URL(display.url()).origin;
  await display.route(
    (url) => url.origin !== appOrigin,
    () => undefined,
  );
  await display.clock.install({ time: Date.now() + 2 * 60 * 60 * 1000 });

  await display.goto('/');

  // Firebase would give up on the network only after 30 s.
  await expect(display.getByText('Game night')).toBeVisible({ timeout: 4000 });
});
