import { getCountdown } from '@rafters/domain/f1/formatSession';
import type { Session } from '@rafters/domain/f1/weekend';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Row } from '../shared/Box';
import { useSlideClock } from '../shared/slideEnvironment';
import { SlideText } from '../shared/SlideText';

interface CountdownProps {
  session: Session;
  /** Of the numerals. */
  fontSize: number;
  align?: 'flex-start' | 'flex-end';
}

export function Countdown({ session, fontSize, align }: CountdownProps): ReactElement {
  const { nowMs } = useSlideClock();
  return (
    <Box style={{ alignItems: align }}>
      <SlideText size={fontSize * 0.2} font="medium" color="textSecondary" isUppercase>
        {`${session.name} in`}
      </SlideText>
      <Row style={[styles.parts, { gap: fontSize * 0.1 }]}>
        {getCountdown(session, nowMs).map(({ count, unit }, index) => (
          <Fragment key={unit}>
            <SlideText
              size={fontSize}
              font="numeralBold"
              style={{ marginLeft: index * fontSize * 0.1 }}
            >
              {count}
            </SlideText>
            <SlideText size={fontSize * 0.34} color="textSecondary">
              {unit}
            </SlideText>
          </Fragment>
        ))}
      </Row>
    </Box>
  );
}

const styles = StyleSheet.create({ parts: { alignItems: 'baseline' } });
