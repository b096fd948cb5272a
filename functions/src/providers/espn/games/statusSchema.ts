import type { Game, GameStatus, GameStatusDetail } from '@rafters/domain/games/game';
import { z } from 'zod';

import { lenient } from '../../parseRecords';
import { textSchema } from './teamSchema';

type StatusFields = Pick<Game, 'status' | 'statusDetail' | 'statusText' | 'period' | 'clock'>;
type Classification = [status: GameStatus, detail?: GameStatusDetail];

const CLASSIFICATIONS_BY_NAME = new Map<string, Classification>([
  ['STATUS_SCHEDULED', ['scheduled']],
  ['STATUS_IN_PROGRESS', ['live']],
  ['STATUS_FIRST_HALF', ['live']],
  ['STATUS_SECOND_HALF', ['live']],
  ['STATUS_OVERTIME', ['live']],
  ['STATUS_END_PERIOD', ['live', 'endOfPeriod']],
  ['STATUS_END_OF_REGULATION', ['live', 'endOfPeriod']],
  ['STATUS_HALFTIME', ['live', 'halftime']],
  ['STATUS_HALFTIME_ET', ['live', 'halftime']],
  ['STATUS_SHOOTOUT', ['live', 'shootout']],
  ['STATUS_FINAL', ['final']],
  ['STATUS_FULL_TIME', ['final']],
  ['STATUS_FINAL_AET', ['final']],
  ['STATUS_FINAL_PEN', ['final']],
  ['STATUS_POSTPONED', ['postponed']],
  ['STATUS_CANCELED', ['postponed', 'canceled']],
]);

const rawStatusSchema = z.object({
  period: lenient(z.int().positive()),
  displayClock: lenient(textSchema),
  type: z.object({
    name: z.string().catch(''),
    state: z.enum(['pre', 'in', 'post']),
    completed: lenient(z.boolean()),
    shortDetail: lenient(textSchema),
    description: lenient(textSchema),
  }),
});

function classifyStatus({ type, period }: z.infer<typeof rawStatusSchema>): Classification {
  // Hockey reports a shootout as an ordinary period in progress.
  if (type.state === 'in' && /\bSO$/.test(type.shortDetail ?? '')) return ['live', 'shootout'];
  const classification = CLASSIFICATIONS_BY_NAME.get(type.name);
  if (classification) return classification;

  if (type.name.includes('DELAY') && type.state !== 'post') {
    return type.state === 'in' && period ? ['live', 'stopped'] : ['scheduled', 'startDelayed'];
  }
  if (type.state === 'pre') return ['scheduled'];
  if (type.state === 'in') return ['live', 'other'];
  // A game that was abandoned after it began keeps its score; one that never began has none.
  return type.completed || period ? ['final', 'other'] : ['postponed', 'other'];
}

export const statusSchema: z.ZodType<StatusFields> = rawStatusSchema.transform((rawStatus) => {
  const [status, statusDetail] = classifyStatus(rawStatus);
  const { shortDetail, description } = rawStatus.type;
  return {
    status,
    statusDetail,
    // The text of a scheduled game is its start time, formatted in the provider's time zone.
    statusText: status === 'scheduled' ? undefined : (shortDetail ?? description),
    period: status === 'live' || status === 'final' ? rawStatus.period : undefined,
    clock: status === 'live' ? rawStatus.displayClock : undefined,
  };
});
