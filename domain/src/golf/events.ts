import { joinDetails } from '../text/formatText';
import { DAY_MS } from '../time/durations';
import { EASTERN_TIME_ZONE, formatCalendarDate, getCalendarDate } from '../time/zonedTime';
import type { Golfer, GolfEventSummary, GolfMatch } from './golf';

/** Counted from the start of the last day, so a Sunday result stays through Tuesday. */
const RESULT_RETENTION_MS = 3 * DAY_MS;
const SPONSOR_SUFFIX_PATTERN = / (pres\.|presented) by .*$/i;

/** The provider lists a finished event until the next one, which can be weeks later. */
export function isCurrentEvent({ status, endUtc }: GolfEventSummary, nowMs: number): boolean {
  if (status === 'canceled') return false;
  return status !== 'final' || !endUtc || nowMs < Date.parse(endUtc) + RESULT_RETENTION_MS;
}

export function getEventSummary(event: GolfEventSummary): GolfEventSummary {
  const { id, name, format, status, round, roundCount, startUtc, endUtc } = event;
  return { id, name, format, status, round, roundCount, startUtc, endUtc };
}

/** Returns the event's name without its presenting sponsor. */
export function formatEventName({ name }: GolfEventSummary): string {
  return name.replace(SPONSOR_SUFFIX_PATTERN, '').replace(/^the /, 'The ');
}

/** Returns "Jun 4 – 7" or "Jan 29 – Feb 1". They are the event's own dates in every time zone. */
export function formatEventDates({ startUtc, endUtc }: GolfEventSummary): string {
  if (!startUtc) return '';
  const startDate = getCalendarDate(Date.parse(startUtc), EASTERN_TIME_ZONE);
  const start = formatCalendarDate(startDate, 'MMM D');
  if (!endUtc) return start;
  const endDate = getCalendarDate(Date.parse(endUtc), EASTERN_TIME_ZONE);
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return `${start} – ${formatCalendarDate(endDate, isSameMonth ? 'D' : 'MMM D')}`;
}

/** Returns "Round 2", "Round 2 suspended", "Playoff complete" or "Final". */
export function formatEventProgress({ status, round, roundCount }: GolfEventSummary): string {
  if (status === 'final') return 'Final';
  const stage = round > roundCount ? 'Playoff' : `Round ${round}`;
  if (status === 'suspended') return `${stage} suspended`;
  return status === 'roundComplete' ? `${stage} complete` : stage;
}

export function getEventHeading(
  event: GolfEventSummary,
  detail?: string,
): { kind: 'golf'; title: string; subtitle: string } {
  return {
    kind: 'golf',
    title: 'PGA Tour',
    subtitle: joinDetails(formatEventName(event), detail),
  };
}

export function getMatchGolfers(match: GolfMatch): Golfer[] {
  return match.sides.flat();
}

/** Returns one golfer's name, or a pair's two names. */
export function formatGolferNames(golfers: Golfer[]): string {
  return golfers.map((golfer) => golfer.name).join(' / ');
}
