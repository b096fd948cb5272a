import type { GolfEventSummary } from '@rafters/domain/golf/golf';
import type { LayoutShape, SlideLayout } from '@rafters/domain/slides/layout';

import { TABLE_PADDING } from './GolfTable';

const METRICS = {
  wide: {
    position: 104,
    movement: 96,
    total: 150,
    today: 140,
    thru: 140,
    round: 112,
    textSize: 50,
  },
  compact: {
    position: 88,
    movement: 76,
    total: 120,
    today: 104,
    thru: 104,
    round: 84,
    textSize: 42,
  },
  tall: { position: 64, movement: 56, total: 92, today: 84, thru: 76, round: 60, textSize: 36 },
} satisfies Record<LayoutShape, object>;

/** Takes the place of the movement column where that is hidden. */
const NAME_INDENT = 12;
const MIN_NAME_WIDTHS: Record<LayoutShape, number> = { wide: 520, compact: 440, tall: 300 };

/** Column widths; a column that is not shown has the width 0. */
export type LeaderboardMetrics = (typeof METRICS)['wide'] & {
  name: number;
  isMovementShown: boolean;
};

export function getLeaderboardMetrics(
  { shape, contentWidth }: SlideLayout,
  { status, roundCount }: GolfEventSummary,
): LeaderboardMetrics {
  const metrics = METRICS[shape];
  const getRemainingWidth = (...widths: number[]): number =>
    widths.reduce((remaining, width) => remaining - width, contentWidth - 2 * TABLE_PADDING);
  // A finished event has no round in progress, so its round scores take that room.
  const isFinal = status === 'final';
  const isMovementShown = !isFinal || shape !== 'tall';
  const movement = isMovementShown ? metrics.movement : NAME_INDENT;
  const today = isFinal ? 0 : metrics.today;
  const thru = isFinal ? 0 : metrics.thru;
  const freeWidth = getRemainingWidth(metrics.position, movement, metrics.total, today, thru);
  const hasRounds = isFinal || freeWidth - roundCount * metrics.round >= MIN_NAME_WIDTHS[shape];
  const round = hasRounds ? metrics.round : 0;
  return {
    ...metrics,
    isMovementShown,
    movement,
    today,
    thru,
    round,
    name: freeWidth - roundCount * round,
  };
}
