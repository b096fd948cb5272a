import type { F1Slide } from '@rafters/domain/f1/f1Slides';
import type { ReactElement } from 'react';

import { SlideFrame } from '@/components/display/SlideFrame';

export function F1SlideView({ slide }: { slide: F1Slide }): ReactElement {
  return <SlideFrame slide={slide} />;
}
