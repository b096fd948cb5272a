import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { THEME_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import { createThemedStyles, useThemeName } from '@/hooks/useTheme';

import { SAMPLE_ASPECT_RATIO, SampleSlide } from './SampleSlide';

const GLOW_COLORS = {
  dark: ['#40201f', THEME_COLORS.dark.background],
  light: [THEME_COLORS.light.surfaceRaised, THEME_COLORS.light.background],
} as const;

const MAX_WIDTH = 460;
const MIN_SAMPLE_WIDTH = 200;
/** The logo, the tagline and the space around the sample slide. */
const HEADER_HEIGHT = 150;

interface BrandedScreenProps {
  tagline: string;
  /** About the height of `children` and `footer`. The sample slide takes what is left, if enough. */
  contentHeight: number;
  footer: ReactNode;
  children: ReactNode;
  scrollRef?: Ref<ScrollView>;
  /** Also called when the keyboard takes some of the height. */
  onResize?: () => void;
}

/** The frame of Sign-in and Subscribe: the logo and a sample slide over one column of controls. */
export function BrandedScreen({
  tagline,
  contentHeight,
  footer,
  children,
  scrollRef,
  onResize,
}: BrandedScreenProps): ReactElement {
  const styles = useStyles();
  const glowColors = GLOW_COLORS[useThemeName()];
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const freeHeight = height - insets.top - insets.bottom - HEADER_HEIGHT - contentHeight;
  const sampleWidth = Math.min(
    Math.min(width, MAX_WIDTH) - 2 * SPACING.lg - 2,
    freeHeight * SAMPLE_ASPECT_RATIO,
  );
  const safeArea = { marginTop: insets.top, marginBottom: insets.bottom };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <LinearGradient colors={glowColors} style={styles.glow} />
      <ScrollView
        ref={scrollRef}
        style={safeArea}
        contentContainerStyle={styles.column}
        keyboardShouldPersistTaps="handled"
        onLayout={onResize}
      >
        <View style={styles.body}>
          <View style={styles.header}>
            <Logo size={40} />
            <Text variant="title" color="textSecondary" align="center">
              {tagline}
            </Text>
          </View>
          {sampleWidth >= MIN_SAMPLE_WIDTH && <SampleSlide width={sampleWidth} />}
          {children}
        </View>
        {footer}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: '45%' },
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  body: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
  header: { alignItems: 'center', gap: SPACING.xs },
}));
