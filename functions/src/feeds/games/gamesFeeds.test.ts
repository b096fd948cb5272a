import type { Game } from '@rafters/domain/games/game';
import { getScheduleKey, getScoreboardKey } from '@rafters/domain/games/gameFeeds';
import { formatGameStatus, getGameDate } from '@rafters/domain/games/gameStatus';
import type { TeamLeagueId } from '@rafters/domain/leagues/leagues';
import { scoreboardSlideSource } from '@rafters/domain/scoreboards/scoreboardSlides';
import { EASTERN_TIME_ZONE } from '@rafters/domain/time/zonedTime';
import { buildGame, buildGameTeam, buildTeam } from '@test/builders/games';
import { buildSlideContext } from '@test/builders/slideContext';

import { createLocalFeedCache } from '../localFeedCache';

/** Returns the feeds over a provider that lists `server.games` by their US Eastern date. */
function createServer(games: Game[], league: TeamLeagueId = 'nba') {
  let nowMs = 0;
  const provider = {
    getGames: jest.fn((_league: string, dayOrMonth: string): Promise<Game[]> =>
      Promise.resolve(
        server.games.filter((game) => getGameDate(game, EASTERN_TIME_ZONE).startsWith(dayOrMonth)),
      ),
    ),
    getSchedule: (): Promise<Game[]> => Promise.resolve(server.games),
    getTeams: () => Promise.resolve([buildTeam('1', { color: '#0076b6' })]),
    getPoll: jest.fn(() => Promise.resolve({ ranks: [{ rank: 4, team: buildTeam('1') }] })),
  };
  const cache = createLocalFeedCache({ games: provider }, () => nowMs);
  const readAt = (now: string, key = getScoreboardKey(league)) => {
    nowMs = Date.parse(now);
    return cache.readFeed(key);
  };
  const getShownGames = async (now: string, timeZone = EASTERN_TIME_ZONE) => {
    const feeds = { [getScoreboardKey(league)]: (await readAt(now)).data };
    const context = buildSlideContext({
      follows: [`league:${league}`],
      feeds,
      now,
      profile: { timeZone },
    });
    return scoreboardSlideSource.buildSlides(context).flatMap((slide) => slide.games);
  };
  const server = { games, provider, cache, readAt, getShownGames };
  return server;
}

