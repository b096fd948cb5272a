import { createRange } from '@rafters/domain/collections/arrays';
import type { Game } from '@rafters/domain/games/game';
import type { Poll, PollLeagueId } from '@rafters/domain/games/gameFeeds';
import type { TeamLeagueId } from '@rafters/domain/leagues/leagues';
import {
  addDays,
  EASTERN_TIME_ZONE,
  getCalendarDate,
  getEpochMs,
  getWeekday,
} from '@rafters/domain/time/zonedTime';
import type { GamesProvider } from '@rafters/functions/feeds/games/gamesProvider';

import { getSeededTeams } from '../teams/seededTeams';
import { createSeededGame, getSeededRecord, getTeamStrength } from './seededGame';
import { getMatchups } from './seededSlate';

const SCHEDULE_DAY_COUNT = 29;
const POLL_SIZE = 25;
const VOTER_COUNT = 62;
const FIRST_PLACE_VOTES = [48, 11, 3];
/** The change from the previous poll, repeated down the ranks. */
const RANK_CHANGES = [0, 1, -1, 0, 2, -1, -1, 3, 0, -2];

function getGames(league: TeamLeagueId, dayOrMonth: string, nowMs: number): Game[] {
  const monthStart = `${dayOrMonth.slice(0, 7)}-01`;
  return createRange(31)
    .map((offset) => addDays(monthStart, offset))
    .filter((date) => date.startsWith(dayOrMonth))
    .flatMap((date) => getMatchups(league, date))
    .map((matchup) => createSeededGame(matchup, nowMs));
}

function getSchedule(league: TeamLeagueId, teamId: string, nowMs: number): Game[] {
  const today = getCalendarDate(nowMs, EASTERN_TIME_ZONE);
  return createRange(SCHEDULE_DAY_COUNT)
    .flatMap((index) => getMatchups(league, addDays(today, index - (SCHEDULE_DAY_COUNT - 1) / 2)))
    .filter(({ home, away }) => home.id === teamId || away.id === teamId)
    .map((matchup) => createSeededGame(matchup, nowMs));
}

function getPoll(league: PollLeagueId, nowMs: number): Poll {
  const today = getCalendarDate(nowMs, EASTERN_TIME_ZONE);
  const sunday = addDays(today, -getWeekday(today));
  const teams = getSeededTeams(league)
    .sort((a, b) => getTeamStrength(league, b) - getTeamStrength(league, a))
    .slice(0, POLL_SIZE);
  return {
    publishedUtc: new Date(getEpochMs(sunday, 0, EASTERN_TIME_ZONE)).toISOString(),
    weekLabel: 'Week 11',
    ranks: teams.map((team, index) => {
      const previousRank = index + 1 + (RANK_CHANGES[index % RANK_CHANGES.length] ?? 0);
      return {
        rank: index + 1,
        previousRank: previousRank <= POLL_SIZE ? previousRank : undefined,
        team,
        record: getSeededRecord(league, team),
        points: (POLL_SIZE - index) * VOTER_COUNT - 17 - ((index * 13) % 29),
        firstPlaceVotes: FIRST_PLACE_VOTES[index],
      };
    }),
  };
}

export function createSeededGamesProvider(getNowMs: () => number): GamesProvider {
  return {
    getGames: (league, dayOrMonth) => Promise.resolve(getGames(league, dayOrMonth, getNowMs())),
    getSchedule: (league, teamId) => Promise.resolve(getSchedule(league, teamId, getNowMs())),
    getTeams: (league) => Promise.resolve(getSeededTeams(league)),
    getPoll: (league) => Promise.resolve(getPoll(league, getNowMs())),
  };
}
