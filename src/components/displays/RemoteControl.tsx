import type { Device } from '@rafters/domain/account/devices';
import type { RemoteAction } from '@rafters/domain/remote/remote';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { StatusDot } from '@/components/ui/StatusDot';
import { SLIDE_KIND_ICONS } from '@/constants/icons';
import { SPACING } from '@/constants/spacing';
import { useAccountWriter } from '@/hooks/useAccountWriter';
import { useDisplayReport } from '@/hooks/useDisplayReport';
import { createThemedStyles } from '@/hooks/useTheme';
import { playHaptic } from '@/services/haptics';

import { NowShowing } from './NowShowing';

/** The live picture and the transport buttons, then `children`, then the display's slides. */
export function RemoteControl({
  device,
  children,
}: {
  device: Device;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const write = useAccountWriter();
  const report = useDisplayReport(device.id);
  const isPaused = report?.isPaused ?? false;

  function sendCommand(type: RemoteAction['type'], slideId: string | null = null): void {
    playHaptic('selection');
    void write((database) => database.sendCommand(device.id, { type, slideId }));
  }

  return (
    <>
      <NowShowing device={device} report={report} />
      <View style={styles.transport}>
        <IconButton
          icon="play-skip-back"
          label="Previous slide"
          style={styles.sideButton}
          onPress={() => sendCommand('previous')}
        />
        <IconButton
          icon={isPaused ? 'play' : 'pause'}
          label={isPaused ? 'Resume' : 'Pause'}
          size={30}
          color="textInverse"
          style={styles.mainButton}
          onPress={() => sendCommand(isPaused ? 'resume' : 'pause')}
        />
        <IconButton
          icon="play-skip-forward"
          label="Next slide"
          style={styles.sideButton}
          onPress={() => sendCommand('next')}
        />
      </View>
      {children}
      {report && report.slides.length > 0 && (
        <Section title="Show this now" hint="Tap a slide">
          {report.slides.map(({ id, kind, label }) => (
            <ListRow
              key={id}
              title={label}
              aria-label={`Show this now: ${label}`}
              icon={SLIDE_KIND_ICONS[kind]}
              value={id === report.slideId ? 'Showing' : undefined}
              trailing={id === report.slideId && <StatusDot />}
              hasChevron={false}
              onPress={() => sendCommand('show', id)}
            />
          ))}
        </Section>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
  },
  sideButton: { width: 56, height: 56, backgroundColor: colors.surface },
  mainButton: { width: 68, height: 68, backgroundColor: colors.text },
}));
