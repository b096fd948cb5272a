import { type Conference, getConferences, getLeagueWideRows } from '../standings/rankTeams';
import { getWinPercentage, hasSeasonStarted } from '../standings/records';
import type { Standings, StandingsRow } from '../standings/standings';
import { formatOrdinal } from '../text/formatText';
import type { PlayoffFormat } from './playoffFormats';
import type { SeededTeam } from './playoffs';
import type { Series } from './series';

/** Sorts after every seed. */
export const UNSEEDED = Number.MAX_SAFE_INTEGER;
const DIVISION_BERTH_COUNT = 3;
const WILD_CARD_COUNT = 2;

/** One conference's teams. Index 0 is entrant 1 of the format's matchups. */
export type SeedList = SeededTeam[];

function seedByRank(rows: StandingsRow[]): SeedList {
  return rows.map(({ team }, index) => ({ team, seed: index + 1 }));
}

function seedByLeaguePhase({ groups }: Standings): SeedList {
  return (groups[0]?.rows ?? []).map(({ team, rank }) => ({
    team,
    seed: rank,
    seedLabel: `${formatOrdinal(rank)} in league phase`,
  }));
}

function seedByDivision({ rows, groups }: Conference): SeedList {
  const getRank = (row: StandingsRow | undefined): number =>
    rows.findIndex(({ team }) => team.id === row?.team.id) + 1;
  const toSeededTeam = (row: StandingsRow, seedLabel?: string): SeededTeam => ({
    team: row.team,
    seed: getRank(row),
    seedLabel,
  });
  // Conference order alone would pair the wrong teams.
  if (groups.length < 2) return [];

  const divisionTeams = [...groups]
    .sort((first, second) => getRank(first.rows[0]) - getRank(second.rows[0]))
    .flatMap(({ name, rows: divisionRows }) =>
      divisionRows
        .slice(0, DIVISION_BERTH_COUNT)
        .map((row) =>
          toSeededTeam(row, `${name.replace(' Division', '')} ${formatOrdinal(row.rank)}`),
        ),
    );
  const wildCards = rows
    .filter((row) => !divisionTeams.some(({ team }) => team.id === row.team.id))
    .slice(0, WILD_CARD_COUNT)
    .map((row, index) => toSeededTeam(row, `Wild card ${index + 1}`));
  return [...divisionTeams, ...wildCards];
}

/**
 * The standings do not break a tie between conferences, but the real first round does: the better
 * seed has the weaker opponent, or is the host if the tied teams meet.
 */
function seedByRecord(standings: Standings, openingSeries: Series[]): SeedList {
  const rows = getLeagueWideRows(standings);
  const percentagesById = new Map(rows.map((row) => [row.team.id, getWinPercentage(row)]));
  const getTiebreakers = ({
    team,
  }: StandingsRow): { opponentPercentage: number; hostOrder: number } => {
    const teams = openingSeries.find((series) =>
      series.teams.some(({ id }) => id === team.id),
    )?.teams;
    const opponent = teams?.find(({ id }) => id !== team.id);
    return {
      opponentPercentage: percentagesById.get(opponent?.id ?? '') ?? 1,
      hostOrder: teams?.[0]?.id === team.id ? 0 : 1,
    };
  };
  return seedByRank(
    rows
      .map((row) => ({ ...row, ...getTiebreakers(row) }))
      .sort(
        (first, second) =>
          getWinPercentage(second) - getWinPercentage(first) ||
          first.opponentPercentage - second.opponentPercentage ||
          first.hostOrder - second.hostOrder,
      ),
  );
}

/** "AFC" is the American Football Conference, and "East" the Eastern Conference. */
function isSameConference(formatName: string, { name }: Conference): boolean {
  return name.startsWith(formatName.charAt(0));
}

/** Returns one list per bracket. A list is empty when `standings` cannot seed it. */
export function getSeedLists(
  format: PlayoffFormat,
  standings: Standings | undefined,
  openingSeries: Series[],
): SeedList[] {
  const hasRecords = standings !== undefined && hasSeasonStarted(standings);
  if (format.conferences.length === 0) {
    if (!hasRecords) return [[]];
    return format.seeding === 'record'
      ? [seedByRecord(standings, openingSeries)]
      : [seedByLeaguePhase(standings)];
  }
  const conferences = hasRecords ? getConferences(standings) : [];
  return format.conferences.map((formatName) => {
    const conference = conferences.find((candidate) => isSameConference(formatName, candidate));
    if (!conference) return [];
    return format.seeding === 'division' ? seedByDivision(conference) : seedByRank(conference.rows);
  });
}
