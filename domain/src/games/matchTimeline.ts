import { LEAGUES } from '../leagues/leagues';
import type { Game, Side } from './game';
import { hasStarted } from './gameStatus';

const HALFTIME_MINUTE = 45;
const FULL_TIME_MINUTE = 90;
const EXTRA_TIME_MINUTE = 120;

/** Minutes exclude stoppage time: a goal at "45'+2'" is at minute 45. */
export interface MatchTimeline {
  minuteCount: number;
  playedMinuteCount: number;
  /** Halftime, and the end of regular time in a match that went beyond it. */
  breakMinutes: number[];
  goals: { side: Side; minute: number }[];
}

/** Returns undefined unless the game is a soccer match that has started and runs to its clock. */
export function getMatchTimeline(game: Game): MatchTimeline | undefined {
  const { sport, periodCount } = LEAGUES[game.league];
  if (sport !== 'soccer' || !hasStarted(game) || game.statusDetail === 'other') return undefined;
  // A result from a team's schedule has a score but no goals to place.
  if (!game.goals?.length && game.home.score + game.away.score > 0) return undefined;
  const hasExtraTime = (game.period ?? 1) > periodCount;
  const minuteCount = hasExtraTime ? EXTRA_TIME_MINUTE : FULL_TIME_MINUTE;
  const parseMinute = (text = ''): number => Math.min(parseInt(text, 10) || 0, minuteCount);

  const isOver = game.status === 'final' || game.statusDetail === 'shootout';
  const liveMinute = Math.max(
    parseMinute(game.clock),
    game.statusDetail === 'halftime' ? HALFTIME_MINUTE : 0,
  );
  return {
    minuteCount,
    playedMinuteCount: isOver ? minuteCount : liveMinute,
    breakMinutes: hasExtraTime ? [HALFTIME_MINUTE, FULL_TIME_MINUTE] : [HALFTIME_MINUTE],
    goals: (game.goals ?? []).map((goal) => ({
      side: goal.teamId === game.home.id ? 'home' : 'away',
      minute: parseMinute(goal.minute),
    })),
  };
}
