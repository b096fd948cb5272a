import { isDefined } from '@rafters/domain/collections/arrays';
import type { Game, Series } from '@rafters/domain/games/game';
import { type GameLeagueId, LEAGUES } from '@rafters/domain/leagues/leagues';
import { z } from 'zod';

import { lenient } from '../../parseRecords';
import { competitorSchema, toGameTeam } from './competitorSchema';
import { oddsSchema, toOdds } from './oddsSchema';
import {
  goalSchema,
  situationSchema,
  toBaseballSituation,
  toFieldPosition,
} from './situationSchema';
import { statusSchema } from './statusSchema';
import { textSchema } from './teamSchema';

const REGULAR_SEASON_TYPE = 2;
const POSTSEASON_TYPE = 3;
const FIRST_COMMITTEE_POLL_WEEK = 10;

const broadcastSchema = z.object({
  names: lenient(z.array(textSchema)),
  media: lenient(z.object({ shortName: textSchema })),
});

const seriesSchema = z.object({
  summary: textSchema,
  completed: z.boolean().catch(false),
  competitors: z.array(z.object({ id: z.string(), wins: z.int().nonnegative() })),
});

const competitionSchema = z.object({
  status: lenient(statusSchema),
  competitors: z.array(competitorSchema),
  timeValid: lenient(z.boolean()),
  neutralSite: lenient(z.literal(true)),
  venue: lenient(z.object({ fullName: textSchema })),
  broadcasts: lenient(z.array(broadcastSchema)),
  notes: lenient(z.array(z.object({ headline: lenient(textSchema) }))),
  series: lenient(seriesSchema),
  leg: lenient(z.object({ value: z.int().positive() })),
  odds: lenient(z.array(lenient(oddsSchema))),
  situation: lenient(situationSchema),
  details: lenient(z.array(lenient(goalSchema))),
});
type Competition = z.infer<typeof competitionSchema>;

/** A schedule's event has `seasonType` in place of `season.type`, and no `status` of its own. */
const rawEventSchema = z.object({
  id: textSchema,
  date: z.iso.datetime({ offset: true, precision: -1 }).or(z.iso.datetime({ offset: true })),
  status: lenient(statusSchema),
  season: lenient(z.object({ type: lenient(z.number()), slug: lenient(textSchema) })),
  seasonType: lenient(z.object({ type: z.number() })),
  week: lenient(z.object({ number: z.int().positive() })),
  competitions: z.tuple([competitionSchema], z.unknown()),
});
type RawEvent = z.infer<typeof rawEventSchema>;

/** An event's rank is a seed in the postseason, and the playoff committee's late in football's. */
function hasApRanks(league: GameLeagueId, { season, week }: RawEvent): boolean {
  if (season?.type !== REGULAR_SEASON_TYPE) return false;
  const isEarlySeason = week !== undefined && week.number < FIRST_COMMITTEE_POLL_WEEK;
  return league === 'ncaab' || (league === 'ncaaf' && isEarlySeason);
}

function toSeries({ series }: Competition, { home, away }: Game): Series | undefined {
  const getWins = (teamId: string): number =>
    series?.competitors.find(({ id }) => id === teamId)?.wins ?? 0;
  return (
    series && {
      summary: series.summary,
      homeWins: getWins(home.id),
      awayWins: getWins(away.id),
      isCompleted: series.completed,
    }
  );
}

/** Turns "round-of-16" into "Round of 16". A league season's slug names no round. */
function toSoccerRoundLabel(slug: string | undefined): string | undefined {
  if (!slug || /^\d{4}|regular-season/.test(slug)) return undefined;
  return slug.replace(/-+/g, ' ').replace(/\b(?!of\b)[a-z]/g, (letter) => letter.toUpperCase());
}

function getLabelFields(event: RawEvent, game: Game): Partial<Game> {
  const [competition] = event.competitions;
  if (LEAGUES[game.league].sport === 'soccer') {
    return { roundLabel: toSoccerRoundLabel(event.season?.slug), leg: competition.leg?.value };
  }
  const headline = competition.notes?.[0]?.headline;
  const seasonType = event.season?.type ?? event.seasonType?.type;
  // Regular-season games can carry a `series` too, which must not be shown.
  if (seasonType === POSTSEASON_TYPE) {
    return { isPostseason: true, roundLabel: headline, series: toSeries(competition, game) };
  }
  const doubleheaderNumber = /^Doubleheader\D+(\d)/i.exec(headline ?? '')?.[1];
  if (doubleheaderNumber) return { doubleheaderNumber: Number(doubleheaderNumber) };
  const hasWeek = seasonType === REGULAR_SEASON_TYPE && LEAGUES[game.league].sport === 'football';
  return { note: headline, week: hasWeek ? event.week?.number : undefined };
}

function getPlayFields({ odds, situation, details }: Competition, game: Game): Partial<Game> {
  if (game.status === 'scheduled')
    return { odds: odds?.[0] && toOdds(odds[0], game.home, game.away) };
  const { sport } = LEAGUES[game.league];
  if (sport === 'soccer') return { goals: details?.filter(isDefined) };
  if (game.status !== 'live' || !situation) return {};
  return {
    lastPlay: situation.lastPlay?.text,
    fieldPosition: sport === 'football' ? toFieldPosition(situation, game) : undefined,
    baseball: sport === 'baseball' ? toBaseballSituation(situation, game) : undefined,
  };
}

function toGame(league: GameLeagueId, event: RawEvent): Game | undefined {
  const [competition] = event.competitions;
  const statusFields = event.status ?? competition.status;
  const hasStarted = statusFields?.status === 'live' || statusFields?.status === 'final';
  const [home, away] = ['home', 'away'].map((side) => {
    const competitor = competition.competitors.find(({ homeAway }) => homeAway === side);
    return (
      competitor && toGameTeam(competitor, { hasStarted, hasApRanks: hasApRanks(league, event) })
    );
  });
  if (!statusFields || !home || !away) return undefined;

  const [broadcast] = competition.broadcasts ?? [];
  const game: Game = {
    id: event.id,
    league,
    startUtc: new Date(event.date).toISOString(),
    isTimeTbd: (!hasStarted && competition.timeValid === false) || undefined,
    ...statusFields,
    home,
    away,
    channel: broadcast?.names?.[0] ?? broadcast?.media?.shortName,
    venue: competition.venue?.fullName,
    isNeutralSite: competition.neutralSite,
  };
  return { ...game, ...getLabelFields(event, game), ...getPlayFields(competition, game) };
}

/** Returns the schema of one element of `events`, in a scoreboard or in a team's schedule. */
export function createEventSchema(league: GameLeagueId): z.ZodType<Game> {
  return rawEventSchema.transform((event, context) => {
    const game = toGame(league, event);
    if (game) return game;
    context.addIssue(`event ${event.id} lacks a valid status, side or score`);
    return z.NEVER;
  });
}

/** As `createEventSchema`, and also parses the same event with `extrasSchema`. */
export function createEventSchemaWithExtras<Extras>(
  league: GameLeagueId,
  extrasSchema: z.ZodType<Extras>,
): z.ZodType<{ game: Game; extras: Extras }> {
  return z.preprocess(
    (event) => ({ game: event, extras: event }),
    z.object({ game: createEventSchema(league), extras: extrasSchema }),
  );
}
