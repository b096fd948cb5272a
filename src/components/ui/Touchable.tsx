import { type ReactElement, type ReactNode, useState } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onFocus' | 'onBlur'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it dims while pressed, and shows a ring under a TV remote's focus. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  const styles = useStyles();
  const [hasRemoteFocus, setHasRemoteFocus] = useState(false);
  return (
    <Pressable
      role="button"
      {...props}
      onFocus={() => setHasRemoteFocus(Platform.isTV)}
      onBlur={() => setHasRemoteFocus(false)}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
        hasRemoteFocus && styles.focused,
      ]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
  focused: {
    outlineColor: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 3,
    outlineOffset: 4,
    transform: [{ scale: 1.04 }],
  },
}));
