import { TOURNAMENT_KEY, type Tournament } from '@rafters/domain/tournament/tournament';
import { buildTournament } from '@rafters/domain/tournament/buildTournament';
import type { Game } from '@rafters/domain/games/game';
import { EASTERN_TIME_ZONE, getCalendarDate, getYear } from '@rafters/domain/time/zonedTime';

import { listEventsInRound } from '../builders/tournament';
import { expect, test } from './fixtures';

/** The first round, today, with only the East's top game started. The next game stays unfilled. */
function buildFeed(status: Game['status'], homeScore: number): Tournament {
  const events = listEventsInRound({
    currentRound: 1,
    statuses: { 'East-1-0': status },
    isWinnerEntered: () => false,
  }).map(({ game, ...event }) => ({
    ...event,
    game: { ...game, startUtc: new Date().toISOString(), home: { ...game.home, score: homeScore } },
  }));
  return buildTournament(getYear(getCalendarDate(Date.now(), EASTERN_TIME_ZONE)), events);
}

test('a pick brings the bracket, where a live score changes and the winner advances', async ({
  createAccount,
  openOwner,
  openDisplay,
  publishFeed,
}) => {
  await publishFeed(TOURNAMENT_KEY, buildFeed('live', 58));
  const account = await createAccount({ rotation: { holdSeconds: 120 } });
  const [owner, display] = await Promise.all([openOwner(account), openDisplay(account)]);
  const firstRoundGame = display.getByTestId('matchup-East-1-0');
  const secondRoundGame = display.getByTestId('matchup-East-2-0');

  await owner.goto('/picks');
  await owner.getByRole('checkbox', { name: 'Team East-1', exact: true }).click();
  await expect(firstRoundGame.getByLabel('Your team')).toBeVisible();
  await expect(firstRoundGame).toContainText('58');

  await publishFeed(TOURNAMENT_KEY, buildFeed('live', 61));
  await expect(firstRoundGame).toContainText('61');
  await expect(secondRoundGame.getByLabel('Your team')).toBeHidden();

  await publishFeed(TOURNAMENT_KEY, buildFeed('final', 72));
  await expect(firstRoundGame).toContainText('Final');
  await expect(secondRoundGame.getByLabel('Your team')).toBeVisible();
});
