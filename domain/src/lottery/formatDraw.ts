import { formatCount } from '../text/formatText';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import { type Clock, formatDay, formatTime } from '../time/formatTime';
import { formatCalendarDate, getCalendarDate } from '../time/zonedTime';
import { getDrawTimeMs, getLatestDrawDate, getNextDrawDate } from './drawSchedule';
import { LOTTERY_GAMES, type LotteryGameId, type LotteryResults } from './lottery';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

function getNextDrawMs(gameId: LotteryGameId, nowMs: number): number {
  return getDrawTimeMs(gameId, getNextDrawDate(gameId, nowMs));
}

/** Returns "Drawn Mon, Wed and Sat". */
export function formatDrawDays(gameId: LotteryGameId): string {
  const names = LOTTERY_GAMES[gameId].drawWeekdays.map((weekday) => WEEKDAY_NAMES[weekday]);
  return `Drawn ${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

/** Returns "In 2 days", "In 3 hours" or "In 17 minutes". */
export function formatTimeToDraw(gameId: LotteryGameId, { nowMs }: Clock): string {
  const remainingMs = getNextDrawMs(gameId, nowMs) - nowMs;
  if (remainingMs < HOUR_MS)
    return `In ${formatCount(Math.ceil(remainingMs / MINUTE_MS), 'minute')}`;
  if (remainingMs < 2 * DAY_MS)
    return `In ${formatCount(Math.round(remainingMs / HOUR_MS), 'hour')}`;
  return `In ${formatCount(Math.floor(remainingMs / DAY_MS), 'day')}`;
}

/** Returns "Today 10:59 PM" in the owner's time zone. */
export function formatNextDraw(gameId: LotteryGameId, clock: Clock): string {
  const drawMs = getNextDrawMs(gameId, clock.nowMs);
  return `${formatDay(getCalendarDate(drawMs, clock.timeZone), clock)} ${formatTime(drawMs, clock)}`;
}

/** Returns a notice when a draw has taken place since the one in `results`. */
export function formatPendingDraw(results: LotteryResults, { nowMs }: Clock): string | undefined {
  const latestDate = getLatestDrawDate(results.game, nowMs);
  if (latestDate <= results.drawDate) return undefined;
  return `Waiting for ${formatCalendarDate(latestDate, 'dddd')}’s numbers`;
}
