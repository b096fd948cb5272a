import { formatCount, joinDetails } from '../text/formatText';
import type { Game } from './game';
import type { TeamResult } from './gameSlides';
import { formatResult, getScorerLines, getSideOrder } from './gameText';

export interface GameNote {
  label: string;
  text: string;
}

function formatGoalCount(score: number): string {
  return score === 0 ? 'No goals' : formatCount(score, 'goal');
}

/** Returns what is most worth telling below the score: scorers, last play, last result or venue. */
export function getGameNotes(game: Game, lastResult?: TeamResult): GameNote[] {
  if (game.goals?.length) {
    return getSideOrder(game).map((side) => ({
      label: game[side].shortName,
      text: joinDetails(...getScorerLines(game, side)) || formatGoalCount(game[side].score),
    }));
  }
  if (game.lastPlay) return [{ label: 'Last play', text: game.lastPlay }];
  if (lastResult) {
    const team = game.home.id === lastResult.teamId ? game.home : game.away;
    const text = formatResult(lastResult.game, lastResult.teamId);
    return [{ label: `${team.shortName} · Last game`, text }];
  }
  return game.venue ? [{ label: 'Venue', text: game.venue }] : [];
}
