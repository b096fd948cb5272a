import { DAY_MS } from '@rafters/domain/time/durations';

import { readPairingCode } from '../../dev/harness/appPages';
import { CHIEFS_FOLLOW, CHIEFS_SLIDE_TEST_ID, publishChiefsGame } from '../../dev/harness/liveGame';
import { expect, test } from './fixtures';
import { createMessages, getMessageSlide, openDevice, openTab } from './ownerActions';

const WITHIN_5_SECONDS = { timeout: 5000 };

test('a team followed on the phone is on the display within 5 s', async ({
  createAccount,
  openOwner,
  openDisplay,
}) => {
  const account = await createAccount();
  const [owner, display] = await Promise.all([openOwner(account), openDisplay(account)]);

  await owner.getByRole('button', { name: 'Choose a team' }).click();
  await owner.getByRole('button', { name: 'NFL' }).click();
  await owner.getByLabel('Search teams').fill('  LIONS');
  await owner.getByRole('checkbox', { name: 'Detroit Lions' }).click();

  await expect(display.getByTestId(/^slide:game\/nfl\//)).toContainText('Lions', WITHIN_5_SECONDS);
});

test('with the time zone set to Pacific, a game at 00:00 UTC starts in the afternoon', async ({
  createAccount,
  openOwner,
  openDisplay,
}) => {
  const startDate = new Date(Math.ceil(Date.now() / DAY_MS) * DAY_MS);
  const isWinter = startDate
    .toLocaleString('en-US', { timeZone: 'America/Los_Angeles', timeZoneName: 'short' })
    .endsWith('PST');
  await publishChiefsGame({ status: 'scheduled', startUtc: startDate.toISOString() });
  const account = await createAccount({ follows: [CHIEFS_FOLLOW] });
  const [owner, display] = await Promise.all([openOwner(account), openDisplay(account)]);

  await openTab(owner, 'Rotation');
  await owner.getByRole('button', { name: /^Time zone/ }).click();
  await owner.getByLabel(/^Search by city/).fill('los angeles');
  await owner.getByRole('radio', { name: 'Pacific Time, Los Angeles' }).click();

  await expect(display.getByTestId(CHIEFS_SLIDE_TEST_ID)).toContainText(
    isWinter ? '4:00 PM' : '5:00 PM',
    WITHIN_5_SECONDS,
  );
});

test('a message deleted on the phone leaves the display within 5 s', async ({
  createAccount,
  openOwner,
  openDisplay,
}) => {
  const account = await createAccount({
    messages: createMessages('Welcome'),
    rotation: { holdSeconds: 120 },
  });
  const [owner, display] = await Promise.all([openOwner(account), openDisplay(account)]);
  await getMessageSlide(display, 0).waitFor();

  await openTab(owner, 'Messages');
  await owner.getByRole('button', { name: /Welcome In the rotation/ }).click();
  await owner.getByLabel('Delete message').click();

  await expect(getMessageSlide(display, 0)).toBeHidden(WITHIN_5_SECONDS);
});

test('a display signed out from the phone returns to Code sign-in within 60 s', async ({
  createAccount,
  openOwner,
  openDisplay,
}) => {
  const account = await createAccount();
  const [owner, display] = await Promise.all([openOwner(account), openDisplay(account)]);

  await openDevice(owner);
  await owner.getByText('Sign out this display').click();
  await owner.getByRole('button', { name: 'Sign out', exact: true }).click();

  await expect(display.getByTestId('pairing-code')).toBeVisible({ timeout: 60_000 });
});

test('a code typed in lower case with a dash pairs the display', async ({
  createAccount,
  openOwner,
  openPage,
}) => {
  const [owner, display] = await Promise.all([openOwner(await createAccount()), openPage()]);
  await display.goto('/pair');
  const code = (await readPairingCode(display)).toLowerCase();

  await openTab(owner, 'Displays');
  await owner.getByRole('button', { name: 'Add a display' }).click();
  await owner.getByLabel('Code', { exact: true }).fill(` ${code.slice(0, 4)}-${code.slice(4)}`);
  await owner.getByLabel('Display name').fill('Den');
  await owner.getByRole('button', { name: 'Approve' }).click();

  await expect(owner.getByRole('button', { name: 'Den, Online now' })).toBeVisible();
});

test('dragging a slide kind saves the new order', async ({ createAccount, openOwner }) => {
  const owner = await openOwner(await createAccount());
  await openTab(owner, 'Rotation');
  const handle = (await owner.getByLabel('Drag Your teams').boundingBox())!;
  const [x, y] = [handle.x + handle.width / 2, handle.y + handle.height / 2];

  await owner.mouse.move(x, y);
  await owner.mouse.down();
  await owner.waitForTimeout(300);
  await owner.mouse.move(x, y + 130, { steps: 26 });
  await owner.mouse.up();

  const getOrder = () =>
    owner
      .getByLabel(/^Drag /)
      .evaluateAll((handles) => handles.slice(0, 3).map((element) => element.ariaLabel));
  await expect.poll(getOrder).toEqual(['Drag Scoreboards', 'Drag Bracket', 'Drag Your teams']);
});
