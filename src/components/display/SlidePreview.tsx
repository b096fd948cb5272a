import { getPreviewLayout } from '@rafters/domain/slides/layout';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SLIDE_COLORS, THEME_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/spacing';

import { SlideEnvironment } from './SlideEnvironment';

/** A miniature TV on an owner's screen. Its `children` are slides built for `TV_LAYOUT`. */
export function SlidePreview({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  const [width, setWidth] = useState(0);
  const layout = useMemo(() => getPreviewLayout(width), [width]);
  return (
    <View accessible role="img" aria-label={label} style={styles.bezel}>
      {/* A hidden tab measures 0, and keeping the last width keeps its slides mounted. */}
      <View
        style={styles.screen}
        testID="slide-preview"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        {width > 0 && <SlideEnvironment layout={layout}>{children}</SlideEnvironment>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bezel: {
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: THEME_COLORS.dark.separator,
    backgroundColor: SLIDE_COLORS.background,
    overflow: 'hidden',
  },
  screen: { aspectRatio: 16 / 9 },
});
