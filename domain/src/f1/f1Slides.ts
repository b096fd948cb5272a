import { getFollowedLeagues } from '../account/follows';
import { getFeedData } from '../feeds/feedKey';
import { LEAGUES } from '../leagues/leagues';
import type { FeedKeyContext, SlideBase, SlideSource } from '../slides/slideSource';
import { joinDetails } from '../text/formatText';
import { formatRound } from './formatSession';
import {
  F1_WEEKEND_KEY,
  type F1Weekend,
  getRace,
  hasWeekendStarted,
  type Session,
  type Weekend,
} from './weekend';

export interface Classification {
  weekend: Weekend;
  session: Session;
}

export interface F1Slide extends SlideBase<'f1'> {
  /** The last race until the next weekend starts; from then on, that weekend's latest session. */
  classification?: Classification;
  /** The weekend whose schedule shows. */
  weekend?: Weekend;
}

function selectClassification(
  { lastWeekend, weekend }: F1Weekend,
  nowMs: number,
): Classification | undefined {
  if (weekend && hasWeekendStarted(weekend, nowMs)) {
    const session = weekend.sessions.filter(({ positions }) => positions.length > 0).at(-1);
    return session && { weekend, session };
  }
  const race = lastWeekend && getRace(lastWeekend);
  return race && { weekend: lastWeekend, session: race };
}

/** Returns undefined when there is neither a result nor a weekend to come. */
export function buildF1Slide(feed: F1Weekend, nowMs: number): F1Slide | undefined {
  const classification = selectClassification(feed, nowMs);
  const subject = classification?.weekend ?? feed.weekend;
  if (!subject) return undefined;
  return {
    id: 'f1/weekend',
    kind: 'f1',
    title: LEAGUES.f1.name,
    subtitle: joinDetails(formatRound(subject), subject.location) || undefined,
    label: subject.name,
    isLive: feed.weekend?.sessions.some((session) => session.status === 'live'),
    feedKeys: [F1_WEEKEND_KEY],
    classification,
    weekend: feed.weekend,
  };
}

function isFollowed({ content }: FeedKeyContext): boolean {
  return getFollowedLeagues(content.follows).includes('f1');
}

export const f1SlideSource: SlideSource<F1Slide> = {
  getFeedKeys: (context) => (isFollowed(context) ? [F1_WEEKEND_KEY] : []),
  buildSlides: (context) => {
    const feed = isFollowed(context) ? getFeedData(context.feeds, F1_WEEKEND_KEY) : undefined;
    const slide = feed && buildF1Slide(feed, context.nowMs);
    return slide ? [slide] : [];
  },
};
