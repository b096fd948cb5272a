import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

import { useStartPath } from './useAccess';

export function NotFoundScreen(): ReactElement {
  const startPath = useStartPath();
  // Nobody is at a display to press a button.
  if (startPath === '/display' || startPath === '/pair') return <Redirect href={startPath} />;
  return (
    <Screen>
      <EmptyState
        icon="link-outline"
        title="That link doesn’t work"
        message="It may be incomplete or out of date. To add a display, scan its code again."
      >
        <Button label="Open Rafters" onPress={() => router.dismissTo(startPath)} />
      </EmptyState>
    </Screen>
  );
}
