import { deduplicateBy } from '@rafters/domain/collections/arrays';
import type { DriverPosition, Session, Weekend } from '@rafters/domain/f1/weekend';
import { z } from 'zod';

import { lenient, parseRecords } from '../../parseRecords';
import { textSchema } from '../games/teamSchema';

/** By `type.abbreviation`, because all practices share one type id. */
const SESSION_TYPES: Record<string, Pick<Session, 'name' | 'type'>> = {
  FP1: { name: 'Practice 1', type: 'timed' },
  FP2: { name: 'Practice 2', type: 'timed' },
  FP3: { name: 'Practice 3', type: 'timed' },
  SS: { name: 'Sprint Qualifying', type: 'timed' },
  SR: { name: 'Sprint', type: 'sprint' },
  Qual: { name: 'Qualifying', type: 'timed' },
  Race: { name: 'Race', type: 'race' },
};

/** A name with any other sponsor is shown in full, which is longer but never wrong. */
const SPONSOR_PATTERN =
  /^(Aramco|AWS|Crypto\.com|Etihad Airways|Gulf Air|Heineken( Silver)?|Lenovo|Louis Vuitton|Moët & Chandon|MSC Cruises|Pirelli|Qatar Airways|Rolex|Singapore Airlines|STC|Tag Heuer) /i;

const positionSchema = z
  .object({
    order: z.int().positive(),
    athlete: z.object({
      displayName: textSchema,
      shortName: lenient(textSchema),
      flag: lenient(z.object({ href: lenient(z.url({ protocol: /^https$/ })) })),
    }),
  })
  .transform(({ order, athlete }): DriverPosition => ({
    pos: order,
    driver: athlete.displayName,
    shortName: athlete.shortName ?? athlete.displayName,
    flagUrl: athlete.flag?.href,
  }));

const statusTypeSchema = z.object({
  name: lenient(textSchema),
  state: z.enum(['pre', 'in', 'post']),
});

function getStatus({ name = '', state }: z.infer<typeof statusTypeSchema>): Session['status'] {
  if (/CANCEL|POSTPONED/.test(name)) return 'canceled';
  // The result is known before the provider declares it final and names a winner.
  if (state === 'post' || name === 'STATUS_SESSION_COMPLETE') return 'final';
  return state === 'in' ? 'live' : 'scheduled';
}

/** Drivers who have set no time have no position yet; that is no fault of the response. */
function parsePositions(competitors: unknown[]): DriverPosition[] {
  const positions = competitors.flatMap(
    (competitor) => positionSchema.safeParse(competitor).data ?? [],
  );
  return deduplicateBy(positions, ({ driver }) => driver).sort(
    (first, second) => first.pos - second.pos,
  );
}

const sessionSchema = z
  .object({
    date: textSchema.pipe(z.coerce.date()),
    timeValid: lenient(z.boolean()),
    type: z.object({ abbreviation: textSchema }),
    status: z.object({ period: lenient(z.int().positive()), type: statusTypeSchema }),
    competitors: lenient(z.array(z.unknown())),
  })
  .transform((session): Session => {
    const { abbreviation } = session.type;
    const { name, type } = SESSION_TYPES[abbreviation] ?? { name: abbreviation, type: 'timed' };
    const status = getStatus(session.status.type);
    const hasStarted = status === 'live' || status === 'final';
    return {
      name,
      type,
      startUtc: session.date.toISOString(),
      isTimeTbd: session.timeValid === false || undefined,
      status,
      lap: hasStarted && type !== 'timed' ? session.status.period : undefined,
      // Before the start, the list is the entries in no meaningful order.
      positions: hasStarted ? parsePositions(session.competitors ?? []) : [],
    };
  });

/** The event's own status is not read: it says final while the race is running. */
export const weekendSchema = z
  .object({
    id: textSchema,
    name: textSchema,
    circuit: lenient(
      z.object({
        fullName: lenient(textSchema),
        address: lenient(z.object({ city: lenient(textSchema), country: lenient(textSchema) })),
      }),
    ),
    competitions: z
      .array(z.unknown())
      .refine(
        (sessions) => sessions.some((session) => sessionSchema.safeParse(session).success),
        'weekend has no valid session',
      ),
  })
  .transform(({ id, name, circuit, competitions }): Weekend => {
    // A city state, such as Singapore, is named once.
    const placeNames = new Set([circuit?.address?.city, circuit?.address?.country].filter(Boolean));
    return {
      id,
      name: name.replace(SPONSOR_PATTERN, ''),
      circuit: circuit?.fullName,
      location: [...placeNames].join(', ') || undefined,
      sessions: parseRecords(sessionSchema, competitions, 'F1 session').sort((first, second) =>
        first.startUtc.localeCompare(second.startUtc),
      ),
    };
  });
