import type { GameLeagueId } from '../leagues/leagues';
import { joinDetails } from '../text/formatText';
import { getColumns } from './columns';
import { createRows } from './createRows';
import { getDivisionTitle } from './leagueViews';
import { type Conference, getConferences } from './rankTeams';
import type { Standings, TeamStanding } from './standings';
import { STANDINGS_FORMATS, type WildCardFormat } from './standingsFormats';
import type { TableRow, TableView } from './table';

function addHeading(heading: string, rows: TableRow[]): TableRow[] {
  return rows.map((row, index) => (index === 0 ? { ...row, heading } : row));
}

function createWildCardRows(conference: Conference, format: WildCardFormat): TableRow[] {
  const { divisionBerthCount, wildCardCount, columns } = format;
  const divisions = conference.groups.map((group) => ({
    heading: getDivisionTitle(group),
    leaders: group.rows.slice(0, divisionBerthCount),
  }));
  const leaderIds = divisions.flatMap(({ leaders }) => leaders.map(({ team }) => team.id));
  const isLeader = ({ team }: TeamStanding): boolean => leaderIds.includes(team.id);

  const leaderSections =
    divisionBerthCount === 1
      ? [{ heading: 'Division leaders', leaders: conference.rows.filter(isLeader) }]
      : divisions;
  // A leader is in no wild-card race: measured against itself, it is no games behind.
  const leaderRows = leaderSections.flatMap(({ heading, leaders }) =>
    addHeading(
      heading,
      leaders.flatMap((leader, index) =>
        createRows([leader], columns).map((row) => ({ ...row, rank: index + 1 })),
      ),
    ),
  );

  const contenders = conference.rows.filter((standing) => !isLeader(standing));
  const contenderRows = createRows(contenders, columns, {
    reference: contenders[wildCardCount - 1],
    cutLines: [{ lastSeed: wildCardCount, label: 'Wild card line', tone: 'warning' }],
  });
  return [...leaderRows, ...addHeading('Wild card', contenderRows)];
}

/** Returns one view per conference that has divisions: their leaders, then the wild-card race. */
export function createWildCardViews(league: GameLeagueId, standings: Standings): TableView[] {
  const format = STANDINGS_FORMATS[league].wildCard;
  if (!format) return [];
  return getConferences(standings)
    .filter((conference) => conference.groups.length > 1)
    .map((conference) => ({
      id: `wild-card-${conference.id}`,
      name: joinDetails(conference.name, 'Wild card'),
      columns: getColumns(format.columns),
      tables: [{ rows: createWildCardRows(conference, format) }],
    }));
}
