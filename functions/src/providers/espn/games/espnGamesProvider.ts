import type { Game, Team } from '@rafters/domain/games/game';
import type { Poll, PollEntry } from '@rafters/domain/games/gameFeeds';
import { type GameLeagueId, LEAGUES } from '@rafters/domain/leagues/leagues';
import { z } from 'zod';

import { FeedError } from '../../../feeds/feedError';
import type { GamesProvider } from '../../../feeds/games/gamesProvider';
import { type HttpClient, HttpError } from '../../httpClient';
import { lenient, parseRecords } from '../../parseRecords';
import { getSitePath } from '../leaguePaths';
import { createEventSchema } from './eventSchema';
import { eventListSchema, fetchScoreboardEvents } from './scoreboardRequest';
import { teamSchema, textSchema } from './teamSchema';

const MAX_TEAM_LIMIT = 1000;

const teamListSchema = z.object({
  sports: z.array(z.object({ leagues: z.array(z.object({ teams: z.array(z.unknown()) })) })),
});

const teamEntrySchema = z.object({ team: teamSchema }).transform(({ team }): Team => team);

const pollListSchema = z.object({
  rankings: z.array(
    z.object({
      type: lenient(z.string()),
      date: lenient(z.string().pipe(z.coerce.date())),
      ranks: lenient(z.array(z.unknown())),
    }),
  ),
});

const pollEntrySchema: z.ZodType<PollEntry> = z
  .object({
    current: z.int().positive(),
    previous: lenient(z.int().positive()),
    points: lenient(z.number()),
    firstPlaceVotes: lenient(z.int().positive()),
    recordSummary: lenient(textSchema),
    team: teamSchema,
  })
  .transform(({ current, previous, recordSummary, ...entry }) => ({
    ...entry,
    rank: current,
    previousRank: previous,
    record: recordSummary,
  }));

function parseGames(league: GameLeagueId, events: unknown[]): Game[] {
  return parseRecords(createEventSchema(league), events, `${league} event`);
}

function parsePoll(body: unknown): Poll {
  // Late in the football season the playoff committee's poll is listed first.
  const poll = pollListSchema.parse(body).rankings.find(({ type }) => type === 'ap');
  if (!poll) return { ranks: [] };
  if (!poll.ranks) throw new Error('The AP poll has no ranks array');
  return {
    publishedUtc: poll.date?.toISOString(),
    ranks: parseRecords(pollEntrySchema, poll.ranks, 'poll entry').sort((a, b) => a.rank - b.rank),
  };
}

function rethrowUnknownTeam(error: unknown): never {
  const isUnknownTeam = error instanceof HttpError && [400, 404].includes(error.status);
  throw isUnknownTeam ? new FeedError('not-found', error.message) : error;
}

export function createEspnGamesProvider(http: HttpClient): GamesProvider {
  return {
    getGames: async (league, dayOrMonth) =>
      parseGames(league, await fetchScoreboardEvents(http, league, dayOrMonth)),

    getSchedule: async (league, teamId) => {
      const path = getSitePath(league, `teams/${teamId}/schedule`);
      const requests = [http.getJson(path)];
      // A soccer schedule lists only results unless `fixture` asks for the coming matches.
      if (LEAGUES[league].sport === 'soccer')
        requests.push(http.getJson(path, { fixture: 'true' }));
      const bodies = await Promise.all(requests).catch(rethrowUnknownTeam);
      return bodies.flatMap((body) => parseGames(league, eventListSchema.parse(body).events));
    },

    getTeams: async (league) => {
      const body = await http.getJson(getSitePath(league, 'teams'), { limit: MAX_TEAM_LIMIT });
      const entries = teamListSchema.parse(body).sports[0]?.leagues[0]?.teams ?? [];
      return parseRecords(teamEntrySchema, entries, `${league} team`);
    },

    getPoll: async (league) => parsePoll(await http.getJson(getSitePath(league, 'rankings'))),
  };
}
