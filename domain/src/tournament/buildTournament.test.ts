import {
  buildTournamentInRound,
  listEvents,
  listEventsInRound,
  planTournament,
  type PlannedGame,
  REGIONS,
} from '@test/builders/tournament';
import fc from 'fast-check';

import { createRange } from '../collections/arrays';
import { buildTournament } from './buildTournament';
import type { Tournament } from './tournament';

function findSlot(tournament: Tournament, region: string | undefined, round: number, slot = 0) {
  return tournament.games.find(
    (game) => game.region === region && game.round === round && game.slot === slot,
  );
}

describe.each([68, 76])('a random tournament of %i teams', (teamCount) => {
  const gameCount = teamCount - 1;
  const seedLines = REGIONS.flatMap((region) =>
    createRange(16).map((index) => `${region}-${index + 1}`),
  );
  const createShuffle = <Item>(items: Item[], length = items.length) =>
    fc.shuffledSubarray(items, { minLength: length, maxLength: length });
  const flags = fc.array(fc.boolean(), { minLength: gameCount, maxLength: gameCount });

  const tournaments = fc
    .record({
      openingLines: createShuffle(seedLines, teamCount - 64),
      regionOrder: createShuffle(REGIONS),
      playOrder: createShuffle(createRange(gameCount)),
      arrivalOrder: createShuffle(createRange(gameCount)),
      finalCount: fc.oneof(fc.nat(gameCount), fc.integer({ min: gameCount - 6, max: gameCount })),
      winners: flags,
      enteredWinners: flags,
      swaps: flags,
    })
    .map(({ winners, playOrder, arrivalOrder, finalCount, enteredWinners, swaps, ...options }) => {
      const remainingWinners = [...winners];
      const games = planTournament({
        ...options,
        chooseWinnerIndex: () => Number(remainingWinners.pop()),
      });
      const finals = playOrder
        .map((index) => games[index]!)
        .sort((a, b) => a.round - b.round)
        .slice(0, finalCount);
      const events = listEvents(games, {
        getStatus: (game) => (finals.includes(game) ? 'final' : 'scheduled'),
        isWinnerEntered: (game) => enteredWinners[games.indexOf(game)]!,
        isSwapped: (game) => swaps[games.indexOf(game)]!,
      });
      const shuffledEvents = arrivalOrder.map((index) => events[index]!);
      return { games, finals, events, tournament: buildTournament(2027, shuffledEvents) };
    });

  function assertProperty(
    check: (sample: typeof tournaments extends fc.Arbitrary<infer Sample> ? Sample : never) => void,
  ) {
    fc.assert(fc.property(tournaments, check), { seed: 2027, numRuns: 40 });
  }

  function getDecidedTeamIds({ teams, feeders }: PlannedGame, finals: PlannedGame[]) {
    return teams.map(({ id }, index) =>
      !feeders[index] || finals.includes(feeders[index]) ? id : null,
    );
  }

  test('has one slot per game', () => {
    assertProperty(({ tournament }) => {
      expect(tournament.games).toHaveLength(gameCount);
    });
  });

  test('has the right teams and winner in every slot from the first round to the Elite Eight', () => {
    assertProperty(({ games, finals, tournament }) => {
      for (const game of games.filter(({ round }) => round >= 1 && round <= 4)) {
        const slot = findSlot(tournament, game.region, game.round, game.slot);
        expect(slot?.teamIds).toEqual(getDecidedTeamIds(game, finals));
        expect(slot?.winnerId).toBe(finals.includes(game) ? game.winner.id : undefined);
      }
    });
  });

  test('places every game that has a known team, with its winner', () => {
    assertProperty(({ games, finals, events, tournament }) => {
      for (const [index, game] of games.entries()) {
        const { home, away } = events[index]!.game;
        if (home.isPlaceholder && away.isPlaceholder) continue;
        const slot = tournament.games.find((candidate) => candidate.game?.id === game.id);
        expect(slot?.round).toBe(game.round);
        expect(slot?.winnerId).toBe(finals.includes(game) ? game.winner.id : undefined);
      }
    });
  });

  test('never places a regional game in another slot than its own', () => {
    assertProperty(({ tournament }) => {
      for (const { region, round, slot, game } of tournament.games) {
        if (region && game) expect(game.id).toBe(`${region}-${round}-${slot}`);
      }
    });
  });

  test('shows in a national game only teams that have qualified for that game', () => {
    assertProperty(({ games, finals, tournament }) => {
      for (const { teamIds, game } of tournament.games.filter(({ round }) => round >= 5)) {
        const planned = games.find(({ id }) => id === game?.id);
        const qualifiedIds = planned ? getDecidedTeamIds(planned, finals) : [];
        expect([...qualifiedIds, null]).toEqual(expect.arrayContaining(teamIds));
      }
    });
  });

  test('does not depend on the order in which games arrive', () => {
    assertProperty(({ events, tournament }) => {
      expect(tournament).toEqual(buildTournament(2027, events));
    });
  });
});

