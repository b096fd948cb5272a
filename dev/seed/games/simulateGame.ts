import { createRange } from '@rafters/domain/collections/arrays';
import type { Game, GameTeam, Goal, Side, Team } from '@rafters/domain/games/game';
import { getOpposingSide } from '@rafters/domain/games/gameStatus';
import { type GameLeagueId, LEAGUES } from '@rafters/domain/leagues/leagues';
import { MINUTE_MS } from '@rafters/domain/time/durations';

import { createRandom } from '../random';
import { getSeededScorer } from './seededScorers';
import { simulateBaseballPlays } from './simulation/baseballPlays';
import { simulateFootballPlays } from './simulation/footballPlays';
import { getScore, isTied, type Play, type Simulation } from './simulation/play';
import { simulateSoccerPlays, simulateTimedPlays } from './simulation/timedPlays';

/** Every simulated game is final this long after its start. */
export const GAME_DURATION_MS = 120 * MINUTE_MS;

export interface GameOptions {
  /** Seeds the simulation: one id always gives the same game. */
  id: string;
  league: GameLeagueId;
  home: Team;
  away: Team;
  startMs: number;
  nowMs: number;
  /** A soccer match that must have a winner. No other sport's game ends level. */
  isKnockout?: boolean;
  /** Fixes the result, for a bracket whose later rounds are already known. */
  winner?: Side;
}

function simulatePlays(simulation: Simulation): Play[] {
  const { sport } = LEAGUES[simulation.league];
  if (sport === 'football') return simulateFootballPlays(simulation);
  if (sport === 'baseball') return simulateBaseballPlays(simulation);
  return sport === 'soccer' ? simulateSoccerPlays(simulation) : simulateTimedPlays(simulation);
}

/** Simulates the whole game, and again until `options.winner` wins it. */
function simulateOutcome(options: GameOptions): { plays: Play[]; winner: Side | undefined } {
  const random = createRandom(options.id);
  for (;;) {
    const plays = simulatePlays({ ...options, allowsDraw: !options.isKnockout, random });
    const leader = getScore(plays, 'home') > getScore(plays, 'away') ? 'home' : 'away';
    const shootoutWinner = random() < 0.5 ? 'home' : 'away';
    const levelResult = options.isKnockout ? shootoutWinner : undefined;
    const winner = isTied(plays) ? levelResult : leader;
    if (!options.winner || options.winner === winner) return { plays, winner };
  }
}

function getPeriodScores(plays: Play[], side: Side): number[] {
  const lastPeriod = plays.filter((play) => play.side === side).at(-1)?.period ?? 0;
  return createRange(lastPeriod).map((index) =>
    getScore(
      plays.filter((play) => play.period === index + 1),
      side,
    ),
  );
}

function getGoals(plays: Play[], options: GameOptions): Goal[] {
  return plays.flatMap(({ points, side, clock = '' }, index) =>
    points > 0
      ? [{ teamId: options[side].id, scorer: getSeededScorer(options[side], index), minute: clock }]
      : [],
  );
}

/** Returns the game as it stands at `nowMs`: scheduled, live with its sport's detail, or final. */
export function simulateGame(options: GameOptions): Game {
  const { id, league, startMs, nowMs } = options;
  const scheduledGame: Game = {
    id,
    league,
    startUtc: new Date(startMs).toISOString(),
    status: 'scheduled',
    home: { ...options.home, score: 0 },
    away: { ...options.away, score: 0 },
  };
  if (nowMs < startMs) return scheduledGame;

  const outcome = simulateOutcome(options);
  const progress = Math.min(1, (nowMs - startMs) / GAME_DURATION_MS);
  const plays = outcome.plays.slice(0, Math.floor(progress * outcome.plays.length) + 1);
  const { period, clock, statusDetail, lastPlay, fieldPosition, baseball } = plays.at(-1) ?? {};
  const { sport } = LEAGUES[league];
  const getTeam = (side: Side): GameTeam => ({
    ...options[side],
    score: getScore(plays, side),
    ...(sport !== 'soccer' && { periodScores: getPeriodScores(plays, side) }),
    ...(sport === 'baseball' && {
      hits: plays.filter((play) => play.side === side && play.isHit).length,
      errors: 0,
    }),
  });
  const game: Game = {
    ...scheduledGame,
    period,
    home: getTeam('home'),
    away: getTeam('away'),
    ...(sport === 'soccer' && { goals: getGoals(plays, options) }),
  };
  if (progress < 1) {
    return { ...game, status: 'live', clock, statusDetail, lastPlay, fieldPosition, baseball };
  }

  const { winner } = outcome;
  if (!winner) return { ...game, status: 'final' };
  const loser = getOpposingSide(winner);
  const isShootout = statusDetail === 'shootout';
  return {
    ...game,
    status: 'final',
    statusText: isShootout ? 'FT-Pens' : undefined,
    [winner]: { ...game[winner], isWinner: true, ...(isShootout && { shootoutScore: 4 }) },
    [loser]: { ...game[loser], ...(isShootout && { shootoutScore: 3 }) },
  };
}
