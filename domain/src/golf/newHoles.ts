import { isDefined } from '../collections/arrays';
import type { PlayedHole } from './golf';
import type { GolfScorecard } from './golfFeeds';
import { countPlayedHoles } from './scoring';

export interface NewHole extends PlayedHole {
  round: number;
}

/**
 * Returns the holes of the latest round that `next` has and `previous` lacks. A corrected score is
 * not a new hole, and neither is a hole of another event or of a round whose holes arrive late.
 */
export function getNewHoles(previous: GolfScorecard, next: GolfScorecard): NewHole[] {
  if (previous.type !== 'strokePlay' || next.type !== 'strokePlay') return [];
  const latestRound = next.rounds.at(-1);
  if (!latestRound || previous.event.id !== next.event.id) return [];

  const { round, holes, pars } = latestRound;
  const previousRound = previous.rounds.find((candidate) => candidate.round === round);
  // The leaderboard can list a round before its holes arrive, by one hole or by a whole outage.
  const hadOnlyTotals = previousRound !== undefined && countPlayedHoles(previousRound.holes) === 0;
  if (hadOnlyTotals && countPlayedHoles(holes) > 1) return [];

  return holes.flatMap((strokes, index) =>
    strokes === null || isDefined(previousRound?.holes[index])
      ? []
      : [{ round, hole: index + 1, par: pars[index] ?? null, strokes }],
  );
}
