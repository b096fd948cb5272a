import type { Game } from '@rafters/domain/games/game';
import { getGameNotes } from '@rafters/domain/games/gameNotes';
import type { TeamResult } from '@rafters/domain/games/gameSlides';
import { formatStakes } from '@rafters/domain/games/gameText';
import { getLineScore } from '@rafters/domain/games/lineScore';
import { getOddsEntries } from '@rafters/domain/games/odds';
import { getPossession } from '@rafters/domain/games/situation';
import type { LayoutShape } from '@rafters/domain/slides/layout';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDE_COLORS } from '@/constants/colors';

import { Box, Row } from '../shared/Box';
import { useSlideLayout } from '../shared/slideEnvironment';
import { SlideText } from '../shared/SlideText';
import { FieldStrip } from './FieldStrip';
import { getLineScoreWidth, LineScore } from './LineScore';
import { getOddsPanelWidth, OddsPanel } from './OddsPanel';
import { StackedMatchup } from './StackedMatchup';
import { TextPanel } from './TextPanel';
import { WideMatchup } from './WideMatchup';

const HEIGHTS: Record<LayoutShape, { field: number; panel: number; stakes: number }> = {
  wide: { field: 130, panel: 168, stakes: 68 },
  compact: { field: 92, panel: 148, stakes: 52 },
  tall: { field: 104, panel: 168, stakes: 64 },
};

/** One game over the whole content area: the matchup, and below it the detail that its sport has. */
export function GameDetail({
  game,
  lastResult,
}: {
  game: Game;
  lastResult?: TeamResult;
}): ReactElement {
  const { shape, contentWidth, contentHeight, gap } = useSlideLayout();
  const heights = HEIGHTS[shape];
  const isTall = shape === 'tall';
  const stakes = formatStakes(game);
  const possession = getPossession(game);
  const notes = getGameNotes(game, lastResult);
  const columns = getLineScore(game);
  const odds = getOddsEntries(game);

  // A game has a line score or odds, never both. That table is beside the notes, or below them.
  const hasTable = columns.length > 0 || odds.length > 0;
  const idealTableWidth = columns.length > 0 ? getLineScoreWidth(columns) : getOddsPanelWidth(odds);
  const isSharingRow = !isTall && hasTable && notes.length > 0;
  const tableWidth = isSharingRow ? Math.min(idealTableWidth, contentWidth * 0.62) : contentWidth;
  const notesWidth = isSharingRow ? contentWidth - tableWidth - gap : contentWidth;
  const noteWidth = isTall ? contentWidth : (notesWidth + gap) / notes.length - gap;
  const panelCount = notes.length + Number(hasTable);
  const panelRowCount = isTall ? panelCount : Math.min(panelCount, 1);
  const matchupHeight =
    contentHeight -
    (stakes ? heights.stakes + gap : 0) -
    (possession ? heights.field + gap : 0) -
    panelRowCount * (heights.panel + gap);
  const Matchup = isTall ? StackedMatchup : WideMatchup;

  return (
    // The key keeps a score from pulsing when the slide moves on to another game.
    <Box key={game.id} style={{ gap }}>
      <Matchup game={game} height={matchupHeight} />
      {stakes !== '' && (
        <Row style={[styles.stakes, { height: heights.stakes, borderRadius: heights.stakes / 2 }]}>
          <SlideText size={heights.stakes * 0.52} font="medium" fitWidth={contentWidth - 80}>
            {stakes}
          </SlideText>
        </Row>
      )}
      {possession && (
        <FieldStrip
          game={game}
          possession={possession}
          width={contentWidth}
          height={heights.field}
        />
      )}
      {panelCount > 0 && (
        <Box style={{ flexDirection: isTall ? 'column' : 'row', gap }}>
          {notes.map((note, index) => (
            <TextPanel key={index} {...note} width={noteWidth} height={heights.panel} />
          ))}
          {columns.length > 0 && (
            <LineScore game={game} columns={columns} width={tableWidth} height={heights.panel} />
          )}
          {odds.length > 0 && (
            <OddsPanel entries={odds} width={tableWidth} height={heights.panel} />
          )}
        </Box>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  stakes: {
    alignSelf: 'center',
    paddingHorizontal: 36,
    backgroundColor: SLIDE_COLORS.surfaceTranslucent,
  },
});
