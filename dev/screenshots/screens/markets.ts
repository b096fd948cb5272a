import { SEEDED_LISTINGS } from '../../seed/markets/seededListings';
import type { ScreenShot } from '../screenShot';

const FOLLOWS = ['AAPL', 'NKE', 'BRK.A', 'TSM', 'SPY', 'F'].map(
  (symbol) => `symbol:${symbol}=${SEEDED_LISTINGS.get(symbol)?.name}`,
);

export const marketsShots: ScreenShot[] = [
  {
    name: 'markets-picker-empty',
    path: '/markets',
    prepare: (page) => page.getByText('Add your first symbol').waitFor(),
  },
  {
    name: 'markets-picker-unknown-symbol',
    path: '/markets',
    content: { follows: FOLLOWS, rotation: { indexSummary: true } },
    prepare: async (page) => {
      await page.getByText(/%$/).first().waitFor();
      await page.getByLabel('Ticker symbol').fill('apple');
      await page.getByRole('button', { name: 'Add' }).click();
      await page.getByText(/couldn’t find a quote/).waitFor();
    },
  },
  {
    name: 'markets-picker-loading',
    path: '/markets',
    content: { follows: FOLLOWS },
    beforeOpen: (page) => page.route(/\/getFeeds$/, () => undefined),
    prepare: (page) => page.getByText('Your symbols').waitFor(),
  },
];
