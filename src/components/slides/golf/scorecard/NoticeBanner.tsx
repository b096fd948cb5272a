import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDE_COLORS } from '@/constants/colors';
import { getTextColorOn } from '@/utils/color';

import { Row } from '../../shared/Box';
import { SlideIcon } from '../../shared/SlideIcon';
import { SlideText } from '../../shared/SlideText';
import type { ScorecardNotice } from './scorecardNotice';

export function NoticeBanner({
  notice,
  height,
  maxWidth,
}: {
  notice: ScorecardNotice;
  height: number;
  maxWidth: number;
}): ReactElement {
  const backgroundColor = SLIDE_COLORS[notice.fill];
  const color = getTextColorOn(backgroundColor);
  return (
    <Row style={[styles.banner, { height, backgroundColor }]}>
      <SlideIcon name={notice.icon} size={height * 0.56} customColor={color} />
      <SlideText
        size={height * 0.54}
        font="medium"
        customColor={color}
        fitWidth={maxWidth - height - 36}
      >
        {notice.text}
      </SlideText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 16, paddingHorizontal: 22, gap: 12, justifyContent: 'center' },
});
