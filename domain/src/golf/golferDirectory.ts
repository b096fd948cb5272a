import { deduplicateBy } from '../collections/arrays';
import { formatEventName, getEventSummary, getMatchGolfers, isCurrentEvent } from './events';
import type { Golfer, GolfEvent } from './golf';
import type { GolferDirectory, GolferListing } from './golfFeeds';
import { NO_POSITION } from './scoring';

function listField({ id: eventId, entries, cup }: GolfEvent): GolferListing[] {
  const cupGolfers = (cup?.matches ?? []).flatMap(getMatchGolfers);
  return [
    ...entries.flatMap(({ golfers, position, toPar }) =>
      golfers.map((golfer) => ({ ...golfer, appearance: { eventId, position, toPar } })),
    ),
    ...cupGolfers.map((golfer) => ({
      ...golfer,
      appearance: { eventId, position: NO_POSITION, toPar: null },
    })),
  ];
}

/** `events` is undefined when the leaderboard is unavailable. */
export function buildGolferDirectory(
  tourGolfers: Golfer[],
  events: GolfEvent[] | undefined,
  nowMs: number,
): GolferDirectory {
  const currentEvents = events?.filter((event) => isCurrentEvent(event, nowMs));
  const appearances = new Map(
    currentEvents?.flatMap(listField).map(({ id, appearance }) => [id, appearance]),
  );
  const fieldGolfers = (events ?? [])
    .flatMap(listField)
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
  const golfers = deduplicateBy([...tourGolfers, ...fieldGolfers], ({ id }) => id).map(
    ({ id, name, country }) => ({ id, name, country, appearance: appearances.get(id) }),
  );
  return {
    golfers: [
      ...golfers.filter(({ appearance }) => appearance),
      ...golfers.filter(({ appearance }) => !appearance),
    ],
    events:
      currentEvents?.map((event) => ({
        ...getEventSummary(event),
        hasField: listField(event).length > 0,
      })) ?? null,
  };
}

/** Returns where a golfer plays this week, or undefined when that is unknown. */
export function describeAppearance(
  appearance: GolferListing['appearance'],
  events: GolferDirectory['events'],
): string | undefined {
  if (!events) return undefined;
  const event = events.find(({ id }) => id === appearance?.eventId);
  if (event) return formatEventName(event);
  return events.every(({ hasField }) => hasField)
    ? 'Not playing this week'
    : 'Next field not announced yet';
}
