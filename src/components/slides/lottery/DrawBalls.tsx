import { splitEvenly } from '@rafters/domain/collections/arrays';
import type { LotteryDraw, LotteryGameId } from '@rafters/domain/lottery/lottery';
import type { ReactElement } from 'react';

import { getBalls } from '@/components/lottery/lotteryColors';

import { Box, Row } from '../shared/Box';
import { LotteryBall } from './LotteryBall';

export const BALL_COUNT = 6;
/** A ball and the space after it, over the ball's size. */
export const BALL_PITCH = 1.12;

interface DrawBallsProps {
  gameId: LotteryGameId;
  draw: LotteryDraw;
  ballSize: number;
  columnCount?: number;
}

export function DrawBalls({
  gameId,
  draw,
  ballSize,
  columnCount = BALL_COUNT,
}: DrawBallsProps): ReactElement {
  const gap = ballSize * (BALL_PITCH - 1);
  return (
    <Box style={{ gap }}>
      {splitEvenly(getBalls(gameId, draw), columnCount).map((rowBalls, rowIndex) => (
        <Row key={rowIndex} style={{ gap }}>
          {rowBalls.map((ball, index) => (
            <LotteryBall key={index} {...ball} size={ballSize} />
          ))}
        </Row>
      ))}
    </Box>
  );
}
