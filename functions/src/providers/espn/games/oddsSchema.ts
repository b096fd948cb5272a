import type { Odds, Team } from '@rafters/domain/games/game';
import { z } from 'zod';

import { lenient } from '../../parseRecords';

const EVEN_MONEYLINE = 100;

const signedNumberSchema = z
  .string()
  .regex(/^[+-]?\d+(\.\d+)?$/)
  .transform(Number);

const moneylineSchema = z.union([
  z.literal('EVEN').transform(() => EVEN_MONEYLINE),
  signedNumberSchema,
]);

const marketSchema = lenient(
  z.object({
    close: z.object({ odds: lenient(moneylineSchema), line: lenient(signedNumberSchema) }),
  }),
);

const teamOddsSchema = lenient(z.object({ moneyLine: z.number() }));

export const oddsSchema = z.object({
  details: lenient(z.string()),
  spread: lenient(z.number()),
  overUnder: lenient(z.number().positive()),
  pointSpread: lenient(z.object({ home: marketSchema })),
  moneyline: lenient(z.object({ home: marketSchema, away: marketSchema, draw: marketSchema })),
  homeTeamOdds: teamOddsSchema,
  awayTeamOdds: teamOddsSchema,
  drawOdds: teamOddsSchema,
});

/** Reads "TEN -5.5". Some sports put a moneyline there, which has three digits and never matches. */
function parseHomeSpread(details: string | undefined, home: Team, away: Team): number | undefined {
  const [, favorite, points] = /^(.+) -(\d{1,2}(?:\.\d)?)$/.exec(details ?? '') ?? [];
  if (favorite === home.abbreviation) return -Number(points);
  return favorite === away.abbreviation ? Number(points) : undefined;
}

export function toOdds(raw: z.infer<typeof oddsSchema>, home: Team, away: Team): Odds | undefined {
  const odds: Odds = {
    spread:
      raw.spread ?? raw.pointSpread?.home?.close.line ?? parseHomeSpread(raw.details, home, away),
    total: raw.overUnder,
    moneylineHome: raw.moneyline?.home?.close.odds ?? raw.homeTeamOdds?.moneyLine,
    moneylineAway: raw.moneyline?.away?.close.odds ?? raw.awayTeamOdds?.moneyLine,
    moneylineDraw: raw.moneyline?.draw?.close.odds ?? raw.drawOdds?.moneyLine,
  };
  return Object.values(odds).some((value) => value !== undefined) ? odds : undefined;
}
