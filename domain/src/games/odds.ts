import { isDefined } from '../collections/arrays';
import { formatSigned, joinDetails } from '../text/formatText';
import type { Game } from './game';
import { getSideOrder } from './gameText';

export interface OddsEntry {
  label: string;
  value: string;
}

/** Returns `game` without its odds unless they may show: before the start, and not hidden. */
export function applyOddsSetting(game: Game, hideOdds: boolean): Game {
  const isShown = !hideOdds && game.status === 'scheduled';
  return isShown || !game.odds ? game : { ...game, odds: undefined };
}

/** Names the favourite, "PHI −3.5", or returns "Even". */
function formatSpread({ odds, home, away }: Game): string | undefined {
  if (odds?.spread === undefined) return undefined;
  if (odds.spread === 0) return 'Even';
  const favorite = odds.spread < 0 ? home : away;
  return `${favorite.abbreviation} ${formatSigned(-Math.abs(odds.spread))}`;
}

/** Returns the prices that are offered, in the order of the teams on screen, a draw between them. */
function getMoneylines(game: Game): OddsEntry[] {
  const [first, second] = getSideOrder(game).map((side) => ({
    label: game[side].abbreviation,
    value: side === 'home' ? game.odds?.moneylineHome : game.odds?.moneylineAway,
  }));
  return [first, { label: 'Draw', value: game.odds?.moneylineDraw }, second]
    .filter(isDefined)
    .flatMap(({ label, value }) =>
      value === undefined ? [] : { label, value: formatSigned(value) },
    );
}

/** Returns "DEN −4.5 · O/U 231.5 · +155 / −185", then the same without the moneylines. */
export function getOddsLines(game: Game): string[] {
  const total = game.odds?.total;
  const shortLine = joinDetails(formatSpread(game), total !== undefined && `O/U ${total}`);
  const prices = getMoneylines(game).map(({ value }) => value);
  return [joinDetails(shortLine, prices.join(' / ')), shortLine];
}

/** Returns the spread, the total and the moneylines that are offered, each with its label. */
export function getOddsEntries(game: Game): OddsEntry[] {
  const lines = [
    { label: 'Spread', value: formatSpread(game) },
    { label: 'Total', value: game.odds?.total?.toString() },
  ];
  return [
    ...lines.flatMap(({ label, value }) => (value ? { label, value } : [])),
    ...getMoneylines(game),
  ];
}
