import { buildSlides } from '@rafters/domain/slides/buildSlides';
import type { Slide } from '@rafters/domain/slides/buildSlides';
import type { SlideContext } from '@rafters/domain/slides/slideSource';
import { render } from '@testing-library/react-native';

import { SlideClockContext, SlideLayoutContext } from '@/components/slides/shared/slideEnvironment';
import { SlideView } from '@/components/slides/SlideView';

/** Renders the first slide of the rotation of `context` that satisfies `isExpectedSlide`. */
export function renderSlide(
  context: SlideContext,
  isExpectedSlide: (slide: Slide) => boolean = () => true,
) {
  const slide = buildSlides(context).find(isExpectedSlide);
  if (!slide) throw new Error('The rotation of context has no matching slide');
  return render(
    <SlideLayoutContext value={context.layout}>
      <SlideClockContext value={{ ...context.content.profile, nowMs: context.nowMs }}>
        <SlideView slide={slide} />
      </SlideClockContext>
    </SlideLayoutContext>,
  );
}
