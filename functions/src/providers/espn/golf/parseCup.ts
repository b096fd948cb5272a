import { createRange } from '@rafters/domain/collections/arrays';
import type { CupTeam, GolfCup, GolfMatch, SideIndex } from '@rafters/domain/golf/golf';
import { HOLE_COUNT } from '@rafters/domain/golf/golf';
import { z } from 'zod';

import { lenient, parseRecords } from '../../parseRecords';
import { golferSchema, idSchema, instantSchema, rosterSchema, statusSchema } from './golfSchemas';

const MARGIN_PATTERN = /^\d+ ?(up|& ?\d+)$/i;

const teamSchema = z.object({ abbreviation: z.string().min(1) });

const cupTeamSchema = z
  .object({ team: teamSchema, score: lenient(z.object({ value: z.number().nonnegative() })) })
  .transform(({ team, score }): CupTeam => ({ ...team, points: score?.value ?? null }));

const totalSchema = z.object({ competitors: z.tuple([cupTeamSchema, cupTeamSchema]) });

const sideSchema = z.object({
  team: teamSchema,
  athlete: lenient(golferSchema),
  roster: lenient(rosterSchema),
  score: lenient(z.object({ displayValue: lenient(z.string()), winner: lenient(z.boolean()) })),
  status: lenient(z.object({ thru: z.int().min(0).max(HOLE_COUNT) })),
  linescores: lenient(
    z.array(z.object({ linescores: z.array(z.object({ period: z.int(), value: z.number() })) })),
  ),
});
type Side = z.infer<typeof sideSchema>;

const matchSchema = z.object({
  id: idSchema,
  description: lenient(z.string()),
  date: lenient(instantSchema),
  status: statusSchema,
  competitors: z.tuple([sideSchema, sideSchema]),
});

/** A hole's `value` is 1 for the side that won it. */
function hasWonHole({ linescores }: Side, hole: number): boolean {
  return linescores?.[0]?.linescores.find(({ period }) => period === hole)?.value === 1;
}

function findSideIndex(sides: [Side, Side], isMatch: (side: Side) => boolean): SideIndex | null {
  if (isMatch(sides[0])) return 0;
  return isMatch(sides[1]) ? 1 : null;
}

function getMatchStatus({ type }: z.infer<typeof statusSchema>): GolfMatch['status'] {
  if (type.name === 'STATUS_FINAL') return 'final';
  return type.state === 'pre' || type.name === 'STATUS_SCHEDULED' ? 'scheduled' : 'live';
}

/** Takes the provider's result, and counts the holes won while a match has none. */
function getStanding(
  sides: [Side, Side],
  holeWinners: GolfMatch['holeWinners'],
  status: GolfMatch['status'],
): Pick<GolfMatch, 'leader' | 'margin'> {
  const leader =
    findSideIndex(sides, ({ score }) => score?.winner === true) ??
    findSideIndex(sides, ({ score }) => MARGIN_PATTERN.test(score?.displayValue ?? ''));
  if (leader !== null) return { leader, margin: sides[leader].score?.displayValue || undefined };

  const countWins = (side: SideIndex): number =>
    holeWinners.filter((winner) => winner === side).length;
  const lead = countWins(0) - countWins(1);
  if (lead === 0 || status === 'final') return { leader: null };
  return { leader: lead > 0 ? 0 : 1, margin: `${Math.abs(lead)} Up` };
}

function parseMatch(match: z.infer<typeof matchSchema>, firstTeam: CupTeam): GolfMatch {
  // The provider lists either team first.
  const [first, second] = match.competitors;
  const sides: [Side, Side] =
    first.team.abbreviation === firstTeam.abbreviation ? [first, second] : [second, first];
  const status = getMatchStatus(match.status);
  const thru = first.status?.thru ?? second.status?.thru ?? 0;
  const recordedHoleCount = Math.min(thru, first.linescores?.[0]?.linescores.length ?? 0);
  const holeWinners = createRange(recordedHoleCount).map((index) =>
    findSideIndex(sides, (side) => hasWonHole(side, index + 1)),
  );
  const getGolfers = ({ roster, athlete }: Side): GolfMatch['sides'][SideIndex] =>
    roster ?? (athlete ? [athlete] : []);
  return {
    id: match.id,
    session: match.description ?? 'Matches',
    status,
    sides: [getGolfers(sides[0]), getGolfers(sides[1])],
    ...getStanding(sides, holeWinners, status),
    thru,
    teeTimeUtc: match.date,
    holeWinners,
  };
}

/** `competitions` is the team total, then the matches. Returns undefined before the teams are set. */
export function parseCup([total, ...matches]: unknown[]): GolfCup | undefined {
  const teams = totalSchema.safeParse(total).data?.competitors;
  if (!teams) return undefined;
  const pairedMatches = matches.filter(
    (match) => z.object({ competitors: z.array(z.unknown()).min(1) }).safeParse(match).success,
  );
  return {
    teams,
    matches: parseRecords(matchSchema, pairedMatches, 'golf match').map((match) =>
      parseMatch(match, teams[0]),
    ),
  };
}
