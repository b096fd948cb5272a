import type { SlidePage } from '../slides/slideSource';
import { isInCycle } from './cyclePages';

export interface RotationSlide {
  id: string;
  page?: SlidePage;
}

export interface RotationState<Slide extends RotationSlide> {
  slides: readonly Slide[];
  current: Slide | undefined;
  cycle: number;
  /** Counts the slides started. The hold timer restarts when it changes, and only then. */
  turn: number;
  isPaused: boolean;
}

export type RotationAction<Slide> =
  | { type: 'setSlides'; slides: readonly Slide[] }
  /** The hold has elapsed. While `priorityIds` has any, the rotation keeps to those slides. */
  | { type: 'advance'; priorityIds: readonly string[] }
  | { type: 'show'; slideId: string | null }
  | { type: 'next' | 'previous' | 'pause' | 'resume' };

export function createRotationState<Slide extends RotationSlide>(
  slides: readonly Slide[],
): RotationState<Slide> {
  return { slides, current: slides[0], cycle: 0, turn: 0, isPaused: false };
}

function getCurrentIndex({ slides, current }: RotationState<RotationSlide>): number {
  return slides.findIndex((slide) => slide.id === current?.id);
}

function startSlide<Slide extends RotationSlide>(
  state: RotationState<Slide>,
  current: Slide | undefined,
  cycle = state.cycle,
): RotationState<Slide> {
  return { ...state, current, cycle, turn: state.turn + 1 };
}

/** Starts the first eligible one of `remainingSlides`, or else the next cycle. */
function startFirstEligible<Slide extends RotationSlide>(
  state: RotationState<Slide>,
  remainingSlides: readonly Slide[],
  isEligible: (slide: Slide, cycle: number) => boolean,
): RotationState<Slide> {
  const nextSlide = remainingSlides.find((slide) => isEligible(slide, state.cycle));
  if (nextSlide) return startSlide(state, nextSlide);
  const cycle = state.current ? state.cycle + 1 : state.cycle;
  return startSlide(
    state,
    state.slides.find((slide) => isEligible(slide, cycle)) ?? state.slides[0],
    cycle,
  );
}

function advanceRotation<Slide extends RotationSlide>(
  state: RotationState<Slide>,
  priorityIds: readonly string[],
): RotationState<Slide> {
  const isEligible =
    priorityIds.length > 0 ? (slide: Slide): boolean => priorityIds.includes(slide.id) : isInCycle;
  return startFirstEligible(state, state.slides.slice(getCurrentIndex(state) + 1), isEligible);
}

/** The current slide is updated in place and keeps its timer. If it was removed, it leaves at once. */
function replaceSlides<Slide extends RotationSlide>(
  state: RotationState<Slide>,
  slides: readonly Slide[],
): RotationState<Slide> {
  const current = slides.find((slide) => slide.id === state.current?.id);
  if (current || (slides.length === 0 && !state.current)) return { ...state, slides, current };

  const laterIds = new Set(state.slides.slice(getCurrentIndex(state) + 1).map((slide) => slide.id));
  return startFirstEligible(
    { ...state, slides },
    slides.filter((slide) => laterIds.has(slide.id)),
    isInCycle,
  );
}

export function reduceRotation<Slide extends RotationSlide>(
  state: RotationState<Slide>,
  action: RotationAction<Slide>,
): RotationState<Slide> {
  switch (action.type) {
    case 'setSlides':
      return replaceSlides(state, action.slides);
    case 'advance':
      return advanceRotation(state, action.priorityIds);
    // Stepping by hand visits every slide, including the pages that this cycle would leave out.
    case 'next':
      return startFirstEligible(state, state.slides.slice(getCurrentIndex(state) + 1), () => true);
    case 'previous':
      return startSlide(state, state.slides.at(getCurrentIndex(state) - 1));
    case 'show': {
      const slide = state.slides.find(({ id }) => id === action.slideId);
      return slide ? startSlide(state, slide) : state;
    }
    case 'pause':
      return { ...state, isPaused: true };
    case 'resume':
      return { ...state, isPaused: false };
  }
}
