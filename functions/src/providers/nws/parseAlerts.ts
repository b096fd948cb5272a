import { deduplicateBy } from '@rafters/domain/collections/arrays';
import type { WeatherAlert } from '@rafters/domain/weather/weather';
import { z } from 'zod';

import { lenient, parseRecords } from '../parseRecords';
import { instantSchema } from './nwsValues';

const SEVERITIES = ['Extreme', 'Severe', 'Moderate', 'Minor', 'Unknown'] as const;

const responseSchema = z.object({ features: z.array(z.unknown()) });

const alertSchema = z
  .object({
    properties: z.object({
      event: z.string().trim().min(1),
      severity: z.enum(SEVERITIES).catch('Unknown'),
      status: z.string().catch('Actual'),
      messageType: lenient(z.string()),
      onset: lenient(instantSchema),
      /** The end of the hazard. `expires` is only the end of this message about it. */
      ends: lenient(instantSchema),
      expires: lenient(instantSchema),
    }),
  })
  .transform(({ properties }) => properties);

/** Returns the most severe first, without the provider's test messages and cancellations. */
export function parseAlerts(body: unknown): WeatherAlert[] {
  const alerts = parseRecords(alertSchema, responseSchema.parse(body).features, 'weather alert')
    .filter(({ status, messageType }) => status === 'Actual' && messageType !== 'Cancel')
    .sort(
      (first, second) => SEVERITIES.indexOf(first.severity) - SEVERITIES.indexOf(second.severity),
    )
    .map(({ event, severity, onset, ends, expires }) => ({
      event,
      isSevere: severity === 'Extreme' || severity === 'Severe',
      startsAt: onset,
      endsAt: ends ?? expires,
    }));
  return deduplicateBy(alerts, ({ event, endsAt }) => `${event} ${endsAt}`);
}
