import { formatSigned } from '../text/formatText';
import { getGamesBehind, getGamesPlayed, getWinPercentage } from './records';
import type { TeamStanding, WinLossRecord } from './standings';
import type { TableCell, TableColumn } from './table';

export const EMPTY_CELL: TableCell = { text: '–' };

interface ColumnDefinition extends TableColumn {
  /** Games behind are counted from `reference`. */
  getCell: (standing: TeamStanding, reference: TeamStanding) => TableCell;
}

function getCountCell(count: number | undefined): TableCell {
  return count === undefined ? EMPTY_CELL : { text: String(count).replace('-', '−') };
}

function getRecordCell(record: WinLossRecord | undefined): TableCell {
  if (!record) return EMPTY_CELL;
  const { wins, losses, ties } = record;
  return { text: ties ? `${wins}-${losses}-${ties}` : `${wins}-${losses}` };
}

function getPercentageCell(record: WinLossRecord | undefined): TableCell {
  if (!record || getGamesPlayed(record) === 0) return EMPTY_CELL;
  return { text: getWinPercentage(record).toFixed(3).replace(/^0/, '') };
}

/** A team that is ahead of the reference reads "+2.5". */
function getGamesBehindCell(standing: TeamStanding, reference: TeamStanding): TableCell {
  const gamesBehind = getGamesBehind(standing, reference);
  if (gamesBehind === 0) return EMPTY_CELL;
  return { text: gamesBehind > 0 ? String(gamesBehind) : `+${-gamesBehind}` };
}

function getStreakCell({ streak }: TeamStanding): TableCell {
  if (!streak) return EMPTY_CELL;
  return streak > 0
    ? { text: `W${streak}`, tone: 'positive' }
    : { text: `L${-streak}`, tone: 'negative' };
}

const COLUMNS = {
  gamesPlayed: { label: 'GP', getCell: (row) => getCountCell(getGamesPlayed(row)) },
  matchesPlayed: { label: 'P', getCell: (row) => getCountCell(getGamesPlayed(row)) },
  wins: { label: 'W', getCell: (row) => getCountCell(row.wins) },
  losses: { label: 'L', getCell: (row) => getCountCell(row.losses) },
  ties: { label: 'T', getCell: (row) => getCountCell(row.ties ?? 0) },
  draws: { label: 'D', getCell: (row) => getCountCell(row.ties) },
  overtimeLosses: { label: 'OTL', getCell: (row) => getCountCell(row.overtimeLosses) },
  points: { label: 'PTS', getCell: (row) => getCountCell(row.points) },
  goalDifference: {
    label: 'GD',
    getCell: ({ goalDifference }) =>
      goalDifference === undefined ? EMPTY_CELL : { text: formatSigned(goalDifference) },
  },
  winPercentage: { label: 'PCT', getCell: getPercentageCell },
  gamesBehind: { label: 'GB', getCell: getGamesBehindCell },
  wildCardGamesBehind: { label: 'WCGB', getCell: getGamesBehindCell },
  streak: { label: 'STRK', isOptional: true, getCell: getStreakCell },
  overallRecord: { label: 'OVR', getCell: getRecordCell },
  divisionRecord: { label: 'DIV', getCell: (row) => getRecordCell(row.divisionRecord) },
  conferenceRecord: { label: 'CONF', getCell: (row) => getRecordCell(row.conferenceRecord) },
  conferencePercentage: {
    label: 'PCT',
    isOptional: true,
    getCell: (row) => getPercentageCell(row.conferenceRecord),
  },
} satisfies Record<string, ColumnDefinition>;

export type ColumnId = keyof typeof COLUMNS;

export interface ColumnSet {
  ids: ColumnId[];
  primaryIds: ColumnId[];
}

export function getColumns({ ids, primaryIds }: ColumnSet): TableColumn[] {
  return ids.map((id) => {
    const { label, isOptional }: ColumnDefinition = COLUMNS[id];
    return { label, isOptional, isPrimary: primaryIds.includes(id) };
  });
}

export function getCells(
  { ids }: ColumnSet,
  standing: TeamStanding,
  reference: TeamStanding,
): TableCell[] {
  return ids.map((id) => COLUMNS[id].getCell(standing, reference));
}
