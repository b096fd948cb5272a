import type { MessageSchedule } from '@rafters/domain/account/messages';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TimeRangeFields } from '@/components/ui/TimeRangeFields';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/spacing';
import { useClock } from '@/hooks/useClock';
import { createThemedStyles } from '@/hooks/useTheme';

import { formatNextShowing, WEEKDAY_NAMES } from './formatSchedule';

const WEEKDAY_EVENINGS: MessageSchedule = {
  weekdays: [1, 2, 3, 4, 5],
  startMinute: 16 * 60,
  endMinute: 19 * 60,
};

interface ScheduleFieldsProps {
  schedule: MessageSchedule | null;
  error?: string;
  onChange: (schedule: MessageSchedule | null) => void;
}

export function ScheduleFields({ schedule, error, onChange }: ScheduleFieldsProps): ReactElement {
  const clock = useClock();
  return (
    <>
      <SwitchRow
        title="Only at certain times"
        detail={
          schedule ? formatNextShowing(schedule, clock) : 'For a happy hour or a weekly reminder'
        }
        isOn={schedule !== null}
        onChange={(isOn) => onChange(isOn ? WEEKDAY_EVENINGS : null)}
      />
      {schedule && (
        <WeekdayToggles
          weekdays={schedule.weekdays}
          onChange={(weekdays) => onChange({ ...schedule, weekdays })}
        />
      )}
      {error !== undefined && (
        <Text role="alert" color="negative">
          {error}
        </Text>
      )}
      {schedule && (
        <TimeRangeFields
          range={schedule}
          onChange={(range) => onChange({ ...schedule, ...range })}
        />
      )}
    </>
  );
}

function WeekdayToggles({
  weekdays,
  onChange,
}: {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.week}>
      {WEEKDAY_NAMES.map((name, weekday) => {
        const isChosen = weekdays.includes(weekday);
        return (
          <Touchable
            key={name}
            role="checkbox"
            aria-label={name}
            aria-checked={isChosen}
            style={[styles.day, isChosen && styles.chosenDay]}
            onPress={() =>
              onChange(
                isChosen
                  ? weekdays.filter((other) => other !== weekday)
                  : [...weekdays, weekday].sort(),
              )
            }
          >
            <Text color={isChosen ? 'textInverse' : 'text'} maxFontSizeMultiplier={1.3}>
              {name.slice(0, 3)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  week: { flexDirection: 'row', gap: 3 },
  day: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  chosenDay: { backgroundColor: colors.text },
}));
