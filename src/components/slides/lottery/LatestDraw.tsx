import { LOTTERY_GAMES, type LotteryResults } from '@rafters/domain/lottery/lottery';
import { formatCalendarDate } from '@rafters/domain/time/zonedTime';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDE_COLORS } from '@/constants/colors';

import { Box, Row } from '../shared/Box';
import { useSlideLayout } from '../shared/slideEnvironment';
import { SlideText } from '../shared/SlideText';
import { BALL_COUNT, BALL_PITCH, DrawBalls } from './DrawBalls';

const DATE_SIZES = { wide: 76, compact: 60, tall: 60 };
const CAPTION_HEIGHT = 64;
const CAPTION_GAP = 12;

/** The focal point: the draw's date, its six balls and its multiplier. */
export function LatestDraw({
  results,
  height,
}: {
  results: LotteryResults;
  height: number;
}): ReactElement {
  const { shape, contentWidth } = useSlideLayout();
  const { bonusName, multiplierName } = LOTTERY_GAMES[results.game];
  const dateSize = DATE_SIZES[shape];
  const columnCount = shape === 'tall' ? BALL_COUNT / 2 : BALL_COUNT;
  const ballsHeight = height - dateSize * 1.8 - CAPTION_HEIGHT - CAPTION_GAP;
  const ballSize = Math.min(
    contentWidth / (columnCount * BALL_PITCH - (BALL_PITCH - 1)),
    ballsHeight / ((BALL_COUNT / columnCount) * BALL_PITCH),
  );

  return (
    <Box style={[styles.container, { height, gap: dateSize / 2 }]}>
      <SlideText size={dateSize} font="medium" fitWidth={contentWidth}>
        {formatCalendarDate(results.drawDate, 'dddd, MMMM D')}
      </SlideText>
      <Box style={styles.balls}>
        <DrawBalls
          gameId={results.game}
          draw={results}
          ballSize={ballSize}
          columnCount={columnCount}
        />
        <Row style={styles.captions}>
          <Box style={{ width: shape === 'tall' ? 0 : ballSize }} />
          <Row style={styles.multiplierSlot}>
            {results.multiplier !== undefined && (
              <Row style={styles.multiplier}>
                <SlideText size={32} isUppercase>
                  {multiplierName}
                </SlideText>
                <SlideText size={48} font="numeralBold" color="gold">
                  {`${results.multiplier}×`}
                </SlideText>
              </Row>
            )}
          </Row>
          <SlideText
            size={30}
            align="center"
            isUppercase
            fitWidth={ballSize}
            style={{ width: ballSize }}
          >
            {bonusName}
          </SlideText>
        </Row>
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  balls: { gap: CAPTION_GAP },
  captions: { height: CAPTION_HEIGHT },
  multiplierSlot: { flex: 1, justifyContent: 'center' },
  multiplier: {
    height: CAPTION_HEIGHT,
    marginTop: CAPTION_GAP,
    paddingHorizontal: 30,
    gap: 14,
    borderRadius: CAPTION_HEIGHT / 2,
    backgroundColor: SLIDE_COLORS.surfaceTranslucent,
  },
});
