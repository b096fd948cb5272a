import type { Device } from '@rafters/domain/account/devices';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useDevices } from '@/hooks/useDevices';

import { DevicesPlaceholder } from './DevicesPlaceholder';

/** Renders `children` with the display that the route's `id` names, once it has loaded. */
export function DeviceGate({
  children,
}: {
  children: (device: Device) => ReactElement;
}): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDevices();
  const device = query.devices?.find((candidate) => candidate.id === id);
  if (device) return children(device);
  return (
    <Screen title="Display">
      {query.devices ? (
        <EmptyState
          icon="tv-outline"
          title="This display is signed out"
          message="To use it again, add it from Displays with the code on its screen."
        />
      ) : (
        <DevicesPlaceholder query={query} />
      )}
    </Screen>
  );
}
