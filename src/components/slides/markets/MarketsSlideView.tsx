import { splitEvenly } from '@rafters/domain/collections/arrays';
import { formatMarketStatus } from '@rafters/domain/markets/formatQuote';
import { getCardGrid } from '@rafters/domain/markets/marketsLayout';
import type { MarketsSlide } from '@rafters/domain/markets/marketsSlides';
import { formatPageLabel, joinDetails } from '@rafters/domain/text/formatText';
import type { ReactElement } from 'react';

import { SlideFrame } from '@/components/display/SlideFrame';

import { Box, Row } from '../shared/Box';
import { useSlideClock, useSlideLayout } from '../shared/slideEnvironment';
import { IndexStrip } from './IndexStrip';
import { QuoteCard } from './QuoteCard';

export function MarketsSlideView({ slide }: { slide: MarketsSlide }): ReactElement {
  const { indexes, quotes, page } = slide;
  const layout = useSlideLayout();
  const { contentWidth, gap } = layout;
  const subtitle = joinDetails(
    formatMarketStatus(useSlideClock()),
    page && formatPageLabel(page.index, page.count),
  );
  const grid = getCardGrid(layout, indexes.length > 0);
  const rows = splitEvenly(quotes, grid.columnCount);
  const getCardLength = (length: number, cardCount: number): number =>
    (length + gap) / cardCount - gap;

  return (
    <SlideFrame slide={{ ...slide, subtitle }}>
      <Box style={{ gap }}>
        {indexes.length > 0 && <IndexStrip indexes={indexes} />}
        {rows.map((rowQuotes, rowIndex) => (
          <Row key={rowIndex} style={{ gap }}>
            {rowQuotes.map((quote) => (
              <QuoteCard
                key={quote.symbol}
                quote={quote}
                width={getCardLength(contentWidth, rowQuotes.length)}
                height={getCardLength(grid.height, rows.length)}
              />
            ))}
          </Row>
        ))}
      </Box>
    </SlideFrame>
  );
}
