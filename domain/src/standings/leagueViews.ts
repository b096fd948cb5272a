import { LEAGUES, type GameLeagueId } from '../leagues/leagues';
import { getColumns } from './columns';
import { createRows } from './createRows';
import { type Conference, getConferences, getLeagueWideRows, rankByRecord } from './rankTeams';
import type { Standings, StandingsGroup, TeamStanding } from './standings';
import { INDEPENDENT_COLUMNS, STANDINGS_FORMATS } from './standingsFormats';
import type { Table, TableView } from './table';

/** Seeds that run past the table's length belong to a larger one, such as a division's conference. */
function hasOwnSeeds(standings: readonly TeamStanding[]): boolean {
  const toleratedMissingRowCount = 2;
  const maxSeed = standings.length + toleratedMissingRowCount;
  return standings.every(({ seed }) => seed !== undefined && seed <= maxSeed);
}

/** Returns "AL East" for "American League East" and "Atlantic" for "Atlantic Division". */
export function getDivisionTitle({ name, conference }: StandingsGroup): string {
  const shortenedName = conference ? name.replace(conference.name, conference.shortName) : name;
  return shortenedName.replace(/ Division$/, '').replace(' - ', ' ');
}

/** Returns one view per conference, or the only table of a league that has no conferences. */
export function createConferenceViews(league: GameLeagueId, standings: Standings): TableView[] {
  const { columns, cutLines } = STANDINGS_FORMATS[league];
  const conferences = getConferences(standings);
  return conferences.map(({ id, name, rows }) => {
    const options = hasOwnSeeds(rows) ? { cutLines, isRankedBySeed: true } : {};
    return {
      id: `conference-${id}`,
      // A league's only table is named after the season, which the subtitle already gives.
      name: conferences.length === 1 && /^\d{4}/.test(name) ? 'Table' : name,
      columns: getColumns(columns),
      tables: [{ rows: createRows(rows, columns, options) }],
    };
  });
}

/** Returns every lowest-level table in one view: divisions, or World Cup groups. */
export function createGroupsView(
  league: GameLeagueId,
  groups: readonly StandingsGroup[],
  name: string,
): TableView {
  const { columns } = STANDINGS_FORMATS[league];
  const createTable = (group: StandingsGroup): Table => {
    // The play-in tournament rewrites seeds, but not the order of a division.
    const rows = LEAGUES[league].sport === 'basketball' ? rankByRecord(group.rows) : group.rows;
    return {
      title: getDivisionTitle(group),
      parentName: group.conference?.name,
      rows: createRows(rows, columns),
    };
  };
  return { id: 'groups', name, columns: getColumns(columns), tables: groups.map(createTable) };
}

export function createLeagueWideView(league: GameLeagueId, standings: Standings): TableView {
  const { columns, cutLines } = STANDINGS_FORMATS[league];
  return {
    id: 'league',
    name: 'Playoff standings',
    columns: getColumns(columns),
    tables: [{ rows: createRows(getLeagueWideRows(standings), columns, { cutLines }) }],
  };
}

export function createCollegeView(league: GameLeagueId, conference: Conference): TableView {
  const isIndependent = /independent/i.test(conference.name);
  const columns = isIndependent ? INDEPENDENT_COLUMNS : STANDINGS_FORMATS[league].columns;
  return {
    id: `conference-${conference.id}`,
    name: conference.name,
    columns: getColumns(columns),
    tables: conference.groups.map((group) => ({
      title: group.conference && getDivisionTitle(group),
      rows: createRows(group.rows, columns),
    })),
  };
}
