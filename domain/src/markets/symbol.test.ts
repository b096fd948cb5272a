import { symbolSchema } from './symbol';

test.each([
  [' aapl ', 'AAPL'],
  ['brk.b', 'BRK.B'],
  ['BRK-B', 'BRK.B'],
  ['$F', 'F'],
])('accepts "%s" as %s', (text, symbol) => {
  expect(symbolSchema.parse(text)).toBe(symbol);
});

test.each(['', '..', 'A B', 'A/B', '^GSPC', 'ABCDEFGHIJK'])('refuses "%s"', (text) => {
  expect(symbolSchema.safeParse(text).success).toBe(false);
});
