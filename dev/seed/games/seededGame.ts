import type { Game, Odds, Team } from '@rafters/domain/games/game';
import { LEAGUES, type TeamLeagueId } from '@rafters/domain/leagues/leagues';

import { createRandom } from '../random';
import { getStartMs, type Matchup } from './seededSlate';
import { GAME_DURATION_MS, simulateGame } from './simulateGame';

interface LeagueProfile {
  playedCount: number;
  typicalTotal: number;
  maxSpread: number;
  channels: string[];
}

const PROFILES: Record<TeamLeagueId, LeagueProfile> = {
  nfl: { playedCount: 14, typicalTotal: 44, maxSpread: 10, channels: ['CBS', 'FOX', 'NBC'] },
  nba: { playedCount: 38, typicalTotal: 226, maxSpread: 11, channels: ['ESPN', 'NBA TV', 'NBC'] },
  mlb: { playedCount: 96, typicalTotal: 7, maxSpread: 1, channels: ['FOX', 'TBS', 'MLB.TV'] },
  nhl: { playedCount: 42, typicalTotal: 5, maxSpread: 1, channels: ['TNT', 'ESPN+'] },
  wnba: { playedCount: 24, typicalTotal: 163, maxSpread: 9, channels: ['ION', 'ESPN'] },
  ncaaf: { playedCount: 10, typicalTotal: 52, maxSpread: 20, channels: ['ABC', 'FOX', 'ESPN2'] },
  ncaab: { playedCount: 16, typicalTotal: 146, maxSpread: 14, channels: ['CBS', 'FS1', 'ESPNU'] },
  epl: { playedCount: 20, typicalTotal: 2, maxSpread: 1, channels: ['NBC', 'Peacock'] },
  ucl: { playedCount: 6, typicalTotal: 2, maxSpread: 1, channels: ['Paramount+', 'CBS'] },
  mls: { playedCount: 22, typicalTotal: 2, maxSpread: 1, channels: ['Apple TV'] },
};

/** Indexes in a day's slate. Only baseball's and the college slates are long enough for these. */
const POSTPONED_INDEX = 9;
const RAIN_DELAY_INDEX = 10;
const START_DELAYED_INDEX = 11;

/** Returns a value in [0, 1) that sets the team's record, its odds and its rank in the poll. */
export function getTeamStrength(league: TeamLeagueId, team: Team): number {
  return createRandom(`strength ${league} ${team.id}`)();
}

export function getSeededRecord(league: TeamLeagueId, team: Team): string {
  const { sport } = LEAGUES[league];
  const { playedCount } = PROFILES[league];
  const otherCount = sport === 'soccer' || sport === 'hockey' ? Math.round(playedCount / 7) : 0;
  const winRate = LEAGUES[league].isCollege
    ? 0.2 + 0.78 * getTeamStrength(league, team)
    : 0.3 + 0.45 * getTeamStrength(league, team);
  const wins = Math.round((playedCount - otherCount) * winRate);
  const losses = playedCount - otherCount - wins;
  if (sport === 'soccer') return `${wins}-${otherCount}-${losses}`;
  return sport === 'hockey' ? `${wins}-${losses}-${otherCount}` : `${wins}-${losses}`;
}

function createOdds({ league, home, away, index }: Matchup): Odds {
  const { typicalTotal, maxSpread } = PROFILES[league];
  const homeEdge = getTeamStrength(league, home) - getTeamStrength(league, away);
  const spread = Math.floor(Math.abs(homeEdge) * maxSpread) + 1.5;
  const price = 125 + 5 * Math.round(Math.abs(homeEdge) * 50);
  const isHomeFavored = homeEdge >= 0;
  return {
    spread: isHomeFavored ? -spread : spread,
    total: typicalTotal + (index % 2) + 0.5,
    moneylineHome: isHomeFavored ? -price : price - 20,
    moneylineAway: isHomeFavored ? price - 20 : -price,
    moneylineDraw: LEAGUES[league].sport === 'soccer' ? price + 120 : undefined,
  };
}

export function createSeededGame(matchup: Matchup, nowMs: number): Game {
  const { league, index } = matchup;
  const startMs = getStartMs(matchup, nowMs);
  const { channels } = PROFILES[league];
  const simulateAt = (atMs: number): Game => {
    const game = simulateGame({ ...matchup, id: `${matchup.id} ${startMs}`, startMs, nowMs: atMs });
    return {
      ...game,
      id: matchup.id,
      home: { ...game.home, record: getSeededRecord(league, matchup.home) },
      away: { ...game.away, record: getSeededRecord(league, matchup.away) },
      channel: channels[index % channels.length],
      odds: game.status === 'scheduled' ? createOdds(matchup) : undefined,
    };
  };

  if (index === POSTPONED_INDEX) return { ...simulateAt(0), status: 'postponed', odds: undefined };
  const game = simulateAt(nowMs);
  if (league !== 'mlb' || game.status !== 'live') return game;
  const isFirstHour = nowMs - startMs < GAME_DURATION_MS / 2;
  if (index === START_DELAYED_INDEX && isFirstHour) {
    return { ...simulateAt(0), statusDetail: 'startDelayed' };
  }
  if (index === RAIN_DELAY_INDEX && !isFirstHour) {
    const stoppedGame = simulateAt(startMs + GAME_DURATION_MS / 2);
    return { ...stoppedGame, statusDetail: 'stopped', statusText: 'Rain Delay' };
  }
  return game;
}
