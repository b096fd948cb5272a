import type { TimeRange } from '@rafters/domain/account/timeRange';
import { formatMinuteOfDay } from '@rafters/domain/time/formatTime';
import type { ReactElement } from 'react';

import { useAccountContent } from '@/hooks/useAccountContent';

import { SliderCard } from './SliderCard';

const STEP_MINUTES = 15;

export function TimeRangeFields({
  range,
  onChange,
}: {
  range: TimeRange;
  onChange: (range: TimeRange) => void;
}): ReactElement {
  const { clock24h } = useAccountContent().profile;
  const { startMinute, endMinute } = range;
  const sliderProps = {
    min: 0,
    max: 24 * 60 - STEP_MINUTES,
    step: STEP_MINUTES,
    formatValue: (minute: number) => formatMinuteOfDay(minute, clock24h),
  };
  return (
    <>
      <SliderCard
        {...sliderProps}
        label="From"
        value={startMinute}
        onChange={(minute) => onChange({ startMinute: minute, endMinute })}
      />
      <SliderCard
        {...sliderProps}
        label={endMinute <= startMinute ? 'Until, the next day' : 'Until'}
        value={endMinute}
        onChange={(minute) => onChange({ startMinute, endMinute: minute })}
      />
    </>
  );
}
