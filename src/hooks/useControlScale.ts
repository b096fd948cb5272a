import { useWindowDimensions, type ViewStyle } from 'react-native';

/** The widest tablet. Android TV is narrower in dp, so its controls are large enough as they are. */
const MAX_HANDHELD_WIDTH = 1400;
const TV_SCALE = 1.6;

/** Enlarges phone-sized controls on a screen that is 1920 points wide, as tvOS is. */
export function useControlScale(transformOrigin: string): ViewStyle | undefined {
  const { width } = useWindowDimensions();
  return width > MAX_HANDHELD_WIDTH
    ? { transformOrigin, transform: [{ scale: TV_SCALE }] }
    : undefined;
}
