import { formatCount, formatOrdinal } from '../text/formatText';
import type { BaseballSituation, FieldPosition, Game, Side } from './game';

const FIELD_YARDS = 100;
const MIDFIELD = 50;

export interface Possession extends FieldPosition {
  side: Side;
  /** Undefined when the line to gain is the goal line. */
  firstDownYardLine?: number;
  /** "4th & 9" or "1st & Goal". */
  downText: string;
  /** "ATL 14" or "50". */
  spotText: string;
}

/** Returns the state of the ball in a live football game; undefined at halftime and after a score. */
export function getPossession(game: Game): Possession | undefined {
  const { fieldPosition, home, away } = game;
  if (!fieldPosition || game.status !== 'live' || game.statusDetail === 'halftime')
    return undefined;
  const { possessionTeamId, yardLine, down, distance } = fieldPosition;
  const side = possessionTeamId === home.id ? 'home' : 'away';
  // The home side attacks toward 100 and the away side toward 0.
  const lineToGain = side === 'home' ? yardLine + distance : yardLine - distance;
  const isGoalToGo = lineToGain <= 0 || lineToGain >= FIELD_YARDS;
  const spotText =
    yardLine < MIDFIELD
      ? `${home.abbreviation} ${yardLine}`
      : `${away.abbreviation} ${FIELD_YARDS - yardLine}`;
  return {
    ...fieldPosition,
    side,
    firstDownYardLine: isGoalToGo ? undefined : lineToGain,
    downText: `${formatOrdinal(down)} & ${isGoalToGo ? 'Goal' : distance || 'Inches'}`,
    spotText: yardLine === MIDFIELD ? String(MIDFIELD) : spotText,
  };
}

/** Returns the count and the runners while a side bats; undefined between half innings. */
export function getAtBat({ status, statusDetail, baseball }: Game): BaseballSituation | undefined {
  const isBatting = baseball?.half === 'top' || baseball?.half === 'bottom';
  return status === 'live' && !statusDetail && isBatting ? baseball : undefined;
}

/** Returns "4th & 9 at ATL 14" or "1-2, 2 outs". */
export function formatSituation(game: Game): string | undefined {
  const possession = getPossession(game);
  if (possession) return `${possession.downText} at ${possession.spotText}`;
  const atBat = getAtBat(game);
  return atBat && `${atBat.balls}-${atBat.strikes}, ${formatCount(atBat.outs, 'out')}`;
}
