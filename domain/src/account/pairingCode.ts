import { z } from 'zod';

export const PAIRING_CODE_LENGTH = 8;
/** Omits 0, O, 1, I and L, which look alike across a room. */
export const PAIRING_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const PAIRING_CODE_LIFETIME_MS = 10 * 60_000;
export const PAIRING_POLL_INTERVAL_MS = 3000;

/** Accepts a code in any case, with spaces or dashes, and yields its canonical form. */
export const pairingCodeSchema = z
  .string()
  .max(64, `Enter the ${PAIRING_CODE_LENGTH}-character code`)
  .transform((text) => text.replace(/[\s\-\u2010-\u2015]/g, '').toUpperCase())
  .pipe(
    z
      .string()
      .length(PAIRING_CODE_LENGTH, `Enter the ${PAIRING_CODE_LENGTH}-character code`)
      .regex(
        new RegExp(`^[${PAIRING_CODE_ALPHABET}]*$`),
        'Codes have only letters and digits, and never 0, O, 1, I or L',
      ),
  );
