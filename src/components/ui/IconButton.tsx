import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ThemeColors } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/spacing';
import { useThemeColors } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: keyof ThemeColors;
  size?: number;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  size = 24,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, style]}>
      <Icon name={icon} size={size} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
