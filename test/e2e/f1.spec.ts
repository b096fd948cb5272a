import { expect, test } from './fixtures';

test('turning on Formula 1 puts the weekend card on the display', async ({
  createAccount,
  openOwner,
  openDisplay,
}) => {
  const account = await createAccount();
  const [owner, display] = await Promise.all([openOwner(account), openDisplay(account)]);
  await owner.goto('/f1');

  await owner.getByRole('switch', { name: 'Show Formula 1' }).click();

  await expect(display.getByTestId('slide:f1/weekend')).toContainText('Grand Prix');
});
