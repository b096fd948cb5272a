import { formatPrice } from '@rafters/domain/markets/formatQuote';
import { INDEX_STRIP_HEIGHTS } from '@rafters/domain/markets/marketsLayout';
import type { Quote } from '@rafters/domain/markets/quote';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Panel, Row } from '../shared/Box';
import { useSlideLayout } from '../shared/slideEnvironment';
import { SlideText } from '../shared/SlideText';
import { PriceChange } from './PriceChange';

const TEXT_SIZES = {
  wide: { name: 30, price: 68, change: 48 },
  compact: { name: 26, price: 54, change: 40 },
  tall: { name: 26, price: 46, change: 34 },
};

export function IndexStrip({ indexes }: { indexes: Quote[] }): ReactElement {
  const { shape, gap } = useSlideLayout();
  const sizes = TEXT_SIZES[shape];
  return (
    <Row style={{ gap }}>
      {indexes.map(({ symbol, name, price, previousClose }) => (
        <Panel
          key={symbol}
          style={[
            shape === 'tall' ? styles.column : styles.row,
            { height: INDEX_STRIP_HEIGHTS[shape] },
          ]}
        >
          <Box>
            <SlideText size={sizes.name} color="textSecondary" isUppercase>
              {name}
            </SlideText>
            <SlideText size={sizes.price} font="numeralBold">
              {formatPrice(price)}
            </SlideText>
          </Box>
          <PriceChange price={price} basePrice={previousClose} size={sizes.change} />
        </Panel>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 30,
  },
  column: { flex: 1, justifyContent: 'center', paddingHorizontal: 20 },
});
