import { expect, test } from './fixtures';

test('a symbol and the index summary chosen on the phone appear on the display', async ({
  createAccount,
  openOwner,
  openDisplay,
}) => {
  const account = await createAccount();
  const [owner, display] = await Promise.all([openOwner(account), openDisplay(account)]);
  await owner.goto('/markets');

  await owner.getByLabel('Ticker symbol').fill('brk.b');
  await owner.getByRole('button', { name: 'Add' }).click();
  await owner.getByRole('switch', { name: 'Index summary' }).click();

  await expect(display.getByText('BRK.B')).toBeVisible();
  await expect(display.getByText('S&P 500')).toBeVisible();
});
