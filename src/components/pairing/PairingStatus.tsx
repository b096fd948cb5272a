import { MINUTE_MS, SECOND_MS } from '@rafters/domain/time/durations';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/slides/shared/Box';
import { SlideIcon } from '@/components/slides/shared/SlideIcon';
import { SlideText } from '@/components/slides/shared/SlideText';
import type { PairingState } from '@/store/pairing';

const FONT_SIZE = 36;
const ICON_SIZE = 38;

const PROBLEM_TEXTS = {
  unreachable: 'No connection. Trying again…',
  'rate-limited': 'Too many codes requested. Trying again…',
};

function Countdown({ expiresAt }: { expiresAt: number }): ReactElement {
  const [now, setNow] = useState(() => performance.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(performance.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  const remainingMs = Math.max(0, Math.round((expiresAt - now) / SECOND_MS)) * SECOND_MS;
  const seconds = String((remainingMs % MINUTE_MS) / SECOND_MS).padStart(2, '0');
  return (
    <SlideText size={FONT_SIZE + 6} font="numeralBold" testID="pairing-countdown">
      {`${Math.floor(remainingMs / MINUTE_MS)}:${seconds}`}
    </SlideText>
  );
}

/** The line under the code: the countdown, or why there is none. */
export function PairingStatus({ pairingCode, problem }: PairingState): ReactElement {
  if (problem) {
    return (
      <Row style={styles.row}>
        {problem === 'unreachable' ? (
          <SlideIcon
            name="cloud-offline-outline"
            size={ICON_SIZE}
            color="warning"
            label="Offline"
          />
        ) : (
          <SlideIcon name="time-outline" size={ICON_SIZE} color="warning" />
        )}
        <SlideText size={FONT_SIZE} color="warning">
          {PROBLEM_TEXTS[problem]}
        </SlideText>
      </Row>
    );
  }
  return (
    <Row style={styles.row}>
      <SlideIcon name="hourglass-outline" size={ICON_SIZE} color="textSecondary" />
      <SlideText size={FONT_SIZE} font="light" color="textSecondary">
        {pairingCode ? 'New code in' : 'Getting a code…'}
      </SlideText>
      {pairingCode && <Countdown key={pairingCode.code} expiresAt={pairingCode.expiresAt} />}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 14 } });
