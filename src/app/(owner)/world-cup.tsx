import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { WorldCupPicker } from '@/components/worldCup/WorldCupPicker';

export default function WorldCupRoute(): ReactElement {
  return (
    <Screen title="World Cup" isScrollable={false}>
      <WorldCupPicker />
    </Screen>
  );
}
