import { SECOND_MS } from '@rafters/domain/time/durations';
import type { ReactElement } from 'react';

import { useHoldTimer } from '@/hooks/display/useHoldTimer';
import type { Rotation } from '@/hooks/display/useRotation';
import { useAccountContent } from '@/hooks/useAccountContent';
import { useIsVisible } from '@/hooks/useIsVisible';

import { ProgressBar } from './ProgressBar';
import { SlideStage } from './SlideStage';

interface RotationViewProps {
  rotation: Rotation;
  /** While there are any, the rotation keeps to these slides. */
  priorityIds?: readonly string[];
  /** Freezes the hold without the Paused badge, as under a score alert. */
  isSuspended?: boolean;
}

/** The current slide with its hold timer and progress bar. */
export function RotationView({
  rotation,
  priorityIds = [],
  isSuspended = false,
}: RotationViewProps): ReactElement | null {
  const { current, turn, isPaused, dispatch, skipFailedSlide } = rotation;
  const holdMs = useAccountContent().rotation.holdSeconds * SECOND_MS;
  const isRunning = useIsVisible() && current !== undefined && !isPaused && !isSuspended;
  useHoldTimer({
    turn,
    holdMs,
    isRunning,
    onElapsed: () => dispatch({ type: 'advance', priorityIds }),
  });

  if (!current) return null;
  return (
    <>
      <SlideStage slide={current} isPaused={isPaused} onError={skipFailedSlide} />
      <ProgressBar key={turn} holdMs={holdMs} isRunning={isRunning} />
    </>
  );
}
