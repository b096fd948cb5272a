import { HOLE_COUNT } from '@rafters/domain/golf/golf';
import type { StrokePlayScorecard } from '@rafters/domain/golf/golfFeeds';
import { getThru, type ScorecardState } from '@rafters/domain/golf/scorecardState';
import { formatPosition, formatToPar, isActiveEntry } from '@rafters/domain/golf/scoring';
import { type Clock, formatDay, formatTime } from '@rafters/domain/time/formatTime';
import { getCalendarDate } from '@rafters/domain/time/zonedTime';

import type { SlideColor } from '@/constants/colors';

import { getScoreColor } from '../golfColors';

export interface ScorecardStat {
  label: string;
  value: string;
  color?: SlideColor;
}

const STATES_DURING_ROUND: ScorecardState[] = ['playing', 'suspended', 'roundFinished'];

function getTeeTimeStats({ entry }: StrokePlayScorecard, clock: Clock): ScorecardStat[] {
  if (!entry.teeTimeUtc) return [{ label: 'Tee time', value: 'TBD' }];
  const teeTimeMs = Date.parse(entry.teeTimeUtc);
  const day = formatDay(getCalendarDate(teeTimeMs, clock.timeZone), clock);
  return [
    { label: `Tee time · ${day}`, value: formatTime(teeTimeMs, clock) },
    ...(entry.startHole ? [{ label: 'Starting hole', value: `${entry.startHole}` }] : []),
  ];
}

/** Returns the large figures beside the golfer's name. */
export function getScorecardStats(
  scorecard: StrokePlayScorecard,
  state: ScorecardState,
  clock: Clock,
): ScorecardStat[] {
  const { event, entry, rounds } = scorecard;
  if (rounds.length === 0 && isActiveEntry(entry)) return getTeeTimeStats(scorecard, clock);
  const createScoreStat = (label: string, toPar: number | null): ScorecardStat => ({
    label,
    value: formatToPar(toPar, event.format),
    color: getScoreColor(toPar, event.format),
  });

  const round = rounds.at(-1);
  const isToday = STATES_DURING_ROUND.includes(state) && (round?.round ?? 1) >= entry.round;
  const thru = getThru(scorecard);
  const roundStats = round && [
    createScoreStat(isToday ? 'Today' : `Round ${round.round}`, round.toPar),
    ...(isToday || (!round.isComplete && thru > 0)
      ? [{ label: 'Thru', value: thru === HOLE_COUNT ? 'F' : `${thru}` }]
      : []),
  ];
  return [
    {
      label: 'Position',
      value: formatPosition(entry.position),
      color: state === 'winner' ? 'gold' : 'text',
    },
    ...(roundStats ?? []),
    createScoreStat(event.format === 'stableford' ? 'Points' : 'Total', entry.toPar),
  ];
}
