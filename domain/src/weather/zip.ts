import { z } from 'zod';

export const MAX_ZIP_COUNT = 10;

/** Accepts surrounding spaces and ZIP+4, and yields the five digits. */
export const zipSchema = z
  .string()
  .trim()
  .regex(/^\d{5}(\s?[-\u2010-\u2015]?\s?\d{4})?$/, 'Enter a 5-digit ZIP')
  .transform((text) => text.slice(0, 5));
