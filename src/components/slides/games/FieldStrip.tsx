import { createRange } from '@rafters/domain/collections/arrays';
import type { Game, Team } from '@rafters/domain/games/game';
import type { Possession } from '@rafters/domain/games/situation';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Ellipse, Line, Rect } from 'react-native-svg';

import { SLIDE_COLORS } from '@/constants/colors';
import { getTextColorOn } from '@/utils/color';
import { getTeamColor } from '@/utils/teamColors';

import { Box, Panel } from '../shared/Box';
import { SlideSvg } from '../shared/SlideSvg';
import { SlideText } from '../shared/SlideText';

const FIELD_COLORS = {
  grass: '#21562f',
  stripe: '#1c4a29',
  yardLine: '#ffffff55',
  yardNumber: '#d5e3d8',
  drive: '#ffffff55',
  scrimmage: '#4da3ff',
  firstDown: '#ffd60a',
  ball: '#8a4a24',
  ballOutline: '#ffffff',
};

/** The field and both end zones. */
const TOTAL_YARDS = 120;
const NUMBERED_YARD_LINES = createRange(9).map((index) => (index + 1) * 10);

function EndZone({ team, width }: { team: Team; width: number }): ReactElement {
  const fill = getTeamColor(team);
  return (
    <Box style={[styles.endZone, { width, backgroundColor: fill }]}>
      <SlideText
        size={48}
        font="numeralBold"
        customColor={getTextColorOn(fill)}
        fitWidth={width * 0.72}
      >
        {team.abbreviation}
      </SlideText>
    </Box>
  );
}

interface FieldStripProps {
  game: Game;
  possession: Possession;
  width: number;
  height: number;
}

/** The drive, the ball and the line to gain. The away team defends the left end zone. */
export function FieldStrip({ game, possession, width, height }: FieldStripProps): ReactElement {
  const { yardLine, firstDownYardLine, driveStartYardLine, side } = possession;
  const yardWidth = width / TOTAL_YARDS;
  const fieldWidth = 100 * yardWidth;
  // Yard lines are measured from the home goal line, which is on the right.
  const getX = (line: number): number => (100 - line) * yardWidth;
  const ballX = getX(yardLine);
  const ballY = height * 0.35;
  const driveX = getX(driveStartYardLine ?? yardLine);
  // After a change of possession the provider still reports the previous drive's start.
  const hasAdvanced = side === 'away' ? driveX < ballX : driveX > ballX;
  const driveHeight = height * 0.2;
  const drawLine = (line: number, stroke: string, strokeWidth: number): ReactElement => (
    <Line
      key={line}
      x1={getX(line)}
      x2={getX(line)}
      y1={0}
      y2={height}
      stroke={stroke}
      strokeWidth={strokeWidth}
    />
  );

  return (
    <Panel
      style={[styles.strip, { height }]}
      aria-label={`${game[side].shortName} ball at ${possession.spotText}`}
    >
      <EndZone team={game.away} width={10 * yardWidth} />
      <Box>
        <SlideSvg width={fieldWidth} height={height}>
          <Rect width={fieldWidth} height={height} fill={FIELD_COLORS.grass} />
          {[100, 80, 60, 40, 20].map((line) => (
            <Rect
              key={line}
              x={getX(line)}
              width={10 * yardWidth}
              height={height}
              fill={FIELD_COLORS.stripe}
            />
          ))}
          {NUMBERED_YARD_LINES.map((line) => drawLine(line, FIELD_COLORS.yardLine, 2))}
          {hasAdvanced && (
            <Rect
              x={Math.min(driveX, ballX)}
              y={ballY - driveHeight / 2}
              width={Math.abs(ballX - driveX)}
              height={driveHeight}
              rx={driveHeight / 2}
              fill={FIELD_COLORS.drive}
            />
          )}
          {firstDownYardLine !== undefined &&
            drawLine(firstDownYardLine, FIELD_COLORS.firstDown, 5)}
          {drawLine(yardLine, FIELD_COLORS.scrimmage, 5)}
          <Ellipse
            cx={Math.min(Math.max(ballX, height * 0.22), fieldWidth - height * 0.22)}
            cy={ballY}
            rx={height * 0.2}
            ry={height * 0.125}
            fill={FIELD_COLORS.ball}
            stroke={FIELD_COLORS.ballOutline}
            strokeWidth={3}
          />
        </SlideSvg>
        {NUMBERED_YARD_LINES.map((line) => (
          <SlideText
            key={line}
            size={height * 0.23}
            font="numeral"
            align="center"
            customColor={FIELD_COLORS.yardNumber}
            style={[styles.yardNumber, { left: getX(line) - 25 }]}
          >
            {Math.min(line, 100 - line)}
          </SlideText>
        ))}
      </Box>
      <EndZone team={game.home} width={10 * yardWidth} />
      <Box style={styles.outline} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  // Sets an end zone apart from a backdrop in the same team's colour.
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: 16,
    borderWidth: 2,
    borderColor: SLIDE_COLORS.separator,
  },
  endZone: { alignItems: 'center', justifyContent: 'center' },
  yardNumber: { position: 'absolute', bottom: 8, width: 50 },
});
