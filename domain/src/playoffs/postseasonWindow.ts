import { getKnownTeams } from '../games/gameTeams';
import { DAY_MS } from '../time/durations';
import type { PlayoffMatchup, PostseasonGame } from './playoffs';

/** The picture appears this long before the first game whose teams are known. */
export const LEAD_MS = 7 * DAY_MS;
/** The provider lists games without teams for weeks; only now is the regular season over. */
const SEEDS_ONLY_LEAD_MS = 2 * DAY_MS;
/** The champion stays this long after the last game. */
export const CHAMPION_RETENTION_MS = 7 * DAY_MS;
/** Longer than any break between rounds; ends a postseason whose final never arrives. */
const MAX_BREAK_MS = 35 * DAY_MS;

export function hasPostseasonBegun(games: readonly PostseasonGame[], nowMs: number): boolean {
  return games.some(({ game }) => {
    const leadMs = getKnownTeams(game).length === 2 ? LEAD_MS : SEEDS_ONLY_LEAD_MS;
    return Date.parse(game.startUtc) - leadMs <= nowMs;
  });
}

export function hasPostseasonEnded(matchups: readonly PlayoffMatchup[], nowMs: number): boolean {
  const startTimes = matchups.flatMap(({ games }) =>
    games.map((game) => Date.parse(game.startUtc)),
  );
  if (startTimes.length === 0) return false;
  const hasChampion = matchups.some(({ roundId, winnerId }) => roundId === 'final' && winnerId);
  return nowMs > Math.max(...startTimes) + (hasChampion ? CHAMPION_RETENTION_MS : MAX_BREAK_MS);
}
