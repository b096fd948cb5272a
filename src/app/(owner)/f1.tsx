import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function F1Route(): ReactElement {
  return <Screen title="F1">{null}</Screen>;
}
