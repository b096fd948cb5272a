import { formatGameStatus } from '@rafters/domain/games/gameStatus';
import type { Size } from '@rafters/domain/slides/layout';
import { joinDetails } from '@rafters/domain/text/formatText';
import type { CampaignMatch, Outcome } from '@rafters/domain/worldCup/teamCampaign';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDE_COLORS, type SlideColor } from '@/constants/colors';
import { getTextColorOn } from '@/utils/color';

import { Box, Panel } from '../shared/Box';
import { PulseOnChange } from '../shared/PulseOnChange';
import { useSlideClock } from '../shared/slideEnvironment';
import { SlideTeamBadge } from '../shared/SlideTeamBadge';
import { SlideText } from '../shared/SlideText';

const OUTCOME_MARKS: Record<Outcome, { letter: string; fill: SlideColor }> = {
  win: { letter: 'W', fill: 'positive' },
  draw: { letter: 'D', fill: 'textSecondary' },
  loss: { letter: 'L', fill: 'negativeFill' },
};

export function CampaignMatchRow({
  match,
  size,
}: {
  match: CampaignMatch;
  size: Size;
}): ReactElement {
  const { game, stageLabel, opponent, score, shootoutScore, outcome } = match;
  const status = formatGameStatus(game, useSlideClock());
  const isLive = game.status === 'live';
  const unit = Math.min(size.height, size.width / 6);
  const textWidth = size.width - unit * (score === undefined ? 1.4 : 3.2);
  const details = joinDetails(
    stageLabel,
    shootoutScore === undefined ? status : `${shootoutScore} on penalties`,
    game.status === 'scheduled' && game.channel,
  );

  return (
    <Panel
      style={[
        styles.row,
        size,
        { gap: unit * 0.2, paddingHorizontal: unit * 0.22 },
        isLive && styles.liveRow,
      ]}
    >
      {!opponent.isPlaceholder && <SlideTeamBadge team={opponent} size={unit * 0.64} />}
      <Box style={styles.text}>
        <SlideText size={unit * 0.34} fitWidth={textWidth}>
          {opponent.isPlaceholder ? 'Opponent to be decided' : opponent.name}
        </SlideText>
        <SlideText
          size={unit * 0.21}
          color={isLive ? 'negative' : 'textSecondary'}
          fitWidth={textWidth}
        >
          {details}
        </SlideText>
      </Box>
      {score !== undefined && (
        <PulseOnChange value={score}>
          <SlideText size={unit * 0.6} font="numeralBold">
            {score}
          </SlideText>
        </PulseOnChange>
      )}
      {outcome && <OutcomeMark outcome={outcome} size={Math.max(38, unit * 0.46)} />}
    </Panel>
  );
}

function OutcomeMark({ outcome, size }: { outcome: Outcome; size: number }): ReactElement {
  const { letter, fill } = OUTCOME_MARKS[outcome];
  const backgroundColor = SLIDE_COLORS[fill];
  return (
    <Box style={[styles.mark, { width: size, height: size, backgroundColor }]}>
      <SlideText
        size={size * 0.66}
        font="numeralBold"
        customColor={getTextColorOn(backgroundColor)}
      >
        {letter}
      </SlideText>
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: '#0000004d' },
  liveRow: {
    borderWidth: 3,
    borderColor: SLIDE_COLORS.negative,
    backgroundColor: SLIDE_COLORS.liveSurface,
  },
  text: { flex: 1 },
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: 8 },
});
