import type { Game, Side } from '@rafters/domain/games/game';
import { hasStarted } from '@rafters/domain/games/gameStatus';
import { getPossession } from '@rafters/domain/games/situation';
import { LEAGUES } from '@rafters/domain/leagues/leagues';
import type { Size } from '@rafters/domain/slides/layout';
import { measureText } from '@rafters/domain/text/measureText';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { measureScores, Score, type ScoreProps } from '../games/Score';
import { TeamName } from '../games/TeamName';
import { Box, Row } from '../shared/Box';
import { SlideIcon } from '../shared/SlideIcon';
import { SlideTeamBadge } from '../shared/SlideTeamBadge';
import { SlideText } from '../shared/SlideText';

const BALL_SIZE = 26;

interface CardTeamProps extends Size {
  game: Game;
  side: Side;
}

/** The score of a game that has started; before that, the team's record. */
function ScoreOrRecord({ game, side, size }: ScoreProps): ReactElement {
  if (hasStarted(game)) return <Score game={game} side={side} size={size} />;
  return (
    <SlideText size={getRecordSize(size)} font="numeralBold" color="textSecondary">
      {game[side].record}
    </SlideText>
  );
}

function getRecordSize(scoreSize: number): number {
  return Math.max(30, scoreSize * 0.42);
}

function measureRecords({ home, away }: Game): number {
  return Math.max(...[home, away].map(({ record = '' }) => measureText(record, 'numeralBold')));
}

function PossessionMark({ game, side }: { game: Game; side: Side }): ReactElement | null {
  if (getPossession(game)?.side !== side) return null;
  return <SlideIcon name="american-football" size={BALL_SIZE} color="gold" label="Has the ball" />;
}

export function CardTeamRow({ game, side, width, height }: CardTeamProps): ReactElement {
  const unit = Math.min(height, width * 0.24);
  const gap = unit * 0.18;
  const badgeSize = unit * 0.8;
  const scoreSize = unit * 0.88;
  const trailingWidth = hasStarted(game)
    ? measureScores(game) * scoreSize
    : measureRecords(game) * getRecordSize(scoreSize);
  const ballWidth =
    LEAGUES[game.league].sport === 'football' && game.status === 'live' ? BALL_SIZE + gap : 0;
  const nameWidth = width - badgeSize - trailingWidth - ballWidth - 2 * gap - 6;
  return (
    <Row style={{ height, gap }}>
      <SlideTeamBadge team={game[side]} size={badgeSize} />
      <Row style={[styles.name, { gap }]}>
        <TeamName game={game} side={side} maxSize={Math.max(38, unit * 0.44)} width={nameWidth} />
        <PossessionMark game={game} side={side} />
      </Row>
      <ScoreOrRecord game={game} side={side} size={scoreSize} />
    </Row>
  );
}

export function CardTeamColumn({ game, side, width, height }: CardTeamProps): ReactElement {
  const badgeSize = Math.min(width * 0.72, height * (hasStarted(game) ? 0.36 : 0.48));
  const nameSize = Math.min(64, height * 0.11, width * 0.2);
  const scoreSize = Math.min(height * 0.34, (width * 0.74) / Math.max(measureScores(game), 1));
  return (
    <Box style={[styles.column, { width, gap: height * 0.025 }]}>
      <SlideTeamBadge team={game[side]} size={badgeSize} />
      <Row style={{ height: nameSize * 1.3, gap: 8 }}>
        <TeamName game={game} side={side} maxSize={nameSize} width={width - BALL_SIZE - 24} />
        <PossessionMark game={game} side={side} />
      </Row>
      <ScoreOrRecord game={game} side={side} size={hasStarted(game) ? scoreSize : nameSize * 2.2} />
    </Box>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  column: { alignItems: 'center', justifyContent: 'center' },
});
