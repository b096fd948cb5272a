import type { CurrentConditions } from '@rafters/domain/weather/weather';
import { z } from 'zod';

import { lenient } from '../parseRecords';
import { celsiusQuantitySchema, instantSchema, quantitySchema } from './nwsValues';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const KILOMETERS_PER_MILE = 1.609344;

/** `condition` is empty for a station that measures no cloud or precipitation. */
export interface Observation extends CurrentConditions {
  observedAt: string;
}

const responseSchema = z.object({
  properties: z.object({
    timestamp: instantSchema,
    temperature: celsiusQuantitySchema,
    textDescription: z.string().trim().catch(''),
    windChill: lenient(celsiusQuantitySchema),
    heatIndex: lenient(celsiusQuantitySchema),
    windSpeed: lenient(
      quantitySchema
        .pipe(z.number().min(0).max(500))
        .transform((speedKmh) => Math.round(speedKmh / KILOMETERS_PER_MILE)),
    ),
    windDirection: lenient(
      quantitySchema.transform((degrees) => COMPASS_POINTS[Math.round(degrees / 45) % 8]),
    ),
    relativeHumidity: lenient(
      quantitySchema.pipe(z.number().min(0).max(100)).transform(Math.round),
    ),
  }),
});

/** Returns undefined for a report without a temperature, which working stations also send. */
export function parseObservation(body: unknown): Observation | undefined {
  const properties = responseSchema.safeParse(body).data?.properties;
  return (
    properties && {
      tempF: properties.temperature,
      condition: properties.textDescription,
      feelsLikeF: properties.windChill ?? properties.heatIndex,
      windMph: properties.windSpeed,
      windDirection: properties.windDirection,
      humidityPct: properties.relativeHumidity,
      observedAt: properties.timestamp,
    }
  );
}
