import { groupBy } from '../collections/arrays';
import { LEAGUES } from '../leagues/leagues';
import { formatOrdinal, joinDetails } from '../text/formatText';
import type { Game, Side } from './game';
import { getOpposingSide, getWinningSide } from './gameStatus';

/** Returns the sides as they read, left to right or top to bottom. Soccer names the host first. */
export function getSideOrder(game: Game): [Side, Side] {
  return LEAGUES[game.league].sport === 'soccer' ? ['home', 'away'] : ['away', 'home'];
}

/** Returns "Lions at Falcons" or "Arsenal vs Chelsea". */
export function formatMatchup(game: Game): string {
  const [first, second] = getSideOrder(game);
  const separator = first === 'home' || game.isNeutralSite ? 'vs' : 'at';
  return `${game[first].shortName} ${separator} ${game[second].shortName}`;
}

/** Returns what sets the game apart: "East 1st Round - Game 7", "Quarterfinals · 2nd leg", "Game 2". */
export function formatOccasion(game: Game): string {
  return joinDetails(
    game.roundLabel ?? game.note,
    game.leg !== undefined && `${formatOrdinal(game.leg)} leg`,
    game.doubleheaderNumber !== undefined && `Game ${game.doubleheaderNumber}`,
  );
}

/** Returns the occasion or the week, with the channel until the game is over. */
export function formatGameContext(game: Game): string | undefined {
  const isOnAir = game.status === 'scheduled' || game.status === 'live';
  const occasion = formatOccasion(game) || (game.week !== undefined && `Week ${game.week}`);
  return joinDetails(occasion, isOnAir && game.channel) || undefined;
}

/** Returns the series score, or a soccer tie's aggregate and penalties; otherwise "". */
export function formatStakes(game: Game): string {
  if (game.series) return game.series.summary;
  const winningSide = getWinningSide(game);
  const [firstSide] = getSideOrder(game);
  const formatPair = (
    field: 'aggregateScore' | 'shootoutScore',
    side: Side,
  ): string | undefined => {
    const scores = [game[side][field], game[getOpposingSide(side)][field]];
    return scores.includes(undefined) ? undefined : scores.join('–');
  };
  const aggregate = game.leg === 1 ? undefined : formatPair('aggregateScore', firstSide);
  const penalties = formatPair('shootoutScore', winningSide ?? firstSide);
  const penaltiesText = winningSide
    ? `${game[winningSide].shortName} win ${penalties} on penalties`
    : `Penalties ${penalties}`;
  return joinDetails(aggregate && `Aggregate ${aggregate}`, penalties && penaltiesText);
}

/** Returns "Won 27–24 at Bills" from the side of `teamId`. */
export function formatResult(game: Game, teamId: string): string {
  const side = game.home.id === teamId ? 'home' : 'away';
  const team = game[side];
  const opponent = game[getOpposingSide(side)];
  const outcome = ['Lost', 'Tied', 'Won'][Math.sign(team.score - opponent.score) + 1];
  const separator = side === 'home' || game.isNeutralSite ? 'vs' : 'at';
  return `${outcome} ${team.score}–${opponent.score} ${separator} ${opponent.shortName}`;
}

/** Returns one entry per scorer of `side`: "B. Saka 12', 45'+2' (pen)". */
export function getScorerLines(game: Game, side: Side): string[] {
  const goals = (game.goals ?? []).filter((goal) => goal.teamId === game[side].id);
  return [...groupBy(goals, (goal) => goal.scorer)].map(([scorer, scorerGoals]) => {
    const minutes = scorerGoals.map(
      ({ minute, isPenalty, isOwnGoal }) =>
        `${minute}${isPenalty ? ' (pen)' : ''}${isOwnGoal ? ' (OG)' : ''}`,
    );
    return `${scorer} ${minutes.join(', ')}`;
  });
}
