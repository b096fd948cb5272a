import type { Game, Side } from '../games/game';
import { getOpposingSide, getWinningSide } from '../games/gameStatus';
import { LEAGUES } from '../leagues/leagues';
import { MINUTE_MS } from '../time/durations';

export interface GameAlert {
  type: 'goal' | 'touchdown' | 'run' | 'leadChange' | 'win';
  game: Game;
  side: Side;
  /** What the side has just scored. */
  pointCount: number;
}

/** A side's highest recent score, and when it was last seen. */
interface ScorePeak {
  score: number;
  seenAt: number;
}

/** What is remembered of a game between two versions of its feed. */
export interface GameHistory {
  game: Game;
  peaks: Record<Side, ScorePeak>;
  hasBeenFinal: boolean;
}

/** A score that drops and returns within this time was a provider glitch, not a new score. */
const GLITCH_WINDOW_MS = 3 * MINUTE_MS;
const LATE_GAME_SECONDS = 3 * 60;
const TOUCHDOWN_POINTS = 6;

function isLateInGame({ league, period = 0, clock = '' }: Game): boolean {
  // The clock reads "2:41", or "39.0" in the last minute.
  const seconds = clock.split(':').reduce((total, part) => total * 60 + parseFloat(part), 0);
  return period >= LEAGUES[league].periodCount && seconds <= LATE_GAME_SECONDS;
}

function isLeading(game: Game, side: Side): boolean {
  return game[side].score > game[getOpposingSide(side)].score;
}

function getScoreType(
  previous: Game,
  game: Game,
  side: Side,
  pointCount: number,
): GameAlert['type'] | undefined {
  switch (LEAGUES[game.league].sport) {
    case 'football':
      return pointCount >= TOUCHDOWN_POINTS ? 'touchdown' : undefined;
    case 'basketball':
      return isLateInGame(game) && isLeading(game, side) && !isLeading(previous, side)
        ? 'leadChange'
        : undefined;
    case 'baseball':
      return 'run';
    default:
      return 'goal';
  }
}

/** A lower score that has outlasted the glitch window is a correction, and replaces the peak. */
function getPeak({ game, peaks }: GameHistory, side: Side, nowMs: number): ScorePeak {
  const { score } = game[side];
  const isRecentDrop = score < peaks[side].score && nowMs - peaks[side].seenAt < GLITCH_WINDOW_MS;
  return isRecentDrop ? peaks[side] : { score, seenAt: nowMs };
}

/** Returns the alert that `game`, seen at `nowMs`, raises for `side`. */
export function findGameAlert(
  history: GameHistory,
  game: Game,
  side: Side,
  nowMs: number,
): GameAlert | undefined {
  if (history.game.status !== 'live' || history.hasBeenFinal) return undefined;
  const pointCount = game[side].score - getPeak(history, side, nowMs).score;
  if (getWinningSide(game) === side) return { type: 'win', game, side, pointCount };
  const type =
    game.status === 'live' && pointCount > 0
      ? getScoreType(history.game, game, side, pointCount)
      : undefined;
  return type && { type, game, side, pointCount };
}

/** Returns `history` after `game` was seen at `nowMs`. */
export function updateGameHistory(
  history: GameHistory | undefined,
  game: Game,
  nowMs: number,
): GameHistory {
  const getNextPeak = (side: Side): ScorePeak => {
    const peak = history && getPeak(history, side, nowMs);
    return peak && peak.score > game[side].score
      ? peak
      : { score: game[side].score, seenAt: nowMs };
  };
  return {
    game,
    peaks: { home: getNextPeak('home'), away: getNextPeak('away') },
    hasBeenFinal: game.status === 'final' || (history?.hasBeenFinal ?? false),
  };
}
