import type { BracketMatchup } from '@rafters/domain/brackets/bracket';
import { getCardMetrics } from '@rafters/domain/brackets/cardMetrics';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MatchupCard } from '../brackets/MatchupCard';
import { Box } from '../shared/Box';
import { useSlideLayout } from '../shared/slideEnvironment';

const MAX_ONE_COLUMN_COUNT = 2;
const MAX_TWO_COLUMN_COUNT = 4;
const MAX_THREE_COLUMN_COUNT = 6;

function getLandscapeColumnCount(matchupCount: number): number {
  if (matchupCount <= MAX_ONE_COLUMN_COUNT) return 1;
  const fitsThreeColumns =
    matchupCount > MAX_TWO_COLUMN_COUNT && matchupCount <= MAX_THREE_COLUMN_COUNT;
  return fitsThreeColumns ? 3 : 2;
}

/** Fills a slide with up to eight matchups that no bracket connects. */
export function MatchupGrid({ matchups }: { matchups: BracketMatchup[] }): ReactElement {
  const { shape, contentWidth, contentHeight, gap } = useSlideLayout();
  const columnCount = shape === 'tall' ? 1 : getLandscapeColumnCount(matchups.length);
  const rowCount = Math.ceil(matchups.length / columnCount);
  const metrics = getCardMetrics({
    // Rounded down, so that rounding to pixels never wraps a row.
    width: Math.floor((contentWidth - gap * (columnCount - 1)) / columnCount) - 1,
    height: (contentHeight - gap * (rowCount - 1)) / rowCount,
  });
  return (
    <Box style={[styles.grid, { gap }]}>
      {matchups.map((matchup) => (
        <MatchupCard key={matchup.id} matchup={matchup} metrics={metrics} />
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  grid: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
  },
});
