import { groupBy, isDefined } from '../collections/arrays';
import { memoizeByIdentity } from '../collections/memoize';
import { ROUNDS } from './rounds';
import type { Tournament, TournamentSlot, TournamentTeam } from './tournament';

export interface TournamentIndex {
  tournament: Tournament;
  getTeam(teamId: string | null | undefined): TournamentTeam | undefined;
  /** From top to bottom. `region` is omitted from the Final Four on. */
  getSlots(round: number, region?: string): TournamentSlot[];
  /** Returns the slots that the team has reached, in order of play. */
  getPath(teamId: string): TournamentSlot[];
  /** Returns the slot whose winner becomes side `sideIndex` of `slot`, where that is known. */
  getFeeder(slot: TournamentSlot, sideIndex: number): TournamentSlot | undefined;
  getNextSlot(slot: TournamentSlot): TournamentSlot | undefined;
}

export const indexTournament = memoizeByIdentity((tournament: Tournament): TournamentIndex => {
  const teamsById = new Map(tournament.teams.map((team) => [team.id, team]));
  const slotsByRound = groupBy(tournament.games, ({ round, region }) => `${round}/${region}`);
  const appearancesByTeamId = groupBy(
    tournament.games.flatMap((slot) =>
      slot.teamIds.filter(isDefined).map((teamId) => ({ teamId, slot })),
    ),
    ({ teamId }) => teamId,
  );

  function getSlots(round: number, region?: string): TournamentSlot[] {
    return slotsByRound.get(`${round}/${region}`) ?? [];
  }

  function getFeeder(
    { round, region, slot }: TournamentSlot,
    sideIndex: number,
  ): TournamentSlot | undefined {
    if (round === ROUNDS.finalFour) {
      return getSlots(ROUNDS.eliteEight, tournament.semifinalRegions?.[slot]?.[sideIndex])[0];
    }
    return getSlots(round - 1, region).find((feeder) => feeder.slot === 2 * slot + sideIndex);
  }

  const nextSlotsByFeeder = new Map(
    tournament.games.flatMap((slot) =>
      slot.teamIds.map((_, sideIndex) => [getFeeder(slot, sideIndex), slot] as const),
    ),
  );

  return {
    tournament,
    getSlots,
    getFeeder,
    getNextSlot: (slot) => nextSlotsByFeeder.get(slot),
    getTeam: (teamId) => teamsById.get(teamId ?? ''),
    getPath: (teamId) => appearancesByTeamId.get(teamId)?.map(({ slot }) => slot) ?? [],
  };
});
