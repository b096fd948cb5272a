import type { ReactElement } from 'react';

import { DeviceGate } from '@/components/displays/DeviceGate';
import { DeviceSettingsScreen } from '@/components/displays/DeviceSettingsScreen';

export default function DeviceSettingsRoute(): ReactElement {
  return <DeviceGate>{(device) => <DeviceSettingsScreen device={device} />}</DeviceGate>;
}
