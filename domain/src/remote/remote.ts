import { z } from 'zod';

import { SLIDE_KINDS } from '../slides/slideKinds';

export const MAX_REPORTED_SLIDE_COUNT = 300;

const slideIdSchema = z.string().max(200);

/** What a display is showing. It is sent only while an owner is looking at the display's page. */
export const displayReportSchema = z.object({
  slideId: slideIdSchema.nullable(),
  isPaused: z.boolean(),
  slides: z
    .array(z.object({ id: slideIdSchema, kind: z.enum(SLIDE_KINDS), label: z.string().max(200) }))
    .max(MAX_REPORTED_SLIDE_COUNT),
});
export type DisplayReport = z.infer<typeof displayReportSchema>;
