import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function SubscribeScreen(): ReactElement {
  return (
    <Screen title="Subscribe" hasBackButton={false}>
      {null}
    </Screen>
  );
}
