import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';

const TEN_ZIPS = [
  '02108',
  '10001',
  '19103',
  '20001',
  '30303',
  '33130',
  '60601',
  '75201',
  '80202',
  '94122',
];

async function findZip(owner: Page, text: string) {
  await owner.getByLabel('ZIP code').fill(text);
  await owner.getByRole('button', { name: 'Find' }).click();
}

test('acceptance check 7: "1234" gives "Enter a 5-digit ZIP"', async ({
  createAccount,
  openOwner,
}) => {
  const owner = await openOwner(await createAccount());
  await owner.goto('/weather');

  await findZip(owner, '1234');

  await expect(owner.getByText('Enter a 5-digit ZIP')).toBeVisible();
});

test('acceptance check 8: an eleventh ZIP code is blocked with a limit message', async ({
  createAccount,
  openOwner,
}) => {
  const owner = await openOwner(
    await createAccount({ follows: TEN_ZIPS.map((zip) => `zip:${zip}`) }),
  );
  await owner.goto('/weather');

  await findZip(owner, '48226');

  await expect(owner.getByText('You’ve reached the limit of 10 ZIP codes')).toBeVisible();
  await expect(owner.getByText('10 of 10')).toBeVisible();
});

test('a ZIP code added on the phone appears on the display', async ({
  createAccount,
  openOwner,
  openDisplay,
}) => {
  const account = await createAccount();
  const [owner, display] = await Promise.all([openOwner(account), openDisplay(account)]);
  await owner.goto('/weather');

  await findZip(owner, ' 00901-1234 ');
  await owner.getByRole('button', { name: 'Add San Juan, PR' }).click();

  await expect(display.getByText('San Juan, PR 00901')).toBeVisible();
});
