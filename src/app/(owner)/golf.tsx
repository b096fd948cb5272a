import type { ReactElement } from 'react';

import { GolfPicker } from '@/components/golf/GolfPicker';

export default function GolfRoute(): ReactElement {
  return <GolfPicker />;
}
