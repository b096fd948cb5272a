import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { RADIUS } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/useTheme';
import { playHaptic } from '@/services/haptics';

import { ListRow, type ListRowProps } from './ListRow';
import { Touchable, type TouchableProps } from './Touchable';

interface SwitchProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function getSwitchProps(label: string, { isOn, onChange }: SwitchProps): TouchableProps {
  return {
    role: 'switch',
    'aria-label': label,
    'aria-checked': isOn,
    onPress: () => {
      playHaptic('selection');
      onChange(!isOn);
    },
  };
}

// Drawn rather than the platform's Switch, so that a whole row is one control for touch and for
// screen readers.
function SwitchGraphic({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[
          styles.thumb,
          {
            transform: [{ translateX: isOn ? 18 : 0 }],
            transitionProperty: 'transform',
            transitionDuration: 160,
          },
        ]}
      />
    </View>
  );
}

/** A switch on its own, for a row whose press does something else. */
export function Switch({ label, ...props }: SwitchProps & { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...getSwitchProps(label, props)} style={styles.standalone}>
      <SwitchGraphic isOn={props.isOn} />
    </Touchable>
  );
}

export function SwitchRow({ isOn, onChange, ...props }: SwitchProps & ListRowProps): ReactElement {
  return (
    <ListRow
      {...getSwitchProps(props.title, { isOn, onChange })}
      accessibilityHint={props.detail}
      {...props}
      trailing={<SwitchGraphic isOn={isOn} />}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 46,
    height: 28,
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.separator,
  },
  trackOn: { backgroundColor: colors.positiveFill },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: colors.onFill },
  standalone: { padding: 10 },
}));
