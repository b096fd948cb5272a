import { buildQuote } from '@test/builders/markets';

import { getMarketStatus, getQuoteSession } from './marketSession';

test.each([
  ['2027-01-11T03:59-05:00', 'closed'],
  ['2027-01-11T04:00-05:00', 'pre'],
  ['2027-01-11T09:29-05:00', 'pre'],
  ['2027-01-11T09:30-05:00', 'regular'],
  ['2027-01-11T15:59-05:00', 'regular'],
  ['2027-01-11T16:00-05:00', 'after'],
  ['2027-01-11T19:59-05:00', 'after'],
  ['2027-01-11T20:00-05:00', 'closed'],
])('on a full trading day, %s is %s', (now, session) => {
  expect(getMarketStatus(Date.parse(now)).session).toBe(session);
});

test.each([
  ['2027-11-26T12:59-05:00', 'regular'],
  ['2027-11-26T13:00-05:00', 'after'],
  ['2027-11-26T17:00-05:00', 'closed'],
])('on an early close, %s is %s', (now, session) => {
  expect(getMarketStatus(Date.parse(now)).session).toBe(session);
});

test('the next open skips the weekend and a holiday', () => {
  expect(getMarketStatus(Date.parse('2027-01-16T12:00-05:00'))).toMatchObject({
    session: 'closed',
    hours: { openMs: Date.parse('2027-01-19T09:30-05:00') },
  });
});

test('the next open follows a change to daylight saving', () => {
  const { hours } = getMarketStatus(Date.parse('2027-03-13T12:00-05:00'));

  expect(hours.openMs).toBe(Date.parse('2027-03-15T13:30Z'));
});

test.each([
  ['2027-01-11T08:30Z', 'regular'],
  ['2027-01-11T17:00Z', 'closed'],
])('a London listing at %s is %s', (now, session) => {
  const quote = buildQuote({
    isUsListing: false,
    opensAt: '2027-01-11T08:00Z',
    closesAt: '2027-01-11T16:30Z',
  });

  expect(getQuoteSession(quote, Date.parse(now))).toBe(session);
});
