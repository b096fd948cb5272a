import { groupBy, splitEvenly } from '../collections/arrays';
import { memoizeByIdentity } from '../collections/memoize';
import type { SlideLayout } from '../slides/layout';
import { getPageFields, type SlideBase } from '../slides/slideSource';
import { formatPageLabel, joinDetails } from '../text/formatText';
import { formatEventProgress, getEventHeading, getEventSummary } from './events';
import type { GolfCourse, GolfCut, GolfEntry, GolfEvent, GolfEventSummary } from './golf';
import { GOLF_LEADERBOARD_KEY } from './golfFeeds';
import { getTableCapacity } from './golfLayout';
import { paginateRows, type RowPage } from './paginateRows';
import { getDeficit, isActiveEntry } from './scoring';

const MAX_GOLFERS_PER_GROUP = 3;

export interface CutLine extends GolfCut {
  /** The first entry below the line. */
  entryId: string;
}

export interface LeaderboardSlide extends SlideBase<'golf'>, RowPage<GolfEntry> {
  view: 'leaderboard';
  event: GolfEventSummary;
  cutLine?: CutLine;
  followedGolferIds: string[];
}

export interface TeeTimeGroup {
  teeTimeUtc?: string;
  startHole?: number;
  entries: GolfEntry[];
}

export interface TeeTimesSlide extends SlideBase<'golf'>, RowPage<TeeTimeGroup> {
  view: 'teeTimes';
  followedGolferIds: string[];
}

export interface PreviewSlide extends SlideBase<'golf'> {
  view: 'preview';
  event: GolfEventSummary;
  course?: GolfCourse;
  purse?: string;
  defendingChampion?: string;
  firstTeeTimeUtc?: string;
}

const findCutLine = memoizeByIdentity(
  ({ cut, entries, format }: GolfEvent): CutLine | undefined => {
    if (!cut) return undefined;
    const entry = entries.find((candidate) =>
      cut.isProjected
        ? isActiveEntry(candidate) &&
          candidate.toPar !== null &&
          getDeficit(candidate.toPar, cut.toPar, format) > 0
        : candidate.status === 'cut',
    );
    return entry && { ...cut, entryId: entry.id };
  },
);

const getTeeTimeGroups = memoizeByIdentity(({ entries, format }: GolfEvent): TeeTimeGroup[] => {
  // An entry without a tee time sorts after every ISO timestamp.
  const groups = groupBy(
    entries.filter(isActiveEntry),
    ({ teeTimeUtc, startHole }) => `${teeTimeUtc ?? 'unknown'} ${startHole ?? 1}`,
  );
  // Groups on different courses share a time and a hole, and the provider does not separate them.
  const groupSize = format === 'pairs' ? 2 : MAX_GOLFERS_PER_GROUP;
  return [...groups]
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
    .flatMap(([, groupEntries]) => splitEvenly(groupEntries, groupSize))
    .map((groupEntries) => ({
      teeTimeUtc: groupEntries[0]?.teeTimeUtc,
      startHole: groupEntries[0]?.startHole,
      entries: groupEntries,
    }));
});

export function isFollowedEntry(entry: GolfEntry, followedGolferIds: string[]): boolean {
  return entry.golfers.some(({ id }) => followedGolferIds.includes(id));
}

export function buildLeaderboardSlides(
  event: GolfEvent,
  followedGolferIds: string[],
  layout: SlideLayout,
): LeaderboardSlide[] {
  const pages = paginateRows(event.entries, getTableCapacity(layout, 'entry'), (entry) =>
    isFollowedEntry(entry, followedGolferIds),
  );
  const sharedFields = {
    ...getEventHeading(event, formatEventProgress(event)),
    isLive: event.status === 'live',
    feedKeys: [GOLF_LEADERBOARD_KEY],
    event: getEventSummary(event),
    cutLine: findCutLine(event),
    followedGolferIds,
  };
  return pages.map((page, index) => ({
    ...sharedFields,
    ...getPageFields(`golf/${event.id}/leaderboard`, index, pages.length),
    ...page,
    subtitle: joinDetails(sharedFields.subtitle, formatPageLabel(index, pages.length)),
    view: 'leaderboard',
  }));
}

export function buildTeeTimesSlides(
  event: GolfEvent,
  followedGolferIds: string[],
  layout: SlideLayout,
): TeeTimesSlide[] {
  const pages = paginateRows(
    getTeeTimeGroups(event),
    getTableCapacity(layout, 'teeTime'),
    (group) => group.entries.some((entry) => isFollowedEntry(entry, followedGolferIds)),
  );
  const heading = getEventHeading(event, 'Tee times');
  return pages.map((page, index) => ({
    ...heading,
    ...getPageFields(`golf/${event.id}/tee-times`, index, pages.length),
    ...page,
    subtitle: joinDetails(heading.subtitle, formatPageLabel(index, pages.length)),
    view: 'teeTimes',
    feedKeys: [GOLF_LEADERBOARD_KEY],
    followedGolferIds,
  }));
}

export function buildPreviewSlide(event: GolfEvent): PreviewSlide {
  const heading = getEventHeading(event);
  return {
    ...heading,
    id: `golf/${event.id}/preview`,
    subtitle: 'Up next',
    label: heading.subtitle,
    view: 'preview',
    feedKeys: [GOLF_LEADERBOARD_KEY],
    event: getEventSummary(event),
    course: event.courses.find(({ isHost }) => isHost) ?? event.courses[0],
    purse: event.purse,
    defendingChampion: event.defendingChampion,
    firstTeeTimeUtc: (getTeeTimeGroups(event)[0] ?? event.cup?.matches[0])?.teeTimeUtc,
  };
}
