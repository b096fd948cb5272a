import { buildSlides } from '@rafters/domain/slides/buildSlides';
import type { Slide } from '@rafters/domain/slides/buildSlides';
import type { SlideContext } from '@rafters/domain/slides/slideSource';
import { render } from '@testing-library/react-native';

import { SlideClockContext, SlideLayoutContext } from '@/components/slides/shared/slideEnvironment';
import { SlideView } from '@/components/slides/SlideView';

interface HostNode {
  type: string;
  children: (HostNode | string)[] | null;
}

/** A browser draws a string outside `Text`, and a device reports it as an error. */
function assertStringsAreInText({ type, children }: HostNode) {
  if (type === 'Text') return;
  for (const child of children ?? []) {
    if (typeof child === 'string') throw new Error(`String "${child}" is a child of ${type}`);
    assertStringsAreInText(child);
  }
}

/** Renders the first slide of the rotation of `context` that satisfies `isExpectedSlide`. */
export function renderSlide(
  context: SlideContext,
  isExpectedSlide: (slide: Slide) => boolean = () => true,
) {
  const slide = buildSlides(context).find(isExpectedSlide);
  if (!slide) throw new Error('The rotation of context has no matching slide');
  const view = render(
    <SlideLayoutContext value={context.layout}>
      <SlideClockContext value={{ ...context.content.profile, nowMs: context.nowMs }}>
        <SlideView slide={slide} />
      </SlideClockContext>
    </SlideLayoutContext>,
  );
  assertStringsAreInText(view.toJSON() as HostNode);
  return view;
}
