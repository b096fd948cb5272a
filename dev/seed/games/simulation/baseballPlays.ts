import type { BaseballSituation, Side } from '@rafters/domain/games/game';

import { getScore, isTied, type Play, type Simulation } from './play';

const INNING_COUNT = 9;
const OUT_DESCRIPTIONS = ['Strikeout swinging.', 'Groundout to short.', 'Flyout to center.'];

/** The first hit whose `threshold` exceeds a random value occurs; otherwise the batter is out. */
const HITS: [threshold: number, baseCount: number, description: string][] = [
  [0.04, 4, 'Home run to left.'],
  [0.11, 2, 'Double down the line.'],
  [0.33, 1, 'Single to right.'],
];

/** Appends one half inning to `plays`. The home side stops batting once it has won. */
function playHalfInning(plays: Play[], period: number, side: Side, { random }: Simulation): void {
  const hasWon = (): boolean =>
    side === 'home' && period >= INNING_COUNT && getScore(plays, 'home') > getScore(plays, 'away');
  let runnerBases: number[] = [];
  let outs = 0;
  while (outs < 3 && !hasWon()) {
    const value = random();
    const [, baseCount = 0, hitDescription] = HITS.find(([threshold]) => value < threshold) ?? [];
    const advancedBases = [0, ...runnerBases].map((base) => base + baseCount);
    runnerBases = advancedBases.filter((base) => base > 0 && base < 4);
    if (baseCount === 0) outs += 1;

    const [battingHalf, breakHalf] =
      side === 'away' ? (['top', 'middle'] as const) : (['bottom', 'end'] as const);
    const isOccupied = (base: number): boolean => outs < 3 && runnerBases.includes(base);
    const baseball: BaseballSituation = {
      half: outs < 3 ? battingHalf : breakHalf,
      balls: Math.floor(random() * 4),
      strikes: Math.floor(random() * 3),
      outs,
      bases: [isOccupied(1), isOccupied(2), isOccupied(3)],
    };
    plays.push({
      period,
      side,
      points: advancedBases.filter((base) => base >= 4).length,
      isHit: baseCount > 0,
      lastPlay: hitDescription ?? OUT_DESCRIPTIONS[plays.length % OUT_DESCRIPTIONS.length],
      baseball,
    });
  }
}

export function simulateBaseballPlays(simulation: Simulation): Play[] {
  const plays: Play[] = [];
  for (let inning = 1; inning <= INNING_COUNT || isTied(plays); inning++) {
    playHalfInning(plays, inning, 'away', simulation);
    playHalfInning(plays, inning, 'home', simulation);
  }
  return plays;
}
