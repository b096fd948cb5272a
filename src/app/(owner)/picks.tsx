import type { ReactElement } from 'react';

import { PicksPicker } from '@/components/tournament/PicksPicker';
import { Screen } from '@/components/ui/Screen';

export default function PicksRoute(): ReactElement {
  return (
    <Screen title="Tournament picks" isScrollable={false}>
      <PicksPicker />
    </Screen>
  );
}
