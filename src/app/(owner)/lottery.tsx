import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function LotteryRoute(): ReactElement {
  return <Screen title="Lottery">{null}</Screen>;
}
