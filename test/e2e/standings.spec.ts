import { buildGroup, buildStanding, buildStandings } from '../builders/standings';
import { expect, test } from './fixtures';

test('following a league shows its standings, in the grouping that the owner chooses', async ({
  createAccount,
  openOwner,
  openDisplay,
  publishFeed,
}) => {
  await publishFeed('scoreboard/nba', { games: [] });
  await publishFeed('playoffs/nba', { matchups: [] });
  await publishFeed(
    'standings/nba',
    buildStandings('nba', [
      buildGroup('Atlantic', [buildStanding('2', 25, 14, { seed: 2 })], 'Eastern Conference'),
      buildGroup('Central', [buildStanding('8', 29, 10, { seed: 1 })], 'Eastern Conference'),
    ]),
  );
  const account = await createAccount();
  const [owner, display] = await Promise.all([openOwner(account), openDisplay(account)]);
  await owner.goto('/leagues/nba');

  await owner.getByRole('switch', { name: /Follow/ }).click();
  await expect(display.getByTestId(/^slide:standings\/nba\/conference/)).toContainText('.744');

  await owner.getByRole('radio', { name: 'Division' }).click();
  await expect(display.getByTestId('slide:standings/nba/groups/0')).toContainText('Atlantic');
});
