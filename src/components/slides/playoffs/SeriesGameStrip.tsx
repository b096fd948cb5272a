import type { Game } from '@rafters/domain/games/game';
import { getGameDate, hasStarted } from '@rafters/domain/games/gameStatus';
import { findGameTeam } from '@rafters/domain/games/gameTeams';
import { getWinnerId } from '@rafters/domain/playoffs/series';
import type { Spotlight, SpotlightGame, SpotlightSide } from '@rafters/domain/playoffs/spotlight';
import type { SlideLayout } from '@rafters/domain/slides/layout';
import { formatTime } from '@rafters/domain/time/formatTime';
import { formatCalendarDate } from '@rafters/domain/time/zonedTime';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDE_COLORS } from '@/constants/colors';

import { Box, Panel, Row } from '../shared/Box';
import { useSlideClock, useSlideLayout } from '../shared/slideEnvironment';
import { SlideText } from '../shared/SlideText';

const TILE_GAP = 12;
const TILE_PADDING = 18;
const MAX_TILE_WIDTH = 420;
const MAX_TALL_TILES_PER_ROW = 4;
const TILE_HEIGHTS = { wide: 220, compact: 180, tall: 190 };

function getTilesPerRow(gameCount: number, { shape }: SlideLayout): number {
  const rowCount = shape === 'tall' ? Math.ceil(gameCount / MAX_TALL_TILES_PER_ROW) : 1;
  return Math.ceil(gameCount / rowCount);
}

export function getGameStripHeight(gameCount: number, layout: SlideLayout): number {
  if (gameCount === 0) return 0;
  return (
    Math.ceil(gameCount / getTilesPerRow(gameCount, layout)) *
    (TILE_HEIGHTS[layout.shape] + TILE_GAP)
  );
}

/** One tile per game of a series or leg of a tie. */
export function SeriesGameStrip({
  spotlight: { games, sides },
}: {
  spotlight: Spotlight;
}): ReactElement {
  const layout = useSlideLayout();
  const tilesPerRow = getTilesPerRow(games.length, layout);
  const width = Math.min(
    MAX_TILE_WIDTH,
    Math.floor((layout.contentWidth + TILE_GAP) / tilesPerRow) - TILE_GAP - 1,
  );
  const height = TILE_HEIGHTS[layout.shape];
  return (
    <Row style={styles.strip}>
      {games.map((entry) => {
        const { label, game } = entry;
        const isLive = game?.status === 'live';
        return (
          <Panel key={label} style={[styles.tile, { width, height }, isLive && styles.liveTile]}>
            <SlideText
              size={height * 0.13}
              color={isLive ? 'negative' : 'textSecondary'}
              isUppercase
            >
              {label}
            </SlideText>
            <Box style={styles.body}>
              {game && hasStarted(game) ? (
                sides.map((side, index) => (
                  <ScoreLine
                    key={index}
                    game={game}
                    side={side}
                    size={Math.min(height * 0.23, width * 0.24)}
                  />
                ))
              ) : (
                <Schedule entry={entry} size={height * 0.17} width={width - 2 * TILE_PADDING - 6} />
              )}
            </Box>
          </Panel>
        );
      })}
    </Row>
  );
}

function ScoreLine({
  game,
  side: { team },
  size,
}: {
  game: Game;
  side: SpotlightSide;
  size: number;
}): ReactElement {
  const winnerId = getWinnerId(game);
  const color = winnerId === undefined || winnerId === team?.id ? 'text' : 'textSecondary';
  const { score, shootoutScore } = findGameTeam(game, team?.id) ?? {};
  return (
    <Row style={styles.scoreLine}>
      <SlideText size={size * 0.72} font={color === 'text' ? 'medium' : 'light'} color={color}>
        {team?.abbreviation}
      </SlideText>
      <SlideText size={size} font={color === 'text' ? 'numeralBold' : 'numeral'} color={color}>
        {shootoutScore === undefined ? score : `(${shootoutScore}) ${score}`}
      </SlideText>
    </Row>
  );
}

function Schedule({
  entry: { game, isIfNecessary },
  size,
  width,
}: {
  entry: SpotlightGame;
  size: number;
  width: number;
}): ReactElement {
  const clock = useSlideClock();
  const time = game && (game.isTimeTbd ? 'Time TBD' : formatTime(Date.parse(game.startUtc), clock));
  return (
    <>
      <SlideText size={size} fitWidth={width}>
        {game ? formatCalendarDate(getGameDate(game, clock.timeZone), 'ddd, MMM D') : '–'}
      </SlideText>
      <SlideText size={size * 0.8} font="light" color="textSecondary" fitWidth={width}>
        {isIfNecessary ? 'If needed' : time}
      </SlideText>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexWrap: 'wrap', justifyContent: 'center', gap: TILE_GAP, marginTop: TILE_GAP },
  tile: {
    paddingHorizontal: TILE_PADDING,
    paddingVertical: 12,
    borderWidth: 3,
    borderColor: 'transparent',
    backgroundColor: '#0000004d',
  },
  liveTile: { borderColor: SLIDE_COLORS.negative, backgroundColor: SLIDE_COLORS.liveSurface },
  body: { flex: 1, justifyContent: 'center' },
  scoreLine: { justifyContent: 'space-between' },
});
