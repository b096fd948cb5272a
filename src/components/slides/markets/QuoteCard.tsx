import type { Quote } from '@rafters/domain/markets/quote';
import type { Size } from '@rafters/domain/slides/layout';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Panel } from '../shared/Box';
import { IntradayChart } from './IntradayChart';
import { HEADING_HEIGHTS, InlineHeading, StackedHeading } from './QuoteHeading';
import { getStats, QuoteStats, STAT_ROW_HEIGHT } from './QuoteStats';
import { getSessionLineHeight, SessionLine } from './SessionLine';

const MIN_STACKED_HEIGHT = 560;
const MIN_SPLIT_SIZE = { width: 1200, height: 460 };
const MIN_HEIGHT_WITH_STATS = 880;
const GAP = 16;

type CardProps = Size & { quote: Quote };

/** For a small card. The text grows with the card. */
function CompactContent({ quote, width, height }: CardProps): ReactElement {
  const textScale = Math.min(Math.max(1, height / 270), Math.max(1, width / 500), 1.5);
  const lineSize = 24 * textScale;
  const chartHeight =
    height - HEADING_HEIGHTS.inline * textScale - getSessionLineHeight(lineSize) - GAP;
  return (
    <>
      <InlineHeading quote={quote} width={width} textScale={textScale} />
      <IntradayChart quote={quote} width={width} height={chartHeight} />
      <SessionLine quote={quote} size={lineSize} />
    </>
  );
}

/** For an upright card: the price above the chart, and the day's figures where there is room. */
function StackedContent({ quote, width, height }: CardProps): ReactElement {
  const textScale = Math.min(width / 500, height / 560, 1.3);
  const lineSize = Math.min(32, width / 20);
  const stats = height >= MIN_HEIGHT_WITH_STATS ? getStats(quote) : [];
  // Without a chart, the figures take more of the card.
  const statRowHeight = STAT_ROW_HEIGHT * (quote.intraday.length > 0 ? 1 : 2.5);
  const textHeight =
    HEADING_HEIGHTS.stacked * textScale +
    getSessionLineHeight(lineSize) +
    stats.length * statRowHeight;
  return (
    <>
      <StackedHeading quote={quote} width={width} textScale={textScale} />
      <IntradayChart
        quote={quote}
        width={width}
        height={height - textHeight - 3 * GAP}
        hasAxis={stats.length > 0}
      />
      <SessionLine quote={quote} size={lineSize} />
      {stats.length > 0 && <QuoteStats stats={stats} width={width} rowHeight={statRowHeight} />}
    </>
  );
}

/** For the only card of a landscape slide: the figures beside a large chart. */
function SplitContent({ quote, width, height }: CardProps): ReactElement {
  const textWidth = width * 0.34;
  const chartWidth = width * 0.62;
  const textScale = Math.min(height / 600, 1.5);
  const lineSize = 36;
  const statsHeight = height - HEADING_HEIGHTS.stacked * textScale - 2 * GAP;
  const stats = getStats(quote).slice(0, Math.floor(statsHeight / STAT_ROW_HEIGHT));
  const statRowHeight = Math.min(statsHeight / stats.length, 2.5 * STAT_ROW_HEIGHT);
  const chartHeight = height - getSessionLineHeight(lineSize) - GAP;
  return (
    <Box style={styles.split}>
      <Box style={[styles.column, { width: textWidth }]}>
        <StackedHeading quote={quote} width={textWidth} textScale={textScale} />
        <QuoteStats stats={stats} width={textWidth} rowHeight={statRowHeight} />
      </Box>
      <Box style={[styles.column, { width: chartWidth }]}>
        <IntradayChart quote={quote} width={chartWidth} height={chartHeight} hasAxis />
        <SessionLine quote={quote} size={lineSize} />
      </Box>
    </Box>
  );
}

/** Chooses the arrangement that suits the card's size. */
export function QuoteCard({ quote, width, height }: CardProps): ReactElement {
  const isSplit = width >= MIN_SPLIT_SIZE.width && height >= MIN_SPLIT_SIZE.height;
  const ColumnContent = height >= MIN_STACKED_HEIGHT ? StackedContent : CompactContent;
  const Content = isSplit ? SplitContent : ColumnContent;
  const paddingHorizontal = isSplit ? 44 : 30;
  const paddingVertical = Content === CompactContent ? 16 : 28;
  return (
    <Panel style={[styles.column, { width, height, paddingHorizontal, paddingVertical }]}>
      <Content
        quote={quote}
        width={width - 2 * paddingHorizontal}
        height={height - 2 * paddingVertical}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  column: { justifyContent: 'space-between' },
  split: { flex: 1, flexDirection: 'row', justifyContent: 'space-between' },
});
