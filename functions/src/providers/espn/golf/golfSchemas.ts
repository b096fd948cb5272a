import type { Golfer, GolfEventStatus, PlayedHole } from '@rafters/domain/golf/golf';
import { HOLE_COUNT } from '@rafters/domain/golf/golf';
import { z } from 'zod';

import { lenient } from '../../parseRecords';

export const DEFAULT_ROUND_COUNT = 4;
/** The provider fills an unknown tee time with a date in 1900. */
const MIN_VALID_TIME_MS = Date.parse('2000-01-01');
const MIN_PAR = 3;
const MAX_PAR = 6;

export const idSchema = z.union([z.string().min(1), z.int().transform(String)]);
export const holeNumberSchema = z.int().min(1).max(HOLE_COUNT);
export const parSchema = z.int().min(MIN_PAR).max(MAX_PAR);
export const listSchema = z.array(z.unknown());
export const responseSchema = z.object({ events: listSchema });

export const instantSchema = z
  .string()
  .refine((text) => Date.parse(text) > MIN_VALID_TIME_MS)
  .transform((text) => new Date(text).toISOString());

/** "E", "-3", "+2" or "0". The placeholder "-" and "OTHER" do not match. */
export const toParSchema = z
  .string()
  .regex(/^(E|[+-]?\d{1,3})$/)
  .transform((text) => (text === 'E' ? 0 : Number(text)));

export const athleteNameSchema = z.object({
  displayName: z.string().min(1),
  flag: lenient(z.object({ alt: z.string() })),
});

export const golferSchema = athleteNameSchema
  .extend({ id: idSchema })
  .transform(({ id, displayName, flag }): Golfer => ({
    id,
    name: displayName,
    country: flag?.alt,
  }));

export const rosterSchema = z
  .array(z.object({ athlete: golferSchema }))
  .min(1)
  .transform((roster) => roster.map(({ athlete }) => athlete));

export const statusSchema = z.object({
  period: lenient(z.int().nonnegative()),
  type: z.object({ name: z.string(), state: lenient(z.string()) }),
});
type EspnStatus = z.infer<typeof statusSchema>;

export const eventSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  date: lenient(instantSchema),
  endDate: lenient(instantSchema),
  status: statusSchema,
  competitions: lenient(listSchema),
});

export const competitionSchema = z.object({
  status: lenient(statusSchema),
  competitors: listSchema.nullish(),
});

const holeSchema = z.object({
  period: holeNumberSchema,
  value: z.int().positive(),
  scoreType: lenient(z.object({ displayValue: toParSchema })),
});

export const roundLineSchema = z.object({
  period: z.int().positive(),
  value: lenient(z.int()),
  displayValue: lenient(toParSchema),
  linescores: lenient(z.array(lenient(holeSchema))),
});
export type RoundLine = z.infer<typeof roundLineSchema>;

/** An unplayed round has no value, or the value 0 with the placeholder "-". */
export function isPlayedRound({ value, displayValue }: RoundLine): boolean {
  return displayValue !== undefined || (value ?? 0) > 0;
}

/** Returns the holes of `line` in playing order. */
export function getPlayedHoles(line: RoundLine): PlayedHole[] {
  return (line.linescores ?? []).flatMap((hole) => {
    if (!hole) return [];
    const par = hole.scoreType && hole.value - hole.scoreType.displayValue;
    return [{ hole: hole.period, strokes: hole.value, par: parSchema.safeParse(par).data ?? null }];
  });
}

/** The competition is in state `post` overnight too, so only the event says that it is over. */
export function getEventStatus(event: EspnStatus, competition?: EspnStatus): GolfEventStatus {
  const names = `${event.type.name} ${competition?.type.name}`;
  if (/CANCEL|POSTPONED/.test(event.type.name)) return 'canceled';
  if (event.type.state === 'pre' || event.type.name === 'STATUS_SCHEDULED') return 'scheduled';
  if (event.type.name === 'STATUS_FINAL') return 'final';
  if (/SUSPENDED|DELAY/.test(names)) return 'suspended';
  if (event.type.state === 'post' && event.type.name !== 'STATUS_PLAY_COMPLETE') return 'final';
  return competition?.type.state === 'post' ? 'roundComplete' : 'live';
}
