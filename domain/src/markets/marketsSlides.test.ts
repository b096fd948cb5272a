import { buildQuote } from '@test/builders/markets';
import { buildSlideContext } from '@test/builders/slideContext';

import { createRange } from '../collections/arrays';
import type { Size } from '../slides/layout';
import { marketsSlideSource } from './marketsSlides';
import { getQuoteKey, type Quote } from './quote';

const INDEX_SYMBOLS = ['^GSPC', '^DJI', '^IXIC'];

interface Options {
  indexSummary?: boolean;
  loadedSymbols?: string[];
  viewport?: Size;
}

function buildMarketsSlides(symbols: string[], options: Options = {}) {
  const {
    indexSummary = false,
    loadedSymbols = [...symbols, ...INDEX_SYMBOLS],
    viewport,
  } = options;
  return marketsSlideSource.buildSlides(
    buildSlideContext({
      follows: symbols.map((symbol) => `symbol:${symbol}`),
      rotation: { indexSummary },
      feeds: Object.fromEntries(
        loadedSymbols.map((symbol) => [getQuoteKey(symbol), buildQuote({ symbol })]),
      ),
      viewport,
    }),
  );
}

function getSymbols(quotes: Quote[] = []) {
  return quotes.map(({ symbol }) => symbol);
}

test('requests the indexes only while the summary is on', () => {
  const getKeys = (indexSummary: boolean) =>
    marketsSlideSource.getFeedKeys(buildSlideContext({ rotation: { indexSummary } }));

  expect(getKeys(false)).toEqual([]);
  expect(getKeys(true)).toEqual(INDEX_SYMBOLS.map(getQuoteKey));
});

test('skips the slide when no quote is cached', () => {
  expect(buildMarketsSlides(['AAPL'], { indexSummary: true, loadedSymbols: [] })).toEqual([]);
});

test('a symbol without a quote leaves the others shown and not Delayed', () => {
  const [slide] = buildMarketsSlides(['AAPL', 'NKE'], { loadedSymbols: ['NKE'] });

  expect(slide).toMatchObject({ quotes: [{ symbol: 'NKE' }], feedKeys: ['quote/NKE'] });
});

test('the indexes become the cards when no symbol is followed', () => {
  const [slide] = buildMarketsSlides([], { indexSummary: true });

  expect(getSymbols(slide?.quotes)).toEqual(INDEX_SYMBOLS);
  expect(slide?.indexes).toEqual([]);
});

test.each([
  [{ width: 1920, height: 1080 }, 5],
  [{ width: 360, height: 640 }, 9],
])('at %j, 25 symbols appear once each on %i pages', (viewport, pageCount) => {
  const symbols = createRange(25).map((index) => `S${index}`);

  const slides = buildMarketsSlides(symbols, { indexSummary: true, viewport });

  expect(slides).toHaveLength(pageCount);
  expect(slides.flatMap((slide) => getSymbols(slide.quotes))).toEqual(symbols);
});
