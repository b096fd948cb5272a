import { isDefined } from '@rafters/domain/collections/arrays';
import { CADENCE_SECONDS } from '@rafters/domain/feeds/cadence';
import type { GolfEvent } from '@rafters/domain/golf/golf';
import { HOUR_MS } from '@rafters/domain/time/durations';

import type { FeedResult } from '../feedDefinition';

/** How long after a tee time the provider is expected to report play. */
const START_TIMEOUT_MS = HOUR_MS;

type FeedTiming = Omit<FeedResult<unknown>, 'data'>;

function getPendingTeeTimes({ entries, cup }: GolfEvent): number[] {
  return [...entries, ...(cup?.matches ?? [])]
    .filter(({ status }) => status === 'scheduled')
    .map(({ teeTimeUtc }) => teeTimeUtc)
    .filter(isDefined)
    .map((teeTimeUtc) => Date.parse(teeTimeUtc));
}

/** Returns the live cadence during play and from the first tee time of a round. */
export function getLeaderboardTiming(events: GolfEvent[], nowMs: number): FeedTiming {
  const openEvents = events.filter(({ status }) => status !== 'final' && status !== 'canceled');
  if (openEvents.length === 0) return { cadenceSeconds: CADENCE_SECONDS.hourly };

  const nextTeeTimeMs = Math.min(
    ...openEvents
      .filter(({ status }) => status !== 'suspended')
      .flatMap(getPendingTeeTimes)
      .filter((teeTimeMs) => teeTimeMs > nowMs - START_TIMEOUT_MS),
  );
  if (nextTeeTimeMs <= nowMs || openEvents.some(({ status }) => status === 'live'))
    return { cadenceSeconds: CADENCE_SECONDS.live };
  return { cadenceSeconds: CADENCE_SECONDS.scheduled, refreshAt: nextTeeTimeMs };
}
