import type { Team } from '@rafters/domain/games/game';
import { TEAM_LEAGUE_IDS, type TeamLeagueId } from '@rafters/domain/leagues/leagues';
import { MINUTE_MS } from '@rafters/domain/time/durations';
import { type CalendarDate, EASTERN_TIME_ZONE, getEpochMs } from '@rafters/domain/time/zonedTime';

import { createRandom } from '../random';
import { getSeededTeams } from '../teams/seededTeams';
import { GAME_DURATION_MS } from './simulateGame';

const DAY_MINUTES = 24 * 60;
const REPLAY_MINUTES = 360;
/** A featured game is live for 120 of these minutes. */
const FEATURED_REPLAY_MINUTES = 160;
const EVENING_MINUTE = 18 * 60;

const GAME_COUNTS: Record<TeamLeagueId, number> = {
  nfl: 9,
  nba: 12,
  mlb: 12,
  nhl: 8,
  wnba: 4,
  ncaaf: 14,
  ncaab: 27,
  epl: 5,
  ucl: 6,
  mls: 7,
};

/** The teams that play every day, with the minute of their first start. */
const FEATURED_TEAMS: { league: TeamLeagueId; abbreviation: string; firstMinute: number }[] = [
  { league: 'nfl', abbreviation: 'DET', firstMinute: 120 },
  { league: 'nfl', abbreviation: 'KC', firstMinute: 40 },
  { league: 'nba', abbreviation: 'BOS', firstMinute: 140 },
  { league: 'epl', abbreviation: 'ARS', firstMinute: 0 },
];

/** A game that is replayed all day, so that every status is on show at any hour. */
export interface Matchup {
  id: string;
  league: TeamLeagueId;
  date: CalendarDate;
  index: number;
  home: Team;
  away: Team;
  firstMinute: number;
  replayMinutes: number;
}

function shuffleTeams(teams: Team[], seed: string): Team[] {
  const random = createRandom(seed);
  return teams
    .map((team) => ({ team, sortKey: random() }))
    .sort((a, b) => a.sortKey - b.sortKey)
    .map(({ team }) => team);
}

function getAvailableTeams(league: TeamLeagueId, date: CalendarDate): Team[] {
  if (league !== 'ucl') return getSeededTeams(league);
  const busyIds = getMatchups('epl', date).flatMap(({ home, away }) => [home.id, away.id]);
  return getSeededTeams(league).filter((team) => !busyIds.includes(team.id));
}

export function getMatchups(league: TeamLeagueId, date: CalendarDate): Matchup[] {
  const features = FEATURED_TEAMS.filter((feature) => feature.league === league);
  const getFeature = (team: Team): (typeof features)[number] | undefined =>
    features.find(({ abbreviation }) => abbreviation === team.abbreviation);
  const teams = shuffleTeams(getAvailableTeams(league, date), `${league} ${date}`);
  const featuredFirst = [...teams.filter(getFeature), ...teams.filter((team) => !getFeature(team))];
  const gameCount = GAME_COUNTS[league];

  return featuredFirst.slice(0, gameCount).flatMap((team, index) => {
    const opponent = featuredFirst[gameCount + index];
    if (!opponent) return [];
    const feature = getFeature(team);
    const isHome = (Number(date.slice(-2)) + index) % 2 === 0;
    return {
      id: `${date.replaceAll('-', '')}${TEAM_LEAGUE_IDS.indexOf(league)}${index + 10}`,
      league,
      date,
      index,
      home: isHome ? team : opponent,
      away: isHome ? opponent : team,
      firstMinute:
        feature?.firstMinute ?? (index * 90 + Math.floor(index / 4) * 30) % REPLAY_MINUTES,
      replayMinutes: feature ? FEATURED_REPLAY_MINUTES : REPLAY_MINUTES,
    };
  });
}

/** Returns the start of the replay nearest to `nowMs`, and an evening start on a future date. */
export function getStartMs({ date, firstMinute, replayMinutes }: Matchup, nowMs: number): number {
  const dayStartMs = getEpochMs(date, 0, EASTERN_TIME_ZONE);
  const getInstant = (minute: number): number => getEpochMs(date, minute, EASTERN_TIME_ZONE);
  if (nowMs < dayStartMs) return getInstant(EVENING_MINUTE + 30 * Math.floor(firstMinute / 45));

  // The interval between two replays is split evenly between the final and the next pre-game.
  const leadMinutes = (replayMinutes - GAME_DURATION_MS / MINUTE_MS) / 2;
  const minute = Math.min((nowMs - dayStartMs) / MINUTE_MS + leadMinutes, DAY_MINUTES - 1);
  const replayIndex = Math.max(0, Math.floor((minute - firstMinute) / replayMinutes));
  return getInstant(firstMinute + replayIndex * replayMinutes);
}
