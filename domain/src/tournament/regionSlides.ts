import type { BracketColumn } from '../brackets/bracket';
import { splitEvenly } from '../collections/arrays';
import type { SlideLayout } from '../slides/layout';
import { getPageFields } from '../slides/slideSource';
import { buildColumn, buildMirroredColumns, type MatchupContext } from './matchups';
import { getRoundLabel, ROUNDS } from './rounds';
import { type BracketSlide, createBracketSlide, formatSubtitle } from './slideTypes';
import type { TournamentSlot } from './tournament';

const REGIONAL_ROUNDS = [ROUNDS.first, ROUNDS.second, ROUNDS.sweet16, ROUNDS.eliteEight];
const HALF_LABELS = ['Top half', 'Bottom half'];
/** A landscape phone this wide has room for a third round. */
const MIN_THREE_COLUMN_WIDTH = 1500;

/** Returns the first round with an undecided game, or the Elite Eight once the region is won. */
function getCurrentRound(region: string, { index }: MatchupContext): number {
  const isUndecided = (round: number): boolean =>
    index.getSlots(round, region).some(({ winnerId }) => winnerId === undefined);
  return REGIONAL_ROUNDS.find(isUndecided) ?? ROUNDS.eliteEight;
}

/** Returns the columns of each page of a region. */
function buildPages(
  region: string,
  currentRound: number,
  context: MatchupContext,
  { shape, contentWidth }: SlideLayout,
): BracketColumn[][] {
  const getSlots = (round: number): TournamentSlot[] => context.index.getSlots(round, region);
  const buildColumns = (rounds: number[]): BracketColumn[] =>
    rounds.map((round) => buildColumn(getSlots(round), currentRound, context));

  if (shape === 'wide') {
    return [buildColumns(REGIONAL_ROUNDS.filter((round) => round >= currentRound - 1))];
  }
  if (currentRound >= ROUNDS.sweet16) {
    const [semifinals, final] = [getSlots(ROUNDS.sweet16), getSlots(ROUNDS.eliteEight)];
    return shape === 'tall'
      ? [buildMirroredColumns(semifinals, final, currentRound, context)]
      : [buildColumns([ROUNDS.sweet16, ROUNDS.eliteEight])];
  }
  const columnCount = contentWidth >= MIN_THREE_COLUMN_WIDTH ? 3 : 2;
  const columns = buildColumns(
    REGIONAL_ROUNDS.filter((round) => round >= currentRound).slice(0, columnCount),
  );
  if (currentRound === ROUNDS.second) return [columns];
  return HALF_LABELS.map((_, halfIndex) =>
    columns.map(({ matchups, ...column }) => ({
      ...column,
      matchups: splitEvenly(matchups, matchups.length / 2)[halfIndex] ?? [],
    })),
  );
}

/** A TV shows a region from the round before the current one. A phone shows what is still to play. */
export function buildRegionSlides(
  region: string,
  context: MatchupContext,
  layout: SlideLayout,
): BracketSlide[] {
  const currentRound = getCurrentRound(region, context);
  const pages = buildPages(region, currentRound, context, layout);
  return pages.map((columns, pageIndex) =>
    createBracketSlide(
      {
        ...getPageFields(`bracket/region/${region}`, pageIndex, pages.length),
        title: `${region} Region`,
        subtitle: formatSubtitle(
          pages.length > 1 ? HALF_LABELS[pageIndex] : getRoundLabel(currentRound),
        ),
      },
      columns,
    ),
  );
}
