import { splitEvenly } from '../collections/arrays';
import { getFitCount, type SlideLayout } from '../slides/layout';
import { getPageFields } from '../slides/slideSource';
import { formatPageLabel, joinDetails } from '../text/formatText';
import { PICK_STATES, type PickSummary } from './pickSummary';
import { COMMON_SLIDE_FIELDS, type PicksSlide } from './slideTypes';

const MIN_CARD_WIDTH = 400;
const MIN_CARD_HEIGHT = 350;

/** Among eliminated teams, the one that went furthest comes first. */
function comparePicks(a: PickSummary, b: PickSummary): number {
  const getExitRound = ({ state, path }: PickSummary): number =>
    state === 'out' ? (path.at(-1)?.round ?? 0) : 0;
  return (
    PICK_STATES.indexOf(a.state) - PICK_STATES.indexOf(b.state) || getExitRound(b) - getExitRound(a)
  );
}

function describeSurvivors(summaries: readonly PickSummary[]): string {
  if (summaries.some(({ state }) => state === 'champion')) return 'You picked the champion';
  const aliveCount = summaries.filter(
    ({ state }) => state === 'alive' || state === 'playing',
  ).length;
  return `${aliveCount} of ${summaries.length} still alive`;
}

export function buildPicksSlides(
  unsortedSummaries: readonly PickSummary[],
  { shape, contentWidth, contentHeight, gap }: SlideLayout,
): PicksSlide[] {
  const summaries = [...unsortedSummaries].sort(comparePicks);
  const columnCount = shape === 'tall' ? 1 : getFitCount(contentWidth, MIN_CARD_WIDTH, gap);
  const rowCount = Math.min(
    getFitCount(contentHeight, MIN_CARD_HEIGHT, gap),
    shape === 'tall' ? Infinity : 2,
  );
  const pages = splitEvenly(summaries, columnCount * rowCount);
  return pages.map((pageSummaries, pageIndex) => ({
    ...COMMON_SLIDE_FIELDS,
    ...getPageFields('bracket/picks', pageIndex, pages.length),
    title: 'My Teams',
    subtitle: joinDetails(describeSurvivors(summaries), formatPageLabel(pageIndex, pages.length)),
    isLive: pageSummaries.some(({ state }) => state === 'playing'),
    view: 'picks',
    rows: splitEvenly(pageSummaries, columnCount),
  }));
}
