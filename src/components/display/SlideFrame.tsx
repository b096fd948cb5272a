import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/slides/shared/Box';
import { useSlideLayout } from '@/components/slides/shared/slideEnvironment';
import { SLIDE_COLORS } from '@/constants/colors';

import { SlideHeader, type SlideHeading } from './SlideHeader';

interface SlideFrameProps {
  slide: SlideHeading;
  /** Drawn edge to edge behind the header and the content, usually a `Gradient`. */
  backdrop?: ReactNode;
  /** Replaces the header's text colours on a backdrop that is not dark. */
  headerColor?: string;
  /** Laid out in a box of `layout.contentWidth` by `layout.contentHeight`. */
  children?: ReactNode;
}

/** The frame that every slide shares: backdrop, title, subtitle, badges and clock. */
export function SlideFrame({
  slide,
  backdrop,
  headerColor,
  children,
}: SlideFrameProps): ReactElement {
  const { margins, contentWidth, contentHeight } = useSlideLayout();
  return (
    <Box style={styles.frame} testID="slide-frame">
      {backdrop}
      <Box style={{ marginTop: margins.top, marginLeft: margins.left, width: contentWidth }}>
        <SlideHeader heading={slide} textColor={headerColor} />
        <Box style={{ height: contentHeight }} testID="slide-content">
          {children}
        </Box>
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: SLIDE_COLORS.background, overflow: 'hidden' },
});
