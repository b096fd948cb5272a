import type { Game } from '@rafters/domain/games/game';
import { getGameNotes } from '@rafters/domain/games/gameNotes';
import type { TeamResult } from '@rafters/domain/games/gameSlides';
import { formatStakes } from '@rafters/domain/games/gameText';
import { getLineScore } from '@rafters/domain/games/lineScore';
import { getMatchTimeline } from '@rafters/domain/games/matchTimeline';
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
import { countPanels, GamePanels, type PanelContent } from './GamePanels';
import { StackedMatchup } from './StackedMatchup';
import { TimelineStrip } from './TimelineStrip';
import { WideMatchup } from './WideMatchup';

/** The least height of each band. Panels grow when no strip takes the room. */
const HEIGHTS: Record<LayoutShape, { strip: number; panel: number; stakes: number }> = {
  wide: { strip: 130, panel: 168, stakes: 68 },
  compact: { strip: 92, panel: 148, stakes: 52 },
  tall: { strip: 104, panel: 168, stakes: 64 },
};
const PANEL_GROWTH_RATIO = 1.22;
/** Below this content height, a phone held upright has no room for larger panels. */
const MIN_ROOMY_TALL_HEIGHT = 1300;

interface GameDetailProps {
  game: Game;
  lastResult?: TeamResult;
}

/** One game over the whole content area: the matchup, and below it the detail that its sport has. */
export function GameDetail({ game, lastResult }: GameDetailProps): ReactElement {
  const { shape, contentWidth, contentHeight, gap } = useSlideLayout();
  const heights = HEIGHTS[shape];
  const isTall = shape === 'tall';
  const stakes = formatStakes(game);
  const possession = getPossession(game);
  const timeline = getMatchTimeline(game);
  const hasStrip = possession !== undefined || timeline !== undefined;
  const panels: PanelContent = {
    notes: getGameNotes(game, lastResult),
    columns: getLineScore(game),
    odds: getOddsEntries(game),
  };

  const isRoomy = isTall ? contentHeight >= MIN_ROOMY_TALL_HEIGHT : shape === 'wide' && !hasStrip;
  const panelHeight = heights.panel * (isRoomy ? PANEL_GROWTH_RATIO : 1);
  const panelRowCount = isTall ? countPanels(panels) : Math.min(countPanels(panels), 1);
  const matchupHeight =
    contentHeight -
    (stakes ? heights.stakes + gap : 0) -
    (hasStrip ? heights.strip + gap : 0) -
    panelRowCount * (panelHeight + gap);
  const Matchup = isTall ? StackedMatchup : WideMatchup;
  const stripSize = { width: contentWidth, height: heights.strip };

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
      {possession && <FieldStrip game={game} possession={possession} {...stripSize} />}
      {timeline && <TimelineStrip game={game} timeline={timeline} {...stripSize} />}
      {panelRowCount > 0 && <GamePanels game={game} content={panels} height={panelHeight} />}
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
