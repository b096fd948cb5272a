import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { Platform } from 'react-native';

import { SLIDE_COLORS, THEME_COLORS } from '@/constants/colors';
import { useThemeName } from '@/hooks/useTheme';
import { getDevicePlatform } from '@/utils/devicePlatform';

import { type Access, useStartPath } from './useAccess';

const ORIENTATIONS = {
  phone: { owner: 'portrait_up', display: 'all' },
  tablet: { owner: 'default', display: 'all' },
  tv: { owner: undefined, display: undefined },
} as const;

/** The navigators paint this background behind a screen in transition. */
function useNavigationTheme(): typeof DefaultTheme {
  const themeName = useThemeName();
  return useMemo(() => {
    const theme = themeName === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...theme,
      colors: { ...theme.colors, background: THEME_COLORS[themeName].background },
    };
  }, [themeName]);
}

/** A route whose guard is false redirects to the first screen whose guard is true. */
export function GuardedStack({ access }: { access: Access }): ReactElement {
  const theme = useNavigationTheme();
  const canSignIn = useStartPath() === '/sign-in';
  const isOwner = access === 'owner' && !Platform.isTV;
  const isUnsubscribed = access === 'unsubscribed' && !Platform.isTV;
  const orientations = ORIENTATIONS[getDevicePlatform()];
  const fullScreenOptions = {
    animation: 'fade',
    autoHideHomeIndicator: true,
    contentStyle: { backgroundColor: SLIDE_COLORS.background },
    gestureEnabled: false,
    orientation: orientations.display,
  } as const;

  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false, orientation: orientations.owner }}>
        <Stack.Protected guard={isOwner}>
          <Stack.Screen name="(owner)" />
        </Stack.Protected>
        <Stack.Protected guard={isUnsubscribed}>
          <Stack.Screen name="subscribe" />
        </Stack.Protected>
        {/* Deletion ends the entitlement first, so this screen must not depend on it. */}
        <Stack.Protected guard={isOwner || isUnsubscribed}>
          <Stack.Screen name="delete-account" />
        </Stack.Protected>
        <Stack.Protected guard={isOwner || access === 'display'}>
          <Stack.Screen name="display" options={fullScreenOptions} />
        </Stack.Protected>
        <Stack.Protected guard={canSignIn}>
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="sign-up" />
          <Stack.Screen name="reset-password" />
        </Stack.Protected>
        <Stack.Protected guard={access === 'signed-out'}>
          <Stack.Screen name="pair" options={fullScreenOptions} />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
