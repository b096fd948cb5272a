import { BarlowCondensed_500Medium } from '@expo-google-fonts/barlow-condensed/500Medium';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Oswald_300Light } from '@expo-google-fonts/oswald/300Light';
import { Oswald_400Regular } from '@expo-google-fonts/oswald/400Regular';
import { Oswald_500Medium } from '@expo-google-fonts/oswald/500Medium';
import { Oswald_600SemiBold } from '@expo-google-fonts/oswald/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { FontName } from '@rafters/domain/text/glyphWidths';
import type { FontSource } from 'expo-font';
import type { TextStyle } from 'react-native';

export const FONT_SOURCES: Record<string, FontSource> = {
  Oswald_300Light,
  Oswald_400Regular,
  Oswald_500Medium,
  Oswald_600SemiBold,
  BarlowCondensed_500Medium,
  BarlowCondensed_700Bold,
  ...(Ionicons.font as Record<string, FontSource>),
  ...(MaterialCommunityIcons.font as Record<string, FontSource>),
};

export const FONT_STYLES: Record<FontName, TextStyle> = {
  light: { fontFamily: 'Oswald_300Light' },
  regular: { fontFamily: 'Oswald_400Regular' },
  medium: { fontFamily: 'Oswald_500Medium' },
  semibold: { fontFamily: 'Oswald_600SemiBold' },
  numeral: { fontFamily: 'BarlowCondensed_500Medium', fontVariant: ['tabular-nums'] },
  numeralBold: { fontFamily: 'BarlowCondensed_700Bold', fontVariant: ['tabular-nums'] },
};

/** Line height over font size: the least at which iOS clips no ascender. */
export function getLineHeightRatio(font: FontName): number {
  return font === 'numeral' || font === 'numeralBold' ? 1.1 : 1.3;
}
