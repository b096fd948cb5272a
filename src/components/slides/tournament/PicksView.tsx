import type { Size } from '@rafters/domain/slides/layout';
import type { PickSummary } from '@rafters/domain/tournament/pickSummary';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDE_COLORS } from '@/constants/colors';

import { Box, Panel, Row } from '../shared/Box';
import { useSlideLayout } from '../shared/slideEnvironment';
import { PickGame } from './PickGame';
import { PickHeader } from './PickHeader';
import { PathList, PathStrip } from './PickPath';

const MIN_HEIGHT_WITH_LIST = 630;
/** A card this much wider than high puts its path beside the summary. */
const MIN_SPLIT_ASPECT_RATIO = 1.6;
const LIST_HEIGHT_RATIO = 0.55;
const STRIP_HEIGHT_RATIO = 0.28;
const HEADER_HEIGHT_RATIO = 0.48;

export function PicksView({ rows }: { rows: PickSummary[][] }): ReactElement {
  const { contentWidth, contentHeight, gap } = useSlideLayout();
  const height = (contentHeight + gap) / rows.length - gap;
  return (
    <Box style={{ gap }}>
      {rows.map((picks, rowIndex) => (
        <Row key={rowIndex} style={{ gap }}>
          {picks.map((pick) => (
            <PickCard
              key={pick.teamId}
              pick={pick}
              size={{ width: (contentWidth + gap) / picks.length - gap, height }}
            />
          ))}
        </Row>
      ))}
    </Box>
  );
}

/** Divides a card between the team with its game, and its path. */
function divideCard({ width, height }: Size): { summary: Size; path: Size } {
  const hasList = height >= MIN_HEIGHT_WITH_LIST;
  if (hasList && width / height >= MIN_SPLIT_ASPECT_RATIO) {
    const half = { width: width / 2, height };
    return { summary: half, path: half };
  }
  const pathHeight = height * (hasList ? LIST_HEIGHT_RATIO : STRIP_HEIGHT_RATIO);
  return { summary: { width, height: height - pathHeight }, path: { width, height: pathHeight } };
}

function PickCard({ pick, size }: { pick: PickSummary; size: Size }): ReactElement {
  const step = pick.path.at(-1);
  if (!step) {
    return (
      <Panel testID={`pick-${pick.teamId}`}>
        <PickHeader pick={pick} size={size} />
      </Panel>
    );
  }

  const { summary, path } = divideCard(size);
  const isSplit = summary.width < size.width;
  const headerHeight = summary.height * (isSplit ? 0.66 : HEADER_HEIGHT_RATIO);
  const Path = size.height >= MIN_HEIGHT_WITH_LIST ? PathList : PathStrip;
  return (
    <Panel testID={`pick-${pick.teamId}`} style={isSplit && styles.split}>
      <Box>
        <PickHeader pick={pick} size={{ width: summary.width, height: headerHeight }} />
        <PickGame
          state={pick.state}
          step={step}
          size={{ width: summary.width, height: summary.height - headerHeight }}
        />
      </Box>
      <Path steps={pick.path} size={path} />
      {pick.state === 'playing' && <Box style={[styles.outline, styles.live]} />}
      {pick.state === 'champion' && <Box style={[styles.outline, styles.champion]} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  split: { flexDirection: 'row' },
  outline: { position: 'absolute', inset: 0, borderWidth: 3, borderRadius: 16 },
  live: { borderColor: SLIDE_COLORS.negative },
  champion: { borderColor: SLIDE_COLORS.gold },
});
