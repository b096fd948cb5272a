import { createRange } from '../collections/arrays';
import { addDays, getWeekday } from '../time/zonedTime';
import { isEarlyClose, isTradingDay } from './marketCalendar';

/** Returns the matching weekdays of `year` as "MM-DD MM-DD …". */
function listWeekdays(year: number, isMatch: (date: string) => boolean) {
  return createRange(366)
    .map((dayIndex) => addDays(`${year}-01-01`, dayIndex))
    .filter((date) => date.startsWith(`${year}`) && getWeekday(date) % 6 !== 0 && isMatch(date))
    .map((date) => date.slice(5))
    .join(' ');
}

test.each([
  [2027, '01-01 01-18 02-15 03-26 05-31 06-18 07-05 09-06 11-25 12-24'],
  [2028, '01-17 02-21 04-14 05-29 06-19 07-04 09-04 11-23 12-25'],
])("the holidays of %i are the exchange's published ones", (year, expected) => {
  expect(listWeekdays(year, (date) => !isTradingDay(date))).toBe(expected);
});

test.each([
  [2026, '11-27 12-24'],
  [2027, '11-26'],
  [2028, '07-03 11-24'],
])('the early closes of %i are %s', (year, expected) => {
  expect(listWeekdays(year, isEarlyClose)).toBe(expected);
});

test.each(['2029-03-30', '2030-04-19', '2035-03-23', '2038-04-23', '2049-04-16', '2076-04-17'])(
  'Good Friday %s is a holiday',
  (date) => {
    expect(isTradingDay(date)).toBe(false);
  },
);

test("New Year's Day on a Sunday is observed on the Monday", () => {
  expect(isTradingDay('2034-01-02')).toBe(false);
});
