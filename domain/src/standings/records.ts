import type { Standings, TeamStanding, WinLossRecord } from './standings';

type FullRecord = WinLossRecord & Pick<TeamStanding, 'overtimeLosses'>;

export function getGamesPlayed({ wins, losses, ties = 0, overtimeLosses = 0 }: FullRecord): number {
  return wins + losses + ties + overtimeLosses;
}

/** A tie counts as half a win. A team without a game is at .500, between winners and losers. */
export function getWinPercentage(record: FullRecord): number {
  const gamesPlayed = getGamesPlayed(record);
  return gamesPlayed === 0 ? 0.5 : (record.wins + (record.ties ?? 0) / 2) / gamesPlayed;
}

export function getWinMargin({ wins, losses }: WinLossRecord): number {
  return wins - losses;
}

/** Negative when `record` is ahead of `reference`. */
export function getGamesBehind(record: WinLossRecord, reference: WinLossRecord): number {
  return (getWinMargin(reference) - getWinMargin(record)) / 2;
}

export function hasSeasonStarted({ groups }: Standings): boolean {
  return groups.some((group) => group.rows.some((row) => getGamesPlayed(row) > 0));
}
