import { type GameLeagueId, LEAGUES, type Sport } from '@rafters/domain/leagues/leagues';
import type { TeamStanding, WinLossRecord } from '@rafters/domain/standings/standings';
import { z } from 'zod';

import { lenient } from '../../parseRecords';
import { teamSchema } from '../games/teamSchema';

const statSchema = z.object({
  type: z.string(),
  value: lenient(z.number()),
  displayValue: lenient(z.string()),
  description: lenient(z.string()),
});

/** By `type`, because a college entry repeats each `name` for every split. */
type Stats = Map<string, z.infer<typeof statSchema>>;

const entrySchema = z.object({
  team: teamSchema,
  note: lenient(z.object({ description: z.string().min(1) })),
  stats: z
    .array(lenient(statSchema))
    .transform(
      (stats): Stats => new Map(stats.flatMap((stat) => (stat ? [[stat.type, stat]] : []))),
    ),
});

function getInteger(stats: Stats, type: string): number | undefined {
  const value = stats.get(type)?.value;
  return Number.isSafeInteger(value) ? value : undefined;
}

function getCount(stats: Stats, type: string): number | undefined {
  const value = getInteger(stats, type);
  return value !== undefined && value >= 0 ? value : undefined;
}

/** Parses "9-7" or "9-7-1". */
function parseRecord(stats: Stats, type: string): WinLossRecord | undefined {
  const match = stats.get(type)?.displayValue?.match(/^(\d+)-(\d+)(?:-(\d+))?$/);
  if (!match) return undefined;
  return { wins: Number(match[1]), losses: Number(match[2]), ties: Number(match[3]) || undefined };
}

function getOverallRecord(stats: Stats, sport: Sport): WinLossRecord | undefined {
  const wins = getCount(stats, 'wins');
  const losses = getCount(stats, 'losses');
  if (wins !== undefined && losses !== undefined) return { wins, losses };
  // College football has no `losses`. In soccer the second number of `total` is the draws.
  return sport === 'soccer' ? undefined : parseRecord(stats, 'total');
}

/** Other sports carry some of these stats with another meaning, such as `points` in basketball. */
function getSportFields(stats: Stats, league: GameLeagueId): Partial<TeamStanding> {
  switch (LEAGUES[league].sport) {
    case 'soccer':
      return {
        seed: getCount(stats, 'rank') || undefined,
        ties: getCount(stats, 'ties'),
        // A deduction can make the points negative.
        points: getInteger(stats, 'points'),
        goalDifference: getInteger(stats, 'pointdifferential'),
        advanced: getCount(stats, 'advanced') === 1 || undefined,
      };
    case 'hockey':
      return { overtimeLosses: getCount(stats, 'otlosses'), points: getCount(stats, 'points') };
    case 'football':
      return {
        ties: getCount(stats, 'ties'),
        conferenceRecord: parseRecord(stats, 'vsconf'),
        divisionRecord: parseRecord(stats, 'vsdiv'),
      };
    default:
      return LEAGUES[league].isCollege ? { conferenceRecord: parseRecord(stats, 'vsconf') } : {};
  }
}

export function createEntrySchema(league: GameLeagueId): z.ZodType<TeamStanding> {
  return entrySchema.transform(({ team, note, stats }, context) => {
    const record = getOverallRecord(stats, LEAGUES[league].sport);
    if (!record) {
      context.addIssue(`Team ${team.id} has no valid wins and losses`);
      return z.NEVER;
    }
    const clincher = stats.get('clincher');
    return {
      team,
      ...record,
      // Every seed is 0 before the first game.
      seed: getCount(stats, 'playoffseed') || undefined,
      streak: getInteger(stats, 'streak') || undefined,
      clinch: clincher?.displayValue
        ? { mark: clincher.displayValue, description: clincher.description }
        : undefined,
      zone: note?.description,
      ...getSportFields(stats, league),
    };
  });
}
