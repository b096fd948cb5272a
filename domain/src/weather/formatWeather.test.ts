import {
  formatAlertPeriod,
  formatFeelsLike,
  formatHighAndLow,
  formatWindAndHumidity,
} from './formatWeather';

const CURRENT = { tempF: 38, condition: 'Clear' };

test.each([
  [41, -4, 'High 41° · Low −4°'],
  [null, 0, 'Low tonight 0°'],
  [76, null, 'High 76°'],
])('formats high %s and low %s as "%s"', (hi, lo, expected) => {
  expect(formatHighAndLow({ date: '2027-01-11', hi, lo, condition: '', precipitationPct: 0 })).toBe(
    expected,
  );
});

test.each([
  [30, 'Feels like 30°'],
  [37, ''],
])('at 38°, formats an apparent %i° as "%s"', (feelsLikeF, expected) => {
  expect(formatFeelsLike({ ...CURRENT, feelsLikeF })).toBe(expected);
});

test.each([
  [{ windMph: 12, windDirection: 'NW', humidityPct: 54 }, 'Wind NW 12 mph · Humidity 54%'],
  [{ windMph: 0, windDirection: 'N' }, 'Wind calm'],
  [{}, ''],
])('formats %j as "%s"', (fields, expected) => {
  expect(formatWindAndHumidity({ ...CURRENT, ...fields })).toBe(expected);
});

test.each([
  [{ startsAt: '2027-01-12T11:00Z' }, 'From tomorrow 6:00 AM'],
  [{ startsAt: '2027-01-11T11:00Z', endsAt: '2027-01-12T02:00Z' }, 'Until 9:00 PM'],
  [{}, 'Until further notice'],
])('formats the alert period %j as "%s"', (period, expected) => {
  const clock = {
    nowMs: Date.parse('2027-01-12T00:42Z'),
    timeZone: 'America/New_York',
    clock24h: false,
  };

  expect(formatAlertPeriod({ event: 'Flood Watch', isSevere: true, ...period }, clock)).toBe(
    expected,
  );
});
