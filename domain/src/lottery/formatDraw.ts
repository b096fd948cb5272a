import { type Clock, formatDay, formatTime } from '../time/formatTime';
import { formatCalendarDate, getCalendarDate } from '../time/zonedTime';
import { getDrawTimeMs, getLatestDrawDate, getNextDrawDate } from './drawSchedule';
import type { LotteryGameId, LotteryResults } from './lottery';

/** Returns "Today 10:59 PM" in the owner's time zone. */
export function formatNextDraw(gameId: LotteryGameId, clock: Clock): string {
  const drawMs = getDrawTimeMs(gameId, getNextDrawDate(gameId, clock.nowMs));
  return `${formatDay(getCalendarDate(drawMs, clock.timeZone), clock)} ${formatTime(drawMs, clock)}`;
}

/** Returns a notice when a draw has taken place since the one in `results`. */
export function formatPendingDraw(results: LotteryResults, { nowMs }: Clock): string | undefined {
  const latestDate = getLatestDrawDate(results.game, nowMs);
  if (latestDate <= results.drawDate) return undefined;
  return `Waiting for ${formatCalendarDate(latestDate, 'dddd')}’s numbers`;
}
