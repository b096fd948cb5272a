import type { Game } from '@rafters/domain/games/game';
import { formatGameStatus } from '@rafters/domain/games/gameStatus';
import { formatStakes } from '@rafters/domain/games/gameText';
import { getPossession } from '@rafters/domain/games/situation';
import { TEAM_LEAGUE_IDS, type TeamLeagueId } from '@rafters/domain/leagues/leagues';
import { addApRanks } from '@rafters/functions/feeds/games/apRanks';
import { createEspnGamesProvider } from '@rafters/functions/providers/espn/games/espnGamesProvider';

import { createFakeHttpClient } from '../fakes/fakeHttpClient';
import { listSamples, readSample } from './samples';

const CLOCK = { timeZone: 'UTC', clock24h: true, nowMs: Date.parse('2026-12-06T12:00Z') };

function createProvider(body: unknown) {
  return createEspnGamesProvider(createFakeHttpClient(() => body));
}

/** A file under `events/` holds one event in place of a response. */
function readEvents(samplePath: string) {
  const body = readSample<{ id?: string; events?: { id?: string }[] }>(samplePath);
  return body.events ?? [body];
}

function loadGames(samplePath: string) {
  const prefix = samplePath.split('/').at(-1)?.split('-')[0];
  const league = TEAM_LEAGUE_IDS.find((id) => id === prefix) ?? 'ucl';
  return createProvider({ events: readEvents(samplePath) }).getGames(league, '2026-01-01');
}

async function loadGame(sampleName: string, id: string) {
  const game = (await loadGames(`espn/scoreboard/${sampleName}.json`)).find(
    (candidate) => candidate.id === id,
  );
  if (!game) throw new Error(`Sample "${sampleName}" has no game ${id}`);
  return game;
}

function summarizeGame(game: Game) {
  const { away, home } = game;
  const score = `${away.abbreviation} ${away.score} at ${home.abbreviation} ${home.score}`;
  if (game.status === 'scheduled') return `scheduled, ${away.abbreviation} at ${home.abbreviation}`;
  return `${game.status}, ${score}, ${formatGameStatus(game, CLOCK)}`;
}

test.each(listSamples('espn/scoreboard'))('%s loses no game', async (samplePath) => {
  const expectedIds = readEvents(samplePath).flatMap(({ id }) => id ?? []);
  expect((await loadGames(samplePath)).map(({ id }) => id)).toEqual(expectedIds);
});

test.each<[string, string, string, object]>([
  ['nfl-2026-12-06-live', '401873098', 'live, DET 17 at ATL 9, 4th · 3:44', { week: 13 }],
  [
    'nfl-2026-12-06-live',
    '401873101',
    'live, LAC 12 at TB 20',
    { fieldPosition: { yardLine: 66 } },
  ],
  [
    'nfl-2026-12-06-live',
    '401873104',
    'scheduled, PHI at ARI',
    {
      startUtc: '2026-12-06T21:05:00.000Z',
      odds: { spread: 3.5, total: 38.5, moneylineHome: 174, moneylineAway: -209 },
    },
  ],
  ['nfl-2025-12-07-live', '401772793', 'live, IND 7 at JAX 21', { fieldPosition: undefined }],
  [
    'nfl-2025-09-05-pregame',
    '401772810',
    'scheduled, MIN at CHI',
    { odds: { spread: 1.5, total: 43.5, moneylineHome: 100, moneylineAway: -120 } },
  ],
  [
    'nfl-2022-09-11-live-old-odds',
    '401437640',
    'scheduled, NYG at TEN',
    { odds: { spread: -5.5, total: 44, moneylineHome: undefined, moneylineAway: undefined } },
  ],
  [
    'nba-2026-05-02-playoffs-live',
    '401869412',
    'live, PHI 92 at BOS 87, 4th · 8:41',
    { roundLabel: 'East 1st Round - Game 7', series: { summary: 'Series tied 3-3' } },
  ],
  [
    'wnba-2026-10-31-finals',
    '401918311',
    'final, ATL 63 at GS 68',
    { roundLabel: 'WNBA Finals - Game 7', series: { summary: 'GS wins series 4-3' } },
  ],
  ['nhl-2024-12-01-final', '401687991', 'final, OTT 3 at ANA 4, Final/SO', { period: 5 }],
  [
    'events/nhl-2026-06-06-playoffs-final-2ot',
    '401874173',
    'final, CAR 4 at VGK 5, Final/2OT',
    { period: 5 },
  ],
  [
    'events/mlb-2026-07-07-runner-on-first',
    '401816055',
    'live, CHC 5 at BAL 2, Top 8th',
    { baseball: { balls: 1, strikes: 2, outs: 2, bases: [true, false, false] } },
  ],
  [
    'mlb-2026-09-03-live',
    '401816795',
    'scheduled, ATH at SEA',
    { odds: { spread: -1.5, total: 7.5, moneylineHome: -217, moneylineAway: 177 } },
  ],
  [
    'mlb-2026-07-28-doubleheader-postponed',
    '401816293',
    'postponed, ATL 0 at NYM 0, Postponed',
    { period: undefined },
  ],
  [
    'events/ncaab-2026-11-09-live',
    '401906865',
    'live, GRAM 39 at TEX 77, 2nd Half · 11:18',
    { home: { apRank: 7 }, away: { apRank: undefined } },
  ],
  [
    'ncaaf-2026-09-12-live',
    '401856783',
    'live, TTU 0 at ORST 0, End of 1st',
    { fieldPosition: { yardLine: 64 }, away: { apRank: 13 }, home: { apRank: undefined } },
  ],
  [
    'epl-2026-08-27-pregame',
    '401879295',
    'scheduled, ARS at AVL',
    {
      odds: {
        spread: 1.5,
        total: 2.5,
        moneylineHome: 500,
        moneylineAway: -195,
        moneylineDraw: 330,
      },
    },
  ],
  [
    'ucl-2026-05-30-penalties',
    '401862897',
    'final, ARS 1 at PSG 1, Final/Pens',
    { roundLabel: 'Final' },
  ],
  ['mls-2026-07-25-live', '761680', "live, CIN 1 at CLB 2, 84'", { period: 2 }],
])('%s %s is %s', async (sampleName, id, expectedSummary, expectedFields) => {
  const game = await loadGame(sampleName, id);
  expect(summarizeGame(game)).toContain(expectedSummary);
  expect(game).toMatchObject(expectedFields);
});

