import {
  formatRound,
  formatSessionStart,
  SESSION_STATUS_LABELS,
} from '@rafters/domain/f1/formatSession';
import {
  getCountdownSession,
  getNextSession,
  type Session,
  type Weekend,
} from '@rafters/domain/f1/weekend';
import type { Size } from '@rafters/domain/slides/layout';
import { joinDetails } from '@rafters/domain/text/formatText';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDE_COLORS } from '@/constants/colors';

import { Box, Panel, Row } from '../shared/Box';
import { useSlideClock, useSlideLayout } from '../shared/slideEnvironment';
import { SlideText } from '../shared/SlideText';
import { Countdown } from './Countdown';

const PADDING = 28;
/** In portrait the countdown is beside the heading, and in landscape below it. */
const INLINE_COUNTDOWN_WIDTH = 240;

interface SchedulePanelProps {
  weekend: Weekend;
  size: Size;
  /** The rest of the slide is about an earlier weekend, so the panel names its own. */
  isNextWeekend: boolean;
  hasCountdown: boolean;
}

export function SchedulePanel({
  weekend,
  size,
  isNextWeekend,
  hasCountdown,
}: SchedulePanelProps): ReactElement {
  const isTall = useSlideLayout().shape === 'tall';
  const { nowMs } = useSlideClock();
  const nextSession = getNextSession(weekend, nowMs);
  const countdownSession = hasCountdown ? getCountdownSession(weekend, nowMs) : undefined;
  const headingWidth =
    size.width - 2 * PADDING - (isTall && countdownSession ? INLINE_COUNTDOWN_WIDTH : 0);
  const headingSize = isTall ? 38 : Math.min(52, size.height / 17);

  return (
    <Panel style={size}>
      <Box style={[styles.header, isTall ? styles.inlineHeader : styles.stackedHeader]}>
        <Box>
          <SlideText size={headingSize * 0.54} font="medium" color="textSecondary" isUppercase>
            {isNextWeekend ? joinDetails('Next race', formatRound(weekend)) : 'Schedule'}
          </SlideText>
          <SlideText size={headingSize} font="medium" fitWidth={headingWidth}>
            {isNextWeekend ? weekend.name : (weekend.circuit ?? weekend.name)}
          </SlideText>
        </Box>
        {countdownSession && (
          <Countdown
            session={countdownSession}
            fontSize={isTall ? 52 : size.height / 7.5}
            align={isTall ? 'flex-end' : 'flex-start'}
          />
        )}
      </Box>
      {weekend.sessions.map((session) => (
        <SessionRow
          key={session.name}
          session={session}
          fontSize={Math.min(isTall ? 36 : 42, size.width / 17)}
          isNext={session === nextSession}
        />
      ))}
    </Panel>
  );
}

interface SessionRowProps {
  session: Session;
  fontSize: number;
  isNext: boolean;
}

function SessionRow({ session, fontSize, isNext }: SessionRowProps): ReactElement {
  const { day, time } = formatSessionStart(session, useSlideClock());
  const { name, status } = session;
  const isLive = status === 'live';
  const isOver = status === 'final' || status === 'canceled';
  return (
    <Row style={[styles.row, isNext && styles.nextRow, isLive && styles.liveRow]}>
      <SlideText
        size={fontSize}
        font={session.type === 'race' ? 'semibold' : 'regular'}
        color={isOver ? 'textMuted' : 'text'}
        style={styles.name}
      >
        {name}
      </SlideText>
      {status === 'scheduled' ? (
        <>
          <SlideText size={fontSize * 0.85} font="light" color="textSecondary">
            {day}
          </SlideText>
          <SlideText
            size={fontSize}
            font="numeralBold"
            align="right"
            style={{ width: fontSize * 3.9 }}
          >
            {time}
          </SlideText>
        </>
      ) : (
        <SlideText
          size={fontSize * 0.8}
          font="medium"
          color={isLive ? 'negative' : 'textMuted'}
          isUppercase
        >
          {SESSION_STATUS_LABELS[status]}
        </SlideText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: PADDING },
  inlineHeader: { paddingVertical: 14, flexDirection: 'row', justifyContent: 'space-between' },
  stackedHeader: { paddingVertical: 22, gap: 18 },
  row: {
    flex: 1,
    paddingHorizontal: PADDING,
    borderTopWidth: 1,
    borderTopColor: SLIDE_COLORS.separator,
  },
  nextRow: { backgroundColor: SLIDE_COLORS.surfaceRaised },
  liveRow: { backgroundColor: SLIDE_COLORS.liveSurface },
  name: { flex: 1 },
});
