import type { WeatherAlert } from '@rafters/domain/weather/weather';
import type { WeatherReport } from '@rafters/functions/feeds/weather/weatherProvider';

import { createContent } from '../../seed/createContent';
import { createSeededWeatherProvider } from '../../seed/weather/seededWeatherProvider';
import { DEFAULT_SCENARIO_TIME, type Scenario } from '../scenario';

const WINTER_NOON = '2027-01-11T17:10Z';
const SUMMER_AFTERNOON = '2027-07-14T21:10Z';

interface WeatherScenarioOptions {
  zip: string;
  now?: string;
  /** Returns the fields that differ from the seeded report. */
  getOverrides?: (report: WeatherReport) => Partial<WeatherReport>;
  alerts?: WeatherAlert[];
}

function createScenario(
  name: string,
  { zip, now = DEFAULT_SCENARIO_TIME, getOverrides, alerts = [] }: WeatherScenarioOptions,
): Scenario {
  const seededProvider = createSeededWeatherProvider(() => Date.parse(now));
  return {
    name: `weather-${name}`,
    kind: 'weather',
    now,
    content: createContent({ follows: [`zip:${zip}`] }),
    providers: {
      weather: {
        getReport: async (coordinates, nowMs) => {
          const report = await seededProvider.getReport(coordinates, nowMs);
          return { ...report, ...getOverrides?.(report) };
        },
        getAlerts: () => Promise.resolve(alerts),
      },
    },
  };
}

const DAILY_CONDITIONS = [
  'Sunny',
  'Patchy Fog',
  'Breezy',
  'Freezing Rain',
  'Snow',
  'Thunderstorms',
];

export const weatherScenarios: Scenario[] = [
  createScenario('day', {
    zip: '02108',
    now: WINTER_NOON,
    getOverrides: () => ({ condition: 'Partly Cloudy' }),
  }),
  createScenario('night', {
    zip: '10001',
    getOverrides: ({ forecast }) => ({
      condition: 'Clear',
      forecast: forecast.map((day, index) => (index === 0 ? { ...day, hi: null } : day)),
    }),
  }),
  createScenario('heat-advisory', {
    zip: '85288',
    now: SUMMER_AFTERNOON,
    getOverrides: ({ forecast, hourly }) => ({
      condition: 'Clear',
      tempF: 112,
      hourly: hourly.map((hour, index) => ({ ...hour, tempF: 112 - index })),
      forecast: forecast.map((day, index) => ({ ...day, hi: 114 - index, lo: 100 - index })),
    }),
    alerts: [{ event: 'Heat Advisory', isSevere: false, endsAt: '2027-07-16T03:00Z' }],
  }),
  createScenario('blizzard', {
    zip: '56649',
    now: WINTER_NOON,
    getOverrides: ({ forecast, hourly }) => ({
      hourly: hourly.map((hour, index) => ({ ...hour, tempF: index - 24 })),
      condition: 'Heavy Snow and Blowing Snow',
      tempF: -24,
      feelsLikeF: -51,
      forecast: forecast.map((day, index) => ({ ...day, hi: 3 * index - 18, lo: 2 * index - 33 })),
    }),
    alerts: [{ event: 'Blizzard Warning', isSevere: true, endsAt: '2027-01-12T12:00Z' }],
  }),
  createScenario('many-alerts', {
    zip: '72099',
    now: SUMMER_AFTERNOON,
    getOverrides: () => ({ condition: 'Heavy Thunderstorms and Heavy Rain and Fog/Mist' }),
    alerts: [
      { event: 'Severe Thunderstorm Warning', isSevere: true, endsAt: '2027-07-14T22:00Z' },
      { event: 'Flash Flood Watch', isSevere: true, startsAt: '2027-07-15T11:00Z' },
      { event: 'Special Weather Statement', isSevere: false },
      { event: 'Wind Advisory', isSevere: false, endsAt: '2027-07-15T02:00Z' },
    ],
  }),
  createScenario('fog', {
    zip: '94122',
    now: WINTER_NOON,
    getOverrides: ({ forecast }) => ({
      condition: 'Fog/Mist',
      windMph: 0,
      forecast: forecast.map((day, index) => ({
        ...day,
        condition: DAILY_CONDITIONS[index - 1] ?? day.condition,
        precipitationPct: index > 3 ? index * 15 : 0,
        lo: index === forecast.length - 1 ? null : day.lo,
      })),
    }),
  }),
  createScenario('least-data', {
    zip: '00901',
    getOverrides: ({ forecast }) => ({
      condition: 'Light Rain',
      windMph: undefined,
      humidityPct: undefined,
      hourly: [],
      forecast: forecast.slice(0, 1),
    }),
  }),
];
