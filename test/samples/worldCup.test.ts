import { buildWorldCup } from '@rafters/domain/worldCup/buildWorldCup';
import { getMatches, getWorldCupTeams } from '@rafters/domain/worldCup/matches';
import { createEspnWorldCupProvider } from '@rafters/functions/providers/espn/worldCup/espnWorldCupProvider';

import { createFakeHttpClient } from '../fakes/fakeHttpClient';
import { listSamples, readSample } from './samples';

function readMatches(samplePath: string) {
  return createEspnWorldCupProvider(createFakeHttpClient(() => readSample(samplePath))).getMatches(
    '2026',
  );
}

async function readWorldCup(name: string) {
  return buildWorldCup(2026, await readMatches(`espn/world-cup/${name}.json`));
}

it.each(listSamples('espn/world-cup'))('loses and repeats no match of %s', async (samplePath) => {
  const { events } = readSample<{ events: { id: string }[] }>(samplePath);

  const matches = getMatches(buildWorldCup(2026, await readMatches(samplePath)));

  expect(matches.map(({ game }) => game.id).sort()).toEqual(events.map(({ id }) => id).sort());
});

it('has 28 final and 76 scheduled matches during the group stage', async () => {
  const statuses = getMatches(await readWorldCup('all-group-stage-placeholders')).map(
    ({ game }) => game.status,
  );

  expect(
    ['final', 'scheduled'].map(
      (expected) => statuses.filter((status) => status === expected).length,
    ),
  ).toEqual([28, 76]);
});

it('offers 48 teams, each with a flag and a group, and no placeholder', async () => {
  const teams = getWorldCupTeams(await readWorldCup('all-group-stage-placeholders'));

  expect([
    teams.length,
    teams.filter(({ logoUrl, groupName }) => logoUrl && groupName).length,
  ]).toEqual([48, 48]);
});

it('shows extra time in progress', async () => {
  const { games } = await readWorldCup('knockout-round32-extra-time-live');

  expect(games.find(({ game }) => game?.status === 'live')?.game).toMatchObject({
    home: { abbreviation: 'AUS', score: 1 },
    away: { abbreviation: 'EGY', score: 1 },
    clock: "96'",
    period: 3,
  });
});

it('decides a level match on penalties', async () => {
  const { games } = await readWorldCup('knockout-final');

  expect(games.find(({ game }) => game?.id === '760489')).toMatchObject({
    game: {
      home: { score: 1, shootoutScore: 3 },
      away: { abbreviation: 'PAR', score: 1, shootoutScore: 4 },
    },
    winnerId: '210',
  });
});

it('ends with Spain winning the final in extra time', async () => {
  expect((await readWorldCup('knockout-final')).games.at(-1)).toMatchObject({
    round: 5,
    game: {
      home: { abbreviation: 'ESP', score: 1 },
      away: { abbreviation: 'ARG', score: 0 },
      period: 4,
    },
    winnerId: '164',
  });
});

it('has a slot table that agrees with the links between team ids', async () => {
  const matches = await readMatches('espn/world-cup/all-final-merged.json');

  const derived = buildWorldCup(
    2026,
    matches.map((match) => ({ ...match, slot: undefined })),
  );

  expect(derived.games).toEqual(buildWorldCup(2026, matches).games);
});
