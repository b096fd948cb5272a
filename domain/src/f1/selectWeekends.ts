import { HOUR_MS } from '../time/durations';
import { type F1Weekend, getNextSession, getRace, getStartMs, type Weekend } from './weekend';

/** A race that is still listed as scheduled this long after its start did not take place. */
const RACE_TIMEOUT_MS = 24 * HOUR_MS;

function getRaceStartMs(weekend: Weekend): number {
  const race = getRace(weekend);
  return race ? getStartMs(race) : 0;
}

/** Returns the weekends that have a race which is not canceled, in calendar order. */
function getHeldWeekends(weekends: readonly Weekend[]): Weekend[] {
  return weekends
    .filter((weekend) => (getRace(weekend)?.status ?? 'canceled') !== 'canceled')
    .sort((first, second) => getRaceStartMs(first) - getRaceStartMs(second));
}

/** The provider has no round numbers, and a canceled weekend does not take one. */
export function numberRounds(season: readonly Weekend[]): Weekend[] {
  // One weekend on its own says nothing about its position in the season.
  const isWholeSeason = season.length > 1;
  return getHeldWeekends(season).map((weekend, index) => ({
    ...weekend,
    round: isWholeSeason ? index + 1 : undefined,
  }));
}

function hasResults(weekend: Weekend): boolean {
  const race = getRace(weekend);
  return race?.status === 'final' && race.positions.length > 0;
}

/** Returns the latest weekend with race results, and the weekends that are still to finish. */
export function splitCalendar(
  weekends: readonly Weekend[],
  nowMs: number,
): { lastWeekend?: Weekend; upcoming: Weekend[] } {
  const held = getHeldWeekends(weekends);
  const lastWeekend = held.filter(hasResults).at(-1);
  const upcoming = held
    .slice(lastWeekend ? held.indexOf(lastWeekend) + 1 : 0)
    .filter(
      (weekend) =>
        getRace(weekend)?.status === 'live' || getRaceStartMs(weekend) + RACE_TIMEOUT_MS > nowMs,
    );
  return { lastWeekend, upcoming };
}

export function createF1Weekend(weekends: readonly Weekend[], nowMs: number): F1Weekend {
  const { lastWeekend, upcoming } = splitCalendar(weekends, nowMs);
  const [weekend] = upcoming;
  return {
    round: (weekend ?? lastWeekend)?.round,
    lastResults: (lastWeekend && getRace(lastWeekend)?.positions) ?? [],
    nextSessionUtc: upcoming.map((next) => getNextSession(next, nowMs)).find(Boolean)?.startUtc,
    lastWeekend,
    weekend,
  };
}
