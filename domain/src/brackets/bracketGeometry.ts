import { sumBy } from '../collections/arrays';
import type { Size } from '../slides/layout';
import type { BracketColumn, BracketMatchup } from './bracket';
import { type CardMetrics, getCardMetrics, MIN_HEIGHT_WITH_FOOTER } from './cardMetrics';

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the top left corner. */
export interface CardFrame extends Point, CardMetrics {
  matchup: BracketMatchup;
}

export interface LabelFrame extends Point {
  text: string;
  width: number;
  isCurrent: boolean;
}

export interface Connector {
  /** The id of the matchup whose winner follows the line. */
  matchupId: string;
  points: Point[];
}

/** Every length is in canvas units. */
export interface BracketGeometry {
  labels: LabelFrame[];
  cards: CardFrame[];
  connectors: Connector[];
}

const LABEL_HEIGHT = 46;
const COLUMN_GAP = 56;
const NARROW_COLUMN_GAP = 32;
const NARROW_COLUMN_WIDTH = 400;
/** Widths of the current column relative to the others. A cramped one needs more for its status. */
const CURRENT_COLUMN_WEIGHT = 1.25;
const CRAMPED_COLUMN_WEIGHT = 1.5;
/** The first of three rounds takes half of the width while the other two are still undecided. */
const OPENING_COLUMN_WEIGHT = 2.1;
/** A card after a round of flat ones still has room for its footer. */
const MIN_LATER_CARD_HEIGHT = 180;
const CARD_GAP_RATIO = 0.09;
const STACKED_ROUND_GAP = 28;
const STACKED_CARD_GAP = 16;

function getCenter({ x, y, width, height }: CardFrame): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

function getLabel(column: BracketColumn, origin: Point, width: number): LabelFrame {
  return { ...origin, width, text: column.label, isCurrent: column.isCurrent ?? false };
}

/** Pairs each card with the card that its winner enters, where that card is in `cards`. */
function getLinks(cards: CardFrame[]): { source: CardFrame; target: CardFrame }[] {
  const cardsById = new Map(cards.map((card) => [card.matchup.id, card]));
  return cards.flatMap((source) => {
    const target = cardsById.get(source.matchup.nextMatchupId ?? '');
    return target ? [{ source, target }] : [];
  });
}

/**
 * Divides a column into equal lanes and returns each matchup's lane. A play-in column, which is
 * shorter than the column that it feeds, takes the lanes of the matchups that it feeds.
 */
function getLanes(
  { matchups }: BracketColumn,
  nextColumn: BracketColumn | undefined,
): { laneCount: number; laneIndexes: number[] } {
  const targets = nextColumn?.matchups ?? [];
  const targetIndexes = matchups.map(({ nextMatchupId }) =>
    targets.findIndex(({ id }) => id === nextMatchupId),
  );
  const hasDistinctTargets =
    !targetIndexes.includes(-1) && new Set(targetIndexes).size === matchups.length;
  return hasDistinctTargets && matchups.length < targets.length
    ? { laneCount: targets.length, laneIndexes: targetIndexes }
    : { laneCount: matchups.length, laneIndexes: matchups.map((_, index) => index) };
}

function getHorizontalConnector(source: CardFrame, target: CardFrame): Connector {
  const isRightward = target.x > source.x;
  const start = { x: source.x + (isRightward ? source.width : 0), y: getCenter(source).y };
  const end = { x: target.x + (isRightward ? 0 : target.width), y: getCenter(target).y };
  const elbowX = (start.x + end.x) / 2;
  return {
    matchupId: source.matchup.id,
    points: [start, { x: elbowX, y: start.y }, { x: elbowX, y: end.y }, end],
  };
}

function getCurrentColumnWeight(isOpening: boolean, isCramped: boolean): number {
  if (isOpening) return OPENING_COLUMN_WEIGHT;
  return isCramped ? CRAMPED_COLUMN_WEIGHT : CURRENT_COLUMN_WEIGHT;
}

