import type { Device } from '@rafters/domain/account/devices';
import { isDeviceOnline } from '@rafters/domain/account/deviceStatus';
import { isInCycle } from '@rafters/domain/rotation/cyclePages';
import { TV_LAYOUT } from '@rafters/domain/slides/layout';
import { formatCount, joinDetails } from '@rafters/domain/text/formatText';
import { formatDuration } from '@rafters/domain/time/formatDuration';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DisplayNotice } from '@/components/display/DisplayNotice';
import { RotationView } from '@/components/display/RotationView';
import { SlidePreview } from '@/components/display/SlidePreview';
import { Button } from '@/components/ui/Button';
import { StatusDot } from '@/components/ui/StatusDot';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useRotation } from '@/hooks/display/useRotation';
import { useSlides } from '@/hooks/display/useSlides';
import { useDevices } from '@/hooks/useDevices';

function formatOnlineDevices([firstDevice, ...otherDevices]: Device[]): string | undefined {
  if (!firstDevice) return undefined;
  return otherDevices.length === 0
    ? `On ${firstDevice.name}`
    : `On ${otherDevices.length + 1} displays`;
}

/** The account's real rotation in miniature, with where it is showing and how long a cycle takes. */
export function RotationPreview(): ReactElement {
  const { slides, context, isLoading } = useSlides(TV_LAYOUT);
  const rotation = useRotation(slides);
  const onlineDevices = (useDevices().devices ?? []).filter((device) =>
    isDeviceOnline(device, context.nowMs),
  );
  const slideCount = slides.filter((slide) => isInCycle(slide, 0)).length;
  const cycleText = `${formatCount(slideCount, 'slide')}, ${formatDuration(slideCount * context.content.rotation.holdSeconds)}`;

  return (
    <View style={styles.preview}>
      <SlidePreview label="Live preview of your rotation">
        {rotation.current ? (
          <RotationView rotation={rotation} />
        ) : (
          <DisplayNotice kind={isLoading ? 'loading' : 'noData'} />
        )}
      </SlidePreview>
      <View style={styles.caption}>
        {onlineDevices.length > 0 && <StatusDot />}
        <Text color="textSecondary" numberOfLines={2} style={styles.summary}>
          {joinDetails(formatOnlineDevices(onlineDevices), slideCount > 0 && cycleText)}
        </Text>
        <Button
          label="Play here"
          icon="play"
          variant="plain"
          onPress={() => router.push('/display')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { marginBottom: -SPACING.md },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  summary: { flex: 1 },
});
