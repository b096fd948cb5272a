import { createRange, splitEvenly, sumBy } from '@rafters/domain/collections/arrays';
import { type Golfer, HOLE_COUNT } from '@rafters/domain/golf/golf';
import { MINUTE_MS } from '@rafters/domain/time/durations';

import { createRandom } from '../random';
import { type PlannedExit, ROUND_COUNT, type TournamentPlan } from './tournamentPlan';

export const CUT_ROUND = 2;
/** The share of the field that makes the cut, with ties. */
const CUT_RATIO = 0.6;
const GROUP_SIZE = 3;
const STABLEFORD_POINTS: Record<number, number> = { [-3]: 8, [-2]: 5, [-1]: 2, 0: 0, 1: -1 };
const WORST_STABLEFORD_POINTS = -3;

interface TeeTime {
  teeTimeMs: number;
  startHole: number;
}

/** One entry's whole tournament, of which `simulateTournament` shows the elapsed part. */
export interface Contestant {
  id: string;
  golfers: Golfer[];
  /** Strokes against par, by round and hole. */
  scores: number[][];
  /** By round; shorter for a contestant who misses the cut. */
  teeTimes: TeeTime[];
  exit?: PlannedExit;
}

/** Returns strokes against par. `skill` runs from 0 to 1. */
function drawScore(draw: number, skill: number): number {
  const birdieLimit = 0.17 + 0.09 * skill;
  if (draw < 0.012) return -2;
  if (draw < birdieLimit) return -1;
  if (draw < 0.84) return 0;
  return draw < 0.98 ? 1 : 2;
}

/** Returns the total of `scores` against par, or their points in Stableford. */
export function sumScores(scores: number[], { format }: TournamentPlan): number {
  return sumBy(scores, (score) =>
    format === 'stableford' ? (STABLEFORD_POINTS[score] ?? WORST_STABLEFORD_POINTS) : score,
  );
}

/** Returns a value that is lower for a better `total`. */
export function getRankValue(total: number, { format }: TournamentPlan): number {
  return format === 'stableford' ? -total : total;
}

export function getTotalAfter(contestant: Contestant, round: number, plan: TournamentPlan): number {
  return sumScores(contestant.scores.slice(0, round).flat(), plan);
}

function rankAfter(contestants: Contestant[], round: number, plan: TournamentPlan): Contestant[] {
  const getValue = (contestant: Contestant): number =>
    getRankValue(getTotalAfter(contestant, round, plan), plan);
  return [...contestants].sort((first, second) => getValue(first) - getValue(second));
}

/** Returns the total of the last of `rankedTotals` that makes the cut. */
export function getCutTotal(rankedTotals: number[]): number {
  return rankedTotals[Math.floor(rankedTotals.length * CUT_RATIO)] ?? 0;
}

/** Groups start from holes 1 and 10 in turn, in the order of `contestants`. */
function assignTeeTimes(contestants: Contestant[], round: number, plan: TournamentPlan): void {
  const groups = splitEvenly(contestants, plan.format === 'pairs' ? 2 : GROUP_SIZE);
  const lastSlot = Math.max(1, Math.floor((groups.length - 1) / 2));
  groups.forEach((group, index) => {
    const delayMinutes = Math.round(
      (Math.floor(index / 2) / lastSlot) * (plan.teeSpreadMs / MINUTE_MS),
    );
    const teeTimeMs = plan.startMs + (round - 1) * plan.roundIntervalMs + delayMinutes * MINUTE_MS;
    for (const { teeTimes } of group) teeTimes.push({ teeTimeMs, startHole: index % 2 ? 10 : 1 });
  });
}

export function planContestants(plan: TournamentPlan): Contestant[] {
  const teams = splitEvenly(plan.golfers, plan.format === 'pairs' ? 2 : 1);
  const contestants = teams.map((golfers, index): Contestant => {
    const golferId = golfers[0]?.id ?? '';
    const random = createRandom(`${plan.id}/${golferId}`);
    const skill = 1 - index / teams.length;
    return {
      id: golfers.length > 1 ? `team-${golferId}` : golferId,
      golfers,
      scores: createRange(ROUND_COUNT).map(
        () =>
          plan.scoresByGolferId?.[golferId] ??
          createRange(HOLE_COUNT).map(() => drawScore(random(), skill)),
      ),
      teeTimes: [],
      exit: plan.exitsByGolferId?.[golferId],
    };
  });

  assignTeeTimes(contestants, 1, plan);
  assignTeeTimes([...contestants].reverse(), 2, plan);
  const getCutValue = (contestant: Contestant): number =>
    getRankValue(getTotalAfter(contestant, CUT_ROUND, plan), plan);
  const cutValue = getCutTotal(rankAfter(contestants, CUT_ROUND, plan).map(getCutValue));
  const qualifiers = contestants.filter((contestant) => getCutValue(contestant) <= cutValue);
  for (let round = CUT_ROUND + 1; round <= ROUND_COUNT; round += 1)
    assignTeeTimes(rankAfter(qualifiers, round - 1, plan).reverse(), round, plan);
  return contestants;
}
