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

/** An owner who is looking renews `watchedAt` at this interval. */
export const WATCH_RENEWAL_MS = 20_000;
export const WATCH_LIFETIME_MS = 45_000;
/** A command that took longer to arrive was sent while the display was disconnected. */
const COMMAND_LIFETIME_MS = 5000;

const remoteActionSchema = z.object({
  type: z.enum(['pause', 'resume', 'previous', 'next', 'show']),
  slideId: slideIdSchema.nullable(),
});
export type RemoteAction = z.infer<typeof remoteActionSchema>;

/** `users/{uid}/remotes/{deviceId}`, with server timestamps as epoch milliseconds. */
export const remoteSchema = z.object({
  watchedAt: z.number().nullable().catch(null),
  command: remoteActionSchema
    .extend({ id: z.string(), issuedAt: z.number() })
    .nullable()
    .catch(null),
});
export type Remote = z.infer<typeof remoteSchema>;

/**
 * Returns the command to apply when the document changes from `previous` to `remote`. `previous`
 * is undefined for the first snapshot, whose command was issued before the display was listening.
 */
export function getNewCommand(
  previous: Remote | null | undefined,
  remote: Remote | null,
  serverNowMs: number,
): RemoteAction | undefined {
  const command = remote?.command;
  if (previous === undefined || !command || command.id === previous?.command?.id) return undefined;
  return serverNowMs - command.issuedAt <= COMMAND_LIFETIME_MS ? command : undefined;
}

/** Returns how much longer an owner counts as looking at the display; 0 when nobody is. */
export function getRemainingWatchMs(remote: Remote | null, serverNowMs: number): number {
  return remote?.watchedAt ? Math.max(0, remote.watchedAt + WATCH_LIFETIME_MS - serverNowMs) : 0;
}
