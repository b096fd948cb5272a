import { buildWeather } from '@test/builders/weather';

import { getOutlook } from './outlook';

const MONDAY_EVENING_MS = Date.parse('2027-01-12T00:42Z');
const TUESDAY_MORNING_MS = Date.parse('2027-01-12T14:30Z');

const HOURLY = [
  { startsAt: '2027-01-12T00:00Z', tempF: 36, condition: 'Clear' },
  { startsAt: '2027-01-12T14:00Z', tempF: 31, condition: 'Rain' },
];

test.each([
  ['America/New_York', '2027-01-11'],
  ['Pacific/Guam', '2027-01-12'],
])('in %s, today is %s', (timeZone, date) => {
  expect(getOutlook(buildWeather({ timeZone }), MONDAY_EVENING_MS).today?.date).toBe(date);
});

test('a date that has passed leaves the forecast', () => {
  expect(getOutlook(buildWeather(), TUESDAY_MORNING_MS)).toMatchObject({
    today: { date: '2027-01-12' },
    laterDays: [],
  });
});

test('a recent observation gives the current conditions', () => {
  expect(getOutlook(buildWeather({ hourly: HOURLY }), MONDAY_EVENING_MS).current.tempF).toBe(38);
});

test('the hourly forecast replaces an old observation', () => {
  expect(getOutlook(buildWeather({ hourly: HOURLY }), TUESDAY_MORNING_MS).current.tempF).toBe(31);
});

test('an alert leaves when it ends', () => {
  const alerts = [
    { event: 'Wind Advisory', isSevere: false, endsAt: '2027-01-12T06:00Z' },
    { event: 'Flood Warning', isSevere: true },
  ];

  expect(getOutlook(buildWeather({ alerts }), TUESDAY_MORNING_MS).alerts).toEqual([alerts[1]]);
});
