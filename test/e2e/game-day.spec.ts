import type { Page } from '@playwright/test';

import { CHIEFS_FOLLOW, CHIEFS_SLIDE_TEST_ID, publishChiefsGame } from '../../dev/harness/liveGame';
import { expect, test } from './fixtures';
import { createMessages, getMessageSlide, openTab } from './ownerActions';

async function turnOnGameDaySetting(owner: Page, name: string) {
  await openTab(owner, 'Rotation');
  await owner.getByRole('button', { name: /^Game day/ }).click();
  await owner.getByRole('switch', { name }).click();
}

test('the display stays on a live game, and rotates again at halftime', async ({
  createAccount,
  openOwner,
  openDisplay,
}) => {
  await publishChiefsGame();
  const account = await createAccount({
    follows: [CHIEFS_FOLLOW],
    messages: createMessages('One'),
  });
  await turnOnGameDaySetting(await openOwner(account), 'Stay on my live game');
  const display = await openDisplay(account);
  await display.getByTestId(CHIEFS_SLIDE_TEST_ID).waitFor();

  await expect(getMessageSlide(display, 0).waitFor({ timeout: 6500 })).rejects.toThrow();

  await publishChiefsGame({ statusDetail: 'halftime' });
  await expect(getMessageSlide(display, 0)).toBeVisible();
});

test('a touchdown takes the screen and then gives it back', async ({
  createAccount,
  openOwner,
  openDisplay,
}) => {
  await publishChiefsGame({ score: 27 });
  const account = await createAccount({ follows: [CHIEFS_FOLLOW] });
  await turnOnGameDaySetting(await openOwner(account), 'Score alerts');
  const display = await openDisplay(account);
  await display.getByTestId(CHIEFS_SLIDE_TEST_ID).waitFor();

  await publishChiefsGame({ score: 34 });

  await expect(display.getByTestId('score-alert')).toContainText('Touchdown');
  await expect(display.getByTestId('score-alert')).toBeHidden();
});

test('hiding odds removes them from an upcoming game', async ({
  createAccount,
  openOwner,
  openDisplay,
}) => {
  await publishChiefsGame({
    status: 'scheduled',
    startUtc: new Date(Date.now() + 600_000).toISOString(),
    odds: { spread: -2.5, total: 47.5 },
  });
  const account = await createAccount({ follows: [CHIEFS_FOLLOW] });
  const [owner, display] = await Promise.all([openOwner(account), openDisplay(account)]);
  await expect(display.getByTestId(CHIEFS_SLIDE_TEST_ID)).toContainText('47.5');

  await turnOnGameDaySetting(owner, 'Hide odds');

  await expect(display.getByTestId(CHIEFS_SLIDE_TEST_ID)).not.toContainText('47.5');
});

test('a scheduled message shows only on its days, and the list says when', async ({
  createAccount,
  openOwner,
  openDisplay,
}) => {
  // A zone that is hours from midnight, so that its weekday cannot change during the test.
  const timeZone = Math.abs(new Date().getUTCHours() - 12) < 9 ? 'UTC' : 'Asia/Tokyo';
  const account = await createAccount({
    profile: { timeZone },
    messages: [
      {
        text: 'Happy hour',
        schedule: { weekdays: [0, 1, 2, 3, 4, 5, 6], startMinute: 0, endMinute: 0 },
      },
    ],
  });
  const [owner, display] = await Promise.all([openOwner(account), openDisplay(account)]);
  await expect(getMessageSlide(display, 0)).toBeVisible();

  await openTab(owner, 'Messages');
  await owner.getByRole('button', { name: /Happy hour Showing now/ }).click();
  await owner
    .getByRole('checkbox', {
      name: new Date().toLocaleString('en-US', { weekday: 'long', timeZone }),
    })
    .click();
  await owner.getByRole('button', { name: 'Save' }).click();

  await expect(getMessageSlide(display, 0)).toBeHidden();
  await expect(
    owner.getByRole('button', { name: /Next showing: Tomorrow 12:00 AM/ }),
  ).toBeVisible();
});
