import { createRange } from '../collections/arrays';
import type { BracketColumn } from './bracket';
import { type CardFrame, getColumnGeometry, getStackedGeometry } from './bracketGeometry';

const TV = { width: 1744, height: 872 };
const PHONE = { width: 716, height: 1180 };

/** Each number is the index of the matchup that the winner enters in the next column. */
function buildColumns(...nextIndexesByColumn: (number | undefined)[][]): BracketColumn[] {
  return nextIndexesByColumn.map((nextIndexes, columnIndex) => ({
    label: `Round ${columnIndex}`,
    matchups: nextIndexes.map((nextIndex, index) => ({
      id: `${columnIndex}-${index}`,
      sides: [{}, {}],
      nextMatchupId: nextIndex === undefined ? undefined : `${columnIndex + 1}-${nextIndex}`,
    })),
  }));
}

function buildKnockout(...matchupCounts: number[]) {
  return buildColumns(
    ...matchupCounts.map((count) => createRange(count).map((index) => index >> 1)),
  );
}

function getCenterY(cards: CardFrame[], id: string) {
  const { y, height } = cards.find(({ matchup }) => matchup.id === id)!;
  return y + height / 2;
}

function isOverlapping(a: CardFrame, b: CardFrame) {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

describe.each([
  ['four columns on a TV', getColumnGeometry(buildKnockout(8, 4, 2, 1), TV), TV],
  ['two columns on a phone', getColumnGeometry(buildKnockout(4, 2), PHONE), PHONE],
  ['three stacked rounds', getStackedGeometry(buildKnockout(4, 2, 1), PHONE), PHONE],
])('%s', (_, { cards }, size) => {
  test('keep every card inside the area', () => {
    expect(Math.max(...cards.map(({ x, width }) => x + width))).toBeCloseTo(size.width);
    expect(Math.max(...cards.map(({ y, height }) => y + height))).toBeLessThan(size.height + 0.01);
  });

  test('have no overlapping cards', () => {
    expect(cards.filter((a) => cards.some((b) => a !== b && isOverlapping(a, b)))).toEqual([]);
  });
});

test('centres a matchup between the two that feed it', () => {
  const { cards } = getColumnGeometry(buildKnockout(4, 2), TV);

  expect(getCenterY(cards, '1-1')).toBeCloseTo(
    (getCenterY(cards, '0-2') + getCenterY(cards, '0-3')) / 2,
  );
});

test('aligns a play-in game with the matchup that it feeds', () => {
  const { cards } = getColumnGeometry(buildColumns([0, 3], [0, 0, 1, 1]), TV);

  expect(getCenterY(cards, '0-1')).toBeCloseTo(getCenterY(cards, '1-3'));
});

test('draws a connector from the edge of a card to the edge of the next', () => {
  const { cards, connectors } = getColumnGeometry(buildKnockout(2, 1), TV);

  const points = connectors[0]!.points;
  expect([points[0], points.at(-1)]).toEqual([
    { x: cards[0]!.width, y: getCenterY(cards, '0-0') },
    { x: cards[2]!.x, y: getCenterY(cards, '1-0') },
  ]);
});

test('draws no connector out of a reseeded round', () => {
  expect(
    getColumnGeometry(buildColumns([undefined, undefined], [undefined]), TV).connectors,
  ).toEqual([]);
});

test.each([0, 1, 2])('fills a long phone while stacked round %i is in play', (currentIndex) => {
  const size = { width: 716, height: 1480 };
  const columns = buildKnockout(4, 2, 1).map((column, index) => ({
    ...column,
    isCurrent: index === currentIndex,
  }));

  const { y, height } = getStackedGeometry(columns, size).cards.at(-1)!;

  expect(y + height).toBeGreaterThan(size.height * 0.95);
});
