import type { Page } from '@playwright/test';

import { getButton, getField } from '../../dev/harness/accountPages';
import { findDocumentPaths } from '../../dev/harness/findDocumentPaths';
import { expect, test } from './fixtures';

function readDeviceStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('deletion leaves nothing of the account on the server, the phone or the display', async ({
  createAccount,
  openOwner,
  openDisplay,
}) => {
  const account = await createAccount({ follows: ['league:nba'], messages: [{ text: 'Welcome' }] });
  const [phone, display] = await Promise.all([openOwner(account), openDisplay(account)]);

  await phone.getByRole('tab', { name: 'Account' }).click();
  await phone.getByRole('button', { name: 'Delete account' }).click();
  await getField(phone, 'Password').fill(account.password);
  await getButton(phone, 'Delete my account').click();

  await expect(phone).toHaveURL('/sign-in');
  await expect(display.getByTestId('pairing-screen')).toBeVisible({
    timeout: 60_000,
  });
  expect(await findDocumentPaths(account.uid)).toEqual([]);
  expect(await readDeviceStorage(phone)).not.toContain(account.uid);
  expect(await readDeviceStorage(display)).not.toContain(account.uid);
});
