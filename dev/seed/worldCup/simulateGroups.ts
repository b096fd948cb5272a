import { sumBy } from '@rafters/domain/collections/arrays';
import type { Game, Team } from '@rafters/domain/games/game';
import { findGameTeam } from '@rafters/domain/games/gameTeams';
import { rankByRecord } from '@rafters/domain/standings/rankTeams';
import type { StandingsGroup, TeamStanding } from '@rafters/domain/standings/standings';
import { addDays, EASTERN_TIME_ZONE, getEpochMs } from '@rafters/domain/time/zonedTime';
import type { WorldCupMatch } from '@rafters/domain/worldCup/worldCup';

import { simulateGame } from '../games/simulateGame';
import { WORLD_CUP_TEAMS } from './worldCupTeams';

/** Indexes in a group of the home and away teams of its six matches. */
const GROUP_FIXTURES = [
  [0, 1],
  [2, 3],
  [0, 2],
  [3, 1],
  [3, 0],
  [1, 2],
] as const;
const DAYS_PER_MATCHDAY = 6;
const KICK_OFF_HOURS = [12, 15, 18, 21];
const BEST_THIRD_COUNT = 8;
const ZONES = ['Advance to Round of 32', 'Advance to Round of 32', 'Best 8 advance', 'Eliminated'];

const GROUPS = WORLD_CUP_TEAMS.map(({ conference, rows }) => ({
  name: conference,
  teams: rows.map(([id, abbreviation, name, shortName, color, alternateColor]): Team => ({
    id,
    abbreviation,
    name,
    shortName,
    color: `#${color}`,
    alternateColor: `#${alternateColor}`,
  })),
}));

/** Returns the start of a day's match number `matchIndex`, `dayIndex` days into an edition. */
export function getKickOffMs(year: number, dayIndex: number, matchIndex: number): number {
  const hour = KICK_OFF_HOURS[matchIndex] ?? 0;
  return getEpochMs(addDays(`${year}-06-11`, dayIndex), hour * 60, EASTERN_TIME_ZONE);
}

export function simulateGroupMatches(year: number, nowMs: number): WorldCupMatch[] {
  return GROUPS.flatMap(({ name, teams }, groupIndex) =>
    GROUP_FIXTURES.flatMap(([homeIndex, awayIndex], fixtureIndex): WorldCupMatch[] => {
      const [home, away] = [teams[homeIndex], teams[awayIndex]];
      if (!home || !away) return [];
      const dayIndex =
        Math.floor(fixtureIndex / 2) * DAYS_PER_MATCHDAY + Math.floor(groupIndex / 2);
      const startMs = getKickOffMs(year, dayIndex, (groupIndex % 2) * 2 + (fixtureIndex % 2));
      const game = simulateGame({
        id: `world-cup-${year}-${home.id}-${away.id}`,
        league: 'world-cup',
        home,
        away,
        startMs,
        nowMs,
      });
      return [{ game: { ...game, channel: 'FOX' }, stage: 'group', groupName: name }];
    }),
  );
}

function getTeamStanding(team: Team, finals: Game[]): TeamStanding {
  const margins = finals
    .filter((game) => findGameTeam(game, team.id))
    .map(({ home, away }) => (home.score - away.score) * (home.id === team.id ? 1 : -1));
  const wins = margins.filter((margin) => margin > 0).length;
  const ties = margins.filter((margin) => margin === 0).length;
  return {
    team,
    wins,
    ties,
    losses: margins.length - wins - ties,
    points: 3 * wins + ties,
    goalDifference: sumBy(margins, (margin) => margin),
  };
}

/** `advanced` is set once every group match is final. */
export function getGroupTables(matches: WorldCupMatch[]): StandingsGroup[] {
  const finals = matches.map(({ game }) => game).filter(({ status }) => status === 'final');
  const tables = GROUPS.map(({ name, teams }) => ({
    name,
    rows: rankByRecord(teams.map((team) => getTeamStanding(team, finals))),
  }));
  const bestThirdIds = rankByRecord(tables.flatMap(({ rows }) => rows.slice(2, 3)))
    .slice(0, BEST_THIRD_COUNT)
    .map(({ team }) => team.id);
  const isComplete = finals.length === matches.length;
  return tables.map(({ name, rows }) => ({
    id: name,
    name,
    shortName: name,
    rows: rows.map((row) => ({
      ...row,
      seed: row.rank,
      zone: ZONES[row.rank - 1],
      advanced: (isComplete && (row.rank <= 2 || bestThirdIds.includes(row.team.id))) || undefined,
    })),
  }));
}
