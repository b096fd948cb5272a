import type { AccountContent } from '../account/accountContent';
import { getFollowsOfKind } from '../account/follows';
import { isDefined, splitEvenly } from '../collections/arrays';
import { type FeedDataByKey, getFeedData } from '../feeds/feedKey';
import { getPageFields, type SlideBase, type SlideSource } from '../slides/slideSource';
import { getCardGrid } from './marketsLayout';
import { getQuoteKey, MARKET_INDEXES, type Quote } from './quote';

export interface MarketsSlide extends SlideBase<'markets'> {
  /** Shown in a strip above the cards. */
  indexes: Quote[];
  /** One card each. Without followed symbols, these are the indexes. */
  quotes: Quote[];
}

function getIndexSymbols({ rotation }: AccountContent): string[] {
  return rotation.indexSummary ? MARKET_INDEXES.map(({ symbol }) => symbol) : [];
}

function getFollowedSymbols({ follows }: AccountContent): string[] {
  return getFollowsOfKind(follows, 'symbol').map(({ ref }) => ref);
}

function getLoadedQuotes(feeds: FeedDataByKey, symbols: string[]): Quote[] {
  return symbols.map((symbol) => getFeedData(feeds, getQuoteKey(symbol))).filter(isDefined);
}

export const marketsSlideSource: SlideSource<MarketsSlide> = {
  getFeedKeys: ({ content }) =>
    [...getIndexSymbols(content), ...getFollowedSymbols(content)].map(getQuoteKey),

  buildSlides: ({ content, feeds, layout }) => {
    const indexQuotes = getLoadedQuotes(feeds, getIndexSymbols(content));
    const followedQuotes = getLoadedQuotes(feeds, getFollowedSymbols(content));
    const hasFollowedQuotes = followedQuotes.length > 0;
    const indexes = hasFollowedQuotes ? indexQuotes : [];
    const { columnCount, rowCount } = getCardGrid(layout, indexes.length > 0);
    const pages = splitEvenly(
      hasFollowedQuotes ? followedQuotes : indexQuotes,
      columnCount * rowCount,
    );

    return pages.map((quotes, pageIndex) => ({
      ...getPageFields('markets', pageIndex, pages.length),
      kind: 'markets',
      title: 'Markets',
      label: hasFollowedQuotes ? quotes.map(({ symbol }) => symbol).join(', ') : 'Index summary',
      feedKeys: [...indexes, ...quotes].map(({ symbol }) => getQuoteKey(symbol)),
      indexes,
      quotes,
    }));
  },
};
