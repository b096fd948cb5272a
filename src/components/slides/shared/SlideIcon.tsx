import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { SLIDE_COLORS, type SlideColor } from '@/constants/colors';

import { useSlideLayout } from './slideEnvironment';

interface SlideIconProps {
  name: IconName;
  /** In canvas units. */
  size: number;
  color?: SlideColor;
  customColor?: string;
  label?: string;
}

export function SlideIcon({
  size,
  color = 'text',
  customColor,
  ...props
}: SlideIconProps): ReactElement {
  const { scale } = useSlideLayout();
  return <Icon {...props} size={size * scale} color={customColor ?? SLIDE_COLORS[color]} />;
}
