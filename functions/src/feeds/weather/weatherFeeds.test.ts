import { MINUTE_MS } from '@rafters/domain/time/durations';
import { getWeatherKey } from '@rafters/domain/weather/weather';
import { createFakeHttpClient } from '@test/fakes/fakeHttpClient';
import {
  buildNwsAlert,
  buildNwsForecast,
  buildNwsObservation,
  buildNwsPeriod,
  getNwsRoute,
  NWS_FIXTURE_TIME,
  NWS_FORECAST,
  NWS_RESPONSES,
  type NwsRoute,
} from '@test/fixtures/weather';

import { HttpError } from '../../providers/httpClient';
import { createNwsWeatherProvider } from '../../providers/nws/nwsWeatherProvider';
import { createLocalFeedCache } from '../localFeedCache';

/** Each value is a body, an HTTP error status, or a function from the path to either. */
type Responses = Partial<Record<NwsRoute, unknown>>;

function createFeed(responses: Responses = {}) {
  const clock = { nowMs: Date.parse(NWS_FIXTURE_TIME) };
  const http = createFakeHttpClient(({ path }) => {
    const response = { ...NWS_RESPONSES, ...responses }[getNwsRoute(path)];
    const body =
      typeof response === 'function' ? (response as (path: string) => unknown)(path) : response;
    if (typeof body === 'number') throw new HttpError(body, new URL(path, 'http://127.0.0.1'));
    return body;
  });
  const cache = createLocalFeedCache(
    { weather: createNwsWeatherProvider(http) },
    () => clock.nowMs,
  );
  return { http, clock, readFeed: (zip = '02108') => cache.readFeed(getWeatherKey(zip)) };
}

