import type { Game } from '@rafters/domain/games/game';
import { getRankingsKey, isPollLeagueId, type Poll } from '@rafters/domain/games/gameFeeds';
import type { TeamLeagueId } from '@rafters/domain/leagues/leagues';

import type { FeedContext } from '../feedDefinition';

/** Returns undefined for a league without a poll, and while the poll is unavailable. */
export async function readPoll(
  league: TeamLeagueId,
  readOptionalFeed: FeedContext<unknown>['readOptionalFeed'],
): Promise<Poll | undefined> {
  return isPollLeagueId(league)
    ? (await readOptionalFeed(getRankingsKey(league)))?.data
    : undefined;
}

/** Joins by team id. Without a poll, the games keep the AP ranks that their source knew. */
export function addApRanks(games: Game[], poll: Poll | undefined): Game[] {
  if (!poll?.ranks.length) return games;
  const ranksByTeamId = new Map(poll.ranks.map(({ team, rank }) => [team.id, rank]));
  return games.map((game) => ({
    ...game,
    home: { ...game.home, apRank: ranksByTeamId.get(game.home.id) },
    away: { ...game.away, apRank: ranksByTeamId.get(game.away.id) },
  }));
}
