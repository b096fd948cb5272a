import type { Game } from '@rafters/domain/games/game';
import { getSideOrder } from '@rafters/domain/games/gameText';
import { getFooterLines } from '@rafters/domain/scoreboards/cardFooter';
import { MIN_FONT_SIZE, type Size } from '@rafters/domain/slides/layout';
import { measureText } from '@rafters/domain/text/measureText';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDE_COLORS } from '@/constants/colors';
import { getLineHeightRatio } from '@/constants/fonts';
import { mixColors } from '@/utils/color';
import { getMatchupTints } from '@/utils/teamColors';

import { Box, Panel } from '../shared/Box';
import { Gradient } from '../shared/Gradient';
import { SlideText } from '../shared/SlideText';
import { CardStatus } from './CardStatus';
import { CardTeamColumn, CardTeamRow } from './CardTeam';

/** The lengths in this file are for a card of this height, and are multiplied by `zoom`. */
const DESIGN_HEIGHT = 424;
/** A card with this height puts its teams side by side, where rows would leave it half empty. */
const MIN_COLUMNS_HEIGHT = 540;
const MIN_TWO_LINE_FOOTER_HEIGHT = 340;
const TINT_RATIO = 0.45;

export function GameCard({ game, width, height }: Size & { game: Game }): ReactElement {
  const zoom = Math.min(height / DESIGN_HEIGHT, width > 700 ? 1.2 : 1);
  const padding = Math.max(24, 32 * zoom);
  const innerWidth = width - 2 * padding;
  const statusHeight = Math.max(58, 92 * zoom);
  const footerSize = Math.max(26, 30 * zoom);
  const footerLines = getFooterLines(
    game,
    (text) => measureText(text, 'light') * MIN_FONT_SIZE <= innerWidth,
  ).slice(0, height >= MIN_TWO_LINE_FOOTER_HEIGHT ? 2 : 1);
  const footerHeight =
    footerLines.length * footerSize * getLineHeightRatio('light') + (zoom < 0.8 ? 20 : 40);
  const teamsHeight = height - statusHeight - footerHeight - 14 * zoom;

  const sides = getSideOrder(game);
  const tints = getMatchupTints(game.away, game.home);
  const getWash = (index: 0 | 1): string =>
    mixColors(SLIDE_COLORS.surface, tints[sides[index]], TINT_RATIO);
  const hasColumns = height >= MIN_COLUMNS_HEIGHT;

  return (
    <Panel style={{ width, height, paddingHorizontal: padding }} testID="game-card">
      <Gradient
        direction={hasColumns ? 'right' : 'downRight'}
        colors={[getWash(0), SLIDE_COLORS.surface, SLIDE_COLORS.surface, getWash(1)]}
        locations={[0, 0.42, 0.58, 1]}
      />
      <Box style={[styles.status, { height: statusHeight, paddingTop: 10 * zoom }]}>
        <CardStatus game={game} size={Math.max(28, 34 * zoom)} width={innerWidth} />
      </Box>
      <Box style={[styles.teams, hasColumns && styles.columns]}>
        {sides.map((side) =>
          hasColumns ? (
            <CardTeamColumn
              key={side}
              game={game}
              side={side}
              width={innerWidth / 2}
              height={teamsHeight}
            />
          ) : (
            <CardTeamRow
              key={side}
              game={game}
              side={side}
              width={innerWidth}
              height={teamsHeight / 2}
            />
          ),
        )}
      </Box>
      <Box style={[{ height: footerHeight }, footerLines.length > 0 && styles.footer]}>
        {footerLines.map((line) => (
          <SlideText
            key={line}
            size={footerSize}
            font="light"
            color="textSecondary"
            fitWidth={innerWidth}
          >
            {line}
          </SlideText>
        ))}
      </Box>
    </Panel>
  );
}

const styles = StyleSheet.create({
  status: { justifyContent: 'center' },
  teams: { flex: 1 },
  columns: { flexDirection: 'row' },
  footer: { justifyContent: 'center', borderTopWidth: 2, borderColor: SLIDE_COLORS.separator },
});
