import type { DevicePlatform } from '@rafters/domain/account/devices';
import { Dimensions, Platform } from 'react-native';

const MIN_TABLET_WIDTH = 600;

export function getDevicePlatform(): DevicePlatform {
  if (Platform.isTV) return 'tv';
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= MIN_TABLET_WIDTH ? 'tablet' : 'phone';
}
