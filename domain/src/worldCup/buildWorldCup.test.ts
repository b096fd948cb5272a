import fc from 'fast-check';

import { simulateWorldCup } from '../../../dev/seed/worldCup/seededWorldCupProvider';
import { buildGame, buildGameTeam } from '../../../test/builders/games';
import { buildWorldCup } from './buildWorldCup';
import type { WorldCupMatch } from './worldCup';

const finishedMatches = simulateWorldCup(Date.parse('2026-08-01'));

function buildWonMatch(slot: number | undefined): WorldCupMatch {
  return {
    stage: 'roundOf32',
    slot,
    game: buildGame({ status: 'final', home: buildGameTeam('1', { score: 1 }) }),
  };
}

it('has every slot before any knockout match is listed', () => {
  expect(buildWorldCup(2026, []).games).toHaveLength(31);
});

it('starts an edition before 2026 with the round of 16', () => {
  expect(buildWorldCup(2022, []).games[0]).toMatchObject({ round: 1, stage: 'roundOf16' });
});

it('advances a winner that the provider has not yet put in the next match', () => {
  const nextSlot = buildWorldCup(2026, [buildWonMatch(5)]).games.find(
    ({ round, slot }) => round === 2 && slot === 2,
  );

  expect(nextSlot?.sides.map(({ team }) => team?.id)).toEqual([undefined, '1']);
});

it('advances no winner whose place in the bracket is unknown', () => {
  const laterSlots = buildWorldCup(2030, [buildWonMatch(undefined)]).games.filter(
    ({ round }) => round > 1,
  );

  expect(laterSlots.flatMap(({ sides }) => sides).filter(({ team }) => team)).toEqual([]);
});

it('derives the same bracket from team ids alone, in any order of the matches', () => {
  const matches = finishedMatches.map((match) => ({ ...match, slot: undefined }));
  const expectedSlots = buildWorldCup(2026, finishedMatches).games;

  fc.assert(
    fc.property(fc.shuffledSubarray(matches, { minLength: matches.length }), (shuffledMatches) => {
      expect(buildWorldCup(2026, shuffledMatches).games).toEqual(expectedSlots);
    }),
    { seed: 6, numRuns: 10 },
  );
});
