import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function ApproveRoute(): ReactElement {
  return <Screen title="Approve">{null}</Screen>;
}
