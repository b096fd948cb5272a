import { formatSessionStart, getCountdown } from './formatSession';
import type { Session } from './weekend';

const RACE: Session = {
  name: 'Race',
  type: 'race',
  startUtc: '2027-03-07T05:00Z',
  status: 'scheduled',
  positions: [],
};
const PACIFIC_CLOCK = {
  timeZone: 'America/Los_Angeles',
  clock24h: false,
  nowMs: Date.parse('2027-03-02T20:00Z'),
};

test("a start is in the owner's time zone", () => {
  expect(formatSessionStart(RACE, PACIFIC_CLOCK)).toEqual({ day: 'Sat', time: '9:00 PM' });
});

test('an undecided start keeps its date and shows no time', () => {
  expect(formatSessionStart({ ...RACE, isTimeTbd: true }, PACIFIC_CLOCK)).toEqual({
    day: 'Sun',
    time: 'TBD',
  });
});

test.each([
  ['2027-03-04T02:30Z', '3 days 2 hr'],
  ['2027-03-06T05:00Z', '1 day 0 hr'],
  ['2027-03-07T02:30Z', '2 hr 30 min'],
  ['2027-03-07T04:59:30Z', '1 min'],
])('the countdown at %s reads %s', (now, expectedText) => {
  const parts = getCountdown(RACE, Date.parse(now));

  expect(parts.map(({ count, unit }) => `${count} ${unit}`).join(' ')).toBe(expectedText);
});
