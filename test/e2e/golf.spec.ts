import { buildGolferDirectory } from '@rafters/domain/golf/golferDirectory';
import { getScorecardKey, GOLFERS_KEY } from '@rafters/domain/golf/golfFeeds';

import { buildCardRound, buildStrokePlayScorecard } from '../builders/golf';
import { expect, test } from './fixtures';

const GOLFER = { id: '1', name: 'Ludvig Åberg', country: 'Sweden' };

function buildScorecardAfter(strokes: number[]) {
  return buildStrokePlayScorecard({
    entry: { golfers: [GOLFER] },
    rounds: [buildCardRound(strokes)],
  });
}

test('following a golfer shows the scorecard, and then a new hole, on the display', async ({
  createAccount,
  openOwner,
  openDisplay,
  publishFeed,
}) => {
  await publishFeed(GOLFERS_KEY, buildGolferDirectory([GOLFER], [], Date.now()));
  await publishFeed(getScorecardKey(GOLFER.id), buildScorecardAfter([4, 5]));
  const account = await createAccount();
  const [phone, display] = await Promise.all([openOwner(account), openDisplay(account)]);

  await phone.goto('/golf');
  await phone.getByLabel('Search golfers').fill('aberg');
  await phone.getByRole('checkbox', { name: GOLFER.name }).click();

  await expect(display.getByText(GOLFER.name)).toBeVisible();
  await expect(display.getByLabel('Hole 2: 5, Bogey')).toBeVisible();
  await expect(display.getByLabel('Hole 3: now playing')).toBeVisible();

  await publishFeed(getScorecardKey(GOLFER.id), buildScorecardAfter([4, 5, 3]));

  await expect(display.getByLabel('Hole 3: 3, Birdie')).toBeVisible();
  await expect(display.getByLabel('Thru: 3')).toBeVisible();
});