test.each([
  ['nfl-2026-12-06-live', '401873098', 'away', 'ATL 14'],
  ['nfl-2026-12-06-live', '401873101', 'home', 'LAC 34'],
  ['ncaaf-2026-09-12-live', '401856783', 'away', 'TTU 36'],
])('in %s %s the %s side has the ball at the %s', async (sampleName, id, side, spotText) => {
  expect(getPossession(await loadGame(sampleName, id))).toMatchObject({ side, spotText });
});

test('a regular-season game that carries a playoff series has no series label', async () => {
  const game = await loadGame('nba-2024-12-01-final', '401704880');
  expect(summarizeGame(game)).toBe('final, DEN 122 at LAC 126, Final');
  expect([game.series, game.roundLabel]).toEqual([undefined, undefined]);
});

test('a live soccer match has no odds', async () => {
  expect((await loadGame('mls-2026-07-25-live', '761680')).odds).toBeUndefined();
});

test('a shootout names its winner', async () => {
  expect(formatStakes(await loadGame('ucl-2026-05-30-penalties', '401862897'))).toBe(
    'PSG win 4–3 on penalties',
  );
});

test.each(['mls-2026-07-25-live', 'ucl-2026-05-30-penalties'])(
  'the goals in %s add up to the scores',
  async (sampleName) => {
    for (const { goals = [], home, away } of await loadGames(
      `espn/scoreboard/${sampleName}.json`,
    )) {
      const counts = [home, away].map(
        ({ id }) => goals.filter(({ teamId }) => teamId === id).length,
      );
      expect(counts).toEqual([home.score, away.score]);
    }
  },
);

test.each([
  ['nhl-2026-10-02-delayed-start', 'Start delayed'],
  ['nhl-2026-10-10-shootout-live', 'Shootout'],
  ['nhl-2026-10-08-overtime-live', 'OT · 0:39'],
  ['nba-2026-11-07-halftime', 'Halftime'],
  ['mlb-2026-07-07-rain-delay', 'Top 1st · Rain Delay'],
])('%s reads "%s"', async (sampleName, expected) => {
  const games = await loadGames(`espn/scoreboard/events/${sampleName}.json`);
  expect(games.map((game) => formatGameStatus(game, CLOCK))).toEqual([expected]);
});

test("Miami has its AP rank, not the playoff committee's", async () => {
  const poll = await createProvider(readSample('espn/rankings/ncaaf-2026-12-01.json')).getPoll(
    'ncaaf',
  );
  const games = addApRanks(
    [await loadGame('ncaaf-2026-12-05-final-playoff-ranks', '401858318')],
    poll,
  );
  const teams = games.flatMap(({ home, away }) => [home, away]);
  expect(teams.find(({ shortName }) => shortName === 'Miami')?.apRank).toBe(4);
});

test.each<[TeamLeagueId, number]>([
  ['nba', 30],
  ['wnba', 15],
  ['nhl', 32],
  ['nfl', 32],
  ['mlb', 30],
  ['ncaab', 362],
  ['ncaaf', 755],
  ['epl', 20],
  ['ucl', 36],
  ['mls', 30],
])('%s has %d teams', async (league, expectedCount) => {
  const provider = createProvider(readSample(`espn/teams/${league}.json`));
  expect(await provider.getTeams(league)).toHaveLength(expectedCount);
});

test.each<[string, TeamLeagueId]>([
  ['nba-2026-playoffs', 'nba'],
  ['nfl-chiefs-2026', 'nfl'],
  ['wnba-dream-2026', 'wnba'],
  ['soccer-all-sounders-2026-10-18', 'mls'],
])('the schedule %s loses no game', async (sampleName, league) => {
  const events = readEvents(`espn/schedule/${sampleName}.json`);
  const games = await createProvider({ events }).getSchedule(league, '1');
  expect(new Set(games.map(({ id }) => id))).toEqual(new Set(events.map(({ id }) => id)));
});
