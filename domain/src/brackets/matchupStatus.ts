import { isDefined } from '../collections/arrays';
import type { Game } from '../games/game';
import { formatGameStatus, getGameDate } from '../games/gameStatus';
import { MIN_FONT_SIZE } from '../slides/layout';
import { joinDetails } from '../text/formatText';
import { measureText } from '../text/measureText';
import { type Clock, formatDay } from '../time/formatTime';
import type { CalendarDate } from '../time/zonedTime';
import type { BracketMatchup } from './bracket';

function getDateParts(date: CalendarDate, clock: Clock): string[] {
  return [formatDay(date, clock), 'Time TBD'];
}

function getGameStatusParts(game: Game, clock: Clock): (string | undefined)[] {
  if (game.status === 'scheduled' && game.isTimeTbd) {
    return getDateParts(getGameDate(game, clock.timeZone), clock);
  }
  return [formatGameStatus(game, clock), game.status === 'final' ? undefined : game.channel];
}

/** Returns the parts of a card's status line, most important first. */
export function getMatchupStatusParts(
  { game, date, footnote }: Pick<BracketMatchup, 'game' | 'date' | 'footnote'>,
  clock: Clock,
): string[] {
  const scheduleParts = date ? getDateParts(date, clock) : [];
  return [...(game ? getGameStatusParts(game, clock) : scheduleParts), footnote].filter(isDefined);
}

/** Joins as many leading `parts` as fit `width` canvas units at the minimum font size. */
export function joinFittingParts(parts: string[], width: number): string {
  const text = joinDetails(...parts);
  const isFitting = measureText(text, 'regular') * MIN_FONT_SIZE <= width;
  return isFitting || parts.length <= 1 ? text : joinFittingParts(parts.slice(0, -1), width);
}
