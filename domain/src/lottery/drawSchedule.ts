import {
  addDays,
  type CalendarDate,
  EASTERN_TIME_ZONE,
  getCalendarDate,
  getEpochMs,
  getWeekday,
} from '../time/zonedTime';
import { LOTTERY_GAMES, type LotteryGameId } from './lottery';

export function isDrawDay(gameId: LotteryGameId, date: CalendarDate): boolean {
  return LOTTERY_GAMES[gameId].drawWeekdays.includes(getWeekday(date));
}

export function getDrawTimeMs(gameId: LotteryGameId, date: CalendarDate): number {
  return getEpochMs(date, LOTTERY_GAMES[gameId].drawMinuteOfDay, EASTERN_TIME_ZONE);
}

/** Returns the date of the latest draw that has taken place, published or not. */
export function getLatestDrawDate(gameId: LotteryGameId, nowMs: number): CalendarDate {
  let date = getCalendarDate(nowMs, EASTERN_TIME_ZONE);
  while (!isDrawDay(gameId, date) || getDrawTimeMs(gameId, date) > nowMs) date = addDays(date, -1);
  return date;
}

export function getNextDrawDate(gameId: LotteryGameId, nowMs: number): CalendarDate {
  let date = addDays(getLatestDrawDate(gameId, nowMs), 1);
  while (!isDrawDay(gameId, date)) date = addDays(date, 1);
  return date;
}
