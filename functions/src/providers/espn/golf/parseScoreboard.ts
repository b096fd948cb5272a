import { isDefined, sumBy } from '@rafters/domain/collections/arrays';
import {
  type GolfCard,
  type GolfCardRound,
  type GolfEventCards,
  type GolfFormat,
  HOLE_COUNT,
  type PlayedHole,
} from '@rafters/domain/golf/golf';
import { countPlayedHoles, createHoleValues, sumStrokes } from '@rafters/domain/golf/scoring';
import { z } from 'zod';

import { lenient, parseRecords } from '../../parseRecords';
import {
  athleteNameSchema,
  competitionSchema,
  DEFAULT_ROUND_COUNT,
  eventSchema,
  getEventStatus,
  getPlayedHoles,
  idSchema,
  isPlayedRound,
  parSchema,
  responseSchema,
  type RoundLine,
  roundLineSchema,
} from './golfSchemas';

/** A round total without hole scores is taken as a full round from this many strokes. */
const MIN_FULL_ROUND_STROKES = 57;

const competitorSchema = z
  .object({
    id: idSchema,
    order: lenient(z.number()),
    athlete: lenient(athleteNameSchema),
    team: lenient(athleteNameSchema),
    linescores: lenient(z.array(lenient(roundLineSchema))).transform((lines) =>
      (lines ?? []).filter(isDefined),
    ),
  })
  .refine(({ athlete, team }) => athlete ?? team, 'competitor has no name');
type Competitor = z.infer<typeof competitorSchema>;

/** This response names no scoring system, but only in Stableford is a round's value its score. */
function getFormat(competitors: Competitor[]): GolfFormat {
  if (competitors.some(({ athlete }) => !athlete)) return 'pairs';
  const lines = competitors.flatMap(({ linescores }) => linescores).filter(isPlayedRound);
  const hasPoints = lines.length > 0 && lines.every((line) => line.value === line.displayValue);
  return hasPoints ? 'stableford' : 'stroke';
}

/** A very high score has the type "OTHER". When it is the only one, the round's total gives its par. */
function fillMissingPar(holes: PlayedHole[], { value, displayValue }: RoundLine): PlayedHole[] {
  const hasOneMissingPar = holes.filter(({ par }) => par === null).length === 1;
  if (!hasOneMissingPar || value === undefined || displayValue === undefined) return holes;
  const missingPar = value - displayValue - sumBy(holes, ({ par }) => par ?? 0);
  return holes.map((hole) => ({
    ...hole,
    par: hole.par ?? parSchema.safeParse(missingPar).data ?? null,
  }));
}

function parseRound(line: RoundLine, format: GolfFormat): GolfCardRound {
  const isStableford = format === 'stableford';
  const listedHoles = fillMissingPar(getPlayedHoles(line), line);
  // Stableford hole values can be points, which no par explains and which are never shown as strokes.
  const hasStrokes =
    !isStableford ||
    (listedHoles.length === line.linescores?.length &&
      sumBy(listedHoles, ({ strokes }) => strokes) !== line.value);
  const playedHoles = hasStrokes ? listedHoles : [];

  const holesByNumber = new Map(playedHoles.map((hole) => [hole.hole, hole]));
  const holes = createHoleValues((hole) => holesByNumber.get(hole)?.strokes);
  const strokes = isStableford ? sumStrokes(holes) : line.value || sumStrokes(holes);
  const listedHoleCount = line.linescores?.length ?? 0;
  return {
    round: line.period,
    strokes,
    toPar: line.displayValue ?? null,
    isComplete:
      countPlayedHoles(holes) > 0 || isStableford
        ? listedHoleCount >= HOLE_COUNT
        : (strokes ?? 0) >= MIN_FULL_ROUND_STROKES,
    holes,
    pars: createHoleValues((hole) => holesByNumber.get(hole)?.par),
    startHole: playedHoles[0]?.hole,
  };
}

function parseCard(competitor: Competitor, format: GolfFormat, currentRound: number): GolfCard {
  const { id, athlete, team, linescores } = competitor;
  const playoffLine = linescores.find(({ period }) => period === DEFAULT_ROUND_COUNT + 1);
  return {
    id,
    name: (athlete ?? team)?.displayName ?? '',
    country: athlete?.flag?.alt,
    // Every entry that is still in the field has a line for the current round, played or not.
    isActive:
      currentRound === 1 ||
      linescores.some(({ period }) => period >= Math.min(currentRound, DEFAULT_ROUND_COUNT)),
    rounds: linescores
      .filter((line) => line.period <= DEFAULT_ROUND_COUNT)
      .filter((line) => isPlayedRound(line) || getPlayedHoles(line).length > 0)
      .map((line) => parseRound(line, format)),
    playoffHoles:
      playoffLine && currentRound > DEFAULT_ROUND_COUNT ? getPlayedHoles(playoffLine) : undefined,
  };
}

function parseEvent(event: z.infer<typeof eventSchema>): GolfEventCards {
  const competition = competitionSchema.parse(event.competitions?.[0] ?? {});
  const round = competition.status?.period || 1;
  const competitors = parseRecords(competitorSchema, competition.competitors ?? [], 'golf card');
  const format = getFormat(competitors);
  return {
    id: event.id,
    name: event.name,
    format,
    status: getEventStatus(event.status, competition.status),
    round,
    roundCount: DEFAULT_ROUND_COUNT,
    startUtc: event.date,
    endUtc: event.endDate,
    cards: competitors
      .sort(
        (first, second) =>
          (first.order ?? competitors.length) - (second.order ?? competitors.length),
      )
      .map((competitor) => parseCard(competitor, format, round)),
  };
}

/** Leaves out match play, which has a competition per match and holes won in place of strokes. */
export function parseScoreboard(body: unknown): GolfEventCards[] {
  return parseRecords(eventSchema, responseSchema.parse(body).events, 'golf event')
    .filter(({ competitions = [] }) => competitions.length <= 1)
    .map(parseEvent);
}
