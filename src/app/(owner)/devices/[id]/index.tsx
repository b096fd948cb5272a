import type { ReactElement } from 'react';

import { DeviceGate } from '@/components/displays/DeviceGate';
import { DeviceScreen } from '@/components/displays/DeviceScreen';

export default function DeviceRoute(): ReactElement {
  return <DeviceGate>{(device) => <DeviceScreen device={device} />}</DeviceGate>;
}
