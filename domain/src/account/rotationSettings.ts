import { z } from 'zod';

import { completeSlideOrder } from '../slides/slideKinds';

export const MIN_HOLD_SECONDS = 5;
export const MAX_HOLD_SECONDS = 120;

export const STANDINGS_GROUPINGS = ['conference', 'division', 'both'] as const;
export type StandingsGrouping = (typeof STANDINGS_GROUPINGS)[number];

/**
 * `users/{uid}/settings/rotation`. Every field falls back to its default, so a document written
 * before the field existed still opens.
 */
export const rotationSettingsSchema = z.object({
  holdSeconds: z.int().min(MIN_HOLD_SECONDS).max(MAX_HOLD_SECONDS).catch(12),
  order: z.array(z.string()).catch([]).transform(completeSlideOrder),
  indexSummary: z.boolean().catch(false),
  /** By league id. A league without an entry uses its customary grouping. */
  standingsGroupings: z.record(z.string(), z.enum(STANDINGS_GROUPINGS)).catch({}),
  /** By league id (`nhl`, `mlb`): whether the wild-card table shows. */
  wildCardViews: z.record(z.string(), z.boolean()).catch({}),
  /** Conference ids by college league id. No entry, or an empty one, selects the default. */
  conferenceIds: z.record(z.string(), z.array(z.string())).catch({}),
  hideOdds: z.boolean().catch(false),
  stayOnLiveGame: z.boolean().catch(false),
  scoreAlerts: z.boolean().catch(false),
});
export type RotationSettings = z.infer<typeof rotationSettingsSchema>;

export const DEFAULT_ROTATION_SETTINGS = rotationSettingsSchema.parse({});
