import { PixelRatio, Platform } from 'react-native';

/** Keeps a floating-point error in the native conversion from adding a pixel. */
const MARGIN_PX = 0.01;

/**
 * Android rounds a font size up to a whole pixel, which widens fitted text until it ends in an
 * ellipsis. There, this returns the dp value that draws `fontSize` rounded down instead.
 */
export function roundFontSize(fontSize: number): number {
  if (Platform.OS !== 'android') return fontSize;
  const pixelRatio = PixelRatio.get();
  return (Math.floor(fontSize * pixelRatio) - MARGIN_PX) / pixelRatio;
}
