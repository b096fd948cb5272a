import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function PicksRoute(): ReactElement {
  return <Screen title="Picks">{null}</Screen>;
}
