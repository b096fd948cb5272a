import { deduplicateBy, isDefined } from '../collections/arrays';
import { MIN_FONT_SIZE } from '../slides/layout';
import { measureText } from '../text/measureText';
import { ELIMINATED_MARK, type TeamStanding } from './standings';
import type { LegendItem, Table } from './table';

/** In canvas units. `keyWidth` is the room of a mark or a zone's colour, with its gap. */
export const LEGEND_METRICS = {
  fontSize: MIN_FONT_SIZE,
  lineHeight: 38,
  itemGap: 28,
  keyWidth: 46,
};

/** The first match applies. A zone describes a position, so none is worded as a certainty. */
const ZONES: (LegendItem & { pattern: RegExp })[] = [
  { pattern: /relegat/i, label: 'Relegation', tone: 'negative' },
  { pattern: /eliminat/i, label: 'Elimination zone', tone: 'negative' },
  { pattern: /champions league/i, label: 'Champions League', tone: 'blue' },
  { pattern: /conference league/i, label: 'Conference League', tone: 'positive' },
  { pattern: /europa league/i, label: 'Europa League', tone: 'warning' },
  { pattern: /round of 16/i, label: 'Round of 16', tone: 'positive' },
  { pattern: /round of 32/i, label: 'Round of 32', tone: 'positive' },
  { pattern: /best 8/i, label: 'Best eight advance', tone: 'warning' },
  { pattern: /unseeded/i, label: 'Playoff, unseeded', tone: 'warning' },
  { pattern: /seeded/i, label: 'Playoff, seeded', tone: 'blue' },
  { pattern: /wild card/i, label: 'Wild card match', tone: 'warning' },
  { pattern: /mls cup/i, label: 'Playoffs, round one', tone: 'positive' },
];

export function getZoneItem({ zone }: TeamStanding): LegendItem | undefined {
  if (zone === undefined) return undefined;
  const { label, tone } = ZONES.find(({ pattern }) => pattern.test(zone)) ?? {
    label: zone,
    tone: 'textSecondary',
  };
  return { label, tone };
}

/** A mark that comes without its meaning is left out, because each league has its own letters. */
export function getClinchItem({ clinch, advanced }: TeamStanding): LegendItem | undefined {
  if (advanced) return { mark: 'Q', label: 'Qualified', tone: 'positive' };
  if (clinch?.mark === ELIMINATED_MARK) {
    return { mark: clinch.mark, label: 'Eliminated', tone: 'textSecondary' };
  }
  if (!clinch?.description) return undefined;
  const label = clinch.description.replace(/\s*\(.*\)/, '');
  return { mark: clinch.mark, label, tone: /play-in berth/i.test(label) ? 'warning' : 'positive' };
}

function getLegendOrder({ mark }: LegendItem): number {
  return mark === ELIMINATED_MARK ? 1 : 0;
}

/** Returns the marks and zones that `tables` use, wrapped into lines of at most `width`. */
export function getLegendLines(tables: readonly Table[], width: number): LegendItem[][] {
  const { fontSize, itemGap, keyWidth } = LEGEND_METRICS;
  const items = tables
    .flatMap((table) => table.rows.flatMap((row) => [row.zone, row.clinch]))
    .filter(isDefined)
    .sort((first, second) => getLegendOrder(first) - getLegendOrder(second));

  const lines: LegendItem[][] = [];
  let remainingWidth = 0;
  for (const item of deduplicateBy(items, ({ mark, label }) => mark ?? label)) {
    const itemWidth = keyWidth + measureText(item.label, 'regular') * fontSize;
    if (itemWidth > remainingWidth) {
      lines.push([]);
      remainingWidth = width;
    }
    lines.at(-1)?.push(item);
    remainingWidth -= itemWidth + itemGap;
  }
  return lines;
}
