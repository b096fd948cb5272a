import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { LoadingScreen } from '@/components/home/LoadingScreen';
import { ContentGate } from '@/components/session/ContentGate';

/** A screen opened by a link has the tabs under it, so Back always leads somewhere. */
export const unstable_settings = { anchor: '(tabs)' };

export default function OwnerLayout(): ReactElement {
  return (
    <ContentGate fallback={<LoadingScreen />}>
      <Stack screenOptions={{ headerShown: false }} />
    </ContentGate>
  );
}
