import { MIN_FONT_SIZE } from '@rafters/domain/slides/layout';
import { measureText } from '@rafters/domain/text/measureText';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getLineHeightRatio } from '@/constants/fonts';

import { Panel } from '../shared/Box';
import { SlideText } from '../shared/SlideText';

const PADDING = 32;
const LABEL_SIZE = 26;
/** The label's line with the panel's vertical padding. */
const RESERVED_HEIGHT = 56;
const TEXT_SIZES = [48, 42, 36, 32, 28, MIN_FONT_SIZE];
/** Wrapping leaves part of each line empty. */
const LINE_FILL_RATIO = 0.9;

interface TextPanelProps {
  label: string;
  text: string;
  width: number;
  height: number;
  align: 'left' | 'center';
}

/** A labelled sentence at the largest size that fits. */
export function TextPanel({ label, text, width, height, align }: TextPanelProps): ReactElement {
  const textWidth = width - 2 * PADDING;
  const getLineCount = (size: number): number =>
    Math.floor((height - RESERVED_HEIGHT) / (size * getLineHeightRatio('light')));
  const unitWidth = measureText(text, 'light');
  const size =
    TEXT_SIZES.find(
      (candidate) => unitWidth * candidate <= textWidth * LINE_FILL_RATIO * getLineCount(candidate),
    ) ?? MIN_FONT_SIZE;
  return (
    <Panel style={[styles.panel, { width, height }]}>
      <SlideText
        size={LABEL_SIZE}
        color="textSecondary"
        isUppercase
        align={align}
        fitWidth={textWidth}
      >
        {label}
      </SlideText>
      <SlideText size={size} font="light" align={align} maxLines={getLineCount(size)}>
        {text}
      </SlideText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { justifyContent: 'center', paddingHorizontal: PADDING, gap: 4 },
});
