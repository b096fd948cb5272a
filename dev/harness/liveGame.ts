import type { Game } from '@rafters/domain/games/game';
import { getScheduleKey, getScoreboardKey } from '@rafters/domain/games/gameFeeds';
import { HOUR_MS } from '@rafters/domain/time/durations';

import { EXAMPLE_GAMES } from '../seed/games/exampleGames';
import { publishFeed, type PublishOptions } from './publishFeed';

const EXAMPLE_GAME: Game = EXAMPLE_GAMES['football-live'];

export const CHIEFS_FOLLOW = `team:nfl:${EXAMPLE_GAME.away.id}=Chiefs`;
export const CHIEFS_SLIDE_TEST_ID = `slide:game/nfl/${EXAMPLE_GAME.id}`;

/** Makes one live game the Chiefs' only one; they have `score` against 24. */
export async function publishChiefsGame(
  { score = 27, ...fields }: Partial<Game> & { score?: number } = {},
  options?: PublishOptions,
): Promise<void> {
  const startUtc = new Date(Date.now() - HOUR_MS).toISOString();
  const game = { ...EXAMPLE_GAME, startUtc, away: { ...EXAMPLE_GAME.away, score }, ...fields };
  await publishFeed(getScheduleKey('nfl', game.away.id), { games: [] });
  await publishFeed(getScoreboardKey('nfl'), { games: [game] }, options);
}
