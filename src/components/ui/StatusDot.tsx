import type { ReactElement } from 'react';

import { useThemeColors } from '@/hooks/useTheme';

import { Icon } from './Icon';

/** Precedes text that says that something is online. */
export function StatusDot(): ReactElement {
  return <Icon name="ellipse" size={9} color={useThemeColors().positive} />;
}
