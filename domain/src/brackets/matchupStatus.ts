import { isDefined } from '../collections/arrays';
import type { Game } from '../games/game';
import { MIN_FONT_SIZE } from '../slides/layout';
import { joinDetails } from '../text/formatText';
import { measureText } from '../text/measureText';
import { type Clock, formatDayAndTime } from '../time/formatTime';
import type { BracketMatchup } from './bracket';

function getGameStatusParts(game: Game, clock: Clock): (string | undefined)[] {
  if (game.status !== 'scheduled') return [game.statusText];
  return [
    game.isTimeTbd ? 'Time TBD' : formatDayAndTime(Date.parse(game.startUtc), clock),
    game.channel,
  ];
}

/** Returns the parts of a card's status line, most important first. */
export function getMatchupStatusParts({ game, footnote }: BracketMatchup, clock: Clock): string[] {
  return [...(game ? getGameStatusParts(game, clock) : []), footnote].filter(isDefined);
}

/** Joins as many leading `parts` as fit `width` canvas units at the minimum font size. */
export function joinFittingParts(parts: string[], width: number): string {
  const text = joinDetails(...parts);
  const isFitting = measureText(text, 'regular') * MIN_FONT_SIZE <= width;
  return isFitting || parts.length <= 1 ? text : joinFittingParts(parts.slice(0, -1), width);
}
