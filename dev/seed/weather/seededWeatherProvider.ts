import { createRange } from '@rafters/domain/collections/arrays';
import { DAY_MS, HOUR_MS } from '@rafters/domain/time/durations';
import {
  addDays,
  type CalendarDate,
  getCalendarDate,
  getEpochMs,
  getMinuteOfDay,
} from '@rafters/domain/time/zonedTime';
import type { Coordinates, ForecastDay, ForecastHour } from '@rafters/domain/weather/weather';
import type { WeatherProvider } from '@rafters/functions/feeds/weather/weatherProvider';

import { createRandom } from '../random';

const DRY_CONDITIONS = ['Clear', 'Mostly Clear', 'Partly Cloudy', 'Partly Cloudy', 'Cloudy'];
const WIND_DIRECTIONS = ['N', 'NW', 'W', 'SW', 'S', 'NE'];
const WARMEST_HOUR = 15;

/** The eastern limit of each zone, from west to east. Near enough for seeded records. */
const TIME_ZONE_LONGITUDES: [string, number][] = [
  ['Pacific/Pago_Pago', -169],
  ['America/Anchorage', -130],
  ['America/Los_Angeles', -114],
  ['America/Denver', -102],
  ['America/Chicago', -86.5],
  ['America/New_York', -67.3],
  ['America/Puerto_Rico', 0],
];

function estimateTimeZone({ latitude, longitude }: Coordinates): string {
  if (longitude < -150 && latitude > 0 && latitude < 30) return 'Pacific/Honolulu';
  return TIME_ZONE_LONGITUDES.find(([, limit]) => longitude < limit)?.[0] ?? 'Pacific/Guam';
}

function pickItem(items: string[], fraction: number): string {
  return items[Math.floor(fraction * items.length)] ?? '';
}

function getWetCondition(hi: number): string {
  if (hi <= 34) return 'Light Snow';
  if (hi <= 38) return 'Rain And Snow';
  return hi >= 80 ? 'Thunderstorms' : 'Rain Showers';
}

/** Colder to the north, with a seasonal swing that grows with the latitude. */
function createDay(
  { latitude, longitude }: Coordinates,
  date: CalendarDate,
): ForecastDay & { hi: number; lo: number } {
  const random = createRandom(`weather ${latitude} ${longitude} ${date}`);
  const yearFraction = (Date.parse(date) - Date.parse(`${date.slice(0, 4)}-01-20`)) / DAY_MS / 365;
  const degreesNorth = Math.max(0, Math.abs(latitude) - 20);
  const normalHi = 86 - degreesNorth * (1.15 + Math.cos(2 * Math.PI * yearFraction));
  const hi = Math.round(normalHi + (random() - 0.5) * (4 + degreesNorth / 2));
  const isWet = random() < 0.3;
  return {
    date,
    hi,
    lo: hi - 9 - Math.round(random() * 7),
    condition: isWet ? getWetCondition(hi) : pickItem(DRY_CONDITIONS, random()),
    precipitationPct: isWet ? 40 + Math.round(random() * 5) * 10 : 0,
  };
}

function createHour(coordinates: Coordinates, epochMs: number): ForecastHour {
  const timeZone = estimateTimeZone(coordinates);
  const { hi, lo, condition } = createDay(coordinates, getCalendarDate(epochMs, timeZone));
  const hour = getMinuteOfDay(epochMs, timeZone) / 60;
  const warmth = (1 + Math.cos(((hour - WARMEST_HOUR) / 12) * Math.PI)) / 2;
  return {
    startsAt: new Date(epochMs).toISOString(),
    tempF: Math.round(lo + (hi - lo) * warmth),
    condition,
  };
}

export function createSeededWeatherProvider(getNowMs: () => number): WeatherProvider {
  return {
    getReport: (coordinates) => {
      const timeZone = estimateTimeZone(coordinates);
      const today = getCalendarDate(getNowMs(), timeZone);
      const hourStartMs = Math.floor(getNowMs() / HOUR_MS) * HOUR_MS;
      const { startsAt, tempF, condition } = createHour(coordinates, hourStartMs);
      const random = createRandom(`wind ${coordinates.longitude} ${startsAt}`);
      const windMph = 3 + Math.round(random() * 14);
      return Promise.resolve({
        tempF,
        condition,
        feelsLikeF: tempF < 50 ? tempF - Math.round(windMph / 2) : undefined,
        windMph,
        windDirection: pickItem(WIND_DIRECTIONS, random()),
        humidityPct: 45 + Math.round(random() * 35),
        observedAt: startsAt,
        timeZone,
        hourly: createRange(24).map((index) =>
          createHour(coordinates, hourStartMs + index * HOUR_MS),
        ),
        forecast: createRange(7).map((index) => createDay(coordinates, addDays(today, index))),
      });
    },

    getAlerts: (coordinates) => {
      const timeZone = estimateTimeZone(coordinates);
      const today = getCalendarDate(getNowMs(), timeZone);
      const { hi, precipitationPct } = createDay(coordinates, today);
      if (precipitationPct < 80) return Promise.resolve([]);
      const endsAt = new Date(getEpochMs(addDays(today, 1), 6 * 60, timeZone)).toISOString();
      const event = hi <= 38 ? 'Winter Storm Warning' : 'Flood Watch';
      return Promise.resolve([{ event, isSevere: true, endsAt }]);
    },
  };
}
