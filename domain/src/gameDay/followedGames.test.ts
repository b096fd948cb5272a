import { buildGame } from '@test/builders/games';
import { buildSlideContext } from '@test/builders/slideContext';

import type { Game } from '../games/game';
import { buildSlides } from '../slides/buildSlides';
import { getFollowedGames, getPrioritySlideIds } from './followedGames';

function getPriorityIds(fields: Partial<Game>, hoursLater = 0) {
  const game = buildGame({ status: 'live', ...fields });
  const context = buildSlideContext({
    follows: [`team:${game.league}:1`],
    feeds: { [`scoreboard/${game.league}`]: { games: [game] } },
  });
  return getPrioritySlideIds(
    getFollowedGames(buildSlides(context), context.content.follows),
    context.nowMs + hoursLater * 3_600_000,
  );
}

test("a followed team's game in play has priority", () => {
  expect(getPriorityIds({})).toEqual(['game/nba/100']);
});

test('the break between two quarters keeps priority', () => {
  expect(getPriorityIds({ statusDetail: 'endOfPeriod' })).toHaveLength(1);
});

test.each<[string, Partial<Game>]>([
  ['before the start', { status: 'scheduled' }],
  ['at halftime', { statusDetail: 'halftime' }],
  ['in a hockey intermission', { league: 'nhl', statusDetail: 'endOfPeriod' }],
  ['in a rain delay', { league: 'mlb', statusDetail: 'stopped' }],
  ['after the final', { status: 'final' }],
])('there is no priority %s', (_situation, fields) => {
  expect(getPriorityIds(fields)).toEqual([]);
});

test('a game that stale data leaves live for hours loses priority', () => {
  expect(getPriorityIds({}, 9)).toEqual([]);
});
