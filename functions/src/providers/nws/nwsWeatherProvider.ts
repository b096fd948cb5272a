import { DAY_MS } from '@rafters/domain/time/durations';
import { isValidTimeZone } from '@rafters/domain/time/zonedTime';
import {
  type Coordinates,
  type CurrentConditions,
  type ForecastHour,
  MAX_OBSERVATION_AGE_MS,
} from '@rafters/domain/weather/weather';
import { z } from 'zod';

import { FeedError } from '../../feeds/feedError';
import type { WeatherProvider } from '../../feeds/weather/weatherProvider';
import { type HttpClient, HttpError } from '../httpClient';
import { lenient, parseRecords } from '../parseRecords';
import { parseAlerts } from './parseAlerts';
import { parseDailyForecast, parseHourlyForecast } from './parseForecast';
import { type Observation, parseObservation } from './parseObservation';

const MAX_STATION_COUNT = 3;

/** A link is an absolute URL. Only its path is kept, so that no response can choose the host. */
const gridPathSchema = z
  .string()
  .transform((url) => /\/gridpoints\/\w+\/\d+,\d+\/[a-z/]+$/.exec(url)?.[0])
  .pipe(z.string());

const pointSchema = z.object({
  properties: z.object({
    forecast: gridPathSchema,
    forecastHourly: lenient(gridPathSchema),
    observationStations: lenient(gridPathSchema),
    timeZone: z.string().refine(isValidTimeZone),
  }),
});
type Point = z.infer<typeof pointSchema>['properties'];

const stationsSchema = z.object({ features: z.array(z.unknown()) });
const stationIdSchema = z
  .object({ properties: z.object({ stationIdentifier: z.string().regex(/^\w+$/) }) })
  .transform(({ properties }) => properties.stationIdentifier);

/** The provider redirects a request with more than four decimals or with trailing zeros. */
function formatCoordinates({ latitude, longitude }: Coordinates): string {
  return [latitude, longitude].map((degrees) => Number(degrees.toFixed(4))).join(',');
}

// Grid indexes change without notice, so the point is requested on every refresh and never cached.
async function getPoint(http: HttpClient, coordinates: Coordinates): Promise<Point> {
  const location = formatCoordinates(coordinates);
  try {
    return pointSchema.parse(await http.getJson(`/points/${location}`)).properties;
  } catch (error) {
    if (error instanceof HttpError && error.status === 404) {
      throw new FeedError('not-found', `Point ${location} is outside the provider's coverage`);
    }
    throw error;
  }
}

/** A forecast fails intermittently with HTTP 500, and a second request usually succeeds. */
async function getForecastBody(http: HttpClient, path: string): Promise<unknown> {
  try {
    return await http.getJson(path);
  } catch (error) {
    if (error instanceof HttpError && error.status === 500) return http.getJson(path);
    throw error;
  }
}

async function getHourlyForecast(
  http: HttpClient,
  { forecastHourly }: Point,
  nowMs: number,
): Promise<ForecastHour[]> {
  if (!forecastHourly) return [];
  return parseHourlyForecast(await getForecastBody(http, forecastHourly), nowMs);
}

/** Returns the nearest recent observation, or else the nearest one of the past day. */
async function getObservation(
  http: HttpClient,
  { observationStations }: Point,
  nowMs: number,
): Promise<Observation | undefined> {
  if (!observationStations) return undefined;
  const { features } = stationsSchema.parse(await http.getJson(observationStations));
  const stationIds = parseRecords(stationIdSchema, features.slice(0, MAX_STATION_COUNT), 'station');

  let olderObservation: Observation | undefined;
  for (const stationId of stationIds) {
    const body = await http
      .getJson(`/stations/${stationId}/observations/latest`)
      .catch((error: unknown) => {
        // A listed station can answer 404. After a timeout, the next one would time out too.
        if (!(error instanceof HttpError)) throw error;
      });
    const observation = parseObservation(body);
    const ageMs = observation ? nowMs - Date.parse(observation.observedAt) : Infinity;
    if (ageMs <= MAX_OBSERVATION_AGE_MS) return observation;
    if (ageMs <= DAY_MS) olderObservation ??= observation;
  }
  return olderObservation;
}

/** Either source can stand in for the other, so its failure costs only that source. */
function logOptionalFailure(error: unknown): undefined {
  console.warn(`Optional weather request failed: ${String(error)}`);
  return undefined;
}

function getCurrentConditions(
  observation: Observation | undefined,
  currentHour: ForecastHour | undefined,
  dailyCondition = '',
): CurrentConditions {
  if (observation) {
    const condition = observation.condition || currentHour?.condition || dailyCondition;
    return { ...observation, condition };
  }
  if (currentHour) return { tempF: currentHour.tempF, condition: currentHour.condition };
  throw new Error('Neither an observation nor the hourly forecast has a temperature');
}

export function createNwsWeatherProvider(http: HttpClient): WeatherProvider {
  return {
    getReport: async (coordinates, nowMs) => {
      const point = await getPoint(http, coordinates);
      const [forecastBody, hourly = [], observation] = await Promise.all([
        getForecastBody(http, point.forecast),
        getHourlyForecast(http, point, nowMs).catch(logOptionalFailure),
        getObservation(http, point, nowMs).catch(logOptionalFailure),
      ]);
      const forecast = parseDailyForecast(forecastBody, nowMs);
      const current = getCurrentConditions(observation, hourly[0], forecast[0]?.condition);
      return { ...current, timeZone: point.timeZone, hourly, forecast };
    },

    getAlerts: async (coordinates) =>
      parseAlerts(await http.getJson('/alerts/active', { point: formatCoordinates(coordinates) })),
  };
}
