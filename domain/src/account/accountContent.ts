import { z } from 'zod';

import { EASTERN_TIME_ZONE, isValidTimeZone } from '../time/zonedTime';
import { followSchema } from './follows';
import { messageSchema } from './messages';
import { rotationSettingsSchema } from './rotationSettings';

/** `users/{uid}`. */
export const profileSchema = z.object({
  timeZone: z.string().refine(isValidTimeZone).catch(EASTERN_TIME_ZONE),
  clock24h: z.boolean().catch(false),
});
export type Profile = z.infer<typeof profileSchema>;

/** Everything that the owner has chosen. `follows` and `messages` are ordered by `sort`. */
export const accountContentSchema = z.object({
  profile: profileSchema,
  rotation: rotationSettingsSchema,
  follows: z.array(followSchema),
  messages: z.array(messageSchema),
});
export type AccountContent = z.infer<typeof accountContentSchema>;
