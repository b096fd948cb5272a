import { type Entrant, type EntrantsById, getEventEntrants } from './field';
import { placeEvents } from './placeEvents';
import { ROUNDS } from './rounds';
import type { SlotTeamIds, TournamentEvent, TournamentSlot } from './tournament';

const REGION_COUNT = 4;
const SEMIFINAL_SLOTS = [0, 1];

function getTeamIds([top, bottom]: readonly (Entrant | undefined)[]): SlotTeamIds {
  return [top?.team.id ?? null, bottom?.team.id ?? null];
}

/**
 * The pairing changes every year and the provider does not state it, so it is read from a semifinal
 * that has both teams. The pair with the first of `regions` takes slot 0.
 */
export function deriveSemifinalRegions(
  events: readonly TournamentEvent[],
  entrants: EntrantsById,
  regions: readonly string[],
): string[][] | undefined {
  const pair = events
    .filter(({ round }) => round === ROUNDS.finalFour)
    .map((event) => getEventEntrants(event, entrants).map(({ team }) => team.region))
    .map((teamRegions) => regions.filter((region) => teamRegions.includes(region)))
    .find((eventRegions) => eventRegions.length === 2);
  if (!pair || regions.length !== REGION_COUNT) return undefined;
  const otherPair = regions.filter((region) => !pair.includes(region));
  return pair[0] === regions[0] ? [pair, otherPair] : [otherPair, pair];
}

/** Without `semifinalRegions`, a semifinal holds only the teams that the provider lists in it. */
function buildSemifinalSlots(
  events: readonly TournamentEvent[],
  entrants: EntrantsById,
  semifinalRegions: string[][] | undefined,
): TournamentSlot[] {
  const round = ROUNDS.finalFour;
  const semifinals = events.filter((event) => event.round === round);
  const findRegionalWinner = (region: string): Entrant | undefined =>
    [...entrants.values()].find(
      ({ team, lastRound }) => team.region === region && lastRound >= round,
    );
  const lineups = semifinalRegions
    ? semifinalRegions.map((pair) => pair.map(findRegionalWinner))
    : semifinals.map((event) => getEventEntrants(event, entrants));
  return placeEvents(
    SEMIFINAL_SLOTS.map((slot) => ({ round, slot, teamIds: getTeamIds(lineups[slot] ?? []) })),
    semifinals,
  );
}

/** Returns the two semifinals and the championship. */
export function buildNationalSlots(
  events: readonly TournamentEvent[],
  entrants: EntrantsById,
  semifinalRegions: string[][] | undefined,
): TournamentSlot[] {
  const round = ROUNDS.championship;
  const semifinals = buildSemifinalSlots(events, entrants, semifinalRegions);
  const finalists = [...entrants.values()].filter(({ lastRound }) => lastRound >= round);
  const semifinalWinners = semifinals.map(({ teamIds }) =>
    finalists.find(({ team }) => teamIds.includes(team.id)),
  );
  // A finalist whose semifinal is not listed takes a side that is still free.
  const otherFinalists = finalists.filter((finalist) => !semifinalWinners.includes(finalist));
  const teamIds = getTeamIds(semifinalWinners.map((winner) => winner ?? otherFinalists.shift()));
  return [
    ...semifinals,
    ...placeEvents(
      [{ round, slot: 0, teamIds }],
      events.filter((event) => event.round === round),
    ),
  ];
}
