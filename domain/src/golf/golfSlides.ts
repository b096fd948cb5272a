import { type Follow, getFollowedLeagues, getFollowsOfKind } from '../account/follows';
import { deduplicateBy } from '../collections/arrays';
import { getFeedData } from '../feeds/feedKey';
import type { SlideBase, SlideContext, SlideSource } from '../slides/slideSource';
import { buildCupSlides, buildGolferCupSlides, type CupSlide } from './cupSlides';
import { formatGolferNames, getEventHeading, isCurrentEvent } from './events';
import type { GolfEvent } from './golf';
import { getScorecardKey, GOLF_LEADERBOARD_KEY, type StrokePlayScorecard } from './golfFeeds';
import {
  buildLeaderboardSlides,
  buildPreviewSlide,
  buildTeeTimesSlides,
  type LeaderboardSlide,
  type PreviewSlide,
  type TeeTimesSlide,
} from './leaderboardSlides';
import { getScorecardState, type ScorecardState } from './scorecardState';

export interface ScorecardSlide extends SlideBase<'golf'> {
  view: 'scorecard';
  golferId: string;
  golferName: string;
  state: ScorecardState;
  scorecard: StrokePlayScorecard;
}

export type GolfSlide = ScorecardSlide | LeaderboardSlide | TeeTimesSlide | PreviewSlide | CupSlide;

function getFollowedGolferIds(follows: readonly Follow[]): string[] {
  return getFollowsOfKind(follows, 'golfer').map((follow) => follow.ref);
}

function isLeaderboardFollowed(follows: readonly Follow[]): boolean {
  return getFollowedLeagues(follows).includes('pga');
}

function buildScorecardSlide(scorecard: StrokePlayScorecard): ScorecardSlide {
  const { golfer, event, entry, rounds } = scorecard;
  const state = getScorecardState(scorecard);
  return {
    ...getEventHeading(event, `Round ${rounds.at(-1)?.round ?? 1}`),
    // Both partners of a pair have the same entry, and so one slide.
    id: `golf/${event.id}/scorecard/${entry.id}`,
    label: formatGolferNames(entry.golfers),
    view: 'scorecard',
    isLive: event.status === 'live' && (state === 'playing' || state === 'playoff'),
    feedKeys: [getScorecardKey(golfer.id)],
    golferId: golfer.id,
    golferName: golfer.name,
    state,
    scorecard,
  };
}

function buildGolferSlides(golferId: string, { feeds, nowMs, layout }: SlideContext): GolfSlide[] {
  const scorecard = getFeedData(feeds, getScorecardKey(golferId));
  if (!scorecard || scorecard.type === 'notEntered') return [];
  if (!isCurrentEvent(scorecard.event, nowMs)) return [];
  return scorecard.type === 'matchPlay'
    ? buildGolferCupSlides(scorecard, layout)
    : [buildScorecardSlide(scorecard)];
}

function buildEventSlides(
  event: GolfEvent,
  golferIds: string[],
  { layout }: SlideContext,
): GolfSlide[] {
  const cupSlides = event.cup ? buildCupSlides(event, event.cup, golferIds, layout) : [];
  return event.status === 'scheduled'
    ? [buildPreviewSlide(event), ...buildTeeTimesSlides(event, golferIds, layout), ...cupSlides]
    : [...buildLeaderboardSlides(event, golferIds, layout), ...cupSlides];
}

export const golfSlideSource: SlideSource<GolfSlide> = {
  getFeedKeys: ({ content: { follows } }) => [
    ...getFollowedGolferIds(follows).map(getScorecardKey),
    ...(isLeaderboardFollowed(follows) ? [GOLF_LEADERBOARD_KEY] : []),
  ],
  buildSlides: (context) => {
    const { content, feeds, nowMs } = context;
    const golferIds = getFollowedGolferIds(content.follows);
    const golferSlides = golferIds.flatMap((golferId) => buildGolferSlides(golferId, context));
    const leaderboard = isLeaderboardFollowed(content.follows)
      ? getFeedData(feeds, GOLF_LEADERBOARD_KEY)
      : undefined;
    const eventSlides = (leaderboard?.events ?? [])
      .filter((event) => isCurrentEvent(event, nowMs))
      .flatMap((event) => buildEventSlides(event, golferIds, context));
    return [...deduplicateBy(golferSlides, (slide) => slide.id), ...eventSlides];
  },
};
