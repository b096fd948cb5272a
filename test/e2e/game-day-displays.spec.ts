import type { Page } from '@playwright/test';
import { getUserCollection } from '@rafters/functions/database';

import { CHIEFS_FOLLOW, CHIEFS_SLIDE_TEST_ID, publishChiefsGame } from '../../dev/harness/liveGame';
import { expect, test } from './fixtures';
import { createMessages, getMessageSlide, openDevice } from './ownerActions';

async function openDeviceSettings(owner: Page) {
  await openDevice(owner);
  await owner.getByRole('button', { name: /^Content and timing/ }).click();
}

test('the phone steps, chooses and pauses the display’s slide, and shows which it is', async ({
  createAccount,
  openOwner,
  openDisplay,
}) => {
  const account = await createAccount({
    messages: createMessages('One', 'Two', 'Three'),
    rotation: { holdSeconds: 120 },
  });
  const [owner, display] = await Promise.all([openOwner(account), openDisplay(account)]);
  await openDevice(owner);

  await owner.getByLabel('Show this now: Three').click();
  await expect(getMessageSlide(display, 2)).toBeVisible();
  await owner.getByLabel('Previous slide').click();
  await expect(getMessageSlide(display, 1)).toBeVisible();
  await owner.getByLabel('Pause', { exact: true }).click();

  await expect(getMessageSlide(display, 1).getByText('Paused')).toBeVisible();
  await expect(owner.getByRole('img', { name: 'Now showing: Two' }).last()).toBeVisible();
  await expect(owner.getByLabel('Resume', { exact: true })).toBeVisible();
});

test('a stream delay holds a new score back', async ({ createAccount, openOwner, openDisplay }) => {
  await publishChiefsGame({ score: 27 });
  const account = await createAccount({ follows: [CHIEFS_FOLLOW] });
  const [owner, display] = await Promise.all([openOwner(account), openDisplay(account)]);
  await openDeviceSettings(owner);
  await owner.getByLabel('Scores arrive later by: more').click();
  await display.waitForFunction(() =>
    JSON.stringify(localStorage).includes('streamDelaySeconds\\":5'),
  );

  const publishedAt = Date.now();
  await publishChiefsGame({ score: 35 });
  await display.getByTestId(CHIEFS_SLIDE_TEST_ID).getByText('35').first().waitFor();

  expect(Date.now() - publishedAt).toBeGreaterThanOrEqual(5000);
});

test('a kind turned off for one display stays on another', async ({
  createAccount,
  openOwner,
  openDisplay,
}) => {
  const account = await createAccount({ messages: createMessages('One') });
  const [owner, display, otherDisplay] = await Promise.all([
    openOwner(account),
    openDisplay(account),
    openDisplay(account, { name: 'Bar' }),
  ]);
  await getMessageSlide(display, 0).waitFor();

  await openDeviceSettings(owner);
  await owner.getByRole('switch', { name: 'Messages' }).click();

  await expect(getMessageSlide(display, 0)).toBeHidden();
  await expect(getMessageSlide(otherDisplay, 0)).toBeVisible();
});

test('quiet hours show a dim clock until a tap wakes the display', async ({
  createAccount,
  openDisplay,
}) => {
  const account = await createAccount({ messages: createMessages('One') });
  const display = await openDisplay(account);
  const [device] = await getUserCollection(account.uid, 'devices').listDocuments();

  await device?.update({ quietHours: { startMinute: 0, endMinute: 0 } });
  await expect(display.getByTestId('quiet-clock')).toBeVisible();
  await display.mouse.click(960, 400);

  await expect(getMessageSlide(display, 0)).toBeVisible();
});
