import type { HoleResult } from '@rafters/domain/golf/scoring';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../shared/Box';
import { SlideText } from '../../shared/SlideText';
import { ScoreMark } from './ScoreMark';

export const HOLE_RESULT_LABELS: Record<HoleResult, string> = {
  albatross: 'Ace or albatross',
  eagle: 'Eagle',
  birdie: 'Birdie',
  par: 'Par',
  bogey: 'Bogey',
  doubleBogey: 'Double or more',
};

const MARKED_RESULTS = ['albatross', 'eagle', 'birdie', 'bogey', 'doubleBogey'] as const;

/** `size` is the font size. The rarest mark is explained only on a card that has it. */
export function ScoreLegend({
  size,
  hasAlbatross,
}: {
  size: number;
  hasAlbatross: boolean;
}): ReactElement {
  const results = MARKED_RESULTS.filter((result) => hasAlbatross || result !== 'albatross');
  return (
    <Row style={[styles.legend, { gap: size * (hasAlbatross ? 0.7 : 1.3) }]}>
      {results.map((result) => (
        <Row key={result} style={styles.item}>
          <ScoreMark result={result} size={size + 6} />
          <SlideText size={size} font="light" color="textSecondary">
            {HOLE_RESULT_LABELS[result]}
          </SlideText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center' },
  item: { gap: 8 },
});
