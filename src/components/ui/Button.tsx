import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ThemeColors } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/spacing';
import { createThemedStyles, useThemeColors } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'textInverse',
  outline: 'text',
  destructive: 'onFill',
  plain: 'text',
  plainDestructive: 'negative',
} satisfies Record<string, keyof ThemeColors>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const labelColor = useThemeColors()[LABEL_COLORS[variant]];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...props}
      disabled={isBusy || disabled}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy ? (
        <ActivityIndicator color={labelColor} />
      ) : (
        icon && <Icon name={icon} size={20} color={labelColor} />
      )}
      <Text variant="button" color={LABEL_COLORS[variant]} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const PLAIN_STYLE = { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.xs };

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 50,
    borderRadius: RADIUS.button,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.text },
  outline: { borderWidth: 1, borderColor: colors.text },
  destructive: { backgroundColor: colors.negativeFill },
  plain: PLAIN_STYLE,
  plainDestructive: PLAIN_STYLE,
}));
