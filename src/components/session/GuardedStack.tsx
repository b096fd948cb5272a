import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useSessionStore } from '@/store/sessionStore';

import type { Access } from './useAccess';

/** A route whose guard is false redirects to the first screen whose guard is true. */
export function GuardedStack({ access }: { access: Access }): ReactElement {
  const wasDisplay = useSessionStore((state) => state.unpairReason !== null);
  const hasOwnerScreens = !Platform.isTV;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={access === 'owner' && hasOwnerScreens}>
        <Stack.Screen name="(owner)" />
      </Stack.Protected>
      <Stack.Protected guard={access === 'unsubscribed' && hasOwnerScreens}>
        <Stack.Screen name="subscribe" />
      </Stack.Protected>
      <Stack.Protected guard={access === 'owner' || access === 'display'}>
        <Stack.Screen name="display" options={{ animation: 'fade', gestureEnabled: false }} />
      </Stack.Protected>
      <Stack.Protected guard={access === 'signed-out' && hasOwnerScreens && !wasDisplay}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={access === 'signed-out'}>
        <Stack.Screen name="pair" options={{ animation: 'fade' }} />
      </Stack.Protected>
    </Stack>
  );
}
