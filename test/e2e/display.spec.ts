import type { Page } from '@playwright/test';

import { CHIEFS_FOLLOW, CHIEFS_SLIDE_TEST_ID, publishChiefsGame } from '../../dev/harness/liveGame';
import { expect, test } from './fixtures';
import { createMessages, getMessageSlide } from './ownerActions';

const CONTROLLED_CLOCK = { prepare: (page: Page) => page.clock.install() };

test('a new account’s display asks for content and names the account', async ({
  createAccount,
  openDisplay,
}) => {
  const account = await createAccount();
  const display = await openDisplay(account);

  await expect(display.getByText('Choose content on your phone')).toBeVisible();
  await expect(display.getByText(account.email)).toBeVisible();
});

test('a hold of 10 s advances after 10 ± 1 s', async ({ createAccount, openDisplay }) => {
  const display = await openDisplay(
    await createAccount({
      messages: createMessages('One', 'Two', 'Three'),
      rotation: { holdSeconds: 10 },
    }),
  );
  const getStartTime = async (index: number) => {
    const selector = `[data-testid="slide:message/message-${index}"]`;
    return (
      await display.waitForFunction(
        (query) => document.querySelector(query) && performance.now(),
        selector,
      )
    ).jsonValue();
  };

  const [secondStart, thirdStart] = [await getStartTime(1), await getStartTime(2)];

  expect(Math.abs(thirdStart! - secondStart! - 10_000)).toBeLessThanOrEqual(1000);
});

test('a tap pauses for as long as it lasts, and a second tap resumes', async ({
  createAccount,
  openDisplay,
}) => {
  const display = await openDisplay(
    await createAccount({ messages: createMessages('One', 'Two'), rotation: { holdSeconds: 20 } }),
    CONTROLLED_CLOCK,
  );
  await getMessageSlide(display, 0).waitFor();

  await display.mouse.click(960, 400);
  await expect(display.getByText('Paused')).toBeVisible();
  await display.clock.fastForward(60_000);
  await expect(getMessageSlide(display, 0)).toBeVisible();

  await display.mouse.click(960, 400);
  await expect(display.getByText('Paused')).toBeHidden();
  await display.clock.fastForward(20_000);
  await expect(getMessageSlide(display, 1)).toBeVisible();
});

test('offline, slides keep cycling with the offline icon, and a live game is Delayed after 45 s', async ({
  createAccount,
  openDisplay,
}) => {
  const account = await createAccount({
    follows: [CHIEFS_FOLLOW],
    messages: createMessages('One'),
  });
  await publishChiefsGame({}, { cadenceSeconds: 15 });
  const display = await openDisplay(account, CONTROLLED_CLOCK);
  const gameSlide = display.getByTestId(CHIEFS_SLIDE_TEST_ID);
  await gameSlide.waitFor();

  await display.context().setOffline(true);
  await expect(display.getByLabel('Offline').first()).toBeVisible();
  await expect(display.getByText('Delayed')).toBeHidden();
  await expect(getMessageSlide(display, 0)).toBeVisible();
  await display.clock.fastForward(45_000);

  await expect(gameSlide.getByText('Delayed')).toBeVisible();
});

test('after a restart with no network, a display cycles its cached slides and then catches up', async ({
  createAccount,
  openDisplay,
}) => {
  await publishChiefsGame({ score: 27 });
  const display = await openDisplay(await createAccount({ follows: [CHIEFS_FOLLOW] }));
  const gameSlide = display.getByTestId(CHIEFS_SLIDE_TEST_ID);
  await gameSlide.waitFor();
  const appPort = new URL(display.url()).port;

  // The app itself is installed on a device, so only the servers are cut off.
  await display.route(
    (url) => url.port !== appPort,
    (route) => route.abort(),
  );
  await publishChiefsGame({ score: 35 });
  await display.reload();
  await expect(gameSlide.getByText('27').first()).toBeVisible();
  await expect(display.getByLabel('Offline')).toBeVisible();

  await display.unrouteAll();
  await expect(gameSlide.getByText('35').first()).toBeVisible({ timeout: 60_000 });
});
