import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_COLUMN_WIDTH } from '@/constants/spacing';
import { createThemedStyles, useThemeColors } from '@/hooks/useTheme';

export const TABS: { name: string; label: string; icon: IconName; activeIcon: IconName }[] = [
  { name: 'index', label: 'Home', icon: 'home-outline', activeIcon: 'home' },
  {
    name: 'rotation',
    label: 'Rotation',
    icon: 'material:view-carousel-outline',
    activeIcon: 'material:view-carousel',
  },
  {
    name: 'messages',
    label: 'Messages',
    icon: 'chatbox-ellipses-outline',
    activeIcon: 'chatbox-ellipses',
  },
  { name: 'displays', label: 'Displays', icon: 'tv-outline', activeIcon: 'tv' },
  { name: 'account', label: 'Account', icon: 'person-outline', activeIcon: 'person' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, label, icon, activeIcon }) => {
          const isActive = state.routes[state.index]?.name === name;
          const color = isActive ? 'text' : 'textMuted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}
            >
              <Icon name={isActive ? activeIcon : icon} size={24} color={colors[color]} />
              <Text variant="caption" color={color} maxFontSizeMultiplier={1.2} numberOfLines={1}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    alignItems: 'center',
    backgroundColor: colors.background,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.surfaceRaised,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_COLUMN_WIDTH },
  tab: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 3 },
}));