async function loadWeather(responses?: Responses) {
  return (await createFeed(responses).readFeed()).data;
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

test('refreshes every 15 minutes', async () => {
  expect((await createFeed().readFeed()).cadenceSeconds).toBe(900);
});

test("requests only the paths of the response's links", async () => {
  const { http, readFeed } = createFeed();

  await readFeed();

  expect(http.requests.map(({ path }) => path).sort()).toEqual([
    '/alerts/active',
    '/gridpoints/BOX/71,90/forecast',
    '/gridpoints/BOX/71,90/forecast/hourly',
    '/gridpoints/BOX/71,90/stations',
    '/points/42.3576,-71.0684',
    '/stations/KBOS/observations/latest',
  ]);
});

describe('errors', () => {
  test('an unknown ZIP code is not-found, without a request', async () => {
    const { http, readFeed } = createFeed();

    await expect(readFeed('00000')).rejects.toMatchObject({ code: 'not-found' });
    expect(http.requests).toEqual([]);
  });

  test("a point outside the provider's coverage is not-found", async () => {
    await expect(loadWeather({ point: 404 })).rejects.toMatchObject({ code: 'not-found' });
  });

  test.each([
    ['the point request fails', { point: 503 }],
    ['the point has no grid', { point: { properties: { forecast: null, timeZone: 'UTC' } } }],
    ['the forecast is missing', { forecast: 404 }],
    [
      'the forecast is days old',
      { forecast: buildNwsForecast(NWS_FORECAST.properties.periods, '2027-01-07T15:00:00Z') },
    ],
    ['no source has a temperature', { observation: 404, hourly: 503 }],
  ])('the feed is unavailable when %s', async (_description, responses) => {
    await expect(loadWeather(responses)).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('a forecast is requested again after HTTP 500', async () => {
    const forecast = jest.fn().mockReturnValueOnce(500).mockReturnValue(NWS_FORECAST);

    expect((await loadWeather({ forecast })).forecast).toHaveLength(2);
  });
});

describe('current conditions', () => {
  test('are converted to US units', async () => {
    expect(await loadWeather()).toMatchObject({
      tempF: 41,
      feelsLikeF: 34,
      condition: 'Cloudy',
      windMph: 12,
      windDirection: 'NW',
      humidityPct: 54,
    });
  });

  test('accept 0 °C as a reading', async () => {
    const observation = buildNwsObservation({ temperature: { value: 0 } });

    expect((await loadWeather({ observation })).tempF).toBe(32);
  });

  test.each([
    ['has no temperature', buildNwsObservation({ temperature: { value: null } })],
    ['stopped reporting', buildNwsObservation({ timestamp: '2027-01-11T09:00:00+00:00' })],
    ['answers 404', 404],
  ])('come from the next station when the nearest %s', async (_description, nearestResponse) => {
    const observation = (path: string) =>
      path.includes('KBOS') ? nearestResponse : buildNwsObservation({ temperature: { value: 10 } });

    expect((await loadWeather({ observation })).tempF).toBe(50);
  });

  test('come from the current forecast hour when no station reports', async () => {
    expect(await loadWeather({ observation: 404 })).toMatchObject({
      tempF: 42,
      condition: 'Mostly Sunny',
    });
  });

  test("take the forecast's wording when the station gives none", async () => {
    const observation = buildNwsObservation({ textDescription: '' });

    expect(await loadWeather({ observation })).toMatchObject({
      tempF: 41,
      condition: 'Mostly Sunny',
    });
  });
});

describe('daily forecast', () => {
  async function loadForecast(...periods: unknown[]) {
    return (await loadWeather({ forecast: buildNwsForecast(periods) })).forecast;
  }

  test('that starts at night has no first high and no last low', async () => {
    const forecast = await loadForecast(
      buildNwsPeriod('2027-01-11T22:00', false, 27),
      buildNwsPeriod('2027-01-12T06:00', true, 35),
    );

    expect(forecast).toMatchObject([
      { date: '2027-01-11', hi: null, lo: 27 },
      { date: '2027-01-12', hi: 35, lo: null },
    ]);
  });

  test('that starts after midnight takes the low of the coming night', async () => {
    const forecast = await loadForecast(
      buildNwsPeriod('2027-01-11T01:00', false, 15),
      buildNwsPeriod('2027-01-11T06:00', true, 35),
      buildNwsPeriod('2027-01-11T18:00', false, 27),
    );

    expect(forecast).toMatchObject([{ hi: 35, lo: 27 }]);
  });

  test('never turns a malformed temperature into 0', async () => {
    const forecast = await loadForecast(
      buildNwsPeriod('2027-01-11T06:00', true, null),
      buildNwsPeriod('2027-01-11T18:00', false, 27),
    );

    expect(forecast).toMatchObject([{ hi: null, lo: 27 }]);
  });
});

describe('alerts', () => {
  test('are ordered by severity', async () => {
    const features = [
      buildNwsAlert({ event: 'Wind Advisory', severity: 'Minor' }),
      buildNwsAlert(),
    ];

    expect((await loadWeather({ alerts: { features } })).alerts).toMatchObject([
      { event: 'Winter Storm Warning', isSevere: true },
      { event: 'Wind Advisory', isSevere: false },
    ]);
  });

  test('exclude test messages and cancellations', async () => {
    const features = [buildNwsAlert({ status: 'Test' }), buildNwsAlert({ messageType: 'Cancel' })];

    expect((await loadWeather({ alerts: { features } })).alerts).toEqual([]);
  });

  test('end with the hazard rather than with the message', async () => {
    expect((await loadWeather()).alerts[0]?.endsAt).toBe('2027-01-12T12:00:00.000Z');
  });

  test('stay through a failed alerts request', async () => {
    const responses: Responses = {};
    const { clock, readFeed } = createFeed(responses);
    await readFeed();

    responses.alerts = 503;
    clock.nowMs += 15 * MINUTE_MS;

    expect(await readFeed()).toMatchObject({
      fetchedAt: clock.nowMs,
      data: { alerts: [{ event: 'Winter Storm Warning' }] },
    });
  });
});
