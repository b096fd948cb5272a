import { formatCount } from '../text/formatText';
import { HOLE_COUNT } from './golf';
import type { StrokePlayScorecard } from './golfFeeds';
import { countPlayedHoles, getDeficit, getNextHole } from './scoring';

export type ScorecardState =
  | 'beforeStart'
  | 'playing'
  | 'suspended'
  | 'roundFinished'
  | 'betweenRounds'
  | 'playoff'
  | 'winner'
  | 'finished'
  | 'cut'
  | 'withdrawn'
  | 'disqualified'
  | 'out';

export function getScorecardState({ event, entry, rounds }: StrokePlayScorecard): ScorecardState {
  const { status } = entry;
  if (status !== 'scheduled' && status !== 'playing' && status !== 'finished') return status;
  if (event.status === 'final') return entry.position === '1' ? 'winner' : 'finished';
  if (entry.playoffHoles) return 'playoff';

  // The hole scores can be one refresh ahead of the leaderboard, so they decide.
  const latestRound = rounds.at(-1);
  const hasStartedRound = latestRound !== undefined && latestRound.round >= entry.round;
  if (hasStartedRound && latestRound.isComplete)
    return latestRound.round === event.roundCount ? 'finished' : 'roundFinished';
  if (event.status === 'suspended') return 'suspended';
  if (hasStartedRound) return 'playing';
  return latestRound ? 'betweenRounds' : 'beforeStart';
}

/** Returns the number of holes played in the latest round that has any. */
export function getThru({ entry, rounds }: StrokePlayScorecard): number {
  const latestRound = rounds.at(-1);
  if (latestRound?.isComplete) return HOLE_COUNT;
  return countPlayedHoles(latestRound?.holes ?? []) || entry.thru;
}

/** Returns the hole being played, or the starting hole before the first round. */
export function getCurrentHole(scorecard: StrokePlayScorecard): number | undefined {
  const { entry, rounds } = scorecard;
  if (!['beforeStart', 'playing', 'suspended'].includes(getScorecardState(scorecard)))
    return undefined;
  const latestRound = rounds.at(-1);
  if (!latestRound) return entry.startHole;
  if (latestRound.isComplete) return undefined;
  if (countPlayedHoles(latestRound.holes) > 0) return getNextHole(latestRound);
  return (((entry.startHole ?? 1) - 1 + entry.thru) % HOLE_COUNT) + 1;
}

/** Returns "2 behind the lead", "Leads by 1", "Won in a playoff" and the like. */
export function describeDeficit({
  event,
  entry,
  deficit,
}: StrokePlayScorecard): string | undefined {
  if (deficit === null) return undefined;
  if (event.status === 'final') {
    if (entry.playoffHoles)
      return entry.position === '1' ? 'Won in a playoff' : 'Lost in a playoff';
    if (deficit === 0) return undefined;
    return deficit < 0 ? `Won by ${-deficit}` : `${deficit} behind the winner`;
  }
  if (deficit === 0) return 'Tied for the lead';
  return deficit < 0 ? `Leads by ${-deficit}` : `${deficit} behind the lead`;
}

/** Returns "Missed the cut by 2 strokes", without the margin when the cut score is unknown. */
export function describeMissedCut({ event, entry, cut }: StrokePlayScorecard): string {
  const margin = cut && entry.toPar !== null ? getDeficit(entry.toPar, cut.toPar, event.format) : 0;
  const unit = event.format === 'stableford' ? 'point' : 'stroke';
  return margin > 0 ? `Missed the cut by ${formatCount(margin, unit)}` : 'Missed the cut';
}
