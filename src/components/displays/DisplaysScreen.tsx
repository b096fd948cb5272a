import type { Device } from '@rafters/domain/account/devices';
import { formatDeviceStatus, isDeviceOnline } from '@rafters/domain/account/deviceStatus';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { StatusDot } from '@/components/ui/StatusDot';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { PLATFORM_ICONS } from '@/constants/icons';
import { SPACING } from '@/constants/spacing';
import { useClock } from '@/hooks/useClock';
import { useDevices } from '@/hooks/useDevices';
import { useDisplayReport } from '@/hooks/useDisplayReport';
import { useThemeColors } from '@/hooks/useTheme';

import { DevicesPlaceholder } from './DevicesPlaceholder';
import { NowShowing } from './NowShowing';

export function DisplaysScreen(): ReactElement {
  const query = useDevices();
  const { devices } = query;
  const { nowMs } = useClock();
  // Each preview keeps a display reporting, so the list has only one.
  const previewedDevice = devices?.find((device) => isDeviceOnline(device, nowMs));
  const otherDevices = devices?.filter((device) => device !== previewedDevice) ?? [];
  return (
    <Screen
      title="Displays"
      footer={<Button label="Add a display" icon="add" onPress={() => router.push('/approve')} />}
    >
      {!devices && <DevicesPlaceholder query={query} />}
      {devices?.length === 0 && (
        <EmptyState
          icon="tv-outline"
          title="No displays yet"
          message="Open Rafters on a TV, tablet or spare phone. It shows a code for you to scan or enter here."
        />
      )}
      {devices && devices.length > 0 && (
        <View style={styles.list}>
          {previewedDevice && (
            <DeviceCard key={previewedDevice.id} device={previewedDevice} hasPreview />
          )}
          {otherDevices.map((device) => (
            <DeviceCard key={device.id} device={device} />
          ))}
        </View>
      )}
    </Screen>
  );
}

function DevicePreview({ device }: { device: Device }): ReactElement {
  return <NowShowing device={device} report={useDisplayReport(device.id)} />;
}

function DeviceCard({
  device,
  hasPreview = false,
}: {
  device: Device;
  hasPreview?: boolean;
}): ReactElement {
  const colors = useThemeColors();
  const clock = useClock();
  const isOnline = isDeviceOnline(device, clock.nowMs);
  const status = formatDeviceStatus(device, clock);
  return (
    <Touchable
      aria-label={`${device.name}, ${status}`}
      onPress={() => router.push(`/devices/${device.id}`)}
    >
      <Card style={styles.card}>
        {hasPreview && <DevicePreview device={device} />}
        <View style={styles.row}>
          <Icon name={PLATFORM_ICONS[device.platform]} size={30} color={colors.text} />
          <View style={styles.text}>
            <Text variant="button">{device.name}</Text>
            <View style={styles.status}>
              {isOnline && <StatusDot />}
              <Text color={isOnline ? 'positive' : 'textSecondary'}>{status}</Text>
            </View>
          </View>
          <Icon name="chevron-forward" size={18} color={colors.textMuted} />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  card: { padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
