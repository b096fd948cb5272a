import { z } from 'zod';

import { isSlideKind } from '../slides/slideKinds';
import { timeRangeSchema } from './timeRange';

export const MAX_DEVICE_NAME_LENGTH = 40;
export const MAX_STREAM_DELAY_SECONDS = 120;
export const HEARTBEAT_INTERVAL_MS = 30_000;

export const DEVICE_PLATFORMS = ['phone', 'tablet', 'tv'] as const;
export type DevicePlatform = (typeof DEVICE_PLATFORMS)[number];

export const deviceNameSchema = z
  .string()
  .trim()
  .min(1, 'Give this display a name')
  .max(MAX_DEVICE_NAME_LENGTH, `Use at most ${MAX_DEVICE_NAME_LENGTH} characters`);

/** The fields of a device that the owner edits, other than its name. All are optional in Firestore. */
export const displayPreferencesSchema = z.object({
  hiddenKinds: z
    .array(z.string())
    .catch([])
    .transform((kinds) => kinds.filter(isSlideKind)),
  streamDelaySeconds: z.int().min(0).max(MAX_STREAM_DELAY_SECONDS).catch(0),
  quietHours: timeRangeSchema.nullable().catch(null),
});
export type DisplayPreferences = z.infer<typeof displayPreferencesSchema>;

export const DEFAULT_DISPLAY_PREFERENCES = displayPreferencesSchema.parse({});

/** `users/{uid}/devices/{id}`, with timestamps as epoch milliseconds. */
export const deviceSchema = displayPreferencesSchema.extend({
  id: z.string(),
  name: z.string(),
  platform: z.enum(DEVICE_PLATFORMS),
  /** Null until the first heartbeat. */
  lastSeenAt: z.number().nullable().catch(null),
  revoked: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;
