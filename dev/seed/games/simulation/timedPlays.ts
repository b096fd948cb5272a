import { LEAGUES } from '@rafters/domain/leagues/leagues';

import { createBreak, formatClock, isTied, type Play, type Simulation } from './play';

/** The first outcome whose `threshold` exceeds a random value occurs. */
type Outcome = [threshold: number, points: number, description: string];

const BASKETBALL_OUTCOMES: Outcome[] = [
  [0.13, 3, 'Three-pointer from the corner'],
  [0.3, 2, 'Driving layup'],
  [0.42, 2, 'Pull-up jumper'],
  [0.47, 1, 'One of two free throws'],
  [0.85, 0, 'Defensive rebound'],
  [1, 0, 'Steal'],
];

const HOCKEY_OUTCOMES: Outcome[] = [
  [0.035, 1, 'Goal on a wrist shot from the slot'],
  [0.5, 0, 'Shot on goal'],
  [0.8, 0, 'Faceoff won'],
  [1, 0, 'Blocked shot'],
];

const SOCCER_OUTCOMES: Outcome[] = [
  [0.032, 1, ''],
  [1, 0, ''],
];

const OVERTIME_SECONDS = 300;
const PERIOD_MINUTES: Partial<Record<string, number>> = { nba: 12, wnba: 10, ncaab: 20, nhl: 20 };
const DEFAULT_PLAY_SECONDS = 14;
/** The slower pace of college basketball gives about 72 points a side. */
const PLAY_SECONDS: Partial<Record<string, number>> = { ncaab: 17, nhl: 21 };

function createPlay(simulation: Simulation, outcomes: Outcome[], period: number): Play {
  const side = simulation.random() < 0.5 ? 'home' : 'away';
  const value = simulation.random();
  const [, points = 0, description] = outcomes.find(([threshold]) => value < threshold) ?? [];
  const lastPlay = description ? `${description}, ${simulation[side].shortName}` : undefined;
  return { period, side, points, lastPlay };
}

/** Simulates basketball or hockey: a clock that counts down, then overtime until a side leads. */
export function simulateTimedPlays(simulation: Simulation): Play[] {
  const { sport, periodCount } = LEAGUES[simulation.league];
  const isHockey = sport === 'hockey';
  const playSeconds = PLAY_SECONDS[simulation.league] ?? DEFAULT_PLAY_SECONDS;
  const plays: Play[] = [];
  for (let period = 1; period <= periodCount || isTied(plays); period++) {
    if (period > 1) plays.push(...createBreak(period - 1, periodCount));
    const isOvertime = period > periodCount;
    const periodSeconds = isOvertime
      ? OVERTIME_SECONDS
      : (PERIOD_MINUTES[simulation.league] ?? 0) * 60;
    for (let seconds = periodSeconds - playSeconds; seconds > 0; seconds -= playSeconds) {
      const play = createPlay(simulation, isHockey ? HOCKEY_OUTCOMES : BASKETBALL_OUTCOMES, period);
      plays.push({ ...play, clock: formatClock(seconds) });
      if (isHockey && isOvertime && play.points > 0) break;
    }
  }
  return plays;
}

/** Simulates one play a minute. A knockout match that is level has extra time, then penalties. */
export function simulateSoccerPlays(simulation: Simulation): Play[] {
  const plays: Play[] = [];
  const playPeriod = (period: number, firstMinute: number, lastMinute: number): void => {
    for (let minute = firstMinute; minute <= lastMinute; minute++) {
      plays.push({ ...createPlay(simulation, SOCCER_OUTCOMES, period), clock: `${minute}'` });
    }
  };
  playPeriod(1, 1, 45);
  plays.push(...createBreak(1, 2));
  playPeriod(2, 46, 90);
  if (simulation.allowsDraw || !isTied(plays)) return plays;

  playPeriod(3, 91, 105);
  playPeriod(4, 106, 120);
  const shootout: Play = { period: 5, side: 'home', points: 0, statusDetail: 'shootout' };
  return isTied(plays) ? [...plays, shootout, shootout, shootout] : plays;
}
