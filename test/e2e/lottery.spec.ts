import { getLotteryKey } from '@rafters/domain/lottery/lottery';

import { buildLotteryResults } from '../builders/lottery';
import { expect, test } from './fixtures';

test('a lottery switched on at the phone shows its draw on the display', async ({
  createAccount,
  openOwner,
  openDisplay,
  publishFeed,
}) => {
  await publishFeed(getLotteryKey('powerball'), buildLotteryResults());
  const account = await createAccount();
  const [owner, display] = await Promise.all([openOwner(account), openDisplay(account)]);
  await owner.goto('/lottery');

  await owner.getByRole('switch', { name: 'Powerball' }).click();

  await expect(display.getByText('Saturday, January 9')).toBeVisible();
});
