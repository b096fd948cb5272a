import { type ColumnSet, getCells } from './columns';
import { getClinchItem, getZoneItem } from './legend';
import { getWinMargin } from './records';
import type { TeamStanding } from './standings';
import type { SeedCutLine } from './standingsFormats';
import type { TableRow } from './table';

interface RowOptions {
  /** Games behind are counted from this team; by default, from the best record of the rows. */
  reference?: TeamStanding;
  cutLines?: readonly SeedCutLine[];
  /** Numbers the rows by seed instead of by position. */
  isRankedBySeed?: boolean;
}

// The top seed is not always the best record: a division leader can be seeded above a better team.
function findBestRecord(standings: readonly TeamStanding[]): TeamStanding | undefined {
  const bestMargin = Math.max(...standings.map(getWinMargin));
  return standings.find((standing) => getWinMargin(standing) === bestMargin);
}

/** `standings` are in display order. */
export function createRows(
  standings: readonly TeamStanding[],
  columns: ColumnSet,
  { reference = findBestRecord(standings), cutLines = [], isRankedBySeed }: RowOptions = {},
): TableRow[] {
  const ranks = standings.map(({ seed }, index) => (isRankedBySeed && seed ? seed : index + 1));
  const lastPlayoffSeed = cutLines.at(-1)?.lastSeed ?? Infinity;

  return standings.map((standing, index) => {
    const rank = ranks[index] ?? 0;
    const nextRank = ranks[index + 1] ?? 0;
    return {
      rank,
      team: standing.team,
      cells: getCells(columns, standing, reference ?? standing),
      cutLine: cutLines.find(({ lastSeed }) => rank <= lastSeed && lastSeed < nextRank),
      isBelowCut: rank > lastPlayoffSeed,
      clinch: getClinchItem(standing),
      zone: getZoneItem(standing),
    };
  });
}