/** Lays out the rounds from left to right. */
export function getColumnGeometry(columns: BracketColumn[], size: Size): BracketGeometry {
  const isNarrow = size.width / columns.length < NARROW_COLUMN_WIDTH;
  const columnGap = isNarrow ? NARROW_COLUMN_GAP : COLUMN_GAP;
  const lanesHeight = size.height - LABEL_HEIGHT;

  const plans = columns.map((column, index) => {
    const { laneCount, laneIndexes } = getLanes(column, columns[index + 1]);
    const laneHeight = lanesHeight / laneCount;
    const maxCardHeight = laneHeight * (1 - CARD_GAP_RATIO);
    const isCramped = isNarrow || maxCardHeight < MIN_HEIGHT_WITH_FOOTER;
    const isOpening = index === 0 && columns.length === 3;
    const weight = column.isCurrent ? getCurrentColumnWeight(isOpening, isCramped) : 1;
    return { column, laneIndexes, laneHeight, maxCardHeight, weight };
  });
  const widthPerWeight =
    (size.width - columnGap * (columns.length - 1)) / sumBy(plans, ({ weight }) => weight);

  const labels: LabelFrame[] = [];
  const cards: CardFrame[] = [];
  let x = 0;
  // The rounds after the current one are not drawn larger than it, so that it stays the focal point.
  let maxUnit: number | undefined;
  let maxHeight = Infinity;
  for (const { column, laneIndexes, laneHeight, maxCardHeight, weight } of plans) {
    const metrics = getCardMetrics(
      { width: weight * widthPerWeight, height: Math.min(maxCardHeight, maxHeight) },
      maxUnit,
    );
    if (column.isCurrent) {
      maxUnit = metrics.unit;
      maxHeight = Math.max(metrics.height, MIN_LATER_CARD_HEIGHT);
    }
    labels.push(getLabel(column, { x, y: 0 }, metrics.width));

    for (const [index, matchup] of column.matchups.entries()) {
      const centerY = LABEL_HEIGHT + ((laneIndexes[index] ?? index) + 0.5) * laneHeight;
      const y = centerY - metrics.height / 2;
      cards.push({ ...metrics, x, y, matchup });
    }
    x += metrics.width + columnGap;
  }
  const connectors = getLinks(cards).map(({ source, target }) =>
    getHorizontalConnector(source, target),
  );
  return { labels, cards, connectors };
}

function getVerticalConnector(source: CardFrame, target: CardFrame): Connector {
  const isDownward = target.y > source.y;
  const start = { x: getCenter(source).x, y: source.y + (isDownward ? source.height : 0) };
  const end = { x: getCenter(target).x, y: target.y + (isDownward ? 0 : target.height) };
  // The horizontal run stays above the label of the lower round.
  const elbowY = Math.min(start.y, end.y) + STACKED_ROUND_GAP / 2;
  return {
    matchupId: source.matchup.id,
    points: [start, { x: start.x, y: elbowY }, { x: end.x, y: elbowY }, end],
  };
}

/** The round in play and a round of one matchup take the full width; others are two abreast. */
function isFullWidth({ isCurrent, matchups }: BracketColumn): boolean {
  return isCurrent === true || matchups.length === 1;
}

function getStackedRowCount(column: BracketColumn): number {
  return Math.ceil(column.matchups.length / (isFullWidth(column) ? 1 : 2));
}

/**
 * Lays out the rounds from top to bottom, for a portrait screen. Connectors join only a round of
 * one row to a round of one matchup, because other lines would cross a card or a label.
 */
export function getStackedGeometry(columns: BracketColumn[], size: Size): BracketGeometry {
  const rowCount = sumBy(columns, getStackedRowCount);
  const cardsHeight =
    size.height -
    columns.length * LABEL_HEIGHT -
    (columns.length - 1) * STACKED_ROUND_GAP -
    (rowCount - columns.length) * STACKED_CARD_GAP;
  const halfWidthMetrics = getCardMetrics({
    width: (size.width - STACKED_CARD_GAP) / 2,
    height: cardsHeight / rowCount,
  });
  // The full-width cards share the height that the half-width cards cannot use.
  const fullWidthRowCount = sumBy(columns.filter(isFullWidth), getStackedRowCount);
  const halfWidthRowsHeight = (rowCount - fullWidthRowCount) * halfWidthMetrics.height;
  const fullWidthMetrics = getCardMetrics({
    width: size.width,
    height: (cardsHeight - halfWidthRowsHeight) / Math.max(1, fullWidthRowCount),
  });

  const labels: LabelFrame[] = [];
  const cards: CardFrame[] = [];
  let y = 0;
  for (const column of columns) {
    const metrics = isFullWidth(column) ? fullWidthMetrics : halfWidthMetrics;
    const roundRowCount = getStackedRowCount(column);
    const rowPitch = metrics.height + STACKED_CARD_GAP;
    labels.push(getLabel(column, { x: 0, y }, size.width));

    for (const [index, matchup] of column.matchups.entries()) {
      cards.push({
        ...metrics,
        x: index < roundRowCount ? 0 : metrics.width + STACKED_CARD_GAP,
        y: y + LABEL_HEIGHT + (index % roundRowCount) * rowPitch,
        matchup,
      });
    }
    y += LABEL_HEIGHT + roundRowCount * rowPitch - STACKED_CARD_GAP + STACKED_ROUND_GAP;
  }
  const singleRowMatchups = columns
    .filter((column) => getStackedRowCount(column) === 1)
    .flatMap(({ matchups }) => matchups);
  const connectors = getLinks(cards.filter(({ matchup }) => singleRowMatchups.includes(matchup)))
    .filter(({ target }) => target.width === size.width)
    .map(({ source, target }) => getVerticalConnector(source, target));
  return { labels, cards, connectors };
}
