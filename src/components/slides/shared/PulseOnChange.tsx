import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

/** Enlarges `children` once whenever `value` changes. Reanimated skips it under reduced motion. */
export function PulseOnChange({
  value,
  children,
}: {
  value: number | string | null | undefined;
  children: ReactNode;
}): ReactElement {
  const scale = useSharedValue(1);
  const previousValue = useRef(value);

  useEffect(() => {
    if (previousValue.current === value) return;
    previousValue.current = value;
    scale.set(withSequence(withTiming(1.18, { duration: 180 }), withTiming(1, { duration: 420 })));
  }, [scale, value]);

  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
