import { isDefined } from '@rafters/domain/collections/arrays';
import { CADENCE_SECONDS, MAX_BACKOFF_MS } from '@rafters/domain/feeds/cadence';
import type { FeedKey } from '@rafters/domain/feeds/feedKey';
import { buildScorecard } from '@rafters/domain/golf/buildScorecard';
import { isCurrentEvent } from '@rafters/domain/golf/events';
import type { Golfer, GolfEvent, GolfEventCards } from '@rafters/domain/golf/golf';
import { buildGolferDirectory } from '@rafters/domain/golf/golferDirectory';
import {
  GOLF_LEADERBOARD_KEY,
  type GolferDirectory,
  type GolfLeaderboard,
  type GolfScorecard,
} from '@rafters/domain/golf/golfFeeds';

import {
  deriveFeed,
  type FeedContext,
  type FeedDefinition,
  type FeedResult,
} from '../feedDefinition';
import { getLeaderboardTiming } from './golfCadence';

const CARDS_KEY: FeedKey<{ events: GolfEventCards[] }> = 'golf-cards/pga';
const TOUR_GOLFERS_KEY: FeedKey<{ golfers: Golfer[] }> = 'golf-tour-golfers/pga';

function hasScores(event: GolfEvent | GolfEventCards): boolean {
  if ('cards' in event) return event.cards.some(({ rounds }) => rounds.length > 0);
  return (
    event.entries.some(({ rounds }) => rounds.length > 0) ||
    (event.cup?.matches.some(({ thru }) => thru > 0) ?? false)
  );
}

/** Rejects a response in which an event has lost all its scores, so that the last value stays. */
function assertScoresKept<Event extends GolfEvent | GolfEventCards>(
  previousEvents: Event[] | undefined,
  events: Event[],
): void {
  for (const previousEvent of previousEvents?.filter(hasScores) ?? []) {
    const event = events.find(({ id }) => id === previousEvent.id);
    const hasLostScores = event
      ? event.status !== 'canceled' && !hasScores(event)
      : events.length === 0 && previousEvent.status === 'live';
    if (hasLostScores) throw new Error(`Golf event ${previousEvent.id} has lost its scores`);
  }
}

/** Builds a feed from the leaderboard and `otherKey`. Throws only when neither has a value. */
async function joinWithLeaderboard<Other, Data>(
  { readFeed, readOptionalFeed, nowMs }: FeedContext<unknown>,
  otherKey: FeedKey<Other>,
  buildData: (events: GolfEvent[] | undefined, other: Other | undefined) => Data,
): Promise<FeedResult<Data>> {
  const [optionalLeaderboard, other] = await Promise.all([
    readOptionalFeed(GOLF_LEADERBOARD_KEY),
    readOptionalFeed(otherKey),
  ]);
  // The second read throws the leaderboard's own error code, such as `not-configured`.
  const leaderboard =
    optionalLeaderboard ?? (other ? undefined : await readFeed(GOLF_LEADERBOARD_KEY));
  const sources = [leaderboard, other].filter(isDefined);
  const result = deriveFeed(buildData(leaderboard?.data.events, other?.data), sources);
  // A source that has failed is tried again without waiting for the other one's cadence.
  return leaderboard && other
    ? result
    : { ...result, refreshAt: Math.min(result.refreshAt ?? Infinity, nowMs + MAX_BACKOFF_MS) };
}

const leaderboardFeed: FeedDefinition<GolfLeaderboard> = {
  keyPattern: /^golf-leaderboard\/pga$/,
  async load({ getProvider, previous, nowMs }) {
    const events = await getProvider('golf').getEvents();
    assertScoresKept(previous?.events, events);
    return { data: { events }, ...getLeaderboardTiming(events, nowMs) };
  },
};

/** One response serves every golfer's scorecard. */
const cardsFeed: FeedDefinition<{ events: GolfEventCards[] }> = {
  keyPattern: /^golf-cards\/pga$/,
  isInternal: true,
  async load({ getProvider, readOptionalFeed, previous, nowMs }) {
    const [events, leaderboard] = await Promise.all([
      getProvider('golf').getEventCards(),
      readOptionalFeed(GOLF_LEADERBOARD_KEY),
    ]);
    assertScoresKept(previous?.events, events);
    const data = { events };
    if (events.some(({ status }) => status === 'live'))
      return { data, cadenceSeconds: CADENCE_SECONDS.live };
    // Only the leaderboard has the tee times at which play starts.
    return leaderboard
      ? { data, ...getLeaderboardTiming(leaderboard.data.events, nowMs) }
      : { data, cadenceSeconds: CADENCE_SECONDS.scheduled };
  },
};

/**
 * While its request fails, the cards feed keeps last week's event, whose hole scores would take
 * precedence over the event that the leaderboard has moved on to.
 */
function removeSupersededCards(
  eventCardsList: GolfEventCards[],
  events: GolfEvent[],
  nowMs: number,
): GolfEventCards[] {
  const isCurrent = (event: GolfEvent | GolfEventCards): boolean => isCurrentEvent(event, nowMs);
  return events.some(isCurrent) ? eventCardsList.filter(isCurrent) : eventCardsList;
}

const scorecardFeed: FeedDefinition<GolfScorecard> = {
  keyPattern: /^golf-scorecard\/(\d{1,10})$/,
  load(context) {
    const [golferId = ''] = context.params;
    return joinWithLeaderboard(context, CARDS_KEY, (events = [], cards) =>
      buildScorecard(
        golferId,
        events,
        removeSupersededCards(cards?.events ?? [], events, context.nowMs),
      ),
    );
  },
};

const tourGolfersFeed: FeedDefinition<{ golfers: Golfer[] }> = {
  keyPattern: /^golf-tour-golfers\/pga$/,
  isInternal: true,
  async load({ getProvider, previous }) {
    const golfers = await getProvider('golf').getTourGolfers();
    // A new season lists nobody until its first event, so the last season's list stays.
    const data = golfers.length === 0 && previous ? previous : { golfers };
    return { data, cadenceSeconds: CADENCE_SECONDS.daily };
  },
};

const golfersFeed: FeedDefinition<GolferDirectory> = {
  keyPattern: /^golfers\/pga$/,
  load: (context) =>
    joinWithLeaderboard(context, TOUR_GOLFERS_KEY, (events, tour) =>
      buildGolferDirectory(tour?.golfers ?? [], events, context.nowMs),
    ),
};

export const golfFeeds: FeedDefinition[] = [
  leaderboardFeed,
  cardsFeed,
  scorecardFeed,
  tourGolfersFeed,
  golfersFeed,
];
