import type { Game, Side } from '@rafters/domain/games/game';
import { getStatusHeading, hasStarted } from '@rafters/domain/games/gameStatus';
import { getSideOrder } from '@rafters/domain/games/gameText';
import { formatSituation, getAtBat, getPossession } from '@rafters/domain/games/situation';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Row } from '../shared/Box';
import { useSlideClock, useSlideLayout } from '../shared/slideEnvironment';
import { SlideIcon } from '../shared/SlideIcon';
import { SlideTeamBadge } from '../shared/SlideTeamBadge';
import { SlideText } from '../shared/SlideText';
import { BaseDiamond } from './BaseDiamond';
import { measureScores, Score } from './Score';
import { StatusHeadline } from './StatusHeadline';
import { TeamName } from './TeamName';

/** The lengths in this file are for an area of this size, and are multiplied by `zoom`. */
const DESIGN_WIDTH = 1744;
const DESIGN_HEIGHT = 460;

/** Widths of the team and status columns, with the sizes of what they hold. */
interface Columns {
  team: number;
  status: number;
  badge: number;
  name: number;
  headline: number;
}

const NO_SCORE_COLUMNS: Columns = { team: 560, status: 600, badge: 330, name: 84, headline: 190 };
const SHORT_SCORE_COLUMNS: Columns = {
  team: 420,
  status: 400,
  badge: 290,
  name: 72,
  headline: 140,
};
const LONG_SCORE_COLUMNS: Columns = { team: 350, status: 320, badge: 250, name: 64, headline: 124 };

function getColumns(game: Game): Columns {
  if (!hasStarted(game)) return NO_SCORE_COLUMNS;
  return Math.max(game.home.score, game.away.score) < 10 ? SHORT_SCORE_COLUMNS : LONG_SCORE_COLUMNS;
}

interface ColumnProps {
  game: Game;
  columns: Columns;
  zoom: number;
}

function TeamColumn({ game, side, columns, zoom }: ColumnProps & { side: Side }): ReactElement {
  const width = columns.team * zoom;
  return (
    <Box style={[styles.column, { width }]}>
      <Box style={{ marginBottom: 18 * zoom }}>
        <SlideTeamBadge team={game[side]} size={columns.badge * zoom} />
      </Box>
      <Row style={{ height: columns.name * zoom * 1.3 }}>
        <TeamName
          game={game}
          side={side}
          maxSize={columns.name * zoom}
          width={width - 24}
          isUppercase
        />
      </Row>
      <SlideText size={36 * zoom} font="light" color="textSecondary">
        {game[side].record ?? ' '}
      </SlideText>
    </Box>
  );
}

function StatusColumn({ game, columns, zoom }: ColumnProps): ReactElement {
  const { caption, headline } = getStatusHeading(game, useSlideClock());
  const possession = getPossession(game);
  const atBat = getAtBat(game);
  const width = columns.status * zoom;
  const renderCaret = (side: Side): ReactElement => (
    <Box style={{ width: 34 * zoom }}>
      {possession?.side === side && (
        <SlideIcon
          name={side === 'away' ? 'caret-back' : 'caret-forward'}
          size={32 * zoom}
          color="gold"
        />
      )}
    </Box>
  );
  return (
    <Box style={[styles.column, { width, gap: 4 * zoom }]}>
      {caption !== undefined && (
        <SlideText
          size={columns.headline * zoom * 0.36}
          color="textSecondary"
          isUppercase
          fitWidth={width}
        >
          {caption}
        </SlideText>
      )}
      <StatusHeadline
        game={game}
        text={headline}
        size={columns.headline * zoom}
        width={width * 0.8}
      />
      {possession && (
        <>
          <Row style={{ gap: 10 * zoom }}>
            {renderCaret('away')}
            <SlideText size={42 * zoom}>{possession.downText}</SlideText>
            {renderCaret('home')}
          </Row>
          <SlideText size={32 * zoom} font="light" color="textSecondary">
            {`at ${possession.spotText}`}
          </SlideText>
        </>
      )}
      {atBat && (
        <Box style={[styles.column, { marginTop: 18 * zoom, gap: 12 * zoom }]}>
          <BaseDiamond bases={atBat.bases} width={170 * zoom} />
          <SlideText size={42 * zoom}>{formatSituation(game)}</SlideText>
        </Box>
      )}
    </Box>
  );
}

/** The teams face each other across the score and the status. */
export function WideMatchup({ game, height }: { game: Game; height: number }): ReactElement {
  const { contentWidth } = useSlideLayout();
  const isStarted = hasStarted(game);
  const columns = getColumns(game);
  const designHeight = DESIGN_HEIGHT * (columns.badge / LONG_SCORE_COLUMNS.badge);
  const zoom = Math.min(contentWidth / DESIGN_WIDTH, height / designHeight);
  const scoreWidth = (contentWidth - (2 * columns.team + columns.status) * zoom) / 2;
  const scoreSize = Math.min(height * 0.72, 420 * zoom, (scoreWidth * 0.93) / measureScores(game));
  const [firstSide, secondSide] = getSideOrder(game);
  const renderScore = (side: Side): ReactElement | false =>
    isStarted && (
      <Box style={[styles.column, { width: scoreWidth }]}>
        <Score game={game} side={side} size={scoreSize} />
      </Box>
    );

  return (
    <Row style={[styles.matchup, { height }]}>
      <TeamColumn game={game} side={firstSide} columns={columns} zoom={zoom} />
      {renderScore(firstSide)}
      <StatusColumn game={game} columns={columns} zoom={zoom} />
      {renderScore(secondSide)}
      <TeamColumn game={game} side={secondSide} columns={columns} zoom={zoom} />
    </Row>
  );
}

const styles = StyleSheet.create({
  matchup: { justifyContent: 'space-around' },
  column: { alignItems: 'center' },
});
