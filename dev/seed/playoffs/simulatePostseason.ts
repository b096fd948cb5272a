import { createRange } from '@rafters/domain/collections/arrays';
import type { Game, Team } from '@rafters/domain/games/game';
import { buildPlayoffMatchups } from '@rafters/domain/playoffs/buildPlayoffs';
import {
  PLAYOFF_FORMATS,
  type PlayoffLeagueId,
  type RoundFormat,
} from '@rafters/domain/playoffs/playoffFormats';
import type { PlayoffMatchup, PostseasonGame } from '@rafters/domain/playoffs/playoffs';
import { getWinnerId } from '@rafters/domain/playoffs/series';
import { rankTeams } from '@rafters/domain/standings/rankTeams';
import type { Standings } from '@rafters/domain/standings/standings';
import {
  addDays,
  type CalendarDate,
  EASTERN_TIME_ZONE,
  getEpochMs,
} from '@rafters/domain/time/zonedTime';

import { simulateGame } from '../games/simulateGame';
import { getSeededSeason, SEASON_FORMATS } from '../standings/seededSeasons';
import { getSeededStandings } from '../standings/seededStandingsProvider';

interface Calendar {
  /** Days from the end of the regular season to the first game. */
  leadDays: number;
  /** Days from one game of a matchup to its next, or to the next round. */
  intervalDays: number;
  /** US Eastern. */
  firstStartHour: number;
  channel: string;
}

const CALENDARS: Record<PlayoffLeagueId, Calendar> = {
  nfl: { leadDays: 1, intervalDays: 7, firstStartHour: 19, channel: 'NBC' },
  nba: { leadDays: 2, intervalDays: 2, firstStartHour: 19, channel: 'ESPN' },
  mlb: { leadDays: 2, intervalDays: 2, firstStartHour: 19, channel: 'FOX' },
  nhl: { leadDays: 3, intervalDays: 2, firstStartHour: 19, channel: 'TNT' },
  wnba: { leadDays: 3, intervalDays: 2, firstStartHour: 19, channel: 'ABC' },
  ucl: { leadDays: 19, intervalDays: 12, firstStartHour: 15, channel: 'Paramount+' },
  mls: { leadDays: 3, intervalDays: 6, firstStartHour: 19, channel: 'Apple TV' },
};
/** The games of a series that the lower seed hosts, from 0. */
const AWAY_GAME_INDEXES: Record<number, number[]> = { 2: [0], 3: [1], 5: [2, 3], 7: [2, 3, 5] };
const DIRECT_QUALIFIER_COUNT = 8;

interface Pairing {
  teams: [Team, Team];
  /** Position in its round, which staggers the start times. */
  index: number;
  conferenceIndex?: number;
}

function getRounds(league: PlayoffLeagueId): RoundFormat[] {
  const { qualifying, rounds } = PLAYOFF_FORMATS[league];
  return [...(qualifying?.games ?? []), ...rounds];
}

/** Returns the day of a round's first game, in the postseason that follows the season at `nowMs`. */
export function getRoundStartDate(
  league: PlayoffLeagueId,
  roundId: string,
  nowMs: number,
): CalendarDate {
  const { startDay, dayCount, numberedBy } = SEASON_FORMATS[league];
  const { leadDays, intervalDays } = CALENDARS[league];
  const startYear = getSeededSeason(league, nowMs).year - (numberedBy === 'endYear' ? 1 : 0);
  let date = addDays(`${startYear}-${startDay}`, dayCount + leadDays);
  for (const round of getRounds(league)) {
    if (round.id === roundId) break;
    date = addDays(date, round.gameCount * intervalDays);
  }
  return date;
}

function getRankedStandings(league: PlayoffLeagueId, nowMs: number): Standings {
  const standings = getSeededStandings(league, nowMs);
  return {
    ...standings,
    groups: standings.groups.map((group) => ({ ...group, rows: rankTeams(league, group.rows) })),
  };
}

function getBracketPairings(matchups: PlayoffMatchup[], round: RoundFormat): Pairing[] {
  return matchups
    .filter(({ roundId }) => roundId === round.id)
    .flatMap(({ sides: [top, bottom], conferenceIndex }, index): Pairing[] =>
      top.team && bottom.team ? [{ teams: [top.team, bottom.team], index, conferenceIndex }] : [],
    );
}

