import type { ReactElement } from 'react';

import { MarketsPicker } from '@/components/markets/MarketsPicker';
import { Screen } from '@/components/ui/Screen';

export default function MarketsRoute(): ReactElement {
  return (
    <Screen title="Markets">
      <MarketsPicker />
    </Screen>
  );
}
