import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useThemeColors } from '@/hooks/useTheme';

import { Card } from './Card';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SliderCardProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  formatValue: (value: number) => string;
  /** Called when the thumb is released and on each press of a step button. */
  onChange: (value: number) => void;
}

/** A slider for the rough value, between buttons for the exact one. */
export function SliderCard({
  label,
  value,
  min,
  max,
  step,
  formatValue,
  onChange,
}: SliderCardProps): ReactElement {
  const colors = useThemeColors();
  const [draggedValue, setDraggedValue] = useState<number>();
  const valueText = formatValue(draggedValue ?? value);
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="title" style={styles.grow}>
          {label}
        </Text>
        <Text variant="numeralLarge">{valueText}</Text>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          label={`${label}: less`}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Slider
          accessibilityLabel={label}
          accessibilityValue={{ text: valueText }}
          style={[styles.grow, styles.slider]}
          minimumValue={min}
          maximumValue={max}
          step={step}
          value={value}
          minimumTrackTintColor={colors.text}
          maximumTrackTintColor={colors.separator}
          thumbTintColor={colors.text}
          onSlidingStart={setDraggedValue}
          onValueChange={(nextValue) =>
            draggedValue === undefined
              ? nextValue !== value && onChange(nextValue)
              : setDraggedValue(nextValue)
          }
          onSlidingComplete={(finalValue) => {
            setDraggedValue(undefined);
            onChange(finalValue);
          }}
        />
        <IconButton
          icon="add"
          label={`${label}: more`}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs, gap: 0 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  controls: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.md },
  grow: { flex: 1 },
  slider: { height: 44 },
});
