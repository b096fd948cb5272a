import type { BracketColumn } from '../brackets/bracket';
import { isDefined, splitEvenly } from '../collections/arrays';
import { hasStarted } from '../games/gameStatus';
import type { SlideLayout } from '../slides/layout';
import { getPageFields } from '../slides/slideSource';
import { formatPageLabel } from '../text/formatText';
import { buildColumn, buildMatchup, type MatchupContext } from './matchups';
import { getRoundLabel, ROUNDS } from './rounds';
import { type BracketSlide, createBracketSlide, formatSubtitle } from './slideTypes';
import type { TournamentSlot } from './tournament';

const MAX_ROW_COUNT = 4;
/** A screen this wide holds two groups of games side by side. */
const MIN_TWO_GROUP_WIDTH = 1500;

/** Returns a column of opening games and a column of the games that they feed. */
function buildGroupColumns(slots: TournamentSlot[], context: MatchupContext): BracketColumn[] {
  const nextSlots = slots.map((slot) => context.index.getNextSlot(slot)).filter(isDefined);
  const nextMatchups = [...new Set(nextSlots)].map((slot) => ({
    ...buildMatchup(slot, context),
    // The region takes the status line, which is too short for a start time as well.
    game: undefined,
    date: undefined,
    footnote: `${slot.region} Region`,
  }));
  return [
    buildColumn(slots, ROUNDS.opening, context),
    { label: 'Winner advances to', matchups: nextMatchups },
  ];
}

/** Shows each opening game beside the game that it feeds, until the first round has taken over. */
export function buildOpeningRoundSlides(
  context: MatchupContext,
  { contentWidth }: SlideLayout,
): BracketSlide[] {
  const { games } = context.index.tournament;
  const openingSlots = games.filter(({ round }) => round === ROUNDS.opening);
  const isOver =
    openingSlots.every(({ winnerId }) => winnerId !== undefined) &&
    games.some(({ round, game }) => round > ROUNDS.opening && game && hasStarted(game));
  if (isOver) return [];

  const groupCount = contentWidth >= MIN_TWO_GROUP_WIDTH ? 2 : 1;
  const pages = splitEvenly(openingSlots, MAX_ROW_COUNT * groupCount);
  return pages.map((slots, pageIndex) => {
    const groups = splitEvenly(slots, Math.max(2, Math.ceil(slots.length / groupCount)));
    return createBracketSlide(
      {
        ...getPageFields('bracket/opening-round', pageIndex, pages.length),
        title: getRoundLabel(ROUNDS.opening),
        subtitle: formatSubtitle(formatPageLabel(pageIndex, pages.length)),
      },
      groups.flatMap((group) => buildGroupColumns(group, context)),
    );
  });
}
