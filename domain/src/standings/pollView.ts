import { memoizeByIdentity } from '../collections/memoize';
import type { Poll, PollEntry } from '../games/gameFeeds';
import { DAY_MS } from '../time/durations';
import { EASTERN_TIME_ZONE, formatCalendarDate, getCalendarDate } from '../time/zonedTime';
import { EMPTY_CELL } from './columns';
import type { TableCell, TableView } from './table';

/** The longest wait between two polls of a season is football's, from December to the final. */
const MAX_POLL_AGE_MS = 50 * DAY_MS;

export function isPollCurrent({ publishedUtc, ranks }: Poll, nowMs: number): boolean {
  const ageMs = publishedUtc === undefined ? 0 : nowMs - Date.parse(publishedUtc);
  return ranks.length > 0 && ageMs <= MAX_POLL_AGE_MS;
}

function getMovementCell({ rank, previousRank }: PollEntry, hasPreviousPoll: boolean): TableCell {
  if (previousRank === undefined)
    return hasPreviousPoll ? { text: 'NEW', tone: 'blue' } : EMPTY_CELL;
  if (previousRank === rank) return EMPTY_CELL;
  return previousRank > rank
    ? { text: String(previousRank - rank), tone: 'positive', arrow: 'up' }
    : { text: String(rank - previousRank), tone: 'negative', arrow: 'down' };
}

/** A poll is dated by the US calendar, wherever it is read. */
function formatPollDate(publishedUtc: string): string {
  return formatCalendarDate(getCalendarDate(Date.parse(publishedUtc), EASTERN_TIME_ZONE), 'MMM D');
}

export const getPollView = memoizeByIdentity((poll: Poll): TableView => {
  const hasPreviousPoll = poll.ranks.some((entry) => entry.previousRank !== undefined);
  const rows = [...poll.ranks]
    .sort((first, second) => first.rank - second.rank)
    .map((entry) => ({
      rank: entry.rank,
      team: entry.team,
      cells: [
        entry.record ? { text: entry.record } : EMPTY_CELL,
        entry.points ? { text: String(entry.points) } : EMPTY_CELL,
        getMovementCell(entry, hasPreviousPoll),
      ],
    }));
  return {
    id: 'poll',
    // The week is left out: the provider restarts its count in the postseason.
    name: poll.publishedUtc ? formatPollDate(poll.publishedUtc) : '',
    columns: [
      { label: 'REC', isPrimary: true },
      { label: 'PTS', isOptional: true },
      { label: 'MOVE' },
    ],
    tables: [{ rows }],
  };
});

export const getApRanks = memoizeByIdentity((poll: Poll): Record<string, number> =>
  Object.fromEntries(poll.ranks.map(({ team, rank }) => [team.id, rank])),
);
