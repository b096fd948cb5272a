import { getNextScheduleStart, isScheduleActive } from './messageSchedule';

const TIME_ZONE = 'America/New_York';
const FRIDAY_LATE = { weekdays: [5], startMinute: 22 * 60, endMinute: 2 * 60 };

test.each([
  ['2027-01-15T21:59-05:00', false],
  ['2027-01-15T22:00-05:00', true],
  ['2027-01-16T01:59-05:00', true],
  ['2027-01-16T02:00-05:00', false],
  ['2027-01-15T01:00-05:00', false],
  ['2027-01-16T22:30-05:00', false],
])('a Friday range across midnight at %s: %s', (time, expected) => {
  expect(isScheduleActive(FRIDAY_LATE, Date.parse(time), TIME_ZONE)).toBe(expected);
});

test("the next start is a week away once today's has passed", () => {
  const nowMs = Date.parse('2027-01-15T22:01-05:00');

  expect(getNextScheduleStart(FRIDAY_LATE, nowMs, TIME_ZONE)).toBe(
    Date.parse('2027-01-22T22:00-05:00'),
  );
});

test('the next start uses the offset in force on its day', () => {
  const sundayNoon = { weekdays: [0], startMinute: 12 * 60, endMinute: 13 * 60 };

  expect(getNextScheduleStart(sundayNoon, Date.parse('2027-03-13T12:00-05:00'), TIME_ZONE)).toBe(
    Date.parse('2027-03-14T12:00-04:00'),
  );
});
