import type { Game, Side } from '@rafters/domain/games/game';
import type { MatchTimeline } from '@rafters/domain/games/matchTimeline';
import type { Size } from '@rafters/domain/slides/layout';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Line } from 'react-native-svg';

import { SLIDE_COLORS } from '@/constants/colors';

import { Box, Panel } from '../shared/Box';
import { SlideIcon } from '../shared/SlideIcon';
import { SlideSvg } from '../shared/SlideSvg';
import { SlideText } from '../shared/SlideText';

const PADDING = 32;
const LABEL_WIDTH = 112;
const TRACK_WIDTH = 8;
const SIDES: Side[] = ['home', 'away'];

interface TimelineStripProps extends Size {
  game: Game;
  timeline: MatchTimeline;
}

/** A match from kickoff to full time, with the home side's goals above the line. */
export function TimelineStrip({ game, timeline, width, height }: TimelineStripProps): ReactElement {
  const { minuteCount, playedMinuteCount, breakMinutes, goals } = timeline;
  const startX = PADDING + LABEL_WIDTH;
  const getX = (minute: number): number =>
    startX + ((width - startX - 1.5 * PADDING) * minute) / minuteCount;
  const trackY = height / 2;
  const markSize = height * 0.3;
  const getMarkTop = (side: Side): number =>
    height * (side === 'home' ? 0.26 : 0.74) - markSize / 2;
  const isLive = game.status === 'live';
  const drawTrack = (minute: number, stroke: string): ReactElement => (
    <Line
      x1={startX}
      x2={getX(minute)}
      y1={trackY}
      y2={trackY}
      stroke={stroke}
      strokeWidth={TRACK_WIDTH}
      strokeLinecap="round"
    />
  );

  return (
    <Panel style={{ height }} testID="match-timeline">
      <SlideSvg width={width} height={height}>
        {breakMinutes.map((minute) => (
          <Line
            key={minute}
            x1={getX(minute)}
            x2={getX(minute)}
            y1={height * 0.36}
            y2={height * 0.64}
            stroke={SLIDE_COLORS.line}
            strokeWidth={3}
          />
        ))}
        {drawTrack(minuteCount, SLIDE_COLORS.separator)}
        {drawTrack(playedMinuteCount, isLive ? SLIDE_COLORS.negative : SLIDE_COLORS.line)}
        {isLive && (
          <Circle
            cx={getX(playedMinuteCount)}
            cy={trackY}
            r={TRACK_WIDTH * 1.25}
            fill={SLIDE_COLORS.negative}
          />
        )}
      </SlideSvg>
      {SIDES.map((side) => (
        <SlideText
          key={side}
          size={markSize}
          font="numeralBold"
          style={[styles.mark, { left: PADDING, top: getMarkTop(side) }]}
        >
          {game[side].abbreviation}
        </SlideText>
      ))}
      {goals.map(({ side, minute }, index) => (
        <Box
          key={index}
          style={[styles.mark, { left: getX(minute) - markSize / 2, top: getMarkTop(side) }]}
        >
          <SlideIcon name="football" size={markSize} />
        </Box>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({ mark: { position: 'absolute' } });
