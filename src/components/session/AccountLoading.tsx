import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SignOutButton } from '@/components/account/SignOutButton';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useThemeColors } from '@/hooks/useTheme';

const SLOW_LOAD_MS = 8000;

/** Shown between a sign-in and the server's first word on the subscription. */
export function AccountLoading(): ReactElement {
  const colors = useThemeColors();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_LOAD_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Screen footer={isSlow && <SignOutButton />}>
      <View style={styles.content}>
        <Logo size={40} />
        <ActivityIndicator color={colors.textMuted} aria-label="Loading your account" />
        {isSlow && (
          <Text color="textSecondary" align="center" role="alert">
            Your account is taking a while to load. Check your connection; Rafters keeps trying.
          </Text>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
});
