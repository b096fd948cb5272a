export interface ThemeColors {
  background: string;
  surface: string;
  /** A control or pressed state on top of `surface`. */
  surfaceRaised: string;
  separator: string;
  text: string;
  textSecondary: string;
  /** Placeholders, inactive tabs and eliminated teams. */
  textMuted: string;
  /** Text on a `text`-coloured fill. */
  textInverse: string;
  /** Live play, errors, under par and a falling price. */
  negative: string;
  positive: string;
  warning: string;
  negativeFill: string;
  positiveFill: string;
  onFill: string;
  scrim: string;
}

const FILLS = { negativeFill: '#d92d27', positiveFill: '#4caf50', onFill: '#ffffff' };

/** Every text colour has a contrast of at least 4.5 on `background` and `surface`. */
export const THEME_COLORS: Record<'dark' | 'light', ThemeColors> = {
  dark: {
    ...FILLS,
    background: '#1d1d1d',
    surface: '#2e2e2e',
    surfaceRaised: '#414141',
    separator: '#555555',
    text: '#ffffff',
    textSecondary: '#b4b4b4',
    textMuted: '#979797',
    textInverse: '#1d1d1d',
    negative: '#ff655e',
    positive: '#5fd068',
    warning: '#e3bd40',
    scrim: '#000000a8',
  },
  light: {
    ...FILLS,
    background: '#ffffff',
    surface: '#eeeeee',
    surfaceRaised: '#dadada',
    separator: '#c4c4c4',
    text: '#1d1d1d',
    textSecondary: '#555555',
    textMuted: '#696969',
    textInverse: '#ffffff',
    negative: '#cc0000',
    positive: '#177901',
    warning: '#7d5f00',
    scrim: '#0000007a',
  },
};

/** Slides are dark in both themes. */
export const SLIDE_COLORS = {
  ...THEME_COLORS.dark,
  surface: '#2a2a2a',
  surfaceRaised: '#383838',
  /** A card on top of a coloured backdrop. */
  surfaceTranslucent: '#ffffff17',
  separator: '#ffffff1c',
  /** Bracket connectors and chart baselines. */
  line: '#6f6f6f',
  gold: '#e3bd40',
  blue: '#7db8ff',
  liveSurface: '#362424',
  warningFill: '#7d5f00',
};

export type SlideColor = keyof typeof SLIDE_COLORS;
