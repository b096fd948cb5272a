import { createRange, sumBy } from '../collections/arrays';
import { LEAGUES } from '../leagues/leagues';
import type { Game, Side } from './game';
import { formatPeriod, hasShootout, hasStarted } from './gameStatus';

/** Extra innings push the first ones out, as on a ballpark's board. */
const MAX_INNING_COUNT = 10;

export interface LineScoreColumn extends Record<Side, number | undefined> {
  label: string;
  /** `score` is the total, and `statistic` baseball's hits and errors. */
  type: 'period' | 'score' | 'statistic';
}

function getPeriodColumns(game: Game): LineScoreColumn[] {
  const { sport, periodCount } = LEAGUES[game.league];
  const homeScores = game.home.periodScores ?? [];
  const awayScores = game.away.periodScores ?? [];
  const columnCount = Math.max(periodCount, homeScores.length, awayScores.length);
  const columns = createRange(columnCount).map((index): LineScoreColumn => ({
    type: 'period',
    label:
      index < periodCount || sport === 'baseball'
        ? String(index + 1)
        : formatPeriod(game.league, index + 1),
    home: homeScores[index],
    away: awayScores[index],
  }));
  if (sport === 'baseball') return columns.slice(-MAX_INNING_COUNT);

  const [overtime, ...laterOvertimes] = columns.slice(periodCount);
  const [shootout] = laterOvertimes;
  if (!overtime || !shootout) return columns;
  if (hasShootout(game))
    return [...columns.slice(0, periodCount), overtime, { ...shootout, label: 'SO' }];
  // Any number of overtimes share one column, which keeps the table's width bounded.
  const getTotal = (side: Side): number =>
    sumBy([overtime, ...laterOvertimes], (column) => column[side] ?? 0);
  return [
    ...columns.slice(0, periodCount),
    { ...overtime, home: getTotal('home'), away: getTotal('away') },
  ];
}

/** Returns no columns for a game without period scores. */
export function getLineScore(game: Game): LineScoreColumn[] {
  const { home, away } = game;
  const { sport } = LEAGUES[game.league];
  const hasPeriodScores = Boolean(home.periodScores?.length || away.periodScores?.length);
  if (!hasStarted(game) || !hasPeriodScores || sport === 'soccer') return [];

  const label = sport === 'baseball' ? 'R' : 'T';
  const columns = [
    ...getPeriodColumns(game),
    { type: 'score' as const, label, home: home.score, away: away.score },
  ];
  if (home.hits === undefined) return columns;
  return [
    ...columns,
    { type: 'statistic', label: 'H', home: home.hits, away: away.hits },
    { type: 'statistic', label: 'E', home: home.errors, away: away.errors },
  ];
}
