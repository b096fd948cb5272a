import { formatTime } from '@rafters/domain/time/formatTime';
import { createContext, type ReactElement, use } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/slides/shared/Box';
import { Pill } from '@/components/slides/shared/Pill';
import { useSlideClock } from '@/components/slides/shared/slideEnvironment';
import { SlideIcon } from '@/components/slides/shared/SlideIcon';
import { SlideText } from '@/components/slides/shared/SlideText';

export interface DisplayStatus {
  isPaused?: boolean;
  isDelayed?: boolean;
  isOffline?: boolean;
}

export const DisplayStatusContext = createContext<DisplayStatus>({});

export function StatusBadges(): ReactElement {
  const { isPaused, isDelayed } = use(DisplayStatusContext);
  return (
    <Row style={styles.row}>
      {isPaused && <Pill label="Paused" icon="pause" fill="surfaceRaised" />}
      {isDelayed && <Pill label="Delayed" icon="time-outline" fill="warningFill" />}
    </Row>
  );
}

/** The clock, preceded by the offline icon while the display has no connection. */
export function StatusClock({ color }: { color: string }): ReactElement {
  const { isOffline } = use(DisplayStatusContext);
  const clock = useSlideClock();
  return (
    <Row style={styles.row}>
      {isOffline && (
        <SlideIcon name="cloud-offline-outline" size={40} customColor={color} label="Offline" />
      )}
      <SlideText size={34} customColor={color} testID="slide-clock">
        {formatTime(clock.nowMs, clock)}
      </SlideText>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 16 } });
