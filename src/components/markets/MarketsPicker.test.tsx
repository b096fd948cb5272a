import { fireEvent, screen } from '@testing-library/react-native';
import { buildQuote } from '@test/builders/markets';
import { advanceTime, renderScreen } from '@test/render/renderScreen';

import { MarketsPicker } from './MarketsPicker';

async function submitSymbol(text: string) {
  fireEvent.changeText(screen.getByLabelText('Ticker symbol'), text);
  fireEvent(screen.getByLabelText('Ticker symbol'), 'submitEditing');
  await advanceTime(1);
}

test('adds a symbol typed in lower case, and clears the field', async () => {
  const addSymbol = jest.fn(() => ({ symbol: 'BRK.B', name: 'Berkshire Hathaway Inc.' }));
  await renderScreen(<MarketsPicker />, { handlers: { addSymbol } });

  await submitSymbol('brk.b');

  expect(addSymbol).toHaveBeenCalledWith({ symbol: 'BRK.B' });
  expect(screen.getByLabelText('Ticker symbol')).toHaveDisplayValue('');
});

test('keeps the next symbol, typed while the last one is being added', async () => {
  const addSymbol = () => {
    fireEvent.changeText(screen.getByLabelText('Ticker symbol'), 'NK');
    return { symbol: 'AAPL', name: 'Apple Inc.' };
  };
  await renderScreen(<MarketsPicker />, { handlers: { addSymbol } });

  await submitSymbol('AAPL');

  expect(screen.getByLabelText('Ticker symbol')).toHaveDisplayValue('NK');
});

test('blocks a 26th symbol with a limit message', async () => {
  const follows = Array.from({ length: 25 }, (_, index) => `symbol:S${index}`);
  await renderScreen(<MarketsPicker />, { follows });

  await submitSymbol('AAPL');

  expect(screen.getByText(/limit of 25 symbols/)).toBeOnTheScreen();
});

test('shows the change of each symbol that has a quote', async () => {
  await renderScreen(<MarketsPicker />, {
    follows: ['symbol:AAPL', 'symbol:NKE'],
    feeds: { 'quote/AAPL': buildQuote() },
  });

  expect(screen.getByText('+1.50%')).toBeOnTheScreen();
  expect(screen.getByText('No quote right now')).toBeOnTheScreen();
});
