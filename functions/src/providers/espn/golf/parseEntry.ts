import {
  type GolfEntry,
  type GolfEntryStatus,
  type GolfFormat,
  type GolfRoundScore,
  HOLE_COUNT,
} from '@rafters/domain/golf/golf';
import { NO_POSITION, sumRoundsToPar } from '@rafters/domain/golf/scoring';
import { z } from 'zod';

import { lenient } from '../../parseRecords';
import {
  getPlayedHoles,
  golferSchema,
  holeNumberSchema,
  idSchema,
  instantSchema,
  isPlayedRound,
  rosterSchema,
  roundLineSchema,
  toParSchema,
} from './golfSchemas';

/** No tour course has a lower par, and no 17 holes of one add up to it. */
const MIN_COURSE_PAR = 70;

const EXIT_STATUSES = new Map<string, GolfEntryStatus>([
  ['CUT', 'cut'],
  ['WD', 'withdrawn'],
  ['DQ', 'disqualified'],
]);

export const competitorSchema = z
  .object({
    id: idSchema,
    sortOrder: lenient(z.number()),
    movement: lenient(z.int()),
    athlete: lenient(golferSchema),
    roster: lenient(rosterSchema),
    team: lenient(z.object({ displayName: z.string().min(1) })),
    status: z.object({
      type: z.object({ name: z.string(), shortDetail: lenient(z.string()) }),
      period: lenient(z.int().positive()),
      position: lenient(z.object({ displayName: z.string().min(1) })),
      thru: lenient(z.int().min(0).max(HOLE_COUNT)),
      startHole: lenient(holeNumberSchema),
      teeTime: lenient(instantSchema),
      playoff: lenient(z.boolean()),
    }),
    linescores: lenient(z.array(lenient(roundLineSchema))),
    statistics: lenient(
      z.array(lenient(z.object({ name: z.string(), displayValue: toParSchema }))),
    ),
  })
  .refine(({ athlete, roster, team }) => athlete ?? roster ?? team, 'competitor has no name');
type Competitor = z.infer<typeof competitorSchema>;

function getEntryStatus({ type, thru = 0 }: Competitor['status']): GolfEntryStatus {
  const exitStatus = EXIT_STATUSES.get(type.shortDetail ?? '');
  if (exitStatus) return exitStatus;
  if (type.name === 'STATUS_CUT') return 'out';
  if (type.name === 'STATUS_FINISH' || thru === HOLE_COUNT) return 'finished';
  return type.name === 'STATUS_IN_PROGRESS' || thru > 0 ? 'playing' : 'scheduled';
}

function getTotalToPar(
  { statistics }: Competitor,
  status: GolfEntryStatus,
  rounds: GolfRoundScore[],
): number | null {
  const roundsTotal = sumRoundsToPar(rounds);
  // After a withdrawal without hole scores, `scoreToPar` holds the strokes: +75 for a round of 75.
  if (status === 'withdrawn' || status === 'disqualified') return roundsTotal;
  const scoreToPar = statistics?.find((statistic) => statistic?.name === 'scoreToPar');
  return scoreToPar?.displayValue ?? roundsTotal;
}

export function parseEntry(
  competitor: Competitor,
  format: GolfFormat,
  roundCount: number,
): GolfEntry {
  const { id, athlete, roster, team, movement = 0, status: espnStatus } = competitor;
  const { period = 1, thru = 0, type } = espnStatus;
  const lines = (competitor.linescores ?? []).filter((line) => line !== undefined);
  const playoffLine = lines.find((line) => line.period === roundCount + 1);
  const hasExited = type.name === 'STATUS_CUT' || EXIT_STATUSES.has(type.shortDetail ?? '');
  // In a playoff, `thru`, `startHole` and `teeTime` describe the extra holes.
  const isInPlayoff = !hasExited && (espnStatus.playoff ?? period > roundCount);
  const status = isInPlayoff ? 'finished' : getEntryStatus(espnStatus);

  const rounds = lines
    .filter((line) => line.period <= roundCount && isPlayedRound(line))
    .map(({ period: round, value, displayValue }): GolfRoundScore => {
      const strokes = format === 'stableford' || !value ? null : value;
      const toPar = displayValue ?? null;
      const hasFullPar = strokes !== null && toPar !== null && strokes - toPar >= MIN_COURSE_PAR;
      const isComplete = round < period || status === 'finished' || status === 'cut' || hasFullPar;
      return { round, strokes, toPar, isComplete };
    });

  return {
    id,
    golfers: roster ?? [athlete ?? { id, name: team?.displayName ?? '' }],
    position: (hasExited ? type.shortDetail : espnStatus.position?.displayName) ?? NO_POSITION,
    toPar: getTotalToPar(competitor, status, rounds),
    status,
    round: Math.min(period, roundCount),
    // The provider counts a rise as negative.
    positionsGained: 0 - movement,
    rounds,
    ...(isInPlayoff
      ? { thru: HOLE_COUNT, playoffHoles: playoffLine ? getPlayedHoles(playoffLine) : [] }
      : { thru, startHole: espnStatus.startHole, teeTimeUtc: espnStatus.teeTime }),
  };
}
