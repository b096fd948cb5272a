import type { Quote } from '@rafters/domain/markets/quote';

/** A stock after the close of Monday 11 January 2027. */
export function buildQuote(fields: Partial<Quote> = {}): Quote {
  return {
    symbol: 'AAPL',
    name: 'Apple Inc.',
    price: 203,
    asOf: '2027-01-11T21:00:00.000Z',
    previousClose: 200,
    changePct: 1.5,
    session: 'after',
    intraday: [
      { t: '2027-01-11T14:30:00.000Z', price: 201 },
      { t: '2027-01-11T21:00:00.000Z', price: 203 },
    ],
    opensAt: '2027-01-11T14:30:00.000Z',
    closesAt: '2027-01-11T21:00:00.000Z',
    isUsListing: true,
    ...fields,
  };
}
