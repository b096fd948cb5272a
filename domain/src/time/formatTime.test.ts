import { formatDayAndTime, formatTime } from './formatTime';
import { getEpochMs } from './zonedTime';

const PACIFIC = { timeZone: 'America/Los_Angeles', clock24h: false };

test.each([
  ['2027-07-01T00:00Z', '5:00 PM'],
  ['2027-01-12T00:00Z', '4:00 PM'],
  ['2027-01-12T08:05Z', '12:05 AM'],
])('%s reads %s in Pacific time', (time, expected) => {
  expect(formatTime(Date.parse(time), PACIFIC)).toBe(expected);
});

test('formats a 24-hour clock in a zone with a 45-minute offset', () => {
  expect(
    formatTime(Date.parse('2027-01-12T00:00Z'), { timeZone: 'Asia/Kathmandu', clock24h: true }),
  ).toBe('05:45');
});

test.each([
  ['2027-01-12T03:00Z', '7:00 PM'],
  ['2027-01-13T03:00Z', 'Tomorrow 7:00 PM'],
  ['2027-01-17T03:00Z', 'Sat 7:00 PM'],
  ['2027-01-19T03:00Z', 'Mon, Jan 18 7:00 PM'],
])('%s is named relative to today: %s', (time, expected) => {
  expect(
    formatDayAndTime(Date.parse(time), { ...PACIFIC, nowMs: Date.parse('2027-01-11T20:00Z') }),
  ).toBe(expected);
});

test('a wall-clock time just after a daylight-saving change uses the new offset', () => {
  expect(getEpochMs('2027-03-14', 3 * 60 + 30, PACIFIC.timeZone)).toBe(
    Date.parse('2027-03-14T03:30-07:00'),
  );
});
