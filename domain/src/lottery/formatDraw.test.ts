import { buildLotteryResults } from '@test/builders/lottery';

import { formatNextDraw, formatPendingDraw, formatTimeToDraw } from './formatDraw';

function createClock(now: string, timeZone = 'America/New_York') {
  return { nowMs: Date.parse(now), timeZone, clock24h: false };
}

test.each([
  ['America/Los_Angeles', 'Today 7:59 PM'],
  ['Europe/London', 'Tomorrow 3:59 AM'],
])('the next draw in %s reads "%s"', (timeZone, expected) => {
  expect(formatNextDraw('powerball', createClock('2027-01-11T18:00Z', timeZone))).toBe(expected);
});

test.each([
  ['2027-01-11T22:58-05:00', 'In 1 minute'],
  ['2027-01-11T19:42-05:00', 'In 3 hours'],
  ['2027-01-14T12:00-05:00', 'In 2 days'],
])('at %s the next draw is "%s"', (now, expected) => {
  expect(formatTimeToDraw('powerball', createClock(now))).toBe(expected);
});

test.each([
  ['2027-01-11T22:00-05:00', undefined],
  ['2027-01-12T01:00-05:00', 'Waiting for Monday’s numbers'],
])("with Saturday's numbers, the notice at %s is %s", (now, expected) => {
  expect(formatPendingDraw(buildLotteryResults(), createClock(now))).toBe(expected);
});
