import type { SlideLayout } from '@rafters/domain/slides/layout';
import type { ReactElement, ReactNode } from 'react';

import { SlideClockContext, SlideLayoutContext } from '@/components/slides/shared/slideEnvironment';
import { useClock } from '@/hooks/useClock';

/** Provides the layout and the owner's clock to the slides in `children`. */
export function SlideEnvironment({
  layout,
  children,
}: {
  layout: SlideLayout;
  children: ReactNode;
}): ReactElement {
  return (
    <SlideLayoutContext value={layout}>
      <SlideClockContext value={useClock()}>{children}</SlideClockContext>
    </SlideLayoutContext>
  );
}
