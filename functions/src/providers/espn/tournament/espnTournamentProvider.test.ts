import { createFakeHttpClient } from '@test/fakes/fakeHttpClient';
import { buildEspnTournamentEvent, ESPN_TOURNAMENT_SCOREBOARD } from '@test/fixtures/tournament';

import { createEspnTournamentProvider } from './espnTournamentProvider';
import { parseHeadline } from './headline';

function getDay(events: unknown[]) {
  return createEspnTournamentProvider(createFakeHttpClient(() => ({ events }))).getDay(
    '2027-03-18',
  );
}

async function getScheduleQueries(today: string) {
  const http = createFakeHttpClient(() => ({ events: [] }));
  await createEspnTournamentProvider(http).getSchedule(today);
  return http.requests.map(({ query }) => query);
}

test('requests the schedule by month', async () => {
  expect(await getScheduleQueries('2027-03-14')).toEqual([
    { dates: '202703', groups: 100, limit: 500 },
    { dates: '202704', groups: 100, limit: 500 },
  ]);
});

test('makes no request before the field can have been announced', async () => {
  expect(await getScheduleQueries('2027-03-10')).toEqual([]);
});

test('reads the region, round, seeds and scores', async () => {
  const [event] = await getDay(ESPN_TOURNAMENT_SCOREBOARD.events);

  expect(event).toMatchObject({
    region: 'East',
    round: 1,
    homeSeed: 1,
    awaySeed: 16,
    game: { id: '201', home: { score: 81 }, away: { score: 65 } },
  });
});

test('gives an undecided side no seed', async () => {
  const [event] = await getDay([buildEspnTournamentEvent({ seeds: [1, undefined] })]);

  expect(event?.awaySeed).toBeUndefined();
});

test('reads a game between equal seeds as the opening round, whatever its headline', async () => {
  const [event] = await getDay([
    buildEspnTournamentEvent({ stage: 'West Region - Tip-Off Twelve', seeds: [12, 12] }),
  ]);

  expect(event?.round).toBe(0);
});

test('does not read a semifinal between equal seeds as the opening round', async () => {
  const [event] = await getDay([buildEspnTournamentEvent({ stage: 'Final Four', seeds: [1, 1] })]);

  expect(event?.round).toBe(5);
});

test('ignores the games of other tournaments', async () => {
  expect(await getDay([buildEspnTournamentEvent({ competition: { tournamentId: 21 } })])).toEqual(
    [],
  );
});

test('drops only the game whose round is unknown', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

  const events = await getDay([
    buildEspnTournamentEvent({ id: '1', stage: 'Exhibition' }),
    buildEspnTournamentEvent({ id: '2' }),
  ]);

  expect(events.map(({ game }) => game.id)).toEqual(['2']);
});

test.each([
  ['Midwest Region - First Four', 'Midwest', 0],
  ['West Region - Opening Round', 'West', 0],
  ['SOUTH REGION - 1ST ROUND', 'South', 1],
  ['East Region - Second Round', 'East', 2],
  ['East Region - Sweet 16', 'East', 3],
  ['East Regional - Regional Final', 'East', 4],
  ['Final Four', undefined, 5],
  ['National Championship', undefined, 6],
])('reads the headline ending "%s"', (stage, region, round) => {
  expect(parseHeadline(`Men's Basketball Championship - ${stage}`)).toEqual({ region, round });
});
