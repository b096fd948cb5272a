import { LEAGUES } from '@rafters/domain/leagues/leagues';
import type { PlayoffLeagueId } from '@rafters/domain/playoffs/playoffFormats';
import { z } from 'zod';

import type { PlayoffsProvider } from '../../../feeds/playoffs/playoffsProvider';
import type { HttpClient } from '../../httpClient';
import { lenient, parseRecords } from '../../parseRecords';
import { createEventSchemaWithExtras } from '../games/eventSchema';
import { fetchScoreboardEvents } from '../games/scoreboardRequest';
import { parseRoundName } from './roundNames';

/** Postseason and play-in. A regular-season game can have a headline such as "NBA Cup Semifinals". */
const POSTSEASON_TYPES = [3, 5];

const roundFieldsSchema = z.object({
  season: lenient(z.object({ type: lenient(z.number()), slug: lenient(z.string()) })),
  competitions: z.array(
    z.object({ notes: lenient(z.array(z.object({ headline: lenient(z.string()) }))) }),
  ),
});

function getRoundName(
  league: PlayoffLeagueId,
  { season, competitions }: z.infer<typeof roundFieldsSchema>,
): string | undefined {
  if (LEAGUES[league].sport === 'soccer') return season?.slug;
  return POSTSEASON_TYPES.includes(season?.type ?? 0)
    ? competitions[0]?.notes?.[0]?.headline
    : undefined;
}

export function createEspnPlayoffsProvider(http: HttpClient): PlayoffsProvider {
  return {
    getPostseasonGames: async (league, dayOrMonth) => {
      const events = await fetchScoreboardEvents(http, league, dayOrMonth);
      const schema = createEventSchemaWithExtras(league, roundFieldsSchema);
      return parseRecords(schema, events, 'event').flatMap(({ game, extras }) => {
        const round = parseRoundName(league, getRoundName(league, extras) ?? '');
        return round ? [{ ...round, game }] : [];
      });
    },
  };
}
