import type { ReactElement } from 'react';

import { F1Screen } from '@/components/f1/F1Screen';

export default function F1Route(): ReactElement {
  return <F1Screen />;
}
