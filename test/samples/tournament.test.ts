import { buildTournament } from '@rafters/domain/tournament/buildTournament';
import type { Tournament, TournamentSlot } from '@rafters/domain/tournament/tournament';
import { createEspnTournamentProvider } from '@rafters/functions/providers/espn/tournament/espnTournamentProvider';
import { createFakeHttpClient } from '@test/fakes/fakeHttpClient';

import { listSamples, readSample } from './samples';

const DIRECTORY = 'espn/ncaa-tournament';

function loadEvents(samplePath: string) {
  const http = createFakeHttpClient(() => readSample(samplePath));
  return createEspnTournamentProvider(http).getDay('2026-03-19');
}

async function loadTournament(...names: string[]) {
  const events = await Promise.all(names.map((name) => loadEvents(`${DIRECTORY}/${name}.json`)));
  return buildTournament(2026, events.flat());
}

function findSlot(tournament: Tournament, gameId: string) {
  return tournament.games.find(({ game }) => game?.id === gameId);
}

/** Returns "CONN (2) 40" for each side, top first. */
function describeSides({ teams }: Tournament, slot: TournamentSlot | undefined) {
  return slot?.teamIds.map((teamId) => {
    const team = teams.find(({ id }) => id === teamId);
    const side = [slot.game?.home, slot.game?.away].find((candidate) => candidate?.id === teamId);
    const score = slot.game?.status === 'scheduled' ? '' : ` ${side?.score}`;
    return team ? `${team.abbreviation} (${team.seed})${score}` : 'TBD';
  });
}

describe.each(listSamples(DIRECTORY))('%s', (samplePath) => {
  test('loses no event', async () => {
    const { events } = readSample<{ events: unknown[] }>(samplePath);

    expect(await loadEvents(samplePath)).toHaveLength(events.length);
  });

  test('has every game with a known team in the one slot that holds its teams', async () => {
    const events = await loadEvents(samplePath);
    const { games } = buildTournament(2026, events);

    for (const { game, region, round } of events) {
      const teamIds = [game.home, game.away]
        .filter((team) => !team.isPlaceholder)
        .map(({ id }) => id);
      if (teamIds.length === 0) continue;
      const slots = games.filter((slot) => slot.game?.id === game.id);
      expect(slots.map((slot) => [slot.region, slot.round])).toEqual([[region, round]]);
      expect(slots[0]?.teamIds).toEqual(expect.arrayContaining(teamIds));
    }
  });
});

test('the West opening game has two 11 seeds', async () => {
  const tournament = await loadTournament('2026-day-0317-final');

  const slot = tournament.games.find(({ region, round }) => region === 'West' && round === 0);
  expect(describeSides(tournament, slot)?.sort()).toEqual(['NCSU (11) 66', 'TEX (11) 68']);
});

test('a first-round game at halftime is in slot 7 of the East', async () => {
  const tournament = await loadTournament('2026-all-round1-live');

  const slot = findSlot(tournament, '401856497');
  expect(slot).toMatchObject({
    region: 'East',
    round: 1,
    slot: 7,
    game: { statusDetail: 'halftime' },
  });
  expect(describeSides(tournament, slot)).toEqual(['CONN (2) 40', 'FUR (15) 36']);
});

test('a game with one team and no time is in slot 3 of the West', async () => {
  const tournament = await loadTournament('2026-all-round1-live');

  const slot = findSlot(tournament, '401856564');
  expect(slot).toMatchObject({ region: 'West', round: 2, slot: 3, game: { isTimeTbd: true } });
  expect(describeSides(tournament, slot)).toEqual(['TBD', 'PUR (2)']);
});

test('the East winner enters its semifinal before the provider lists it there', async () => {
  const tournament = await loadTournament('2026-all-elite8-final');

  const semifinals = tournament.games.filter(({ round }) => round === 5);
  expect(semifinals.map((slot) => describeSides(tournament, slot))).toEqual([
    ['CONN (2)', 'ILL (3)'],
    ['MICH (1)', 'ARIZ (1)'],
  ]);
});

test('slots follow seeds and not event ids', async () => {
  const tournament = await loadTournament('2026-all-final');

  const slot = findSlot(tournament, '401856567');
  expect(slot).toMatchObject({ region: 'South', round: 3, slot: 0 });
  expect(describeSides(tournament, slot)).toEqual([
    expect.stringContaining('IOWA (9)'),
    expect.stringContaining('NEB (4)'),
  ]);
});

test('Michigan wins the championship', async () => {
  const tournament = await loadTournament('2026-all-final');

  const championship = tournament.games.at(-1);
  expect(describeSides(tournament, championship)).toEqual(['CONN (2) 63', 'MICH (1) 69']);
  expect(championship?.winnerId).toBe('130');
});

test('the whole 2026 tournament has 67 decided games', async () => {
  const { games } = await loadTournament(
    '2026-all-final',
    '2026-day-0317-final',
    '2026-day-0318-final',
  );

  expect(games.filter(({ game, winnerId }) => game && winnerId)).toHaveLength(67);
});
