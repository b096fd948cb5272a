import { z } from 'zod';

import { isValidTimeZone } from '../time/zonedTime';
import { followSchema } from './follows';
import { messageSchema } from './messages';
import { rotationSettingsSchema } from './rotationSettings';

/** `users/{uid}`. */
export const profileSchema = z.object({
  // A device whose time zone database lacks the owner's zone uses its own.
  timeZone: z
    .string()
    .refine(isValidTimeZone)
    .catch(() => new Intl.DateTimeFormat().resolvedOptions().timeZone),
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
