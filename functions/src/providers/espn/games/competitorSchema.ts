import type { GameTeam } from '@rafters/domain/games/game';
import { z } from 'zod';

import { lenient } from '../../parseRecords';
import { teamSchema, textSchema } from './teamSchema';

const countSchema = z.int().nonnegative();

/** A scoreboard has "17" and a schedule `{ value: 17 }`. */
const scoreSchema = z.union([
  countSchema,
  z
    .string()
    .regex(/^\d{1,3}$/)
    .transform(Number),
  z.object({ value: countSchema }).transform(({ value }) => value),
]);

const recordsSchema = lenient(
  z
    .array(z.object({ summary: lenient(textSchema), displayValue: lenient(textSchema) }))
    .transform(([overall]) => overall?.summary ?? overall?.displayValue),
);

/** Undecided soccer sides, such as "Group A Winner" and "TBD Home", have ordinary positive ids. */
const PLACEHOLDER_NAME_PATTERN = /^TBD\b| (Winner|Loser|2nd Place)$|^Third Place /;

export const competitorSchema = z.object({
  homeAway: z.enum(['home', 'away']),
  team: teamSchema,
  score: lenient(scoreSchema),
  winner: lenient(z.boolean()),
  records: recordsSchema,
  record: recordsSchema,
  linescores: lenient(z.array(scoreSchema)),
  shootoutScore: lenient(scoreSchema),
  aggregateScore: lenient(scoreSchema),
  curatedRank: lenient(z.object({ current: z.int().min(1).max(25) })),
  hits: lenient(countSchema),
  errors: lenient(countSchema),
});
export type Competitor = z.infer<typeof competitorSchema>;

interface CompetitorContext {
  hasStarted: boolean;
  /** Whether `curatedRank` is the AP rank in this event. */
  hasApRanks: boolean;
}

/** Returns undefined when `hasStarted` and the score is malformed, which must never read as 0. */
export function toGameTeam(
  competitor: Competitor,
  { hasStarted, hasApRanks }: CompetitorContext,
): GameTeam | undefined {
  const { team, score } = competitor;
  const isPlaceholder = team.id.startsWith('-') || PLACEHOLDER_NAME_PATTERN.test(team.name);
  const beforeStart: GameTeam = {
    ...team,
    score: 0,
    isPlaceholder: isPlaceholder || undefined,
    record: competitor.records ?? competitor.record,
    apRank: hasApRanks ? competitor.curatedRank?.current : undefined,
    aggregateScore: competitor.aggregateScore,
  };
  if (!hasStarted) return beforeStart;
  if (score === undefined) return undefined;
  return {
    ...beforeStart,
    score,
    isWinner: competitor.winner || undefined,
    periodScores: competitor.linescores,
    shootoutScore: competitor.shootoutScore,
    hits: competitor.hits,
    errors: competitor.errors,
  };
}
