import type { ReactElement } from 'react';

import { LotteryPicker } from '@/components/lottery/LotteryPicker';
import { Screen } from '@/components/ui/Screen';

export default function LotteryRoute(): ReactElement {
  return (
    <Screen title="Lottery">
      <LotteryPicker />
    </Screen>
  );
}
