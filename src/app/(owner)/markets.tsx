import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function MarketsRoute(): ReactElement {
  return <Screen title="Markets">{null}</Screen>;
}
