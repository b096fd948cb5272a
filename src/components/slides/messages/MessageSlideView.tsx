import type { MessageTheme } from '@rafters/domain/account/messages';
import { fitMessage, MESSAGE_FONT } from '@rafters/domain/messages/fitMessage';
import type { MessageSlide } from '@rafters/domain/messages/messageSlides';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { SlideFrame } from '@/components/display/SlideFrame';
import { SLIDE_COLORS } from '@/constants/colors';

import { Box } from '../shared/Box';
import { Gradient } from '../shared/Gradient';
import { useSlideLayout } from '../shared/slideEnvironment';
import { SlideText } from '../shared/SlideText';

export const MESSAGE_THEME_COLORS: Record<
  MessageTheme,
  { backdrop: [string, string]; text: string }
> = {
  dark: { backdrop: ['#33363c', SLIDE_COLORS.background], text: SLIDE_COLORS.text },
  light: { backdrop: ['#ffffff', '#e6e2da'], text: SLIDE_COLORS.textInverse },
  alert: { backdrop: [SLIDE_COLORS.negativeFill, '#8c1410'], text: SLIDE_COLORS.onFill },
};

export function MessageSlideView({ slide }: { slide: MessageSlide }): ReactElement {
  const { contentWidth, contentHeight } = useSlideLayout();
  const colors = MESSAGE_THEME_COLORS[slide.theme];
  const { fontSize, lines } = useMemo(
    () => fitMessage(slide.text, { width: contentWidth * 0.98, height: contentHeight }),
    [slide.text, contentWidth, contentHeight],
  );

  return (
    <SlideFrame
      slide={slide}
      backdrop={<Gradient colors={colors.backdrop} direction="downRight" />}
      headerColor={colors.text}
    >
      <Box style={styles.content}>
        <SlideText
          size={fontSize}
          font={MESSAGE_FONT}
          customColor={colors.text}
          align="center"
          maxLines={0}
        >
          {lines.join('\n')}
        </SlideText>
      </Box>
    </SlideFrame>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, justifyContent: 'center' } });
