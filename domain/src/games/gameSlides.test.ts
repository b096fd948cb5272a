import { buildGame, buildGameTeam } from '@test/builders/games';
import { buildSlideContext } from '@test/builders/slideContext';

import type { Game } from './game';
import { gameSlideSource } from './gameSlides';

type Options = Parameters<typeof buildSlideContext>[0];

/** Follows team 1 of the NBA, the host of every game that `buildGame` returns. */
function buildSlides(games: Game[], options: Options = {}) {
  return gameSlideSource.buildSlides(
    buildSlideContext({
      follows: ['team:nba:1'],
      ...options,
      feeds: { [`scoreboard/${games[0]?.league}`]: { games }, ...options.feeds },
    }),
  );
}

function getGameIds(games: Game[], options?: Options) {
  return buildSlides(games, options).map(({ game }) => game.id);
}

describe('a game that starts at 10:10 PM', () => {
  const game = buildGame({ startUtc: '2027-01-12T03:10Z' });

  test('stays while it is live after midnight', () => {
    expect(getGameIds([{ ...game, status: 'live' }], { now: '2027-01-12T05:20Z' })).toEqual([
      '100',
    ]);
  });

  test('stays after midnight while its start is delayed', () => {
    expect(
      getGameIds([{ ...game, statusDetail: 'startDelayed' }], { now: '2027-01-12T05:20Z' }),
    ).toEqual(['100']);
  });

  test('keeps its result until 11:00 the next morning', () => {
    const games = [{ ...game, status: 'final' as const }];
    expect(getGameIds(games, { now: '2027-01-12T15:59Z' })).toEqual(['100']);
    expect(getGameIds(games, { now: '2027-01-12T16:00Z' })).toEqual([]);
  });

  test('keeps its slide id from the pre-game to the final', () => {
    const ids = (['scheduled', 'live', 'final'] as const).map(
      (status) => buildSlides([{ ...game, status }])[0]?.id,
    );
    expect(ids).toEqual(['game/nba/100', 'game/nba/100', 'game/nba/100']);
  });
});

test("the morning shows last night's result and tonight's game", () => {
  const games = [
    buildGame({ id: 'last-night', status: 'final' }),
    buildGame({ id: 'tonight', startUtc: '2027-01-13T00:00Z' }),
  ];
  expect(getGameIds(games, { now: '2027-01-12T13:00Z' })).toEqual(['tonight', 'last-night']);
});

test('a day without a game shows the next game with the last result', () => {
  const games = [
    buildGame({ id: 'result', status: 'final', startUtc: '2027-01-09T00:00Z' }),
    buildGame({ id: 'next', startUtc: '2027-01-16T00:00Z' }),
    buildGame({ id: 'later', startUtc: '2027-01-18T00:00Z' }),
  ];
  expect(buildSlides([], { feeds: { 'schedule/nba/1': { games } } })).toMatchObject([
    { game: { id: 'next' }, lastResult: { game: { id: 'result' } }, feedKeys: ['schedule/nba/1'] },
  ]);
});

test("the scoreboard's version of a game replaces the schedule's", () => {
  const feeds = { 'schedule/nba/1': { games: [buildGame()] } };
  expect(buildSlides([buildGame({ status: 'live' })], { feeds })).toMatchObject([
    { isLive: true, feedKeys: ['scoreboard/nba'] },
  ]);
});

test('two followed teams in one game give one slide', () => {
  expect(getGameIds([buildGame()], { follows: ['team:nba:1', 'team:nba:2'] })).toEqual(['100']);
});

test('a doubleheader gives two numbered slides, the live one first', () => {
  const games = [
    buildGame({
      league: 'mlb',
      id: 'a',
      status: 'final',
      startUtc: '2027-01-11T18:00Z',
      doubleheaderNumber: 1,
    }),
    buildGame({ league: 'mlb', id: 'b', status: 'live', doubleheaderNumber: 2 }),
  ];
  const slides = buildSlides(games, { follows: ['team:mlb:1'] });
  expect(slides.map(({ subtitle }) => subtitle)).toEqual(['Game 2', 'Game 1']);
});

test("a postponed game leaves after its original day, and Saturday's game appears", () => {
  const games = [
    buildGame({ id: 'postponed', status: 'postponed' }),
    buildGame({ id: 'saturday', startUtc: '2027-01-16T20:00Z' }),
  ];
  expect(getGameIds(games)).toEqual(['postponed']);
  expect(getGameIds(games, { now: '2027-01-12T05:01Z' })).toEqual(['saturday']);
});

describe('a follow', () => {
  test('ignores another team with the same abbreviation', () => {
    const games = [
      buildGame({ id: 'followed', home: buildGameTeam('1', { abbreviation: 'OSU' }) }),
      buildGame({ id: 'other', home: buildGameTeam('3', { abbreviation: 'OSU' }) }),
    ];
    expect(getGameIds(games)).toEqual(['followed']);
  });

  test("ignores another league's team with the same id", () => {
    expect(getGameIds([buildGame({ league: 'nhl' })])).toEqual([]);
  });

  test('survives a changed abbreviation, with the logo', () => {
    const home = buildGameTeam('1', {
      abbreviation: 'NEW',
      logoUrl: 'https://logos.invalid/1.png',
    });
    expect(
      buildSlides([buildGame({ home })], { follows: ['team:nba:1=OLD'] })[0]?.game.home,
    ).toEqual(home);
  });

  test('of a Premier League club covers its Champions League match', () => {
    expect(getGameIds([buildGame({ league: 'ucl' })], { follows: ['team:epl:1'] })).toEqual([
      '100',
    ]);
  });

  test('asks for all of its feeds before any has loaded', () => {
    const keys = gameSlideSource.getFeedKeys(buildSlideContext({ follows: ['team:nfl:8'] }));
    expect(keys).toEqual(['scoreboard/nfl', 'schedule/nfl/8']);
  });
});

test('a game between unranked college teams comes after the ranked games', () => {
  const games = [
    buildGame({ league: 'ncaab', id: 'unranked', status: 'live' }),
    buildGame({
      league: 'ncaab',
      id: 'ranked',
      home: buildGameTeam('3', { apRank: 9 }),
      startUtc: '2027-01-12T02:00Z',
    }),
  ];
  expect(getGameIds(games, { follows: ['team:ncaab:1', 'team:ncaab:3'] })).toEqual([
    'ranked',
    'unranked',
  ]);
});

describe('odds', () => {
  const odds = { spread: -3.5 };

  test('show before the start', () => {
    expect(buildSlides([buildGame({ odds })])[0]?.game.odds).toEqual(odds);
  });

  test.each(['live', 'final', 'postponed'] as const)('are removed from a %s game', (status) => {
    expect(buildSlides([buildGame({ odds, status })])[0]?.game).toHaveProperty('odds', undefined);
  });

  test('are removed when the owner hides them', () => {
    const [slide] = buildSlides([buildGame({ odds })], { rotation: { hideOdds: true } });
    expect(slide?.game).toHaveProperty('odds', undefined);
  });
});
