import { type Device, MAX_STREAM_DELAY_SECONDS } from '@rafters/domain/account/devices';
import type { TimeRange } from '@rafters/domain/account/timeRange';
import { SLIDE_KIND_LABELS } from '@rafters/domain/slides/slideKinds';
import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SliderCard } from '@/components/ui/SliderCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TimeRangeFields } from '@/components/ui/TimeRangeFields';
import { SLIDE_KIND_ICONS } from '@/constants/icons';
import { useAccountContent } from '@/hooks/useAccountContent';
import { useAccountWriter } from '@/hooks/useAccountWriter';
import type { DeviceChanges } from '@/services/database';

const OVERNIGHT: TimeRange = { startMinute: 23 * 60, endMinute: 7 * 60 };

export function DeviceSettingsScreen({ device }: { device: Device }): ReactElement {
  const { order } = useAccountContent().rotation;
  const write = useAccountWriter();
  const { hiddenKinds, streamDelaySeconds, quietHours } = device;
  const saveDevice = (changes: DeviceChanges): void =>
    void write((database) => database.saveDevice(device.id, changes));

  return (
    <Screen title={device.name}>
      <Section
        title="Stream delay"
        footnote="Holds scores back so that this display doesn’t spoil the broadcast beside it."
      >
        <SliderCard
          label="Scores arrive later by"
          value={streamDelaySeconds}
          min={0}
          max={MAX_STREAM_DELAY_SECONDS}
          step={5}
          formatValue={(seconds) => (seconds === 0 ? 'Off' : `${seconds} s`)}
          onChange={(seconds) => saveDevice({ streamDelaySeconds: seconds })}
        />
      </Section>
      <Section
        title="Quiet hours"
        footnote="It waits for your team’s live game to end, and a tap wakes it for ten minutes."
      >
        <SwitchRow
          title="Show a dim clock at night"
          icon="moon-outline"
          isOn={quietHours !== null}
          onChange={(isOn) => saveDevice({ quietHours: isOn ? OVERNIGHT : null })}
        />
        {quietHours && (
          <TimeRangeFields
            range={quietHours}
            onChange={(range) => saveDevice({ quietHours: range })}
          />
        )}
      </Section>
      <Section
        title="Shows on this display"
        hint={`${order.length - hiddenKinds.length} of ${order.length}`}
      >
        {order.map((kind) => (
          <SwitchRow
            key={kind}
            title={SLIDE_KIND_LABELS[kind]}
            icon={SLIDE_KIND_ICONS[kind]}
            isOn={!hiddenKinds.includes(kind)}
            onChange={(isOn) =>
              saveDevice({
                hiddenKinds: isOn
                  ? hiddenKinds.filter((other) => other !== kind)
                  : [...hiddenKinds, kind],
              })
            }
          />
        ))}
      </Section>
    </Screen>
  );
}
