import type { SlideLayout } from '@rafters/domain/slides/layout';
import type { Clock } from '@rafters/domain/time/formatTime';
import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

export const SlideLayoutContext = createContext<SlideLayout | null>(null);
export const SlideClockContext = createContext<Clock | null>(null);

export function useSlideLayout(): SlideLayout {
  return useRequiredContext(SlideLayoutContext, 'SlideLayoutContext');
}

/** Returns the owner's clock settings and the current time, which changes once a minute. */
export function useSlideClock(): Clock {
  return useRequiredContext(SlideClockContext, 'SlideClockContext');
}
