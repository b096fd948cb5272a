import { createRange } from '../collections/arrays';
import { TV_LAYOUT } from '../slides/layout';
import { isQuietTime, shiftLayout } from './quietHours';

const OVERNIGHT = { startMinute: 23 * 60, endMinute: 7 * 60 };
const TIME_ZONE = 'America/Los_Angeles';

test.each([
  ['2027-01-11T22:59-08:00', false],
  ['2027-01-11T23:00-08:00', true],
  ['2027-01-12T03:00-08:00', true],
  ['2027-01-12T07:00-08:00', false],
  ['2027-03-14T06:59-07:00', true],
  ['2027-03-14T07:00-07:00', false],
])('quiet hours across midnight at %s: %s', (time, expected) => {
  expect(isQuietTime(OVERNIGHT, Date.parse(time), TIME_ZONE, false)).toBe(expected);
});

test('a followed live game postpones quiet hours', () => {
  expect(isQuietTime(OVERNIGHT, Date.parse('2027-01-11T23:30-08:00'), TIME_ZONE, true)).toBe(false);
});

test('the frame moves over time, by at most five units', () => {
  const offsets = createRange(60).map(
    (minute) => shiftLayout(TV_LAYOUT, minute * 60_000).margins.left - TV_LAYOUT.margins.left,
  );

  expect([Math.min(...offsets), Math.max(...offsets)]).toEqual([-5, 5]);
});
