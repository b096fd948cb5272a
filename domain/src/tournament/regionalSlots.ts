import { createRange } from '../collections/arrays';
import type { Entrant } from './field';
import { placeEvents } from './placeEvents';
import { getRegionalSlotCount, getSlotIndex, ROUNDS, SEED_ORDER } from './rounds';
import type { TournamentEvent, TournamentSlot } from './tournament';

/** One region's teams and games. */
export interface RegionRecords {
  region: string;
  entrants: Entrant[];
  events: TournamentEvent[];
}

function isInSlot({ team }: Entrant, round: number, slot: number): boolean {
  return team.seed !== undefined && getSlotIndex(team.seed, round) === slot;
}

/** Only the seed lines that have an opening game get a slot. Its two teams share a seed. */
function createOpeningSlots({ region, entrants }: RegionRecords): TournamentSlot[] {
  const round = ROUNDS.opening;
  const openingEntrants = entrants.filter(({ firstRound }) => firstRound === round);
  return createRange(SEED_ORDER.length).flatMap((slot) => {
    const [top, bottom] = openingEntrants.filter((entrant) => isInSlot(entrant, round, slot));
    return top ? [{ region, round, slot, teamIds: [top.team.id, bottom?.team.id ?? null] }] : [];
  });
}

/** A slot's sides are the teams that came through the two slots of the round before. */
function createMainSlots({ region, entrants }: RegionRecords, round: number): TournamentSlot[] {
  const remainingEntrants = entrants.filter(({ lastRound }) => lastRound >= round);
  const findTeamId = (feederSlot: number): string | null =>
    remainingEntrants.find((entrant) => isInSlot(entrant, round - 1, feederSlot))?.team.id ?? null;
  return createRange(getRegionalSlotCount(round)).map((slot) => ({
    region,
    round,
    slot,
    teamIds: [findTeamId(2 * slot), findTeamId(2 * slot + 1)],
  }));
}

export function buildRegionalSlots(records: RegionRecords, round: number): TournamentSlot[] {
  return placeEvents(
    round === ROUNDS.opening ? createOpeningSlots(records) : createMainSlots(records, round),
    records.events.filter((event) => event.round === round),
  );
}
