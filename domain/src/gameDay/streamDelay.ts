import type { FeedDataByKey } from '../feeds/feedKey';

/** How one version of a feed reached the display. */
export interface FeedArrival {
  fetchedAt: number;
  /** False for the first version after a start, a reconnection or a gap in the provider's data. */
  isContinuous: boolean;
}

export interface FeedVersions {
  data: FeedDataByKey;
  /** Changes with `data`. */
  arrivals: Readonly<Record<string, FeedArrival>>;
}

interface PendingVersion {
  key: string;
  data: unknown;
  arrival: FeedArrival;
}

export interface DelayBuffer {
  /** What slides and alerts are built from. */
  visible: FeedVersions;
  /** Withheld versions, oldest first. */
  pending: PendingVersion[];
}

export const EMPTY_DELAY_BUFFER: DelayBuffer = { visible: { data: {}, arrivals: {} }, pending: [] };

/** Every other feed can reveal a score, including standings and schedules. */
const UNDELAYED_KEY_PATTERN = /^(weather|quote|lottery|teams)\//;

function getReleaseAt({ key, arrival }: PendingVersion, delayMs: number): number {
  return delayMs === 0 || UNDELAYED_KEY_PATTERN.test(key) ? -Infinity : arrival.fetchedAt + delayMs;
}

function findNewVersions(
  { visible, pending }: DelayBuffer,
  latest: FeedVersions,
): PendingVersion[] {
  const newestData = {
    ...visible.data,
    ...Object.fromEntries(pending.map(({ key, data }) => [key, data])),
  };
  return Object.entries(latest.arrivals)
    .filter(([key]) => latest.data[key] !== newestData[key])
    .map(([key, arrival]) => ({ key, data: latest.data[key], arrival }));
}

/**
 * Adds the new versions in `latest`, drops the feeds that it no longer has, and makes visible each
 * version fetched at least `delayMs` ago. `visible` keeps its identity when nothing is released.
 */
export function updateDelayBuffer(
  buffer: DelayBuffer,
  latest: FeedVersions,
  delayMs: number,
  nowMs: number,
): DelayBuffer {
  const versions = [...buffer.pending, ...findNewVersions(buffer, latest)].filter(
    ({ key }) => key in latest.data,
  );
  const released = versions.filter((version) => getReleaseAt(version, delayMs) <= nowMs);
  const pending = versions.filter((version) => getReleaseAt(version, delayMs) > nowMs);
  const visibleEntries = Object.entries(buffer.visible.arrivals);
  const keptEntries = visibleEntries.filter(([key]) => key in latest.data);
  if (released.length === 0 && keptEntries.length === visibleEntries.length)
    return { visible: buffer.visible, pending };

  const data = Object.fromEntries(keptEntries.map(([key]) => [key, buffer.visible.data[key]]));
  const arrivals = Object.fromEntries(keptEntries);
  for (const version of released) {
    // Several versions are released together after a suspension, or when the delay is shortened.
    const hasSkippedVersion = data[version.key] !== buffer.visible.data[version.key];
    data[version.key] = version.data;
    arrivals[version.key] = hasSkippedVersion
      ? { ...version.arrival, isContinuous: false }
      : version.arrival;
  }
  return { visible: { data, arrivals }, pending };
}

/** Returns when the next withheld version becomes visible; `Infinity` when there is none. */
export function getNextReleaseAt({ pending }: DelayBuffer, delayMs: number): number {
  return Math.min(...pending.map((version) => getReleaseAt(version, delayMs)));
}
