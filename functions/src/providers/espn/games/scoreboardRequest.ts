import type { GameLeagueId } from '@rafters/domain/leagues/leagues';
import { z } from 'zod';

import type { HttpClient } from '../../httpClient';
import { getSitePath, MAX_EVENT_LIMIT } from '../leaguePaths';

/** Division I basketball and FBS football. Without `groups`, only ranked teams' games are listed. */
const GROUP_IDS: Partial<Record<GameLeagueId, number>> = { ncaab: 50, ncaaf: 80 };

export const eventListSchema = z.object({ events: z.array(z.unknown()) });

/**
 * Returns a scoreboard's unparsed events. `dates` is a US Eastern day, month or year, with or
 * without dashes; the provider refuses a range. `query` adds or overrides parameters.
 */
export async function fetchScoreboardEvents(
  http: HttpClient,
  league: GameLeagueId,
  dates: string,
  query: Record<string, string | number> = {},
): Promise<unknown[]> {
  const groups = GROUP_IDS[league];
  const body = await http.getJson(getSitePath(league, 'scoreboard'), {
    dates: dates.replaceAll('-', ''),
    limit: MAX_EVENT_LIMIT,
    ...(groups && { groups }),
    ...query,
  });
  return eventListSchema.parse(body).events;
}
