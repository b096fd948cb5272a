import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { THEME_COLORS, type ThemeColors } from '@/constants/colors';
import { useAppearanceStore } from '@/store/appearanceStore';

export type ThemeName = keyof typeof THEME_COLORS;

/** Fixes the theme of a subtree, such as the display's controls, which are always dark. */
export const ThemeOverrideContext = createContext<ThemeName | null>(null);

export function useThemeName(): ThemeName {
  const override = use(ThemeOverrideContext);
  const appearance = useAppearanceStore((state) => state.appearance);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return override ?? (appearance === 'system' ? systemTheme : appearance);
}

export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useThemeName()];
}

/** Builds a style sheet once per theme and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByTheme = {
    dark: StyleSheet.create(buildStyles(THEME_COLORS.dark)),
    light: StyleSheet.create(buildStyles(THEME_COLORS.light)),
  };
  return function useStyles() {
    return stylesByTheme[useThemeName()];
  };
}
