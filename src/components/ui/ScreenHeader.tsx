import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/spacing';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  /** A string, or an element such as the logo. */
  title: ReactNode;
  /** False on a tab and on a screen with nowhere to return to. */
  hasBackButton?: boolean;
  /** An `IconButton` at the trailing edge. */
  action?: ReactNode;
}

/** Returns to the previous screen, or to Home when the screen was opened by a link. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function ScreenHeader({
  title,
  hasBackButton = true,
  action,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {hasBackButton && <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />}
      </View>
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text variant="heading" role="heading" numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  side: { width: MIN_TOUCH_SIZE },
  title: { flex: 1, alignItems: 'center' },
});
