import {
  formatCompanyName,
  formatMarketStatus,
  formatPrice,
  formatTradeTime,
  formatVolume,
} from './formatQuote';

function createClock(now: string) {
  return { nowMs: Date.parse(now), timeZone: 'America/Los_Angeles', clock24h: false };
}

test.each([
  [64.2, '64.20'],
  [1_754_000.129, '1,754,000.13'],
  [0.0094, '0.0094'],
])('formats the price %d as %s', (price, expected) => {
  expect(formatPrice(price)).toBe(expected);
});

test("formats a small change with the price's decimals", () => {
  expect(formatPrice(0.21, 64.4)).toBe('0.21');
});

test('abbreviates the volume', () => {
  expect([950, 38_015, 8_234_812].map(formatVolume)).toEqual(['950', '38.0K', '8.2M']);
});

test.each([
  ['NIKE, Inc.', 'NIKE'],
  ['Microsoft Corporation', 'Microsoft'],
  ['Zinc', 'Zinc'],
])('shortens %s to %s', (name, expected) => {
  expect(formatCompanyName(name)).toBe(expected);
});

test.each([
  ['2027-01-08T22:00Z', '1:00 PM'],
  ['2027-01-10T22:00Z', 'Fri 1:00 PM'],
  ['2027-01-20T22:00Z', 'Jan 8'],
])("at %s, Friday's close reads %s", (now, expected) => {
  expect(formatTradeTime(Date.parse('2027-01-08T21:00Z'), createClock(now))).toBe(expected);
});

test.each([
  ['2027-01-11T13:00Z', 'Pre-market · opens 6:30 AM'],
  ['2027-01-11T15:00Z', 'Market open · until 1:00 PM'],
  ['2027-01-11T22:00Z', 'After hours · until 5:00 PM'],
  ['2027-01-12T02:00Z', 'Market closed · opens tomorrow 6:30 AM'],
  ['2027-01-16T20:00Z', 'Market closed · opens Tue 6:30 AM'],
])("at %s, the status in the owner's time zone is %s", (now, expected) => {
  expect(formatMarketStatus(createClock(now))).toBe(expected);
});
