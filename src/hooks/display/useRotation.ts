import {
  createRotationState,
  reduceRotation,
  type RotationAction,
  type RotationState,
} from '@rafters/domain/rotation/rotationReducer';
import type { Slide } from '@rafters/domain/slides/buildSlides';
import { useCallback, useMemo, useReducer, useState } from 'react';

export interface Rotation extends RotationState<Slide> {
  dispatch: (action: RotationAction<Slide>) => void;
  /** Removes a slide that threw. It is tried again after the rotation is next rebuilt. */
  skipFailedSlide: (slide: Slide) => void;
}

/** Tracks which of `builtSlides` is showing. */
export function useRotation(builtSlides: Slide[]): Rotation {
  const [failedSlides, setFailedSlides] = useState<Slide[]>([]);
  const slides = useMemo(
    () => builtSlides.filter((slide) => !failedSlides.includes(slide)),
    [builtSlides, failedSlides],
  );
  const [state, dispatch] = useReducer(reduceRotation<Slide>, slides, createRotationState);
  // Dispatching during render means that a removed slide is never drawn for one more frame.
  if (state.slides !== slides) dispatch({ type: 'setSlides', slides });

  const skipFailedSlide = useCallback(
    (slide: Slide) =>
      setFailedSlides((previous) => [
        ...previous.filter((failed) => builtSlides.includes(failed)),
        slide,
      ]),
    [builtSlides],
  );
  return { ...state, dispatch, skipFailedSlide };
}
