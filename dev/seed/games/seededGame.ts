import type { Game, Odds } from '@rafters/domain/games/game';
import { LEAGUES, type TeamLeagueId } from '@rafters/domain/leagues/leagues';

import type { TeamForm } from './seededForm';
import { getStartMs, type Matchup } from './seededSlate';
import { GAME_DURATION_MS, simulateGame } from './simulateGame';

interface LeagueProfile {
  typicalTotal: number;
  maxSpread: number;
  channels: string[];
}

const PROFILES: Record<TeamLeagueId, LeagueProfile> = {
  nfl: { typicalTotal: 44, maxSpread: 10, channels: ['CBS', 'FOX', 'NBC'] },
  nba: { typicalTotal: 226, maxSpread: 11, channels: ['ESPN', 'NBA TV', 'NBC'] },
  mlb: { typicalTotal: 7, maxSpread: 1, channels: ['FOX', 'TBS', 'MLB.TV'] },
  nhl: { typicalTotal: 5, maxSpread: 1, channels: ['TNT', 'ESPN+'] },
  wnba: { typicalTotal: 163, maxSpread: 9, channels: ['ION', 'ESPN'] },
  ncaaf: { typicalTotal: 52, maxSpread: 20, channels: ['ABC', 'FOX', 'ESPN2'] },
  ncaab: { typicalTotal: 146, maxSpread: 14, channels: ['CBS', 'FS1', 'ESPNU'] },
  epl: { typicalTotal: 2, maxSpread: 1, channels: ['NBC', 'Peacock'] },
  ucl: { typicalTotal: 2, maxSpread: 1, channels: ['Paramount+', 'CBS'] },
  mls: { typicalTotal: 2, maxSpread: 1, channels: ['Apple TV'] },
};

/** Indexes in a day's slate. The delays apply to baseball only. */
const POSTPONED_INDEX = 9;
const RAIN_DELAY_INDEX = 10;
const START_DELAYED_INDEX = 11;

function createOdds({ league, index }: Matchup, homeEdge: number): Odds {
  const { typicalTotal, maxSpread } = PROFILES[league];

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

export function createSeededGame(
  matchup: Matchup,
  forms: Map<string, TeamForm>,
  nowMs: number,
): Game {
  const { league, index } = matchup;
  const startMs = getStartMs(matchup, nowMs);
  const { channels } = PROFILES[league];
  const [home, away] = [forms.get(matchup.home.id), forms.get(matchup.away.id)];
  const homeEdge = (home?.winPercentage ?? 0) - (away?.winPercentage ?? 0);
  const simulateAt = (atMs: number): Game => {
    const game = simulateGame({ ...matchup, id: `${matchup.id} ${startMs}`, startMs, nowMs: atMs });
    return {
      ...game,
      id: matchup.id,
      home: { ...game.home, record: home?.record },
      away: { ...game.away, record: away?.record },
      channel: channels[index % channels.length],
      odds: game.status === 'scheduled' ? createOdds(matchup, homeEdge) : undefined,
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
