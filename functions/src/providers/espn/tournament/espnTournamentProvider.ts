import { getYear } from '@rafters/domain/time/zonedTime';
import { isBeforeTournamentWeeks } from '@rafters/domain/tournament/calendar';
import { getMeetingRound, SEED_ORDER } from '@rafters/domain/tournament/rounds';
import type { TournamentEvent } from '@rafters/domain/tournament/tournament';
import { z } from 'zod';

import type { TournamentProvider } from '../../../feeds/tournament/tournamentProvider';
import type { HttpClient } from '../../httpClient';
import { lenient, parseRecords } from '../../parseRecords';
import { createEventSchemaWithExtras } from '../games/eventSchema';
import { fetchScoreboardEvents } from '../games/scoreboardRequest';
import { parseHeadline } from './headline';

const TOURNAMENT_GROUP_ID = 100;
const TOURNAMENT_ID = 22;
const MONTHS = ['03', '04'];

/** In this tournament `curatedRank` is the seed. An undecided side has 99. */
const competitorSchema = z.object({
  homeAway: z.string(),
  curatedRank: lenient(z.object({ current: z.int().min(1).max(SEED_ORDER.length) })),
});

const competitionSchema = z.object({
  notes: z.tuple([z.object({ headline: z.string() })], z.unknown()),
  competitors: z.array(competitorSchema),
});

const tournamentEventSchema: z.ZodType<TournamentEvent> = createEventSchemaWithExtras(
  'ncaab',
  z.object({ competitions: z.tuple([competitionSchema], z.unknown()) }),
).transform(({ game, extras }, context) => {
  const [{ notes, competitors }] = extras.competitions;
  const [homeSeed, awaySeed] = ['home', 'away'].map(
    (side) => competitors.find(({ homeAway }) => homeAway === side)?.curatedRank?.current,
  );
  const { region, round: namedRound } = parseHeadline(notes[0].headline);
  // Two seeds of one region fix the round, however the headline words it.
  const round = region && homeSeed && awaySeed ? getMeetingRound(homeSeed, awaySeed) : namedRound;
  if (round !== undefined) return { region, round, game, homeSeed, awaySeed };
  context.addIssue(`headline "${notes[0].headline}" of event ${game.id} names no round`);
  return z.NEVER;
});

const tournamentIdSchema = z.object({
  competitions: z.tuple([z.object({ tournamentId: z.number() })], z.unknown()),
});

function isInOtherTournament(event: unknown): boolean {
  const tournamentId = tournamentIdSchema.safeParse(event).data?.competitions[0].tournamentId;
  return tournamentId !== undefined && tournamentId !== TOURNAMENT_ID;
}

export function createEspnTournamentProvider(http: HttpClient): TournamentProvider {
  async function fetchEvents(dayOrMonth: string): Promise<TournamentEvent[]> {
    const events = await fetchScoreboardEvents(http, 'ncaab', dayOrMonth, {
      groups: TOURNAMENT_GROUP_ID,
    });
    return parseRecords(
      tournamentEventSchema,
      events.filter((event) => !isInOtherTournament(event)),
      'tournament event',
    );
  }

  return {
    getSchedule: async (today) => {
      if (isBeforeTournamentWeeks(today)) return [];
      const months = MONTHS.map((month) => `${getYear(today)}-${month}`);
      return (await Promise.all(months.map(fetchEvents))).flat();
    },
    getDay: fetchEvents,
  };
}