test('is empty while no listed game has a team', () => {
  const events = listEventsInRound({ currentRound: 1 }).filter(({ round }) => round > 1);

  expect(buildTournament(2027, events)).toEqual({ year: 2027, regions: [], teams: [], games: [] });
});

test('advances a winner before the provider enters it in the next game', () => {
  const tournament = buildTournamentInRound({ currentRound: 2, isWinnerEntered: () => false });

  expect(findSlot(tournament, 'East', 2)?.teamIds).toEqual(['East-1', 'East-8']);
});

test('does not advance the leader of a live game', () => {
  const tournament = buildTournamentInRound({ currentRound: 1, statuses: { 'East-1-0': 'live' } });

  expect(findSlot(tournament, 'East', 2)?.teamIds).toEqual([null, null]);
});

test('gives slots whose games cannot be told apart their common date and no game', () => {
  const slot = findSlot(buildTournamentInRound({ currentRound: 1 }), 'East', 3);

  expect(slot).toMatchObject({ date: '2027-03-20' });
  expect(slot?.game).toBeUndefined();
});

test('places a game without teams in the last free slot of its round', () => {
  expect(findSlot(buildTournamentInRound({ currentRound: 1 }), 'East', 4)?.game?.id).toBe(
    'East-4-0',
  );
});

test('takes the winner of a canceled game from the next round', () => {
  const events = listEventsInRound({ currentRound: 2 }).map((event) =>
    event.game.id === 'East-1-0'
      ? { ...event, game: { ...event.game, status: 'postponed' as const } }
      : event,
  );

  expect(findSlot(buildTournament(2027, events), 'East', 1)?.winnerId).toBe('East-1');
});

test('prefers the replacement of a postponed game', () => {
  const events = listEventsInRound({ currentRound: 1 });
  const [event] = events;
  const postponed = { ...event!, game: { ...event!.game, id: '0', status: 'postponed' as const } };

  expect(findSlot(buildTournament(2027, [postponed, ...events]), 'East', 1)?.game?.id).toBe(
    'East-1-0',
  );
});

test("derives a missing first-round seed from the opponent's", () => {
  const [event] = listEventsInRound({ currentRound: 1 });

  const tournament = buildTournament(2027, [{ ...event!, awaySeed: undefined }]);

  expect(findSlot(tournament, 'East', 1)?.teamIds).toEqual(['East-1', 'East-16']);
});

describe('the Final Four pairing', () => {
  const regionOrder = ['South', 'West', 'East', 'Midwest'];

  test('is unknown while no semifinal lists both teams', () => {
    const tournament = buildTournamentInRound({
      regionOrder,
      currentRound: 5,
      isWinnerEntered: ({ region }) => region === 'South' || region === 'East',
    });

    expect(tournament.semifinalRegions).toBeUndefined();
  });

  test('follows from one semifinal that lists both teams', () => {
    const tournament = buildTournamentInRound({
      regionOrder,
      currentRound: 5,
      isWinnerEntered: ({ region }) => region === 'South' || region === 'West',
    });

    expect(tournament.semifinalRegions).toEqual([
      ['East', 'Midwest'],
      ['South', 'West'],
    ]);
    expect(findSlot(tournament, undefined, 5)?.teamIds).toEqual(['East-1', 'Midwest-1']);
  });
});
