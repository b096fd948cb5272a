import { isDefined } from '@rafters/domain/collections/arrays';
import type {
  GolfCourse,
  GolfCut,
  GolfEntry,
  GolfEvent,
  GolfFormat,
} from '@rafters/domain/golf/golf';
import { createHoleValues } from '@rafters/domain/golf/scoring';
import { z } from 'zod';

import { lenient, parseRecords } from '../../parseRecords';
import {
  athleteNameSchema,
  competitionSchema,
  DEFAULT_ROUND_COUNT,
  eventSchema,
  getEventStatus,
  holeNumberSchema,
  parSchema,
  responseSchema,
} from './golfSchemas';
import { parseCup } from './parseCup';
import { competitorSchema, parseEntry } from './parseEntry';

const FORMATS_BY_SCORING_SYSTEM = new Map<string, GolfFormat>([
  ['Teamstroke', 'pairs'],
  ['Match', 'match'],
  ['Modified Stableford', 'stableford'],
]);

const optionalText = lenient(z.string().min(1));
const optionalCount = lenient(z.int().positive());

const courseSchema = z
  .object({
    name: z.string(),
    host: lenient(z.boolean()),
    shotsToPar: optionalCount,
    totalYards: optionalCount,
    address: lenient(z.object({ city: optionalText, state: optionalText, country: optionalText })),
    holes: lenient(
      z.array(
        lenient(
          z.object({ number: holeNumberSchema, shotsToPar: parSchema, totalYards: optionalCount }),
        ),
      ),
    ),
  })
  .transform(({ name, host = false, shotsToPar, totalYards, address, holes = [] }): GolfCourse => {
    const holesByNumber = new Map(holes.map((hole) => [hole?.number, hole]));
    const location = [address?.city, address?.state ?? address?.country].filter(isDefined);
    return {
      name,
      isHost: host,
      location: location.join(', ') || undefined,
      par: shotsToPar,
      totalYards,
      pars: createHoleValues((hole) => holesByNumber.get(hole)?.shotsToPar),
      yards: createHoleValues((hole) => holesByNumber.get(hole)?.totalYards),
    };
  });

const tournamentSchema = z.object({
  scoringSystem: lenient(z.object({ name: z.string() })),
  numberOfRounds: lenient(z.int().min(1).max(5)),
  cutRound: optionalCount,
  cutScore: lenient(z.int()),
  cutCount: optionalCount,
});

const leaderboardEventSchema = eventSchema.extend({
  primary: lenient(z.boolean()),
  tournament: lenient(tournamentSchema),
  courses: lenient(z.array(lenient(courseSchema))),
  displayPurse: optionalText,
  defendingChampion: lenient(z.object({ athlete: athleteNameSchema })),
});

/** A zero `cutCount` means that there is no cut yet. The cut is a projection until it is applied. */
function getCut(
  { cutRound, cutScore, cutCount }: z.infer<typeof tournamentSchema>,
  entries: GolfEntry[],
  round: number,
): GolfCut | undefined {
  if (cutCount === undefined || cutScore === undefined) return undefined;
  if (entries.some(({ status }) => status === 'cut'))
    return { toPar: cutScore, isProjected: false };
  return round <= (cutRound ?? 0) ? { toPar: cutScore, isProjected: true } : undefined;
}

function parseEvent(event: z.infer<typeof leaderboardEventSchema>): GolfEvent {
  const { tournament = {}, competitions = [] } = event;
  const roundCount = tournament.numberOfRounds ?? DEFAULT_ROUND_COUNT;
  // Match play nests its competitions by session.
  const format = Array.isArray(competitions[0])
    ? 'match'
    : (FORMATS_BY_SCORING_SYSTEM.get(tournament.scoringSystem?.name ?? '') ?? 'stroke');
  const competition = competitionSchema.parse(competitions.flat()[0] ?? {});
  const round = competition.status?.period || 1;

  const competitors = format === 'match' ? [] : (competition.competitors ?? []);
  const entries = parseRecords(competitorSchema, competitors, 'golf competitor')
    .sort(
      (first, second) =>
        (first.sortOrder ?? competitors.length) - (second.sortOrder ?? competitors.length),
    )
    .map((competitor) => parseEntry(competitor, format, roundCount));
  const cup = format === 'match' ? parseCup(competitions.flat()) : undefined;

  const status = getEventStatus(event.status, competition.status);
  const isBetweenSessions = cup?.matches.every((match) => match.status !== 'live');
  return {
    id: event.id,
    name: event.name,
    format,
    status: status === 'live' && isBetweenSessions ? 'roundComplete' : status,
    round,
    roundCount,
    startUtc: event.date,
    endUtc: event.endDate,
    courses: (event.courses ?? []).filter(isDefined),
    purse: event.displayPurse,
    defendingChampion: event.defendingChampion?.athlete.displayName,
    cut: getCut(tournament, entries, round),
    entries,
    cup,
  };
}

export function parseLeaderboard(body: unknown): GolfEvent[] {
  return parseRecords(leaderboardEventSchema, responseSchema.parse(body).events, 'golf event')
    .sort((first, second) => Number(second.primary ?? false) - Number(first.primary ?? false))
    .map(parseEvent);
}
