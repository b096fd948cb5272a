import { getMatchupStatusParts, joinFittingParts } from '@rafters/domain/brackets/matchupStatus';
import { MIN_FONT_SIZE, type Size } from '@rafters/domain/slides/layout';
import { measureText } from '@rafters/domain/text/measureText';
import {
  formatOpponent,
  formatPickState,
  formatResult,
  type PathStep,
  type PickState,
} from '@rafters/domain/tournament/pickSummary';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDE_COLORS, type SlideColor } from '@/constants/colors';

import { Box, Row } from '../shared/Box';
import { PulseOnChange } from '../shared/PulseOnChange';
import { useSlideClock } from '../shared/slideEnvironment';
import { SlideText } from '../shared/SlideText';

const STATE_STYLES: Record<PickState, { color: SlideColor; verb: string }> = {
  champion: { color: 'gold', verb: 'Beat' },
  playing: { color: 'negative', verb: 'vs.' },
  alive: { color: 'positive', verb: 'vs.' },
  out: { color: 'textSecondary', verb: 'Lost to' },
  notInField: { color: 'textSecondary', verb: '' },
};

interface PickGameProps {
  state: PickState;
  /** The last step of the pick's path. */
  step: PathStep;
  size: Size;
}

/** A pick's state with its live game, its next game or the one that ended its run. */
export function PickGame({ state, step, size }: PickGameProps): ReactElement {
  const { color, verb } = STATE_STYLES[state];
  const statusParts = getMatchupStatusParts(step, useSlideClock());
  const unit = Math.min(size.height, size.width * 0.33);
  const padding = unit * 0.15;
  const textWidth = size.width - 2 * padding - 4;
  const result = formatResult(step);
  const resultWidth = result === undefined ? 0 : unit * 0.95;
  const matchupWidth = textWidth - resultWidth;
  const verbWidth = measureText(`${verb} `, 'regular') * MIN_FONT_SIZE;
  const isOpponentOpen = !step.opponent && step.contenders === undefined;

  return (
    <Box
      style={[
        styles.game,
        size,
        { paddingHorizontal: padding },
        state === 'playing' && styles.live,
      ]}
    >
      <SlideText size={unit * 0.16} font="medium" color={color} isUppercase fitWidth={textWidth}>
        {formatPickState({ state, path: [step] })}
      </SlideText>
      <Row style={styles.matchup}>
        <SlideText size={unit * 0.25} fitWidth={matchupWidth}>
          {isOpponentOpen
            ? 'Opponent to be decided'
            : `${verb} ${formatOpponent(step, matchupWidth - verbWidth)}`}
        </SlideText>
        {result !== undefined && (
          <PulseOnChange value={result}>
            <SlideText size={unit * 0.34} font="numeralBold" fitWidth={resultWidth - 8}>
              {result}
            </SlideText>
          </PulseOnChange>
        )}
      </Row>
      <SlideText size={unit * 0.16} color={state === 'playing' ? 'negative' : 'textSecondary'}>
        {joinFittingParts(statusParts, textWidth)}
      </SlideText>
    </Box>
  );
}

const styles = StyleSheet.create({
  game: { justifyContent: 'center' },
  live: { backgroundColor: SLIDE_COLORS.liveSurface },
  matchup: { justifyContent: 'space-between' },
});
