import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

type IoniconName = keyof typeof Ionicons.glyphMap;
type MaterialIconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** An Ionicons name, or `material:` and a MaterialCommunityIcons name where Ionicons has none. */
export type IconName = IoniconName | `material:${MaterialIconName}`;

const MATERIAL_PREFIX = 'material:';

export interface IconProps {
  name: IconName;
  size: number;
  color: string;
  /** Without a label the icon is decorative and hidden from screen readers. */
  label?: string;
}

export function Icon({ name, size, color, label }: IconProps): ReactElement {
  const props = {
    size,
    color,
    allowFontScaling: false,
    ...(label ? { role: 'img' as const, 'aria-label': label } : { 'aria-hidden': true }),
  };
  return name.startsWith(MATERIAL_PREFIX) ? (
    <MaterialCommunityIcons
      name={name.slice(MATERIAL_PREFIX.length) as MaterialIconName}
      {...props}
    />
  ) : (
    <Ionicons name={name as IoniconName} {...props} />
  );
}
