import { createRange } from '../collections/arrays';
import type { GameTeam } from '../games/game';
import { compareByStart } from '../games/gameOrder';
import { findGameTeam, getKnownTeams, toTeam } from '../games/gameTeams';
import { getWinnerId } from '../playoffs/series';
import {
  KNOCKOUT_STAGES,
  type KnockoutSide,
  type KnockoutSlot,
  type KnockoutStage,
  type WorldCup,
  type WorldCupMatch,
} from './worldCup';

interface Placement {
  match?: WorldCupMatch;
  isLinked: boolean;
}

/** Returns the slot from which one of `match`'s teams entered `nextRound`, or -1. */
function findLinkedSlot({ game }: WorldCupMatch, nextRound: Placement[]): number {
  return nextRound
    .flatMap(({ match }) => [match?.game.home, match?.game.away])
    .findIndex((team) => findGameTeam(game, team?.id) !== undefined);
}

/** Places each match by its known slot, else by a team's next match, else in order of play. */
function placeRound(matches: WorldCupMatch[], nextRound: Placement[]): Placement[] {
  const slotCount = Math.max(1, nextRound.length * 2);
  const placements = createRange(slotCount).map((): Placement => ({ isLinked: slotCount <= 2 }));
  const unlinkedMatches: WorldCupMatch[] = [];
  for (const match of matches) {
    const placement = placements[match.slot ?? findLinkedSlot(match, nextRound)];
    if (placement && !placement.match) Object.assign(placement, { match, isLinked: true });
    else unlinkedMatches.push(match);
  }
  for (const placement of placements) placement.match ??= unlinkedMatches.shift();
  return placements;
}

/** Turns "Group A 2nd Place" into "Group A 2nd". "Round of 32 3 Winner" says nothing to a viewer. */
export function formatPlaceholder(name: string): string | undefined {
  if (name.startsWith('Third Place Group')) return 'Third-placed team';
  return name.startsWith('Group')
    ? name.replace(' Place', '').replace('Winner', 'winner')
    : undefined;
}

/** The provider fills in the next match late, so a feeder's winner is advanced here. */
function getSide(team: GameTeam | undefined, feeder: KnockoutSlot | undefined): KnockoutSide {
  if (team && !team.isPlaceholder) return { team: toTeam(team) };
  const winner =
    feeder?.isLinked && feeder.sides.find((side) => side.team && side.team.id === feeder.winnerId);
  return winner || { placeholder: team && formatPlaceholder(team.name) };
}

function buildSlots(stages: KnockoutStage[], matches: WorldCupMatch[]): KnockoutSlot[] {
  const rounds: Placement[][] = [];
  for (const stage of [...stages].reverse()) {
    rounds.unshift(
      placeRound(
        matches.filter((match) => match.stage === stage),
        rounds[0] ?? [],
      ),
    );
  }

  let feeders: KnockoutSlot[] = [];
  return stages.flatMap((stage, roundIndex) => {
    const slots = (rounds[roundIndex] ?? []).map(({ match, isLinked }, slot): KnockoutSlot => ({
      round: roundIndex + 1,
      slot,
      stage,
      sides: [
        getSide(match?.game.home, feeders[2 * slot]),
        getSide(match?.game.away, feeders[2 * slot + 1]),
      ],
      game: match?.game,
      winnerId: match && getWinnerId(match.game),
      isLinked,
    }));
    feeders = slots;
    return slots;
  });
}

export function hasKnownTeams(matches: readonly WorldCupMatch[]): boolean {
  return matches.some(({ game }) => getKnownTeams(game).length > 0);
}

/** Before 2026 the knockout stage began with the round of 16. */
const FIRST_ROUND_OF_32_YEAR = 2026;

export function buildWorldCup(year: number, matches: readonly WorldCupMatch[]): WorldCup {
  const sortedMatches = [...matches].sort((first, second) =>
    compareByStart(first.game, second.game),
  );
  const stages = KNOCKOUT_STAGES.slice(year < FIRST_ROUND_OF_32_YEAR ? 1 : 0);
  return {
    year,
    games: buildSlots(stages, sortedMatches),
    otherMatches: sortedMatches.filter(({ stage }) => stage === 'group' || stage === 'thirdPlace'),
  };
}
