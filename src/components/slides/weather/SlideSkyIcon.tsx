import { getSky } from '@rafters/domain/weather/sky';
import type { ReactElement } from 'react';

import { SkyIcon } from '@/components/weather/SkyIcon';

import { useSlideLayout } from '../shared/slideEnvironment';

interface SlideSkyIconProps {
  condition: string;
  isDay: boolean;
  /** In canvas units. */
  size: number;
}

export function SlideSkyIcon({ condition, isDay, size }: SlideSkyIconProps): ReactElement {
  const { scale } = useSlideLayout();
  return <SkyIcon sky={getSky(condition)} isDay={isDay} size={size * scale} />;
}
