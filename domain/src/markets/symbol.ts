import { z } from 'zod';

export const MAX_SYMBOL_COUNT = 25;

/** Accepts lower case, a leading "$" and a dash for the dot, and yields the form "BRK.B". */
export const symbolSchema = z
  .string()
  .trim()
  .toUpperCase()
  .transform((text) => text.replace(/^\$/, '').replace(/[-\u2010-\u2015]/g, '.'))
  .pipe(
    z
      .string()
      .regex(/^[A-Z0-9][A-Z0-9.]{0,9}$/, 'Enter 1–10 letters, digits or dots, like AAPL or BRK.B'),
  );