function buildLiveGame(homeScore: number, awayScore: number, id = '100') {
  const home = buildGameTeam('1', { score: homeScore });
  return buildGame({
    id,
    status: 'live',
    period: 2,
    home,
    away: buildGameTeam('2', { score: awayScore }),
  });
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

describe('the cadence', () => {
  test('stays at 15 seconds for a game that is live after midnight', async () => {
    const server = createServer([{ ...buildLiveGame(2, 1), startUtc: '2027-01-12T03:10Z' }]);
    expect(await server.readAt('2027-01-12T05:20Z')).toMatchObject({
      cadenceSeconds: 15,
      data: { games: [{ id: '100' }] },
    });
  });

  test('is 5 minutes before a game, with a refresh at its start', async () => {
    const server = createServer([buildGame({ startUtc: '2027-01-12T00:07Z' })]);
    expect(await server.readAt('2027-01-12T00:05Z')).toMatchObject({
      cadenceSeconds: 300,
      refreshAt: Date.parse('2027-01-12T00:07Z'),
    });
  });

  test('is 15 seconds from the start time, before the provider reports play', async () => {
    expect((await createServer([buildGame()]).readAt('2027-01-12T00:00Z')).cadenceSeconds).toBe(15);
  });

  test('is hourly once the games are long over', async () => {
    const server = createServer([buildGame({ status: 'final' })]);
    expect((await server.readAt('2027-01-12T12:00Z')).cadenceSeconds).toBe(3600);
  });

  test('costs one provider request per live poll', async () => {
    const server = createServer([buildLiveGame(2, 1)], 'nfl');
    await server.readAt('2027-01-12T01:00:00Z');
    server.provider.getGames.mockClear();
    await server.readAt('2027-01-12T01:00:15Z');
    expect(server.provider.getGames.mock.calls).toEqual([['nfl', '2027-01-11']]);
  });
});

describe('a live game at 2-1', () => {
  async function readAfter(previousGames: Game[], nextGames: Game[]) {
    const server = createServer(previousGames);
    await server.readAt('2027-01-12T01:00:00Z');
    server.games = nextGames;
    return server.readAt('2027-01-12T01:00:15Z');
  }
  const liveGame = buildLiveGame(2, 1);

  test.each([
    ['scheduled at 0-0', [buildGame()]],
    ['live with empty fields', [buildGame({ status: 'live' })]],
    ['missing', []],
  ])('keeps its score and its fetchedAt when a response has it %s', async (_, nextGames) => {
    expect(await readAfter([liveGame], nextGames)).toMatchObject({
      data: { games: [liveGame] },
      fetchedAt: Date.parse('2027-01-12T01:00:00Z'),
    });
  });

  test('keeps its score while the other games in the response update', async () => {
    const otherGame = { ...buildLiveGame(5, 0, '101'), status: 'final' as const };
    const { data } = await readAfter(
      [liveGame, buildLiveGame(4, 0, '101')],
      [buildGame(), otherGame],
    );
    expect(data.games).toEqual([liveGame, otherGame]);
  });

  test('accepts a correction to 1-1', async () => {
    expect((await readAfter([liveGame], [buildLiveGame(1, 1)])).data.games).toEqual([
      buildLiveGame(1, 1),
    ]);
  });

  test('accepts a postponement', async () => {
    const { data } = await readAfter([liveGame], [buildGame({ status: 'postponed' })]);
    expect(data.games[0]?.status).toBe('postponed');
  });
});

describe('a display left running', () => {
  test("shows each day's games from Monday to Thursday", async () => {
    const days = ['11', '12', '13', '14'];
    const server = createServer(
      days.map((day) => buildGame({ id: day, startUtc: `2027-01-${day}T23:00Z` })),
    );
    for (const day of days) {
      server.games = server.games.map((game) =>
        game.id < day ? { ...game, status: 'final' } : game,
      );
      expect(await server.getShownGames(`2027-01-${day}T16:00Z`)).toMatchObject([{ id: day }]);
    }
  });

  test("in London shows a 01:30 UTC match once, on the day after the provider's", async () => {
    const server = createServer(
      [buildGame({ league: 'mls', startUtc: '2026-11-10T01:30Z' })],
      'mls',
    );
    const now = '2026-11-10T00:10Z';
    const clock = { timeZone: 'Europe/London', clock24h: false, nowMs: Date.parse(now) };
    const games = await server.getShownGames(now, clock.timeZone);
    expect(games.map((game) => formatGameStatus(game, clock))).toEqual(['1:30 AM']);
  });

  test('between seasons shows nothing through errors and empty days, then the new schedule', async () => {
    const server = createServer([]);
    expect(await server.getShownGames('2027-08-01T16:00Z')).toEqual([]);
    server.provider.getGames.mockRejectedValueOnce(new Error('HTTP 500'));
    expect(await server.getShownGames('2027-09-01T16:00Z')).toEqual([]);
    server.games = [buildGame({ startUtc: '2027-10-20T23:00Z' })];
    expect(await server.getShownGames('2027-10-20T16:00Z')).toHaveLength(1);
  });
});

describe('a scoreboard', () => {
  test('fails rather than reporting a provider error as a day without games', async () => {
    const server = createServer([]);
    server.provider.getGames.mockRejectedValue(new Error('HTTP 500'));
    await expect(server.readAt('2027-01-12T01:00Z')).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('in soccer includes a matchday in the next month', async () => {
    const server = createServer(
      [buildGame({ league: 'ucl', startUtc: '2027-02-09T20:00Z' })],
      'ucl',
    );
    expect((await server.readAt('2027-01-25T12:00Z')).data.games).toHaveLength(1);
  });

  test('numbers a doubleheader that the provider did not mark', async () => {
    const server = createServer(
      [buildGame({ id: '2' }), buildGame({ id: '7', startUtc: '2027-01-11T18:00Z' })],
      'mlb',
    );
    expect((await server.readAt('2027-01-11T12:00Z')).data.games).toMatchObject([
      { id: '7', doubleheaderNumber: 1 },
      { id: '2', doubleheaderNumber: 2 },
    ]);
  });

  test('joins AP ranks by team id', async () => {
    const { data } = await createServer([buildGame()], 'ncaaf').readAt('2027-01-11T12:00Z');
    expect(data.games.map(({ home, away }) => [home.apRank, away.apRank])).toEqual([
      [4, undefined],
    ]);
  });

  test('loads while the poll is unavailable', async () => {
    const server = createServer([buildGame()], 'ncaaf');
    server.provider.getPoll.mockRejectedValue(new Error('HTTP 404'));
    expect((await server.readAt('2027-01-11T12:00Z')).data.games).toHaveLength(1);
  });
});

test("a schedule has the latest results and next games, in the teams' colours", async () => {
  const days = ['01', '03', '05', '13', '15', '17', '19', '21'];
  const games = days.map((day) =>
    buildGame({
      id: day,
      startUtc: `2027-01-${day}T18:00Z`,
      status: day < '11' ? 'final' : 'scheduled',
    }),
  );
  const { data } = await createServer(games.reverse()).readAt(
    '2027-01-11T12:00Z',
    getScheduleKey('nba', '1'),
  );
  expect(data.games.map(({ id }) => id)).toEqual(['03', '05', '13', '15', '17', '19']);
  expect(data.games[0]?.home.color).toBe('#0076b6');
});

test.each(['scoreboard/xfl', 'schedule/nba/../1', 'rankings/nba', 'games/nba/2027-01-11'])(
  'a display cannot request "%s"',
  (key) => {
    expect(createServer([]).cache.isPublicKey(key)).toBe(false);
  },
);
