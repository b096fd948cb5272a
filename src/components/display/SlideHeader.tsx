import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Row } from '@/components/slides/shared/Box';
import { Pill } from '@/components/slides/shared/Pill';
import { useSlideLayout } from '@/components/slides/shared/slideEnvironment';
import { SlideText } from '@/components/slides/shared/SlideText';
import { SLIDE_COLORS } from '@/constants/colors';

import { StatusBadges, StatusClock } from './StatusBadges';

/** Width of the clock with the offline icon, and of the Live pill, with their gaps. */
const CLOCK_WIDTH = 210;
const LIVE_PILL_WIDTH = 130;

export interface SlideHeading {
  title: string;
  subtitle?: string;
  isLive?: boolean;
}

export function SlideHeader({
  heading,
  textColor,
}: {
  heading: SlideHeading;
  textColor?: string;
}): ReactElement {
  const { shape, headerHeight, contentWidth } = useSlideLayout();
  const isTall = shape === 'tall';
  const secondaryColor = textColor ?? SLIDE_COLORS.textSecondary;
  const titleWidth = contentWidth - CLOCK_WIDTH - (heading.isLive ? LIVE_PILL_WIDTH : 0);

  const title = (
    <SlideText
      size={isTall ? 42 : 48}
      font="semibold"
      customColor={textColor}
      isUppercase
      fitWidth={titleWidth}
    >
      {heading.title}
    </SlideText>
  );
  const subtitle = (
    <SlideText
      size={isTall ? 30 : 34}
      font="light"
      customColor={secondaryColor}
      fitWidth={isTall ? contentWidth - 20 : undefined}
      style={styles.subtitle}
    >
      {heading.subtitle}
    </SlideText>
  );
  const livePill = heading.isLive && (
    <Pill label="Live" icon="ellipse" iconSize={12} fill="negativeFill" />
  );

  return (
    <Box style={{ height: headerHeight }}>
      <Row style={[styles.line, { gap: isTall ? 16 : 24 }]}>
        {title}
        {!isTall && heading.subtitle !== undefined && subtitle}
        {livePill}
        <Row style={styles.trailing}>
          {!isTall && <StatusBadges />}
          <StatusClock color={secondaryColor} />
        </Row>
      </Row>
      {isTall && (
        <Row style={styles.secondLine}>
          {subtitle}
          <StatusBadges />
        </Row>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  line: { height: 72 },
  secondLine: { height: 48, gap: 16, justifyContent: 'space-between' },
  subtitle: { flexShrink: 1 },
  trailing: { marginLeft: 'auto', gap: 24 },
});
