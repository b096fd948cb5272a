import type { PlayedHole } from '@rafters/domain/golf/golf';
import type { StrokePlayScorecard } from '@rafters/domain/golf/golfFeeds';
import {
  describeMissedCut,
  getThru,
  type ScorecardState,
} from '@rafters/domain/golf/scorecardState';
import { countPlayedHoles, formatToPar } from '@rafters/domain/golf/scoring';
import { formatCount, formatOrdinal, joinDetails } from '@rafters/domain/text/formatText';
import { type Clock, formatDayAndTime } from '@rafters/domain/time/formatTime';

import type { IconName } from '@/components/ui/Icon';
import type { SlideColor } from '@/constants/colors';

export interface ScorecardNotice {
  text: string;
  icon: IconName;
  fill: SlideColor;
}

function createNotice(
  icon: IconName,
  text: string,
  fill: SlideColor = 'surfaceRaised',
): ScorecardNotice {
  return { icon, text, fill };
}

function describePlayoff(playoffHoles: PlayedHole[] = []): string {
  const lastHole = playoffHoles.at(-1);
  return joinDetails(
    'Playoff',
    playoffHoles.length > 1 && formatCount(playoffHoles.length, 'hole'),
    lastHole && `Made ${lastHole.strokes} on the ${formatOrdinal(lastHole.hole)}`,
  );
}

function describeNextRound({ entry }: StrokePlayScorecard, clock: Clock): string {
  const { round, teeTimeUtc, startHole } = entry;
  if (!teeTimeUtc) return `Round ${round} is next`;
  const teeTime = formatDayAndTime(Date.parse(teeTimeUtc), clock);
  return joinDetails(
    `Round ${round} tee time`,
    teeTime,
    startHole !== undefined && `Hole ${startHole}`,
  );
}

function describeSuspension({ entry }: StrokePlayScorecard, clock: Clock): string {
  const teeTimeMs = Date.parse(entry.teeTimeUtc ?? '');
  return joinDetails(
    'Play suspended',
    teeTimeMs > clock.nowMs && `Tee time ${formatDayAndTime(teeTimeMs, clock)}`,
  );
}

function describeWithdrawal(scorecard: StrokePlayScorecard): string {
  const round = scorecard.rounds.at(-1);
  if (!round) return 'Withdrew before the start';
  if (round.isComplete) return `Withdrew after round ${round.round}`;
  const thru = getThru(scorecard);
  return `Withdrew in round ${round.round}${thru > 0 ? ` after ${formatCount(thru, 'hole')}` : ''}`;
}

function getRoundNotice({ rounds, cut, event }: StrokePlayScorecard): ScorecardNotice | undefined {
  const round = rounds.at(-1);
  if (round && countPlayedHoles(round.holes) === 0)
    return createNotice('information-circle', 'Hole-by-hole scores are not available');
  const text = joinDetails(
    round?.isComplete === false &&
      (round.startHole ?? 1) > 1 &&
      `Started on hole ${round.startHole}`,
    cut?.isProjected && `Projected cut: ${formatToPar(cut.toPar, event.format)}`,
  );
  return text ? createNotice('flag', text) : undefined;
}

/** Returns what the figures and the card do not say by themselves. */
export function getScorecardNotice(
  scorecard: StrokePlayScorecard,
  state: ScorecardState,
  clock: Clock,
): ScorecardNotice | undefined {
  switch (state) {
    case 'beforeStart':
      return undefined;
    case 'playing':
    case 'roundFinished':
      return getRoundNotice(scorecard);
    case 'betweenRounds':
      return createNotice('time', describeNextRound(scorecard, clock), 'text');
    case 'suspended':
      return createNotice('pause-circle', describeSuspension(scorecard, clock), 'warning');
    case 'playoff':
      return createNotice('flame', describePlayoff(scorecard.entry.playoffHoles), 'negativeFill');
    case 'winner':
      return createNotice(
        'trophy',
        scorecard.entry.golfers.length > 1 ? 'Champions' : 'Champion',
        'gold',
      );
    case 'finished':
      return createNotice(
        'checkmark-circle',
        scorecard.event.status === 'final' ? 'Final' : 'In the clubhouse',
      );
    case 'cut':
      return createNotice('cut', describeMissedCut(scorecard), 'text');
    case 'withdrawn':
      return createNotice('exit', describeWithdrawal(scorecard), 'text');
    case 'disqualified':
      return createNotice('close-circle', 'Disqualified', 'text');
    case 'out':
      return createNotice('exit', 'No longer in the field', 'text');
  }
}
