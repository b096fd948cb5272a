import { isDefined } from '../collections/arrays';
import type { Game } from '../games/game';
import { formatOccasion, formatStakes, getScorerLines, getSideOrder } from '../games/gameText';
import { getOddsLines } from '../games/odds';
import { formatSituation } from '../games/situation';
import { joinDetails } from '../text/formatText';

function getStatusWordings(game: Game): (string | undefined)[] {
  const sides = getSideOrder(game);
  const scorers = joinDetails(...sides.flatMap((side) => getScorerLines(game, side)));
  const records = joinDetails(
    ...sides.map((side) => game[side].record && `${game[side].shortName} ${game[side].record}`),
  );
  const situation = formatSituation(game);
  switch (game.status) {
    case 'scheduled':
      return [...getOddsLines(game), game.note, game.venue, records];
    case 'live':
      return [joinDetails(situation, game.lastPlay), situation, scorers, records];
    case 'final':
      return [scorers, records];
    case 'postponed':
      return [game.note, game.venue, records];
  }
}

/**
 * Returns a card's footer: the round and series of a knockout game, then a line for its status.
 * Each line is its most informative wording that satisfies `isFitting`, so none is cut short.
 */
export function getFooterLines(game: Game, isFitting: (text: string) => boolean): string[] {
  const stakes = formatStakes(game);
  const round = game.isPostseason || game.leg ? formatOccasion(game) : undefined;
  return [
    [joinDetails(round, stakes), stakes, round],
    [...getStatusWordings(game), game.venue],
  ]
    .map((wordings) => wordings.find((text) => text && isFitting(text)))
    .filter(isDefined);
}
