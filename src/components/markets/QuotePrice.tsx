import { formatChangePct, formatPrice } from '@rafters/domain/markets/formatQuote';
import { getQuoteKey, getTrend } from '@rafters/domain/markets/quote';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useFeed } from '@/hooks/useFeed';

import { TRENDS } from './trends';

/** The live price and change of `symbol`, at the end of a row. */
export function QuotePrice({ symbol }: { symbol: string }): ReactElement {
  const { data: quote, problem } = useFeed(getQuoteKey(symbol));
  if (problem) {
    return (
      <Text variant="detail" color="textSecondary">
        No quote right now
      </Text>
    );
  }
  if (!quote) {
    return (
      <View style={styles.skeleton}>
        <Skeleton count={1} height={36} />
      </View>
    );
  }
  const { sign, color } = TRENDS[getTrend(quote.price, quote.previousClose)];
  return (
    <View style={styles.price}>
      <Text variant="numeral">{formatPrice(quote.price)}</Text>
      <Text color={color}>{`${sign}${formatChangePct(quote.changePct)}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { width: 72 }, price: { alignItems: 'flex-end' } });
