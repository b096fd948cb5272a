import { useWindowDimensions } from 'react-native';

/** The widest tablet. Android TV is narrower in dp, so its controls are large enough as they are. */
const MAX_HANDHELD_WIDTH = 1400;
const TV_SCALE = 1.6;

/** Returns the factor that enlarges phone-sized controls on a screen 1920 points wide, as tvOS is. */
export function useControlScale(): number {
  return useWindowDimensions().width > MAX_HANDHELD_WIDTH ? TV_SCALE : 1;
}
