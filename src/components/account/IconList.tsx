import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useThemeColors } from '@/hooks/useTheme';

export interface IconListItem {
  icon: IconName;
  text: string;
}

/** A short list of statements, each marked by an icon. */
export function IconList({ items }: { items: readonly IconListItem[] }): ReactElement {
  const colors = useThemeColors();
  return (
    <View style={styles.list}>
      {items.map(({ icon, text }) => (
        <View key={text} style={styles.item}>
          <Icon name={icon} size={22} color={colors.text} />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingHorizontal: SPACING.xs },
  item: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
