import type { BaseballSituation, FieldPosition, Game, Goal } from '@rafters/domain/games/game';
import { z } from 'zod';

import { lenient } from '../../parseRecords';
import { textSchema } from './teamSchema';

const HALF_INNINGS_BY_PREFIX: Record<string, BaseballSituation['half']> = {
  Top: 'top',
  Mid: 'middle',
  Bot: 'bottom',
  End: 'end',
};

const yardLineSchema = z.int().min(0).max(100);
const countSchema = z.int().min(0).max(4).catch(0);

export const situationSchema = z.object({
  lastPlay: lenient(
    z.object({
      text: lenient(textSchema),
      drive: lenient(z.object({ start: z.object({ yardLine: yardLineSchema }) })),
    }),
  ),
  possession: lenient(textSchema),
  yardLine: lenient(yardLineSchema),
  down: lenient(z.int().min(1).max(4)),
  distance: lenient(yardLineSchema),
  balls: countSchema,
  strikes: countSchema,
  outs: countSchema,
  onFirst: z.boolean().catch(false),
  onSecond: z.boolean().catch(false),
  onThird: z.boolean().catch(false),
});
type Situation = z.infer<typeof situationSchema>;

/** After a score `possession` is absent and `yardLine` is unreliable, so every field is required. */
export function toFieldPosition(situation: Situation, game: Game): FieldPosition | undefined {
  const { possession, yardLine, down, distance, lastPlay } = situation;
  if (possession !== game.home.id && possession !== game.away.id) return undefined;
  if (yardLine === undefined || down === undefined || distance === undefined) return undefined;
  const driveStartYardLine = lastPlay?.drive?.start.yardLine;
  return { possessionTeamId: possession, yardLine, down, distance, driveStartYardLine };
}

export function toBaseballSituation(
  { balls, strikes, outs, onFirst, onSecond, onThird }: Situation,
  game: Game,
): BaseballSituation | undefined {
  const prefix = /\b(Top|Mid|Bot|End)/.exec(game.statusText ?? '')?.[1];
  const half = HALF_INNINGS_BY_PREFIX[prefix ?? ''];
  return half && { half, balls, strikes, outs, bases: [onFirst, onSecond, onThird] };
}

/** Matches the goals among a soccer match's `details`, which also hold cards and shootout kicks. */
export const goalSchema: z.ZodType<Goal> = z
  .object({
    scoringPlay: z.literal(true),
    shootout: z.literal(false).optional(),
    team: z.object({ id: textSchema }),
    clock: z.object({ displayValue: textSchema }),
    penaltyKick: lenient(z.literal(true)),
    ownGoal: lenient(z.literal(true)),
    athletesInvolved: lenient(
      z.array(z.object({ shortName: lenient(textSchema), displayName: lenient(textSchema) })),
    ),
  })
  .transform(({ team, clock, penaltyKick, ownGoal, athletesInvolved }) => ({
    teamId: team.id,
    scorer: athletesInvolved?.[0]?.shortName ?? athletesInvolved?.[0]?.displayName ?? 'Goal',
    minute: clock.displayValue,
    isPenalty: penaltyKick,
    isOwnGoal: ownGoal,
  }));
