import type { BracketColumn, BracketMatchup, BracketSide } from '../brackets/bracket';
import { createRange, groupBy } from '../collections/arrays';
import type { Game, GameTeam } from '../games/game';
import { hasStarted } from '../games/gameStatus';
import { getWinnerId } from '../playoffs/series';
import type { LayoutShape } from '../slides/layout';
import { formatPlaceholder } from './buildWorldCup';
import {
  type KnockoutSide,
  type KnockoutSlot,
  type KnockoutStage,
  STAGE_NAMES,
  type WorldCup,
} from './worldCup';

/** A part of the bracket that fits one slide. */
export interface BracketSection {
  name: string;
  columns: BracketColumn[];
}

/** The quarterfinals, the semifinals and the final. */
const CLOSING_ROUND_COUNT = 3;
const HALF_NAMES = ['Top half', 'Bottom half'];

function toCardSide(
  side: KnockoutSide,
  gameTeam: GameTeam | undefined,
  game: Game | undefined,
  followedTeamIds: readonly string[],
): BracketSide {
  const winnerId = game && getWinnerId(game);
  return {
    ...side,
    score: game && hasStarted(game) ? gameTeam?.score : undefined,
    shootoutScore: gameTeam?.shootoutScore,
    isLoser: winnerId !== undefined && side.team?.id !== winnerId,
    isStarred: side.team !== undefined && followedTeamIds.includes(side.team.id),
  };
}

function toSide(team: GameTeam): KnockoutSide {
  return team.isPlaceholder ? { placeholder: formatPlaceholder(team.name) } : { team };
}

function createCard(
  id: string,
  sides: KnockoutSlot['sides'],
  game: Game | undefined,
  followedTeamIds: readonly string[],
): BracketMatchup {
  return {
    id,
    sides: [
      toCardSide(sides[0], game?.home, game, followedTeamIds),
      toCardSide(sides[1], game?.away, game, followedTeamIds),
    ],
    game,
    isLive: game?.status === 'live',
  };
}

export function createMatchCard(game: Game, followedTeamIds: readonly string[]): BracketMatchup {
  return createCard(game.id, [toSide(game.home), toSide(game.away)], game, followedTeamIds);
}

/** Returns the first round that is not decided, or undefined after the final. */
export function getCurrentStage({ games }: WorldCup): KnockoutStage | undefined {
  return games.find(({ game, winnerId }) => game && winnerId === undefined)?.stage;
}

function createColumns(
  worldCup: WorldCup,
  slots: KnockoutSlot[],
  followedTeamIds: readonly string[],
): BracketColumn[] {
  const currentStage = getCurrentStage(worldCup);
  return [...groupBy(slots, ({ stage }) => stage)].map(([stage, stageSlots]) => ({
    label: STAGE_NAMES[stage],
    isCurrent: stage === currentStage,
    matchups: stageSlots.map(({ round, slot, sides, game, isLinked }) => ({
      ...createCard(`${round}-${slot}`, sides, game, followedTeamIds),
      isTitleMatchup: stage === 'final',
      nextMatchupId: isLinked ? `${round + 1}-${slot >> 1}` : undefined,
    })),
  }));
}

function getRoundCount({ games }: WorldCup): number {
  return games.at(-1)?.round ?? 0;
}

/** Divides the early rounds into halves on a wide screen, and into four matches each on others. */
export function getOpeningSections(
  worldCup: WorldCup,
  shape: LayoutShape,
  followedTeamIds: readonly string[],
): BracketSection[] {
  const roundCount = getRoundCount(worldCup);
  const lastRound = shape === 'wide' ? roundCount - 1 : CLOSING_ROUND_COUNT;
  const sectionCount = 2 ** (roundCount - lastRound);
  return createRange(sectionCount).map((index) => {
    const slots = worldCup.games.filter(
      ({ round, slot }) => round <= lastRound && slot >> (lastRound - round) === index,
    );
    return {
      name:
        (sectionCount === 2 ? HALF_NAMES[index] : undefined) ??
        `Bracket ${index + 1} of ${sectionCount}`,
      columns: createColumns(worldCup, slots, followedTeamIds),
    };
  });
}

export function getClosingSection(
  worldCup: WorldCup,
  followedTeamIds: readonly string[],
): BracketSection {
  const slots = worldCup.games.filter(
    ({ round }) => round > getRoundCount(worldCup) - CLOSING_ROUND_COUNT,
  );
  return { name: 'Last eight', columns: createColumns(worldCup, slots, followedTeamIds) };
}
