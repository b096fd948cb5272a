import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function WorldCupRoute(): ReactElement {
  return <Screen title="WorldCup">{null}</Screen>;
}
