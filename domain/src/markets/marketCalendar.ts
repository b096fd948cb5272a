import { addDays, type CalendarDate, getWeekday, getYear } from '../time/zonedTime';

// The New York Stock Exchange's calendar, as rules rather than dates so that it never runs out.

const [SUNDAY, MONDAY, THURSDAY, SATURDAY] = [0, 1, 4, 6];

function getFirstWeekdayFrom(date: CalendarDate, weekday: number): CalendarDate {
  return addDays(date, (weekday - getWeekday(date) + 7) % 7);
}

/** A holiday on a Saturday is observed on the Friday, and one on a Sunday on the Monday. */
function getObservedDate(date: CalendarDate): CalendarDate {
  const weekday = getWeekday(date);
  if (weekday === SATURDAY) return addDays(date, -1);
  return weekday === SUNDAY ? addDays(date, 1) : date;
}

/** Gauss's algorithm, with the constants for 1900 to 2099. */
function getEasterSunday(year: number): CalendarDate {
  const cycleYear = year % 19;
  const uncorrectedDays = (19 * cycleYear + 24) % 30;
  const isCorrected = uncorrectedDays === 29 || (uncorrectedDays === 28 && cycleYear > 10);
  const fullMoon = addDays(`${year}-03-21`, uncorrectedDays - Number(isCorrected));
  return getFirstWeekdayFrom(addDays(fullMoon, 1), SUNDAY);
}

function getThanksgiving(year: number): CalendarDate {
  return getFirstWeekdayFrom(`${year}-11-22`, THURSDAY);
}

function getHolidays(year: number): CalendarDate[] {
  return [
    // On a Saturday this yields 31 December of the year before, which is never looked up here:
    // the exchange stays open on the last day of a year.
    getObservedDate(`${year}-01-01`),
    getFirstWeekdayFrom(`${year}-01-15`, MONDAY), // Martin Luther King Jr. Day
    getFirstWeekdayFrom(`${year}-02-15`, MONDAY), // Washington's Birthday
    addDays(getEasterSunday(year), -2), // Good Friday
    getFirstWeekdayFrom(`${year}-05-25`, MONDAY), // Memorial Day
    getObservedDate(`${year}-06-19`),
    getObservedDate(`${year}-07-04`),
    getFirstWeekdayFrom(`${year}-09-01`, MONDAY), // Labor Day
    getThanksgiving(year),
    getObservedDate(`${year}-12-25`),
  ];
}

export function isTradingDay(date: CalendarDate): boolean {
  const weekday = getWeekday(date);
  return weekday !== SATURDAY && weekday !== SUNDAY && !getHolidays(getYear(date)).includes(date);
}

/** Returns whether `date` is a trading day that ends at 13:00. */
export function isEarlyClose(date: CalendarDate): boolean {
  const year = getYear(date);
  const candidates = [`${year}-07-03`, addDays(getThanksgiving(year), 1), `${year}-12-24`];
  return candidates.includes(date) && isTradingDay(date);
}
