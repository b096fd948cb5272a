import { getPlayoffsKey, type PostseasonGame } from '@rafters/domain/playoffs/playoffs';

import { buildGameTeam } from '../../../../test/builders/games';
import { buildPostseasonGame } from '../../../../test/builders/playoffs';
import { createLocalFeedCache } from '../localFeedCache';

function createServer(games: PostseasonGame[]) {
  let nowMs = 0;
  const requestedPeriods: string[] = [];
  const getPostseasonGames = (_league: string, dayOrMonth: string) => {
    requestedPeriods.push(dayOrMonth);
    return Promise.resolve(games.filter(({ game }) => game.startUtc.startsWith(dayOrMonth)));
  };
  const cache = createLocalFeedCache({ playoffs: { getPostseasonGames } }, () => nowMs);
  const readAt = (now: string) => {
    nowMs = Date.parse(now);
    requestedPeriods.length = 0;
    return cache.readFeed(getPlayoffsKey('nfl'));
  };
  return { readAt, requestedPeriods };
}

const wonByHome = { status: 'final', home: buildGameTeam('A2', { score: 21 }) } as const;
const wildCard = buildPostseasonGame('first', 'A2', 'A7', {
  ...wonByHome,
  startUtc: '2027-01-16T18:00:00.000Z',
});
const divisional = buildPostseasonGame('quarterfinal', 'A2', 'A3', {
  status: 'live',
  startUtc: '2027-01-23T18:00:00.000Z',
});
const superBowl = buildPostseasonGame('final', 'A2', 'N1', {
  ...wonByHome,
  startUtc: '2027-02-14T23:30:00.000Z',
});

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

it('costs one request every six hours outside the postseason', async () => {
  const { readAt, requestedPeriods } = createServer([]);

  const { cadenceSeconds } = await readAt('2026-10-15T12:00Z');

  expect({ requestedPeriods, cadenceSeconds }).toEqual({
    requestedPeriods: ['2026-10'],
    cadenceSeconds: 21_600,
  });
});

it.each([
  ['is empty eight days before the first game', '2027-01-08T12:00Z', false],
  ['appears in the week before the first game', '2027-01-11T12:00Z', true],
  ['stays in the week after the final', '2027-02-20T12:00Z', true],
  ['leaves a week after the final', '2027-02-22T12:00Z', false],
])('%s', async (_name, now, expectedHasMatchups) => {
  const { data } = await createServer([wildCard, superBowl]).readAt(now);

  expect(data.matchups.length > 0).toBe(expectedHasMatchups);
});

it('includes the games of earlier months', async () => {
  const { data } = await createServer([wildCard, superBowl]).readAt('2027-02-15T12:00Z');

  expect(data.matchups.flatMap(({ games }) => games)).toHaveLength(2);
});

it('requests only the day of a live game every 15 seconds', async () => {
  const { readAt, requestedPeriods } = createServer([wildCard, divisional]);
  await readAt('2027-01-23T19:10:00Z');

  await readAt('2027-01-23T19:10:15Z');

  expect(requestedPeriods).toEqual(['2027-01-23']);
});

it('keeps a live game that one response resets to scheduled', async () => {
  const games = [wildCard, divisional];
  const { readAt } = createServer(games);
  await readAt('2027-01-23T19:10:00Z');
  games[1] = { ...divisional, game: { ...divisional.game, status: 'scheduled' } };

  const { data } = await readAt('2027-01-23T19:10:15Z');

  expect(data.matchups.flatMap((matchup) => matchup.games).map(({ status }) => status)).toContain(
    'live',
  );
});

it('keeps the bracket when a month comes back empty', async () => {
  const games = [wildCard];
  const { readAt } = createServer(games);
  const before = await readAt('2027-01-18T12:00Z');
  games.length = 0;

  expect((await readAt('2027-01-18T14:00Z')).data).toEqual(before.data);
});
