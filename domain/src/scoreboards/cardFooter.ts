import type { Game } from '../games/game';
import { formatOccasion, formatStakes, getScorerLines, getSideOrder } from '../games/gameText';
import { getOddsLines } from '../games/odds';
import { formatSituation } from '../games/situation';
import { joinDetails } from '../text/formatText';

function getStatusLines(game: Game): (string | undefined)[] {
  const sides = getSideOrder(game);
  const scorers = joinDetails(...sides.flatMap((side) => getScorerLines(game, side)));
  const records = joinDetails(
    ...sides.map((side) => game[side].record && `${game[side].shortName} ${game[side].record}`),
  );
  const situation = formatSituation(game);
  switch (game.status) {
    case 'scheduled':
      return [...getOddsLines(game), formatOccasion(game), game.venue, records];
    case 'live':
      return [joinDetails(situation, game.lastPlay), situation, scorers, records];
    case 'final':
      return [scorers, records];
    case 'postponed':
      return [game.note, game.venue, records];
  }
}

/** Returns the texts for a card's last line, best first. The card shows the first that fits. */
export function getFooterCandidates(game: Game): string[] {
  const stakes = formatStakes(game);
  const round = game.isPostseason || game.leg ? formatOccasion(game) : undefined;
  const knockoutLines = [joinDetails(round, stakes), stakes, round];
  return [...knockoutLines, ...getStatusLines(game), game.venue].filter((text): text is string =>
    Boolean(text),
  );
}
