import type { BracketColumn } from '@rafters/domain/brackets/bracket';
import {
  type Connector,
  getColumnGeometry,
  getStackedGeometry,
} from '@rafters/domain/brackets/bracketGeometry';
import type { Size } from '@rafters/domain/slides/layout';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Polyline } from 'react-native-svg';

import { SLIDE_COLORS } from '@/constants/colors';

import { Box } from '../shared/Box';
import { useSlideLayout } from '../shared/slideEnvironment';
import { SlideSvg } from '../shared/SlideSvg';
import { SlideText } from '../shared/SlideText';
import { MatchupCard } from './MatchupCard';

const MAX_TALL_COLUMN_COUNT = 2;

interface BracketViewProps {
  /** Two to four rounds. A portrait screen stacks more than two from top to bottom. */
  columns: BracketColumn[];
  /** In canvas units; the slide's whole content area by default. */
  size?: Size;
}

/** The bracket of every competition: round labels, matchup cards and the lines between them. */
export function BracketView({ columns, size }: BracketViewProps): ReactElement {
  const { shape, contentWidth, contentHeight } = useSlideLayout();
  const area = size ?? { width: contentWidth, height: contentHeight };
  const isStacked = shape === 'tall' && columns.length > MAX_TALL_COLUMN_COUNT;
  const { labels, cards, connectors } = isStacked
    ? getStackedGeometry(columns, area)
    : getColumnGeometry(columns, area);

  return (
    <Box style={area}>
      <Connectors connectors={connectors} size={area} />
      {labels.map(({ text, x, y, width, isCurrent }) => (
        <SlideText
          key={`${x},${y}`}
          size={27}
          color={isCurrent ? 'text' : 'textMuted'}
          isUppercase
          fitWidth={width}
          style={[styles.positioned, { left: x, top: y }]}
        >
          {text}
        </SlideText>
      ))}
      {cards.map((card) => (
        <Box key={card.matchup.id} style={[styles.positioned, { left: card.x, top: card.y }]}>
          <MatchupCard matchup={card.matchup} metrics={card} />
        </Box>
      ))}
    </Box>
  );
}

function Connectors({ connectors, size }: { connectors: Connector[]; size: Size }): ReactElement {
  return (
    <SlideSvg {...size}>
      {connectors.map(({ matchupId, points }) => (
        <Polyline
          key={matchupId}
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={SLIDE_COLORS.line}
          strokeWidth={2}
        />
      ))}
    </SlideSvg>
  );
}

const styles = StyleSheet.create({ positioned: { position: 'absolute' } });
