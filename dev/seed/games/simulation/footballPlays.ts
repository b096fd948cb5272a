import type { Side } from '@rafters/domain/games/game';
import { getOpposingSide } from '@rafters/domain/games/gameStatus';
import { formatCount } from '@rafters/domain/text/formatText';

import { createBreak, formatClock, isTied, type Play, type Simulation } from './play';

const PERIOD_COUNT = 4;
const PERIOD_SECONDS = 900;
const PLAY_SECONDS = 23;
const KICKOFF_YARDS = 25;
const FIELD_GOAL_RANGE_YARDS = 62;
const PUNT_YARDS = 42;

/** Yards are measured from the goal line of `side`, which has the ball. */
interface Drive {
  side: Side;
  startYards: number;
  yards: number;
  down: number;
  distance: number;
}

interface Snap {
  drive: Drive;
  points: number;
  description: string;
}

function startDrive(side: Side, yards: number): Drive {
  return { side, startYards: yards, yards, down: 1, distance: 10 };
}

function simulateSnap(drive: Drive, simulation: Simulation): Snap {
  const { shortName } = simulation[drive.side];
  const opponent = getOpposingSide(drive.side);
  const kickoff = startDrive(opponent, KICKOFF_YARDS);
  if (drive.down === 4 && drive.yards >= FIELD_GOAL_RANGE_YARDS) {
    const description = `${shortName} field goal from ${117 - drive.yards} yards is good.`;
    return { drive: kickoff, points: 3, description };
  }
  if (drive.down === 4) {
    const nextDrive = startDrive(opponent, Math.max(10, 100 - drive.yards - PUNT_YARDS));
    return { drive: nextDrive, points: 0, description: `${shortName} punt, fair catch.` };
  }

  const gain = Math.floor(simulation.random() ** 2.4 * 24);
  const yards = drive.yards + gain;
  if (yards >= 100) {
    const description = `Touchdown, ${shortName}. The extra point is good.`;
    return { drive: kickoff, points: 7, description };
  }
  const downs =
    gain >= drive.distance
      ? { down: 1, distance: Math.min(10, 100 - yards) }
      : { down: drive.down + 1, distance: drive.distance - gain };
  const playType = gain > 7 ? 'Pass short right' : 'Run up the middle';
  const description =
    gain === 0 ? 'Pass incomplete deep left.' : `${playType} for ${formatCount(gain, 'yard')}.`;
  return { drive: { ...drive, ...downs, yards }, points: 0, description };
}

export function simulateFootballPlays(simulation: Simulation): Play[] {
  const plays: Play[] = [];
  let drive = startDrive('away', KICKOFF_YARDS);
  for (let period = 1; period <= PERIOD_COUNT || isTied(plays); period++) {
    if (period > 1) plays.push(...createBreak(period - 1, PERIOD_COUNT));
    if (period === 3) drive = startDrive('home', KICKOFF_YARDS);
    for (let seconds = PERIOD_SECONDS - PLAY_SECONDS; seconds > 0; seconds -= PLAY_SECONDS) {
      const { side } = drive;
      const snap = simulateSnap(drive, simulation);
      drive = snap.drive;
      const toYardLine = (yards: number): number => (drive.side === 'home' ? yards : 100 - yards);
      const fieldPosition = {
        possessionTeamId: simulation[drive.side].id,
        yardLine: toYardLine(drive.yards),
        driveStartYardLine: toYardLine(drive.startYards),
        down: drive.down,
        distance: drive.distance,
      };
      plays.push({
        period,
        side,
        points: snap.points,
        clock: formatClock(seconds),
        lastPlay: snap.description,
        fieldPosition: snap.points > 0 ? undefined : fieldPosition,
      });
      if (period > PERIOD_COUNT && snap.points > 0) break;
    }
  }
  return plays;
}
