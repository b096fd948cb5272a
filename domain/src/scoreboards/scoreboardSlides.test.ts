import { buildGame, buildGameTeam } from '@test/builders/games';
import { buildSlideContext } from '@test/builders/slideContext';

import { createRange } from '../collections/arrays';
import type { Game } from '../games/game';
import { getFooterLines } from './cardFooter';
import { scoreboardSlideSource } from './scoreboardSlides';

type Options = Parameters<typeof buildSlideContext>[0];

function buildSlides(games: Game[], options: Options = {}) {
  const league = games[0]?.league ?? 'nba';
  const feeds = { [`scoreboard/${league}`]: { games } };
  return scoreboardSlideSource.buildSlides(
    buildSlideContext({ follows: [`league:${league}`], feeds, ...options }),
  );
}

function getGameIds(games: Game[], options?: Options) {
  return buildSlides(games, options).flatMap((slide) => slide.games.map(({ id }) => id));
}

test('orders games as live, scheduled, final, postponed', () => {
  const statuses = ['postponed', 'final', 'scheduled', 'live'] as const;
  const games = statuses.map((status) => buildGame({ id: status, status }));
  expect(getGameIds(games)).toEqual(['live', 'scheduled', 'final', 'postponed']);
});

test("late in the evening, a game just after midnight joins tonight's", () => {
  const games = [
    buildGame({ id: 'live', status: 'live' }),
    buildGame({ id: 'after-midnight', startUtc: '2027-01-12T05:05Z' }),
    buildGame({ id: 'tomorrow', startUtc: '2027-01-13T00:00Z' }),
  ];
  expect(getGameIds(games, { now: '2027-01-12T03:41Z' })).toEqual(['live', 'after-midnight']);
});

test('orders college games by AP rank, then by start time', () => {
  const games = [
    buildGame({ league: 'ncaaf', id: 'late', startUtc: '2027-01-12T02:00Z' }),
    buildGame({ league: 'ncaaf', id: 'early', status: 'live' }),
    buildGame({ league: 'ncaaf', id: 'rank-12', home: buildGameTeam('3', { apRank: 12 }) }),
    buildGame({ league: 'ncaaf', id: 'rank-2', away: buildGameTeam('4', { apRank: 2 }) }),
  ];
  expect(getGameIds(games)).toEqual(['rank-2', 'rank-12', 'early', 'late']);
});

test.each([
  { width: 1920, height: 1080 },
  { width: 844, height: 390 },
  { width: 360, height: 640 },
])('shows each of 132 games once at $width × $height', (viewport) => {
  const games = createRange(132).map((index) => buildGame({ id: String(1000 + index) }));
  expect(getGameIds(games, { viewport })).toEqual(games.map(({ id }) => id));
});

test('numbers its pages', () => {
  const games = createRange(8).map((index) => buildGame({ id: String(index) }));
  expect(buildSlides(games)).toMatchObject([
    { id: 'scoreboard/nba/0', subtitle: 'Today · 1 of 2' },
    { id: 'scoreboard/nba/1', subtitle: 'Today · 2 of 2' },
  ]);
});

test('shows the coming football week on a day without games', () => {
  const games = [
    buildGame({
      league: 'nfl',
      id: 'last-week',
      week: 12,
      status: 'final',
      startUtc: '2027-01-10T18:00Z',
    }),
    buildGame({ league: 'nfl', id: 'thursday', week: 13, startUtc: '2027-01-15T01:15Z' }),
    buildGame({ league: 'nfl', id: 'monday', week: 13, startUtc: '2027-01-19T01:15Z' }),
    buildGame({ league: 'nfl', id: 'next-week', week: 14, startUtc: '2027-01-22T01:15Z' }),
  ];
  expect(buildSlides(games)).toMatchObject([
    { subtitle: 'Week 13', games: [{ id: 'thursday' }, { id: 'monday' }] },
  ]);
});

test('shows the coming soccer matchday on a day without games', () => {
  const games = ['16', '18', '20'].map((day) =>
    buildGame({ league: 'epl', id: day, startUtc: `2027-01-${day}T15:00Z` }),
  );
  expect(getGameIds(games)).toEqual(['16', '18']);
});

test("follows a matchday's results with the next games", () => {
  const games = [
    buildGame({ league: 'epl', id: 'next', startUtc: '2027-01-16T15:00Z' }),
    buildGame({ league: 'epl', id: 'result', status: 'final' }),
  ];
  expect(getGameIds(games)).toEqual(['result', 'next']);
});

test('gives no slide for a league without games', () => {
  expect(buildSlides([])).toEqual([]);
});

test('removes the odds when the owner hides them', () => {
  const [slide] = buildSlides([buildGame({ odds: { total: 200 } })], {
    rotation: { hideOdds: true },
  });
  expect(slide?.games[0]).toHaveProperty('odds', undefined);
});

test("a card's footer drops a last play that does not fit and keeps the down", () => {
  const game = buildGame({
    league: 'nfl',
    status: 'live',
    lastPlay: 'A long description of the last play.',
    fieldPosition: { possessionTeamId: '1', yardLine: 20, down: 1, distance: 10 },
  });
  expect(getFooterLines(game, (text) => text.length < 30)).toEqual(['1st & 10 at T1 20']);
});
