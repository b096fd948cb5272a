import { z } from 'zod';

import { timeRangeSchema } from './timeRange';

export const MAX_MESSAGE_LENGTH = 280;
export const MESSAGE_THEMES = ['dark', 'light', 'alert'] as const;
export type MessageTheme = (typeof MESSAGE_THEMES)[number];

/** The weekly hours, in the owner's time zone, during which a message shows. */
export const messageScheduleSchema = timeRangeSchema.extend({
  /** Days on which the range starts; 0 is Sunday. */
  weekdays: z.array(z.int().min(0).max(6)).min(1, 'Choose at least one day').max(7),
});
export type MessageSchedule = z.infer<typeof messageScheduleSchema>;

export const messageInputSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, 'Write a message')
    .max(MAX_MESSAGE_LENGTH, `Use at most ${MAX_MESSAGE_LENGTH} characters`),
  theme: z.enum(MESSAGE_THEMES),
  active: z.boolean(),
  schedule: messageScheduleSchema.nullable().default(null),
});
export type MessageInput = z.infer<typeof messageInputSchema>;

/** `users/{uid}/messages/{id}`. */
export const messageSchema = messageInputSchema.extend({
  id: z.string(),
  sort: z.number().default(0),
});
export type Message = z.infer<typeof messageSchema>;
