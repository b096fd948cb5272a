import type { StrokePlayScorecard } from '../golf/golfFeeds';
import { getNewHoles, type NewHole } from '../golf/newHoles';
import { getHoleResult } from '../golf/scoring';
import type { Slide } from '../slides/buildSlides';
import { type FollowedGame, getGameKey } from './followedGames';
import { findGameAlert, type GameAlert, type GameHistory, updateGameHistory } from './gameAlerts';
import type { FeedArrival, FeedVersions } from './streamDelay';

export const ALERT_DURATION_MS = 6000;

export interface GolfAlert extends NewHole {
  type: 'eagle';
  golferName: string;
  eventName: string;
}

export type ScoreAlert = GameAlert | GolfAlert;

/** The last version seen of each followed game and scorecard. It holds only current slides. */
export interface AlertHistory {
  games: Map<string, GameHistory>;
  scorecards: Map<string, StrokePlayScorecard>;
}

export interface AlertInput {
  slides: readonly Slide[];
  followedGames: readonly FollowedGame[];
  arrivals: FeedVersions['arrivals'];
}

export const EMPTY_ALERT_HISTORY: AlertHistory = { games: new Map(), scorecards: new Map() };

function getArrival({ feedKeys: [key = ''] }: Slide, { arrivals }: AlertInput): FeedArrival {
  return arrivals[key] ?? { fetchedAt: 0, isContinuous: false };
}

function findEagles(
  previous: StrokePlayScorecard,
  scorecard: StrokePlayScorecard,
  golferName: string,
): GolfAlert[] {
  return getNewHoles(previous, scorecard)
    .filter(({ strokes, par }) =>
      ['eagle', 'albatross'].includes(getHoleResult(strokes, par) ?? ''),
    )
    .map((hole) => ({ ...hole, type: 'eagle', golferName, eventName: scorecard.event.name }));
}

/**
 * Compares the slides with `previous`. A change raises an alert only when its feed arrived
 * continuously, so that catching up after a restart or a reconnection raises none.
 */
export function detectScoreAlerts(
  previous: AlertHistory,
  input: AlertInput,
): { history: AlertHistory; alerts: ScoreAlert[] } {
  const history: AlertHistory = { games: new Map(), scorecards: new Map() };
  const alerts: ScoreAlert[] = [];

  for (const { game, followedSides, slide } of input.followedGames) {
    const { fetchedAt, isContinuous } = getArrival(slide, input);
    const key = `${slide.feedKeys[0]} ${getGameKey(game)}`;
    const gameHistory = previous.games.get(key);
    if (gameHistory && isContinuous)
      alerts.push(
        ...followedSides.flatMap((side) => findGameAlert(gameHistory, game, side, fetchedAt) ?? []),
      );
    history.games.set(key, updateGameHistory(gameHistory, game, fetchedAt));
  }

  for (const slide of input.slides) {
    if (slide.kind !== 'golf' || slide.view !== 'scorecard') continue;
    const scorecard = previous.scorecards.get(slide.id);
    if (scorecard && getArrival(slide, input).isContinuous)
      alerts.push(...findEagles(scorecard, slide.scorecard, slide.label ?? slide.golferName));
    history.scorecards.set(slide.id, slide.scorecard);
  }
  return { history, alerts };
}
