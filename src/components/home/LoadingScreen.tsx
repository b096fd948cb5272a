import type { ReactElement } from 'react';

import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';

/** Home's shape while the account's content loads. The subscriptions retry by themselves. */
export function LoadingScreen(): ReactElement {
  return (
    <Screen title={<Logo size={22} />} hasBackButton={false}>
      <Skeleton count={1} height={200} />
      <Skeleton count={7} />
    </Screen>
  );
}
