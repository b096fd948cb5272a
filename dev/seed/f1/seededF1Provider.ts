import type { DriverPosition, Session, Weekend } from '@rafters/domain/f1/weekend';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@rafters/domain/time/durations';
import { getWeekday } from '@rafters/domain/time/zonedTime';
import type { F1Provider } from '@rafters/functions/feeds/f1/f1Provider';

import { createRandom } from '../random';
import { DRIVERS, GRANDS_PRIX } from './f1Tables';

type SessionPlan = [name: string, type: Session['type'], hoursBeforeRace: number];

const STANDARD_SESSIONS: SessionPlan[] = [
  ['Practice 1', 'timed', 49.5],
  ['Practice 2', 'timed', 46],
  ['Practice 3', 'timed', 26.5],
  ['Qualifying', 'timed', 23],
  ['Race', 'race', 0],
];
const SPRINT_SESSIONS: SessionPlan[] = [
  ['Practice 1', 'timed', 51.5],
  ['Sprint Qualifying', 'timed', 47.5],
  ['Sprint', 'sprint', 27],
  ['Qualifying', 'timed', 23],
  ['Race', 'race', 0],
];
const DURATION_MINUTES: Record<Session['type'], number> = { timed: 60, sprint: 35, race: 100 };
/** How many positions a driver can gain or lose against the order of `DRIVERS`. */
const PACE_SPREAD = 9;

/** The order drifts from one random order to another as `progress` goes from 0 to 1. */
function getPositions(seed: string, progress: number): DriverPosition[] {
  const random = createRandom(seed);
  return DRIVERS.map((driver, index) => ({
    driver,
    pace: index + PACE_SPREAD * (random() * (1 - progress) + random() * progress),
  }))
    .sort((first, second) => first.pace - second.pace)
    .map(({ driver }, index) => ({
      pos: index + 1,
      driver,
      shortName: driver.replace(/^(.)\S*/, '$1.'),
    }));
}

function createSession(
  [name, type, hoursBeforeRace]: SessionPlan,
  raceStartMs: number,
  raceLapCount: number,
  nowMs: number,
): Session {
  const startMs = raceStartMs - hoursBeforeRace * HOUR_MS;
  const startUtc = new Date(startMs).toISOString();
  if (nowMs < startMs) return { name, type, startUtc, status: 'scheduled', positions: [] };

  const progress = Math.min(1, (nowMs - startMs) / (DURATION_MINUTES[type] * MINUTE_MS));
  const lapCount = type === 'sprint' ? Math.round(raceLapCount / 3) : raceLapCount;
  return {
    name,
    type,
    startUtc,
    status: progress < 1 ? 'live' : 'final',
    lap: type === 'timed' ? undefined : Math.max(1, Math.ceil(progress * lapCount)),
    positions: getPositions(startUtc, progress),
  };
}

function createSeason(year: number, nowMs: number): Weekend[] {
  const firstOfMarch = `${year}-03-01`;
  const firstSundayMs = Date.parse(firstOfMarch) + ((7 - getWeekday(firstOfMarch)) % 7) * DAY_MS;
  return GRANDS_PRIX.map(([name, circuit, location, raceHourUtc, lapCount], index) => {
    const raceStartMs = firstSundayMs + index * 14 * DAY_MS + raceHourUtc * HOUR_MS;
    const plans = index % 3 === 1 ? SPRINT_SESSIONS : STANDARD_SESSIONS;
    return {
      id: `${year}-${index + 1}`,
      name: `${name} Grand Prix`,
      circuit,
      location,
      sessions: plans.map((plan) => createSession(plan, raceStartMs, lapCount, nowMs)),
    };
  });
}

export function createSeededF1Provider(getNowMs: () => number): F1Provider {
  return {
    getSeason: (year) => Promise.resolve(createSeason(year, getNowMs())),
    getCurrentWeekends: () => {
      const started = createSeason(new Date(getNowMs()).getUTCFullYear(), getNowMs()).filter(
        ({ sessions }) => sessions.some((session) => session.status !== 'scheduled'),
      );
      return Promise.resolve(started.slice(-1));
    },
  };
}
