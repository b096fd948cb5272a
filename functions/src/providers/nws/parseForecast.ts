import { groupBy } from '@rafters/domain/collections/arrays';
import { DAY_MS, HOUR_MS } from '@rafters/domain/time/durations';
import type { ForecastDay, ForecastHour } from '@rafters/domain/weather/weather';
import { z } from 'zod';

import { lenient, parseRecords } from '../parseRecords';
import {
  celsiusQuantitySchema,
  fahrenheitSchema,
  instantSchema,
  quantitySchema,
} from './nwsValues';

/** The provider keeps answering 200 with the last forecast of an office that stopped updating. */
const MAX_FORECAST_AGE_MS = 3 * DAY_MS;
const HOUR_COUNT = 24;

const responseSchema = z.object({
  properties: z.object({
    updateTime: lenient(instantSchema),
    periods: z.array(z.unknown()).min(1),
  }),
});

const periodSchema = z.object({
  /** Written with the location's offset, so its first ten characters are the local date. */
  startTime: z.iso.datetime({ offset: true }),
  isDaytime: z.boolean(),
  temperature: z.union([fahrenheitSchema, celsiusQuantitySchema]),
  shortForecast: z.string().trim().min(1),
  probabilityOfPrecipitation: quantitySchema.pipe(z.number().min(0).max(100)).catch(0),
});
type Period = z.infer<typeof periodSchema>;

function parsePeriods(body: unknown, nowMs: number): Period[] {
  const { updateTime, periods } = responseSchema.parse(body).properties;
  if (updateTime && nowMs - Date.parse(updateTime) > MAX_FORECAST_AGE_MS) {
    throw new Error(`Forecast updateTime ${updateTime} is older than MAX_FORECAST_AGE_MS`);
  }
  return parseRecords(periodSchema, periods, 'forecast period');
}

export function parseDailyForecast(body: unknown, nowMs: number): ForecastDay[] {
  const periodsByDate = groupBy(parsePeriods(body, nowMs), ({ startTime }) =>
    startTime.slice(0, 10),
  );
  return [...periodsByDate].map(([date, periods]) => {
    const day = periods.find((period) => period.isDaytime);
    // After midnight the first date has two night periods: what is left of one, then the next.
    const night = periods.findLast((period) => !period.isDaytime);
    const mainPeriod = day ?? night;
    return {
      date,
      hi: day?.temperature ?? null,
      lo: night?.temperature ?? null,
      condition: mainPeriod?.shortForecast ?? '',
      precipitationPct: mainPeriod?.probabilityOfPrecipitation ?? 0,
    };
  });
}

/** Returns the hour of `nowMs` and those that follow it. */
export function parseHourlyForecast(body: unknown, nowMs: number): ForecastHour[] {
  return parsePeriods(body, nowMs)
    .filter(({ startTime }) => Date.parse(startTime) + HOUR_MS > nowMs)
    .slice(0, HOUR_COUNT)
    .map(({ startTime, temperature, shortForecast }) => ({
      startsAt: new Date(startTime).toISOString(),
      tempF: temperature,
      condition: shortForecast,
    }));
}
