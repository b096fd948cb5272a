import { deduplicateBy } from '@rafters/domain/collections/arrays';
import type { Game } from '@rafters/domain/games/game';
import { getGameDate } from '@rafters/domain/games/gameStatus';
import {
  addDays,
  type CalendarDate,
  EASTERN_TIME_ZONE,
  getCalendarDate,
} from '@rafters/domain/time/zonedTime';

import type { FeedResult, FeedSnapshot } from '../feedDefinition';
import { getGamesCadence } from '../games/gameCadence';
import { reconcileGames } from '../games/reconcileGames';

/*
 * A competition is loaded slowly as a whole. Only a day on which it still has a game to finish is
 * also loaded on its own, at the cadence of that day's games.
 */

/** A game with its place in a competition. */
interface Entry {
  game: Game;
}

export function isPending({ game }: Entry): boolean {
  return game.status === 'scheduled' || game.status === 'live';
}

/** Drops what no bracket shows, so that a competition's feed stays small and changes rarely. */
export function trimEntry<Item extends Entry>(entry: Item): Item {
  const { odds, lastPlay, fieldPosition, goals, ...game } = entry.game;
  return { ...entry, game };
}

/** Returns the result of a day's feed, in which a game that has started never regresses. */
export function createDayResult<Item extends Entry>(
  entries: Item[],
  previousEntries: Item[] | undefined,
  nowMs: number,
): FeedResult<Item[]> {
  const getGames = (items: Item[] = []): Game[] => items.map(({ game }) => game);
  const games = reconcileGames(getGames(previousEntries), getGames(entries), nowMs);
  const data = [...entries, ...(previousEntries ?? [])].filter(({ game }) => games.includes(game));
  return { data: data.map(trimEntry), ...getGamesCadence(games, nowMs) };
}

/** A competition's games do not disappear; such a response keeps the last good value. */
export function assertNotEmptied(entries: Entry[], previousEntries: Entry[] | undefined): void {
  if (entries.length === 0 && previousEntries?.some(({ game }) => game.status === 'final')) {
    throw new Error(`Implausible response: all ${previousEntries.length} games are missing`);
  }
}

/** Updates `entries` from yesterday's and today's feeds, each only if it has a pending game. */
export async function readActiveDays<Item extends Entry>(
  entries: Item[],
  nowMs: number,
  readDay: (date: CalendarDate) => Promise<FeedSnapshot<Item[]>>,
): Promise<{ entries: Item[]; days: FeedSnapshot<Item[]>[] }> {
  const today = getCalendarDate(nowMs, EASTERN_TIME_ZONE);
  const pendingDates = entries
    .filter(isPending)
    .map(({ game }) => getGameDate(game, EASTERN_TIME_ZONE));
  const activeDates = [addDays(today, -1), today].filter((date) => pendingDates.includes(date));
  const days = await Promise.all(activeDates.map(readDay));
  const allEntries = [...entries, ...days.flatMap(({ data }) => data)];
  return { entries: deduplicateBy(allEntries, ({ game }) => game.id), days };
}
