import { groupBy, splitEvenly } from '../collections/arrays';
import type { SlideLayout } from '../slides/layout';
import { getPageFields, type SlideBase } from '../slides/slideSource';
import { getEventHeading } from './events';
import type { GolfCup, GolfEvent, GolfMatch } from './golf';
import { getScorecardKey, GOLF_LEADERBOARD_KEY, type MatchPlayScorecard } from './golfFeeds';
import { getMatchCapacity } from './golfLayout';

export interface CupSlide extends SlideBase<'golf'>, GolfCup {
  view: 'cup';
  isFinal: boolean;
  /** A golfer's own slide lists matches of several sessions. */
  isSessionShown: boolean;
  followedGolferIds: string[];
}

/** Returns the sessions from the current one backwards, then the ones to come. */
function orderSessions(matches: GolfMatch[]): GolfMatch[][] {
  const sessions = [...groupBy(matches, (match) => match.session).values()];
  const hasStarted = (session: GolfMatch[]): boolean =>
    session.some((match) => match.status !== 'scheduled');
  return [
    ...sessions.filter(hasStarted).reverse(),
    ...sessions.filter((session) => !hasStarted(session)),
  ];
}

function hasLiveMatch(matches: GolfMatch[]): boolean {
  return matches.some((match) => match.status === 'live');
}

export function buildCupSlides(
  event: GolfEvent,
  cup: GolfCup,
  followedGolferIds: string[],
  layout: SlideLayout,
): CupSlide[] {
  const pages = orderSessions(cup.matches).flatMap((session) =>
    splitEvenly(session, getMatchCapacity(layout)),
  );
  return pages.map((matches, index) => ({
    ...getEventHeading(event, matches[0]?.session),
    ...getPageFields(`golf/${event.id}/cup`, index, pages.length),
    view: 'cup',
    isLive: hasLiveMatch(matches),
    feedKeys: [GOLF_LEADERBOARD_KEY],
    teams: cup.teams,
    matches,
    isFinal: event.status === 'final',
    isSessionShown: false,
    followedGolferIds,
  }));
}

export function buildGolferCupSlides(
  { golfer, event, cup }: MatchPlayScorecard,
  layout: SlideLayout,
): CupSlide[] {
  const pages = splitEvenly([...cup.matches].reverse(), getMatchCapacity(layout));
  return pages.map((matches, index) => ({
    ...getEventHeading(event, golfer.name),
    ...getPageFields(`golf/${event.id}/matches/${golfer.id}`, index, pages.length),
    view: 'cup',
    isLive: hasLiveMatch(matches),
    feedKeys: [getScorecardKey(golfer.id)],
    teams: cup.teams,
    matches,
    isFinal: event.status === 'final',
    isSessionShown: true,
    followedGolferIds: [golfer.id],
  }));
}
