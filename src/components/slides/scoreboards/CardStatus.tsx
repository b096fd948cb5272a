import type { Game } from '@rafters/domain/games/game';
import { formatGameStatus, getStatusHeading } from '@rafters/domain/games/gameStatus';
import { getAtBat } from '@rafters/domain/games/situation';
import { joinDetails } from '@rafters/domain/text/formatText';
import type { Clock } from '@rafters/domain/time/formatTime';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BaseDiamond } from '../games/BaseDiamond';
import { getStatusColor } from '../games/statusColor';
import { Row } from '../shared/Box';
import { useSlideClock } from '../shared/slideEnvironment';
import { SlideIcon } from '../shared/SlideIcon';
import { SlideText } from '../shared/SlideText';

/** Returns the game's number in a doubleheader; otherwise its channel, or the day of a result. */
function getCornerText(game: Game, clock: Clock): string {
  const isOver = game.status === 'final' || game.status === 'postponed';
  const day = isOver && getStatusHeading(game, clock).caption;
  if (game.doubleheaderNumber) return joinDetails(`Game ${game.doubleheaderNumber}`, day);
  return joinDetails(isOver ? day : game.channel);
}

export function CardStatus({
  game,
  size,
  width,
}: {
  game: Game;
  size: number;
  width: number;
}): ReactElement {
  const clock = useSlideClock();
  const color = getStatusColor(game);
  const atBat = getAtBat(game);
  return (
    <Row style={styles.status}>
      {color === 'negative' && <SlideIcon name="ellipse" size={size * 0.45} color={color} />}
      <SlideText size={size} font="medium" color={color} isUppercase fitWidth={width * 0.62}>
        {formatGameStatus(game, clock)}
      </SlideText>
      {atBat && <BaseDiamond bases={atBat.bases} width={size * 1.7} />}
      <SlideText
        size={size * 0.8}
        font="light"
        color="textSecondary"
        align="right"
        style={styles.corner}
      >
        {getCornerText(game, clock)}
      </SlideText>
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { gap: 12 },
  corner: { flex: 1 },
});
