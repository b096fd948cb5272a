import { expect, test } from './fixtures';

test('a World Cup team chosen on the phone gets a slide on the display', async ({
  createAccount,
  openOwner,
  openDisplay,
}) => {
  const account = await createAccount();
  const [owner, display] = await Promise.all([openOwner(account), openDisplay(account)]);

  await owner.goto('/world-cup');
  await owner.getByLabel('Search teams').fill('turkiye');
  await owner.getByRole('checkbox', { name: 'Türkiye' }).click();

  await expect(display.getByText(/^World Cup \d{4}$/).first()).toBeVisible();
  await expect(display.getByText('Türkiye').first()).toBeVisible();
});
