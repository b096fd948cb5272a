import { createFakeHttpClient } from '@test/fakes/fakeHttpClient';
import {
  buildEspnEvent,
  ESPN_RANKINGS,
  ESPN_SCHEDULE,
  ESPN_SCOREBOARD,
  ESPN_TEAMS,
  type EspnEventOptions,
} from '@test/fixtures/games';

import { HttpError } from '../../httpClient';
import { createEspnGamesProvider } from './espnGamesProvider';
import { createEventSchema } from './eventSchema';

function createProvider(body: unknown) {
  return createEspnGamesProvider(createFakeHttpClient(() => body));
}

function parseEvent(
  options: EspnEventOptions,
  league: Parameters<typeof createEventSchema>[0] = 'nba',
) {
  return createEventSchema(league).parse(buildEspnEvent(options));
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

describe('a scoreboard', () => {
  test('is requested for one day, with every Division I game', async () => {
    const http = createFakeHttpClient(() => ({ events: [] }));
    await createEspnGamesProvider(http).getGames('ncaab', '2027-01-11');
    expect(http.requests).toEqual([
      {
        path: '/apis/site/v2/sports/basketball/mens-college-basketball/scoreboard',
        query: { dates: '20270111', groups: 50, limit: 500 },
      },
    ]);
  });

  test('gives scores, field position and odds', async () => {
    expect(await createProvider(ESPN_SCOREBOARD).getGames('nfl', '2027-01-11')).toMatchObject([
      {
        status: 'live',
        channel: 'CBS',
        home: { score: 9, record: '3-8', periodScores: [2, 7] },
        fieldPosition: { possessionTeamId: '2', yardLine: 14 },
      },
      { status: 'scheduled', odds: { spread: 3.5, total: 38.5, moneylineHome: 174 } },
    ]);
  });

  test.each([undefined, null, '', 'abc', '-3'])(
    'drops only the live game whose score is %p',
    async (score) => {
      const events = [
        {},
        buildEspnEvent({ id: 'bad', status: 'live', home: { score } }),
        buildEspnEvent(),
      ];
      expect(await createProvider({ events }).getGames('nba', '2027-01-11')).toMatchObject([
        { id: '100' },
      ]);
    },
  );

  test('is rejected when it has no events array', async () => {
    await expect(createProvider({ code: 400 }).getGames('nba', '2027-01-11')).rejects.toThrow(
      'events',
    );
  });
});

describe('an event', () => {
  const rainDelay = { name: 'STATUS_RAIN_DELAY', shortDetail: 'Rain Delay' };

  test('that is postponed but grouped with finished games has no winner or odds', () => {
    const game = parseEvent({
      status: 'postponed',
      home: { winner: true },
      competition: { odds: [{ spread: -1.5 }] },
    });
    expect(game.status).toBe('postponed');
    expect([game.home.isWinner, game.odds]).toEqual([undefined, undefined]);
  });

  test('that is delayed before its first period is not live', () => {
    const game = parseEvent({ status: 'live', period: 0, statusType: rainDelay });
    expect(game).toMatchObject({ status: 'scheduled', statusDetail: 'startDelayed' });
  });

  test('that is delayed during play is stopped', () => {
    const game = parseEvent({ status: 'live', period: 6, statusType: rainDelay });
    expect(game).toMatchObject({ status: 'live', statusDetail: 'stopped' });
  });

  test("with an unknown status keeps its score and the provider's text", () => {
    const statusType = { name: 'STATUS_ABANDONED', completed: false, shortDetail: 'Abandoned' };
    expect(
      parseEvent({ status: 'final', period: 6, statusType, home: { score: '3' } }, 'mlb'),
    ).toMatchObject({
      status: 'final',
      statusDetail: 'other',
      statusText: 'Abandoned',
      home: { score: 3 },
    });
  });

  test('with a filler time is marked as undecided', () => {
    expect(parseEvent({ competition: { timeValid: false } }).isTimeTbd).toBe(true);
  });

  test('has a series only in the postseason', () => {
    const competition = {
      series: { summary: 'T1 leads 2-1', competitors: [{ id: '1', wins: 2 }] },
    };
    expect(parseEvent({ competition }).series).toBeUndefined();
    expect(parseEvent({ competition, event: { season: { type: 3 } } }).series?.homeWins).toBe(2);
  });

  test.each([
    [3, 6],
    [14, undefined],
  ])('in week %d of college football has the AP rank %p', (number, expected) => {
    const game = parseEvent(
      { home: { curatedRank: { current: 6 } }, event: { week: { number } } },
      'ncaaf',
    );
    expect(game.home.apRank).toBe(expected);
  });

  test('never reads a moneyline in the odds summary as a spread', () => {
    expect(
      parseEvent({ competition: { odds: [{ details: 'T1 -217' }] } }, 'mlb').odds,
    ).toBeUndefined();
  });
});

describe('a schedule', () => {
  test('has scores as objects, and none before the start', async () => {
    expect(await createProvider(ESPN_SCHEDULE).getSchedule('nba', '1')).toMatchObject([
      { status: 'final', home: { score: 107, isWinner: true } },
      { status: 'scheduled' },
    ]);
  });

  test('in soccer also requests the coming matches', async () => {
    const http = createFakeHttpClient(() => ESPN_SCHEDULE);
    await createEspnGamesProvider(http).getSchedule('epl', '359');
    expect(http.requests.map(({ query }) => query)).toEqual([{}, { fixture: 'true' }]);
  });

  test('of an unknown team is not-found', async () => {
    const http = createFakeHttpClient(() => {
      throw new HttpError(404, new URL('http://127.0.0.1/schedule'));
    });
    await expect(createEspnGamesProvider(http).getSchedule('nba', '1')).rejects.toMatchObject({
      code: 'not-found',
    });
  });
});

test("the poll is the AP's, also when the playoff committee's comes first", async () => {
  expect(await createProvider(ESPN_RANKINGS).getPoll('ncaaf')).toMatchObject({
    ranks: [
      { rank: 4, previousRank: undefined, record: '11-1', team: { id: '1', shortName: 'Miami' } },
    ],
  });
});

test('a team list gives ids, names and colours', async () => {
  expect(await createProvider(ESPN_TEAMS).getTeams('nfl')).toMatchObject([
    { id: '1', name: 'Team 1', color: '#0076b6' },
    { id: '2', name: 'Team 2', color: '#0076b6' },
  ]);
});
