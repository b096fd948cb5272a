import { createRange, isDefined } from '../collections/arrays';
import { compareByStart } from '../games/gameOrder';
import { collectEntrants, type EntrantsById } from './field';
import { buildNationalSlots, deriveSemifinalRegions } from './nationalSlots';
import { buildRegionalSlots } from './regionalSlots';
import { ROUNDS } from './rounds';
import type { Tournament, TournamentEvent, TournamentSlot } from './tournament';

/** A team that reached a later round won this one, even when this game's result is not listed. */
function addWinner(slot: TournamentSlot, entrants: EntrantsById): TournamentSlot {
  const winnerId = slot.teamIds
    .filter(isDefined)
    .find((teamId) => (entrants.get(teamId)?.lastRound ?? slot.round) > slot.round);
  return winnerId ? { ...slot, winnerId } : slot;
}

/** Places `listedEvents`, which may be incomplete and in any order, in the bracket. */
export function buildTournament(
  year: number,
  listedEvents: readonly TournamentEvent[],
): Tournament {
  const events = [...listedEvents].sort((a, b) => compareByStart(a.game, b.game));
  const entrants = collectEntrants(events);
  if (entrants.size === 0) return { year, regions: [], teams: [], games: [] };

  const regions = [...new Set(events.map(({ region }) => region).filter(isDefined))].sort();
  const regionRecords = regions.map((region) => ({
    region,
    entrants: [...entrants.values()].filter(({ team }) => team.region === region),
    events: events.filter((event) => event.region === region),
  }));
  const semifinalRegions = deriveSemifinalRegions(events, entrants, regions);
  const slots = [
    ...createRange(ROUNDS.finalFour).flatMap((round) =>
      regionRecords.flatMap((records) => buildRegionalSlots(records, round)),
    ),
    ...buildNationalSlots(events, entrants, semifinalRegions),
  ];
  return {
    year,
    regions,
    semifinalRegions,
    teams: [...entrants.values()].map(({ team }) => team),
    games: slots.map((slot) => addWinner(slot, entrants)),
    lastStartUtc: events.at(-1)?.game.startUtc,
  };
}
