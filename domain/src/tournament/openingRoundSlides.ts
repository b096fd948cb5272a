import { isDefined, splitEvenly } from '../collections/arrays';
import { hasStarted } from '../games/gameStatus';
import { getPageFields } from '../slides/slideSource';
import { buildColumn, buildMatchup, type MatchupContext } from './matchups';
import { getRoundLabel, ROUNDS } from './rounds';
import { type BracketSlide, createBracketSlide, formatSubtitle } from './slideTypes';

const MAX_GAMES_PER_PAGE = 4;

/** Shows each opening game beside the game that it feeds, until the first round has taken over. */
export function buildOpeningRoundSlides(context: MatchupContext): BracketSlide[] {
  const { games } = context.index.tournament;
  const openingSlots = games.filter(({ round }) => round === ROUNDS.opening);
  const isOver =
    openingSlots.every(({ winnerId }) => winnerId !== undefined) &&
    games.some(({ round, game }) => round > ROUNDS.opening && game && hasStarted(game));
  if (isOver) return [];

  const pages = splitEvenly(openingSlots, MAX_GAMES_PER_PAGE);
  return pages.map((slots, pageIndex) => {
    const nextSlots = slots.map((slot) => context.index.getNextSlot(slot)).filter(isDefined);
    const nextMatchups = [...new Set(nextSlots)].map((slot) => ({
      ...buildMatchup(slot, context),
      // The region takes the status line, which is too short for a start time as well.
      game: undefined,
      date: undefined,
      footnote: `${slot.region} Region`,
    }));
    return createBracketSlide(
      {
        ...getPageFields('bracket/opening-round', pageIndex, pages.length),
        title: getRoundLabel(ROUNDS.opening),
        subtitle: formatSubtitle(pages.length > 1 && `${pageIndex + 1} of ${pages.length}`),
      },
      [
        buildColumn(slots, ROUNDS.opening, context),
        { label: 'Winner advances to', matchups: nextMatchups },
      ],
    );
  });
}
