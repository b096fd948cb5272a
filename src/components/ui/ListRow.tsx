import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/spacing';
import { createThemedStyles, useThemeColors } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  detail?: string;
  detailLineCount?: number;
  icon?: IconName;
  /** Replaces `icon`, as a team badge does. */
  leading?: ReactNode;
  /** The current setting, before the chevron. */
  value?: string;
  /** Inside the pressable area, so it holds no control of its own. */
  trailing?: ReactNode;
  /** A control beside the pressable area, such as a delete button. */
  action?: ReactNode;
  /** Defaults to true for a pressable row with no `trailing` or `action`. */
  hasChevron?: boolean;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  detail,
  detailLineCount = 3,
  icon,
  leading,
  value,
  trailing,
  action,
  hasChevron,
  isDestructive = false,
  style,
  ...props
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  const titleColor = isDestructive ? 'negative' : 'text';
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} size={26} color={colors[titleColor]} />)}
      <View style={styles.text}>
        <Text variant="title" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="detail" color="textSecondary" numberOfLines={detailLineCount}>
            {detail}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {(hasChevron ?? (props.onPress && !trailing && !action)) && (
        <Icon name="chevron-forward" size={18} color={colors.textMuted} />
      )}
    </>
  );
  return (
    <View style={[styles.row, style]}>
      {props.onPress ? (
        <Touchable {...props} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View testID={props.testID} style={styles.content}>
          {content}
        </View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
  },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
  value: { maxWidth: '55%' },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
}));
