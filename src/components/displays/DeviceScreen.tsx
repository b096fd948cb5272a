import type { Device } from '@rafters/domain/account/devices';
import { formatDeviceStatus, isDeviceOnline } from '@rafters/domain/account/deviceStatus';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useClock } from '@/hooks/useClock';

import { RemoteControl } from './RemoteControl';
import { RenameDeviceRow } from './RenameDeviceRow';
import { RevokeDeviceRow } from './RevokeDeviceRow';

export function DeviceScreen({ device }: { device: Device }): ReactElement {
  const clock = useClock();
  const settings = (
    <Section>
      <RenameDeviceRow device={device} />
      <ListRow
        title="Content and timing"
        detail="Slide kinds, stream delay and quiet hours"
        icon="options-outline"
        onPress={() => router.push(`/devices/${device.id}/settings`)}
      />
      <RevokeDeviceRow device={device} />
    </Section>
  );
  return (
    <Screen title={device.name}>
      {isDeviceOnline(device, clock.nowMs) ? (
        <RemoteControl device={device}>{settings}</RemoteControl>
      ) : (
        <>
          <Card>
            <EmptyState
              icon="cloud-offline-outline"
              title={formatDeviceStatus(device, clock)}
              message="Turn it on and open Rafters, and you can control it from here."
            />
          </Card>
          {settings}
        </>
      )}
    </Screen>
  );
}
