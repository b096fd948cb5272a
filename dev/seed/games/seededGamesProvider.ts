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
import { getSeededForms } from './seededForm';
import { createSeededGame } from './seededGame';
import { getMatchups } from './seededSlate';

const SCHEDULE_DAY_COUNT = 29;
const POLL_SIZE = 25;
const VOTER_COUNT = 62;
const FIRST_PLACE_VOTES = [48, 11, 3];
/** The change from the previous poll, repeated down the ranks. */
const RANK_CHANGES = [0, 1, -1, 0, 2, -1, -1, 3, 0, -2];

function getGames(league: TeamLeagueId, dayOrMonth: string, nowMs: number): Game[] {
  const forms = getSeededForms(league, nowMs);
  const monthStart = `${dayOrMonth.slice(0, 7)}-01`;
  return createRange(31)
    .map((offset) => addDays(monthStart, offset))
    .filter((date) => date.startsWith(dayOrMonth))
    .flatMap((date) => getMatchups(league, date))
    .map((matchup) => createSeededGame(matchup, forms, nowMs));
}

function getSchedule(league: TeamLeagueId, teamId: string, nowMs: number): Game[] {
  const today = getCalendarDate(nowMs, EASTERN_TIME_ZONE);
  const forms = getSeededForms(league, nowMs);
  return createRange(SCHEDULE_DAY_COUNT)
    .flatMap((index) => getMatchups(league, addDays(today, index - (SCHEDULE_DAY_COUNT - 1) / 2)))
    .filter(({ home, away }) => home.id === teamId || away.id === teamId)
    .map((matchup) => createSeededGame(matchup, forms, nowMs));
}

function getPoll(league: PollLeagueId, nowMs: number): Poll {
  const today = getCalendarDate(nowMs, EASTERN_TIME_ZONE);
  const sunday = addDays(today, -getWeekday(today));
  const forms = [...getSeededForms(league, nowMs).values()]
    .sort((a, b) => b.winPercentage - a.winPercentage)
    .slice(0, POLL_SIZE);
  return {
    publishedUtc: new Date(getEpochMs(sunday, 0, EASTERN_TIME_ZONE)).toISOString(),
    ranks: forms.map(({ team, record }, index) => {
      const previousRank = index + 1 + (RANK_CHANGES[index % RANK_CHANGES.length] ?? 0);
      return {
        rank: index + 1,
        previousRank: previousRank <= POLL_SIZE ? previousRank : undefined,
        team,
        record,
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
