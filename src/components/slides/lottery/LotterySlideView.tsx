import {
  formatNextDraw,
  formatPendingDraw,
  formatTimeToDraw,
} from '@rafters/domain/lottery/formatDraw';
import type { LotteryResults } from '@rafters/domain/lottery/lottery';
import type { LotterySlide } from '@rafters/domain/lottery/lotterySlides';
import { formatCalendarDate } from '@rafters/domain/time/zonedTime';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SlideFrame } from '@/components/display/SlideFrame';
import { LOTTERY_COLORS } from '@/components/lottery/lotteryColors';
import { SLIDE_COLORS } from '@/constants/colors';

import { Box, Panel, Row } from '../shared/Box';
import { Gradient } from '../shared/Gradient';
import { useSlideClock, useSlideLayout } from '../shared/slideEnvironment';
import { SlideText } from '../shared/SlideText';
import { DrawBalls } from './DrawBalls';
import { LatestDraw } from './LatestDraw';

const PANEL_HEIGHTS = { wide: 240, compact: 200, tall: 212 };
const PANEL_PADDING = 32;

interface PanelProps {
  results: LotteryResults;
  width: number;
  height: number;
}

function NextDraw({ results, width, height }: PanelProps): ReactElement {
  const clock = useSlideClock();
  const pendingDraw = formatPendingDraw(results, clock);
  const textWidth = width - 2 * PANEL_PADDING;
  return (
    <Panel style={[styles.panel, styles.nextDraw, { width, height }]}>
      <SlideText size={28} isUppercase>
        Next draw
      </SlideText>
      <SlideText size={height * 0.32} font="medium" fitWidth={textWidth}>
        {formatNextDraw(results.game, clock)}
      </SlideText>
      <SlideText
        size={30}
        font={pendingDraw ? 'regular' : 'light'}
        color={pendingDraw ? 'gold' : 'text'}
        fitWidth={textWidth}
      >
        {pendingDraw ?? formatTimeToDraw(results.game, clock)}
      </SlideText>
    </Panel>
  );
}

function EarlierDraws({ results, width, height }: PanelProps): ReactElement {
  const ballSize = Math.min(height * 0.34, width / 11);
  return (
    <Panel style={[styles.panel, { width, height, gap: ballSize / 4 }]}>
      {results.earlierDraws.map((draw) => (
        <Row key={draw.drawDate} style={styles.earlierDraw}>
          <SlideText size={ballSize * 0.46}>
            {formatCalendarDate(draw.drawDate, 'ddd, MMM D')}
          </SlideText>
          <DrawBalls gameId={results.game} draw={draw} ballSize={ballSize} />
        </Row>
      ))}
    </Panel>
  );
}

export function LotterySlideView({ slide }: { slide: LotterySlide }): ReactElement {
  const { results } = slide;
  const { shape, contentWidth, contentHeight, gap } = useSlideLayout();
  const isTall = shape === 'tall';
  const hasEarlierDraws = results.earlierDraws.length > 0;
  const panelCount = hasEarlierDraws ? 2 : 1;
  const panelProps = {
    results,
    width: isTall ? contentWidth : (contentWidth + gap) / panelCount - gap,
    height: PANEL_HEIGHTS[shape],
  };
  const panelsHeight = (isTall ? panelCount : 1) * (panelProps.height + gap);

  return (
    <SlideFrame
      slide={slide}
      backdrop={
        <Gradient
          colors={[LOTTERY_COLORS[results.game].backdrop, SLIDE_COLORS.background]}
          direction="downRight"
        />
      }
    >
      <LatestDraw results={results} height={contentHeight - panelsHeight} />
      <Box style={{ flexDirection: isTall ? 'column' : 'row', marginTop: gap, gap }}>
        <NextDraw {...panelProps} />
        {hasEarlierDraws && <EarlierDraws {...panelProps} />}
      </Box>
    </SlideFrame>
  );
}

const styles = StyleSheet.create({
  panel: {
    justifyContent: 'center',
    paddingHorizontal: PANEL_PADDING,
    backgroundColor: SLIDE_COLORS.surfaceTranslucent,
  },
  nextDraw: { alignItems: 'center' },
  earlierDraw: { justifyContent: 'space-between' },
});
