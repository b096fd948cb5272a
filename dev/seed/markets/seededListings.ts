export interface SeededListing {
  name: string;
  /** Seeded prices stay near this one. */
  typicalPrice: number;
}

const LISTINGS: [symbol: string, name: string, typicalPrice: number][] = [
  ['AAPL', 'Apple Inc.', 271],
  ['NKE', 'NIKE, Inc.', 64],
  ['BRK.B', 'Berkshire Hathaway Inc.', 503],
  ['MSFT', 'Microsoft Corporation', 486],
  ['NVDA', 'NVIDIA Corporation', 184],
  ['AMZN', 'Amazon.com, Inc.', 231],
  ['GOOGL', 'Alphabet Inc.', 312],
  ['META', 'Meta Platforms, Inc.', 655],
  ['TSLA', 'Tesla, Inc.', 438],
  ['TSM', 'Taiwan Semiconductor Manufacturing Company Limited', 298],
  ['JPM', 'JPMorgan Chase & Co.', 318],
  ['V', 'Visa Inc.', 347],
  ['WMT', 'Walmart Inc.', 112],
  ['COST', 'Costco Wholesale Corporation', 884],
  ['DIS', 'The Walt Disney Company', 111],
  ['NFLX', 'Netflix, Inc.', 94],
  ['KO', 'The Coca-Cola Company', 70],
  ['MCD', "McDonald's Corporation", 309],
  ['SBUX', 'Starbucks Corporation', 86],
  ['F', 'Ford Motor Company', 13],
  ['AMD', 'Advanced Micro Devices, Inc.', 214],
  ['IBM', 'International Business Machines Corporation', 301],
  ['SPY', 'SPDR S&P 500 ETF Trust', 688],
  ['QQQ', 'Invesco QQQ Trust', 619],
  ['AZO', 'AutoZone, Inc.', 3410],
  ['BRK.A', 'Berkshire Hathaway Inc.', 754_000],
  ['GOOG', 'Alphabet Inc.', 313],
  ['INTC', 'Intel Corporation', 37],
  ['ORCL', 'Oracle Corporation', 195],
  ['XOM', 'Exxon Mobil Corporation', 119],
  ['VOO', 'Vanguard S&P 500 ETF', 632],
  ['^GSPC', 'S&P 500', 6900],
  ['^DJI', 'Dow Jones Industrial Average', 48_200],
  ['^IXIC', 'NASDAQ Composite', 23_400],
];

export const SEEDED_LISTINGS = new Map<string, SeededListing>(
  LISTINGS.map(([symbol, name, typicalPrice]) => [symbol, { name, typicalPrice }]),
);
