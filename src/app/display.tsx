import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function DisplayRoute(): ReactElement {
  return <Screen title="Display">{null}</Screen>;
}
