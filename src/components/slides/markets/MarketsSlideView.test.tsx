import type { Quote } from '@rafters/domain/markets/quote';
import { screen } from '@testing-library/react-native';
import { buildQuote } from '@test/builders/markets';
import { buildSlideContext } from '@test/builders/slideContext';
import { renderSlide } from '@test/render/renderSlide';

const AFTER_HOURS_TRADE = { session: 'after', price: 204.1, asOf: '2027-01-11T23:15Z' } as const;

function renderQuote(fields: Partial<Quote>, now?: string) {
  renderSlide(
    buildSlideContext({
      follows: ['symbol:AAPL'],
      feeds: { 'quote/AAPL': buildQuote(fields) },
      now,
    }),
  );
}

test('marks a falling price with an arrow and its change', () => {
  renderQuote({ price: 197 });

  expect(screen.getByLabelText('Down')).toBeOnTheScreen();
  expect(screen.getByText('3.00 (1.50%)')).toBeOnTheScreen();
});

test('shows the after-hours price and its time beside the close', () => {
  renderQuote({ extended: AFTER_HOURS_TRADE });

  for (const text of ['203.00', 'After hours', '204.10', '6:15 PM']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('shows a card for each symbol of a watchlist on a phone', () => {
  const symbols = ['AAPL', 'MSFT', 'NVDA', 'AMZN'];
  renderSlide(
    buildSlideContext({
      follows: symbols.map((symbol) => `symbol:${symbol}`),
      feeds: Object.fromEntries(
        symbols.map((symbol) => [`quote/${symbol}`, buildQuote({ symbol })]),
      ),
      viewport: { width: 390, height: 844 },
    }),
  );

  for (const symbol of symbols) expect(screen.getByText(symbol)).toBeOnTheScreen();
});

test('takes the session from the clock rather than from the cached quote', () => {
  renderQuote({ session: 'regular' }, '2027-01-16T17:00Z');

  expect(screen.getByText('Market closed')).toBeOnTheScreen();
});

test("shows the year's range for a fund without intraday prices", () => {
  renderQuote({ intraday: [], yearRange: { low: 150, high: 210 } });

  expect(screen.getByText('52-week range')).toBeOnTheScreen();
});
