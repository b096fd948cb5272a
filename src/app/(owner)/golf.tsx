import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function GolfRoute(): ReactElement {
  return <Screen title="Golf">{null}</Screen>;
}
