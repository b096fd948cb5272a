import { NavigationBar } from 'expo-navigation-bar';
import { usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';
import { Appearance, Platform } from 'react-native';

import { THEME_COLORS } from '@/constants/colors';
import { useThemeName } from '@/hooks/useTheme';
import { useAppearanceStore } from '@/store/appearanceStore';

const FULL_SCREEN_PATHS = ['/display', '/pair'];

/** Sets what the system draws: its bars, the window behind a rotation, keyboards and pickers. */
export function SystemChrome(): ReactElement | null {
  const isFullScreen = FULL_SCREEN_PATHS.includes(usePathname());
  const appearance = useAppearanceStore((state) => state.appearance);
  const ownerThemeName = useThemeName();
  const themeName = isFullScreen ? 'dark' : ownerThemeName;

  useEffect(() => {
    // react-native-web does not implement this call.
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  useEffect(() => {
    setBackgroundColorAsync(THEME_COLORS[themeName].background).catch(console.warn);
  }, [themeName]);

  if (Platform.isTV) return null;
  const iconStyle = themeName === 'dark' ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={iconStyle} hidden={isFullScreen} />
      <NavigationBar style={iconStyle} hidden={isFullScreen} />
    </>
  );
}
