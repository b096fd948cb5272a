import { z } from 'zod';

/** Yields the instant in UTC. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString());

/** A measured value. `value` is null when the sensor gave none, and 0 is a valid reading. */
export const quantitySchema = z.object({ value: z.number() }).transform(({ value }) => value);

/** The bounds are a little beyond the US records, so that only a fault is rejected. */
export const fahrenheitSchema = z.number().min(-100).max(150).transform(Math.round);

/** A quantity in degrees Celsius. Yields whole degrees Fahrenheit. */
export const celsiusQuantitySchema = quantitySchema
  .transform((celsius) => celsius * 1.8 + 32)
  .pipe(fahrenheitSchema);
