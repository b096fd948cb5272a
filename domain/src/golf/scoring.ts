import { createRange, isDefined, sumBy } from '../collections/arrays';
import { formatSigned } from '../text/formatText';
import {
  type GolfCardRound,
  type GolfEntry,
  type GolfEntryStatus,
  type GolfFormat,
  type GolfRoundScore,
  HOLE_COUNT,
  type HoleValues,
} from './golf';

/** `albatross` includes a hole in one, and `doubleBogey` anything worse. */
export type HoleResult = 'albatross' | 'eagle' | 'birdie' | 'par' | 'bogey' | 'doubleBogey';

const ACTIVE_STATUSES: readonly GolfEntryStatus[] = ['scheduled', 'playing', 'finished'];

export const NO_POSITION = '-';

/** Returns undefined when the result depends on a `par` that is unknown. */
export function getHoleResult(strokes: number, par: number | null): HoleResult | undefined {
  if (strokes === 1) return 'albatross';
  if (par === null) return undefined;
  const toPar = strokes - par;
  if (toPar <= -3) return 'albatross';
  if (toPar === -2) return 'eagle';
  if (toPar === -1) return 'birdie';
  if (toPar === 0) return 'par';
  return toPar === 1 ? 'bogey' : 'doubleBogey';
}

export function createHoleValues(
  getValue: (hole: number) => number | null | undefined = () => null,
): HoleValues {
  return createRange(HOLE_COUNT).map((index) => getValue(index + 1) ?? null);
}

export function countPlayedHoles(holes: HoleValues): number {
  return holes.filter(isDefined).length;
}

/** Returns the strokes so far, or null when no hole has been played. */
export function sumStrokes(holes: HoleValues): number | null {
  return holes.some(isDefined) ? sumBy(holes, (strokes) => strokes ?? 0) : null;
}

/** Returns the sum, or null when any value is unknown. */
export function sumKnownValues(values: (number | null)[]): number | null {
  return values.every(isDefined) ? sumBy(values, (value) => value) : null;
}

/** Returns the total of `rounds`, or null when there are none or an earlier one is missing. */
export function sumRoundsToPar(rounds: GolfRoundScore[]): number | null {
  if (rounds.at(-1)?.round !== rounds.length) return null;
  return sumKnownValues(rounds.map(({ toPar }) => toPar));
}

/** Returns the first unplayed hole in playing order, which wraps from hole 18 to hole 1. */
export function getNextHole({ holes, startHole = 1 }: GolfCardRound): number | undefined {
  return createRange(HOLE_COUNT)
    .map((offset) => ((startHole - 1 + offset) % HOLE_COUNT) + 1)
    .find((hole) => holes[hole - 1] === null);
}

export function isActiveEntry(entry: GolfEntry): boolean {
  return ACTIVE_STATUSES.includes(entry.status);
}

/** Returns how far `toPar` is behind `otherToPar`; negative when it is ahead. */
export function getDeficit(toPar: number, otherToPar: number, format: GolfFormat): number {
  return format === 'stableford' ? otherToPar - toPar : toPar - otherToPar;
}

/** Returns whether `toPar` is under par or, in Stableford, a gain of points. */
export function isBetterThanPar(toPar: number | null, format: GolfFormat): boolean {
  return toPar !== null && getDeficit(toPar, 0, format) < 0;
}

/** Returns "−3", "E" or "+2"; Stableford has "0" for "E". An unknown score is a dash. */
export function formatToPar(toPar: number | null, format: GolfFormat): string {
  if (toPar === null) return '–';
  return toPar === 0 && format !== 'stableford' ? 'E' : formatSigned(toPar);
}

/** Returns the round's strokes, or its points in Stableford. */
export function formatRoundScore({ strokes, toPar }: GolfRoundScore, format: GolfFormat): string {
  return format === 'stableford' ? formatToPar(toPar, format) : `${strokes ?? '–'}`;
}

export function formatPosition(position: string): string {
  return position === NO_POSITION ? '–' : position;
}

/** Returns the position of the entry at `index` of `totals`, which are in leaderboard order. */
export function getPosition(totals: (number | null)[], index: number): string {
  const total = totals[index];
  if (!isDefined(total)) return NO_POSITION;
  let firstIndex = index;
  while (totals[firstIndex - 1] === total) firstIndex -= 1;
  const isTied = totals[firstIndex + 1] === total;
  return `${isTied ? 'T' : ''}${firstIndex + 1}`;
}
