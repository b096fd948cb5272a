import { getNextSunEvent, getSky, isDaylight } from './sky';

const BOSTON = { latitude: 42.36, longitude: -71.07 };
const GUAM = { latitude: 13.47, longitude: 144.74 };
const UTQIAGVIK = { latitude: 71.29, longitude: -156.79 };

test.each([
  ['Mostly Sunny', 'clear'],
  ['Fair and Breezy', 'clear'],
  ['Partly Sunny', 'partlyCloudy'],
  ['Mostly Cloudy', 'cloudy'],
  ['Haze', 'fog'],
  ['Windy', 'wind'],
  ['Heavy Rain and Fog/Mist', 'rain'],
  ['Chance Rain And Snow', 'sleet'],
  ['Freezing Rain', 'sleet'],
  ['Snow Showers Likely', 'snow'],
  ['Showers And Thunderstorms', 'storm'],
  ['Slight Chance Rain Showers', 'rain'],
  ['Partly Sunny then Slight Chance Light Snow', 'partlyCloudy'],
  ['Sunny then Chance Rain Showers', 'rain'],
  ['Unknown Precipitation', 'cloudy'],
])('"%s" is %s', (condition, sky) => {
  expect(getSky(condition)).toBe(sky);
});

test('daylight follows the location, not the owner', () => {
  const nowMs = Date.parse('2027-01-12T00:42Z');

  expect([isDaylight(BOSTON, nowMs), isDaylight(GUAM, nowMs)]).toEqual([false, true]);
});

test.each([
  ['2027-01-11T17:00Z', 'Sunset', '2027-01-11T21:3'],
  ['2027-01-12T00:42Z', 'Sunrise', '2027-01-12T12:1'],
])('after %s in Boston comes %s', (now, name, instantPrefix) => {
  const event = getNextSunEvent(BOSTON, Date.parse(now));

  expect(event?.name).toBe(name);
  expect(new Date(event?.epochMs ?? 0).toISOString()).toContain(instantPrefix);
});

test('the polar night has no sunrise', () => {
  expect(getNextSunEvent(UTQIAGVIK, Date.parse('2026-12-21T22:00Z'))).toBeUndefined();
});
