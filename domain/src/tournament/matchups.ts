import type { BracketColumn, BracketMatchup, BracketSide } from '../brackets/bracket';
import { isDefined } from '../collections/arrays';
import { hasStarted } from '../games/gameStatus';
import { getRoundLabel, isUpset, ROUNDS, SEED_ORDER } from './rounds';
import type { TournamentSlot, TournamentTeam } from './tournament';
import type { TournamentIndex } from './tournamentIndex';

export interface MatchupContext {
  index: TournamentIndex;
  pickedTeamIds: ReadonlySet<string>;
}

function getMatchupId({ region, round, slot }: TournamentSlot): string {
  return `${region ?? 'national'}-${round}-${slot}`;
}

/** Returns undefined before the game starts. */
export function getScore({ game }: TournamentSlot, teamId: string | undefined): number | undefined {
  if (!game || !hasStarted(game)) return undefined;
  return [game.home, game.away].find(({ id }) => id === teamId)?.score;
}

/** Returns the teams of the game that decides a side, once both are known. */
export function getContenders(
  feeder: TournamentSlot | undefined,
  index: TournamentIndex,
): TournamentTeam[] | undefined {
  const teams = feeder?.teamIds.map((teamId) => index.getTeam(teamId)).filter(isDefined);
  return teams?.length === 2 ? teams : undefined;
}

function buildSide(
  slot: TournamentSlot,
  sideIndex: number,
  { index, pickedTeamIds }: MatchupContext,
): BracketSide {
  const team = index.getTeam(slot.teamIds[sideIndex]);
  if (!team) {
    return {
      contenders: getContenders(index.getFeeder(slot, sideIndex), index),
      seed: slot.round === ROUNDS.first ? SEED_ORDER[2 * slot.slot + sideIndex] : undefined,
    };
  }
  const isWinner = slot.winnerId === team.id;
  return {
    team,
    seed: team.seed,
    score: getScore(slot, team.id),
    isLoser: slot.winnerId !== undefined && !isWinner,
    isStarred: pickedTeamIds.has(team.id),
    isUpset: isWinner && isUpset(team.seed, index.getTeam(slot.teamIds[1 - sideIndex])?.seed),
  };
}

function describeStakes(slot: TournamentSlot, index: TournamentIndex): string | undefined {
  if (slot.round === ROUNDS.finalFour) {
    return index.tournament.semifinalRegions?.[slot.slot]?.join(' vs. ');
  }
  const regionalWinner = slot.round === ROUNDS.eliteEight && index.getTeam(slot.winnerId);
  return regionalWinner ? `${regionalWinner.shortName} to the Final Four` : undefined;
}

export function buildMatchup(slot: TournamentSlot, context: MatchupContext): BracketMatchup {
  const sides: BracketMatchup['sides'] = [buildSide(slot, 0, context), buildSide(slot, 1, context)];
  const nextSlot = context.index.getNextSlot(slot);
  return {
    id: getMatchupId(slot),
    sides,
    game: slot.game,
    date: slot.date,
    footnote: sides.some((side) => side.isUpset) ? 'Upset' : describeStakes(slot, context.index),
    isLive: slot.game?.status === 'live',
    isTitleMatchup: slot.round === ROUNDS.championship,
    nextMatchupId: nextSlot && getMatchupId(nextSlot),
  };
}

/** `slots` are of one round. */
export function buildColumn(
  slots: readonly TournamentSlot[],
  currentRound: number,
  context: MatchupContext,
): BracketColumn {
  const round = slots[0]?.round ?? currentRound;
  return {
    label: getRoundLabel(round),
    isCurrent: round === currentRound,
    matchups: slots.map((slot) => buildMatchup(slot, context)),
  };
}

/** Returns two games with the game that they feed between them, which fills a portrait screen. */
export function buildMirroredColumns(
  feeders: readonly TournamentSlot[],
  final: readonly TournamentSlot[],
  currentRound: number,
  context: MatchupContext,
): BracketColumn[] {
  return [feeders.slice(0, 1), final, feeders.slice(1)].map((slots) =>
    buildColumn(slots, currentRound, context),
  );
}