/** Stands in for a draw by pairing the first team left with the last. */
function getDrawnPairings(
  matchups: PlayoffMatchup[],
  round: RoundFormat,
  standings: Standings,
): Pairing[] {
  if (matchups.some(({ games, winnerId }) => games.length > 0 && !winnerId)) return [];
  const loserIds = matchups
    .filter(({ winnerId }) => winnerId)
    .flatMap(({ sides, winnerId }) =>
      sides.map(({ team }) => team?.id).filter((id) => id !== winnerId),
    );
  const teams = (standings.groups[0]?.rows ?? [])
    .slice(round.id === 'knockoutPlayoff' ? DIRECT_QUALIFIER_COUNT : 0, 3 * DIRECT_QUALIFIER_COUNT)
    .map(({ team }) => team)
    .filter(({ id }) => !loserIds.includes(id));
  return teams
    .slice(0, teams.length / 2)
    .map((team, index) => ({ teams: [team, teams.at(-1 - index) ?? team], index }));
}

/** A second leg needs no winner of its own, but a tie that is level on aggregate does. */
function settleTie(firstLeg: Game, secondLeg: Game): Game {
  const { home, away, status } = secondLeg;
  const isLevel = home.score + firstLeg.away.score === away.score + firstLeg.home.score;
  if (status !== 'final' || !isLevel) return secondLeg;
  return {
    ...secondLeg,
    statusText: 'FT-Pens',
    home: { ...home, isWinner: true, shootoutScore: 5 },
    away: { ...away, isWinner: undefined, shootoutScore: 4 },
  };
}

function simulateMatchup(
  league: PlayoffLeagueId,
  round: RoundFormat,
  { teams, index }: Pairing,
  nowMs: number,
): Game[] {
  const { intervalDays, firstStartHour, channel } = CALENDARS[league];
  const startDate = addDays(getRoundStartDate(league, round.id, nowMs), index % 2);
  const isTie = round.gameCount === 2;
  const games: Game[] = [];
  const hasWonSeries = ({ id }: Team): boolean =>
    games.filter((game) => getWinnerId(game) === id).length > round.gameCount / 2;

  for (const gameIndex of createRange(round.gameCount)) {
    if (teams.some(hasWonSeries)) break;
    const [home, away] = AWAY_GAME_INDEXES[round.gameCount]?.includes(gameIndex)
      ? [teams[1], teams[0]]
      : teams;
    const date = addDays(startDate, gameIndex * intervalDays);
    const startMinute = firstStartHour * 60 + (Math.floor(index / 2) % 2) * 150;
    const game = simulateGame({
      id: `${league}-${date}-${home.id}`,
      league,
      home,
      away,
      startMs: getEpochMs(date, startMinute, EASTERN_TIME_ZONE),
      nowMs,
      isKnockout: !isTie,
    });
    const listedGame = { ...game, channel, leg: isTie ? gameIndex + 1 : undefined };
    games.push(isTie && games[0] ? settleTie(games[0], listedGame) : listedGame);
  }
  return games;
}

/** Returns the games that are listed at `nowMs`: a matchup's appear once its teams are known. */
export function simulatePostseason(league: PlayoffLeagueId, nowMs: number): PostseasonGame[] {
  if (!getSeededSeason(league, nowMs).isComplete) return [];
  const format = PLAYOFF_FORMATS[league];
  const standings = getRankedStandings(league, nowMs);
  const games: PostseasonGame[] = [];
  for (const round of getRounds(league)) {
    const matchups = buildPlayoffMatchups(format, games, standings);
    const pairings =
      format.pairing === 'draw'
        ? getDrawnPairings(matchups, round, standings)
        : getBracketPairings(matchups, round);
    for (const pairing of pairings) {
      const { conferenceIndex } = pairing;
      games.push(
        ...simulateMatchup(league, round, pairing, nowMs).map((game) => ({
          game,
          roundId: round.id,
          conferenceIndex,
        })),
      );
    }
  }
  return games;
}
