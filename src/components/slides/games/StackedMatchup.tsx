import type { Game, Side } from '@rafters/domain/games/game';
import { formatGameStatus, getStatusHeading, hasStarted } from '@rafters/domain/games/gameStatus';
import { getSideOrder } from '@rafters/domain/games/gameText';
import { formatSituation, getAtBat, getPossession } from '@rafters/domain/games/situation';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDE_COLORS } from '@/constants/colors';

import { Box, Row } from '../shared/Box';
import { useSlideClock, useSlideLayout } from '../shared/slideEnvironment';
import { SlideIcon } from '../shared/SlideIcon';
import { SlideTeamBadge } from '../shared/SlideTeamBadge';
import { SlideText } from '../shared/SlideText';
import { BaseDiamond } from './BaseDiamond';
import { measureScores, Score } from './Score';
import { StatusHeadline } from './StatusHeadline';
import { TeamName } from './TeamName';

const STATUS_HEIGHT = 136;
const MAX_TEAM_ROW_HEIGHT = 380;
const GAP = 24;

function TeamRow({ game, side, height }: { game: Game; side: Side; height: number }): ReactElement {
  const { contentWidth } = useSlideLayout();
  const team = game[side];
  const isStarted = hasStarted(game);
  const badgeSize = Math.min(height * 0.76, contentWidth * (isStarted ? 0.23 : 0.32));
  const scoreSize = Math.min(height * 0.9, 280, (contentWidth * 0.35) / measureScores(game));
  const scoreWidth = isStarted ? scoreSize * measureScores(game) + GAP : 0;
  const nameWidth = contentWidth - badgeSize - GAP - scoreWidth;
  return (
    <Row style={{ height, gap: GAP }}>
      <SlideTeamBadge team={team} size={badgeSize} />
      <Box style={styles.name}>
        <TeamName
          game={game}
          side={side}
          maxSize={isStarted ? 62 : 84}
          width={nameWidth}
          isUppercase
        />
        <Row style={styles.record}>
          {team.record !== undefined && (
            <SlideText size={34} font="light" color="textSecondary">
              {team.record}
            </SlideText>
          )}
          {getPossession(game)?.side === side && (
            <SlideIcon name="american-football" size={30} color="gold" label="Has the ball" />
          )}
        </Row>
      </Box>
      {isStarted && <Score game={game} side={side} size={scoreSize} />}
    </Row>
  );
}

function StatusRow({ game }: { game: Game }): ReactElement {
  const { contentWidth } = useSlideLayout();
  const clock = useSlideClock();
  const atBat = getAtBat(game);
  const { caption, headline } =
    game.status === 'live'
      ? { caption: formatSituation(game), headline: formatGameStatus(game, clock) }
      : getStatusHeading(game, clock);
  return (
    <Row style={styles.status}>
      <StatusHeadline
        game={game}
        text={headline}
        size={86}
        width={contentWidth * (caption ? 0.48 : 0.95)}
      />
      <Row style={{ gap: GAP }}>
        {caption !== undefined && (
          <SlideText size={42} fitWidth={contentWidth * (atBat ? 0.28 : 0.44)}>
            {caption}
          </SlideText>
        )}
        {atBat && <BaseDiamond bases={atBat.bases} width={110} />}
      </Row>
    </Row>
  );
}

/** One team above the status and one below it, for a screen held upright. */
export function StackedMatchup({ game, height }: { game: Game; height: number }): ReactElement {
  const [firstSide, secondSide] = getSideOrder(game);
  const rowHeight = Math.min(MAX_TEAM_ROW_HEIGHT, (height - STATUS_HEIGHT) / 2);
  return (
    <Box style={[styles.matchup, { height }]}>
      <TeamRow game={game} side={firstSide} height={rowHeight} />
      <StatusRow game={game} />
      <TeamRow game={game} side={secondSide} height={rowHeight} />
    </Box>
  );
}

const styles = StyleSheet.create({
  matchup: { justifyContent: 'center' },
  name: { flex: 1 },
  record: { gap: 14 },
  status: {
    height: STATUS_HEIGHT,
    justifyContent: 'space-between',
    borderTopWidth: 2,
    borderBottomWidth: 2,
    borderColor: SLIDE_COLORS.separator,
  },
});
