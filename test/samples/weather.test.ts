import { getWeatherKey } from '@rafters/domain/weather/weather';
import { createLocalFeedCache } from '@rafters/functions/feeds/localFeedCache';
import { createNwsWeatherProvider } from '@rafters/functions/providers/nws/nwsWeatherProvider';
import { parseAlerts } from '@rafters/functions/providers/nws/parseAlerts';
import {
  parseDailyForecast,
  parseHourlyForecast,
} from '@rafters/functions/providers/nws/parseForecast';
import { parseObservation } from '@rafters/functions/providers/nws/parseObservation';

import { createFakeHttpClient } from '../fakes/fakeHttpClient';
import { getNwsRoute } from '../fixtures/weather';
import { readSample } from './samples';

const NEW_YORK_CAPTURE_MS = Date.parse('2026-01-20T18:51Z');

const NEW_YORK_SAMPLES = {
  point: 'points-new-york',
  forecast: 'forecast-new-york-day-start',
  hourly: 'forecast-hourly-new-york',
  stations: 'stations-new-york',
  observation: 'observation-knyc-clear',
  alerts: 'alerts-new-york-empty',
};

function readWeatherSample(name: string) {
  return readSample(`weather/${name}.json`);
}

async function loadNewYork(samples = NEW_YORK_SAMPLES) {
  const http = createFakeHttpClient(({ path }) => readWeatherSample(samples[getNwsRoute(path)]));
  const cache = createLocalFeedCache(
    { weather: createNwsWeatherProvider(http) },
    () => NEW_YORK_CAPTURE_MS,
  );
  const { data } = await cache.readFeed(getWeatherKey('10001'));
  return { weather: data, paths: http.requests.map(({ path }) => path) };
}

test('New York has its place, zone and current conditions', async () => {
  expect((await loadNewYork()).weather).toMatchObject({
    place: 'New York, NY',
    timeZone: 'America/New_York',
    tempF: 19,
    condition: 'Clear',
    alerts: [],
  });
});

test('New York is read from its grid cell and nearest station', async () => {
  expect((await loadNewYork()).paths).toEqual(
    expect.arrayContaining([
      '/gridpoints/OKX/33,35/forecast',
      '/stations/KNYC/observations/latest',
    ]),
  );
});

test('a forecast that starts by day has a high and a low for each date', async () => {
  expect((await loadNewYork()).weather.forecast.slice(0, 2)).toMatchObject([
    { date: '2026-01-20', hi: 22, lo: 16, condition: 'Sunny' },
    { date: '2026-01-21', hi: 38, lo: 33, condition: 'Mostly Sunny' },
  ]);
});

test('a null temperature falls back to the hourly forecast', async () => {
  const { weather } = await loadNewYork({
    ...NEW_YORK_SAMPLES,
    observation: 'observation-pgum-null-temperature',
  });

  expect(weather).toMatchObject({ tempF: 21, condition: 'Sunny' });
});

test('a forecast that starts at night has no first high and no last low', () => {
  const days = parseDailyForecast(
    readWeatherSample('forecast-college-station-night-start'),
    Date.parse('2026-11-06T05:00Z'),
  );

  expect([days[0], days[1], days.at(-1)]).toMatchObject([
    { date: '2026-11-05', hi: null, lo: 60 },
    { date: '2026-11-06', hi: 79, lo: 62 },
    { date: '2026-11-12', hi: 76, lo: null },
  ]);
});

test('a forecast with Celsius quantities is converted', () => {
  const days = parseDailyForecast(
    readWeatherSample('forecast-new-jersey-feature-flags'),
    Date.parse('2025-12-19T13:00Z'),
  );

  expect(days[0]).toMatchObject({ hi: 60, condition: 'Rain', precipitationPct: 92 });
});

test('the hourly forecast starts at the current hour', () => {
  const hours = parseHourlyForecast(
    readWeatherSample('forecast-hourly-new-york'),
    NEW_YORK_CAPTURE_MS,
  );

  expect(hours[0]).toMatchObject({ startsAt: '2026-01-20T18:00:00.000Z', tempF: 21 });
});

test.each([
  ['observation-kvay-heavy-rain', 57, 'Heavy Rain and Fog/Mist'],
  ['observation-kttn-zero-celsius', 32, 'Mostly Clear'],
  ['observation-kphl-empty-description', 30, ''],
  ['observation-kcll-clear', 70, 'Clear'],
])('%s is %i °F', (name, tempF, condition) => {
  expect(parseObservation(readWeatherSample(name))).toMatchObject({ tempF, condition });
});

test('Guam has two alerts, the more severe first', () => {
  expect(parseAlerts(readWeatherSample('alerts-guam-two-active'))).toMatchObject([
    { event: 'Rip Current Statement', endsAt: '2026-11-26T05:00:00.000Z' },
    { event: 'Small Craft Advisory' },
  ]);
});
