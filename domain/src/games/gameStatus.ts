import { type GameLeagueId, LEAGUES } from '../leagues/leagues';
import { formatOrdinal, joinDetails } from '../text/formatText';
import { type Clock, formatDay, formatDayAndTime, formatTime } from '../time/formatTime';
import { type CalendarDate, EASTERN_TIME_ZONE, getCalendarDate } from '../time/zonedTime';
import type { BaseballSituation, Game, Side } from './game';

const HALF_INNING_LABELS: Record<BaseballSituation['half'], string> = {
  top: 'Top',
  middle: 'Mid',
  bottom: 'Bot',
  end: 'End',
};

export function getOpposingSide(side: Side): Side {
  return side === 'home' ? 'away' : 'home';
}

/** Whether the game has a score to show. */
export function hasStarted(game: Game): boolean {
  return game.status === 'live' || game.status === 'final';
}

/** Returns undefined before the final and for a draw. In a knockout tie, the side that advanced. */
export function getWinningSide({ status, statusDetail, home, away }: Game): Side | undefined {
  if (status !== 'final') return undefined;
  if (home.isWinner) return 'home';
  if (away.isWinner) return 'away';
  // An abandoned game keeps its last score, but the side that led did not win it.
  if (statusDetail === 'other') return undefined;
  const margin = home.score - away.score || (home.shootoutScore ?? 0) - (away.shootoutScore ?? 0);
  if (margin === 0) return undefined;
  return margin > 0 ? 'home' : 'away';
}

export function isLoser(game: Game, side: Side): boolean {
  return getWinningSide(game) === getOpposingSide(side);
}

/** Returns the game's date in `timeZone`. A filler time is never converted, which could move it. */
export function getGameDate(game: Game, timeZone: string): CalendarDate {
  return getCalendarDate(Date.parse(game.startUtc), game.isTimeTbd ? EASTERN_TIME_ZONE : timeZone);
}

/** Returns "7:05 PM" for today, "Sat 7:05 PM" or "Sat · TBD". */
function formatGameStart(game: Game, clock: Clock): string {
  return game.isTimeTbd
    ? joinDetails(formatDay(getGameDate(game, clock.timeZone), clock), 'TBD')
    : formatDayAndTime(Date.parse(game.startUtc), clock);
}

/** Returns "3rd", "2nd Half", "OT", "2OT" or, in soccer, "ET". */
export function formatPeriod(league: GameLeagueId, period: number): string {
  const { sport, periodCount } = LEAGUES[league];
  const overtimeCount = period - periodCount;
  if (overtimeCount <= 0 || sport === 'baseball') {
    return periodCount === 2 ? `${formatOrdinal(period)} Half` : formatOrdinal(period);
  }
  if (sport === 'soccer') return 'ET';
  return overtimeCount === 1 ? 'OT' : `${overtimeCount}OT`;
}

/** Whether the game is in, or was decided by, a shootout. */
export function hasShootout(game: Game): boolean {
  return game.statusDetail === 'shootout' || /\/SO$|Pens$/.test(game.statusText ?? '');
}

/** A status in two sizes: a large `headline`, such as the clock, under a small `caption`. */
export interface StatusHeading {
  caption?: string;
  headline: string;
}

function getLiveHeading(game: Game): StatusHeading {
  const { sport, periodCount } = LEAGUES[game.league];
  const { period, clock, statusDetail, baseball } = game;
  const providerText = game.statusText ?? 'Live';
  if (statusDetail === 'halftime') return { headline: 'Halftime' };
  if (statusDetail === 'shootout')
    return { headline: sport === 'soccer' ? 'Penalties' : 'Shootout' };
  // "Delayed" alone is the badge for stale data.
  if (statusDetail === 'stopped') {
    const [reason = '', caption] = providerText.split(', ');
    return { caption, headline: reason === 'Delayed' ? 'Play stopped' : reason };
  }
  if (statusDetail === 'other' || !period) return { headline: providerText };

  const periodText = formatPeriod(game.league, period);
  if (sport === 'baseball') {
    return {
      headline: baseball ? `${HALF_INNING_LABELS[baseball.half]} ${periodText}` : providerText,
    };
  }
  if (statusDetail === 'endOfPeriod') return { headline: `End of ${periodText}` };
  // College football's overtime has no clock.
  const isUntimed = game.league === 'ncaaf' && period > periodCount;
  return clock && !isUntimed ? { caption: periodText, headline: clock } : { headline: periodText };
}

function formatLiveStatus(game: Game): string {
  const { caption, headline } = getLiveHeading(game);
  // A soccer minute implies its half.
  const isCaptionImplied = LEAGUES[game.league].sport === 'soccer' && caption !== 'ET';
  return joinDetails(!isCaptionImplied && caption, headline);
}

function formatFinalStatus(game: Game): string {
  if (game.statusDetail === 'other' && game.statusText) return game.statusText;
  const { sport, periodCount } = LEAGUES[game.league];
  const period = game.period ?? periodCount;
  if (sport === 'soccer') {
    if (hasShootout(game)) return 'Final/Pens';
    return period > periodCount ? 'Final/AET' : 'Full time';
  }
  if (hasShootout(game)) return 'Final/SO';
  if (sport === 'baseball') return period === periodCount ? 'Final' : `Final/${period}`;
  return period > periodCount ? `Final/${formatPeriod(game.league, period)}` : 'Final';
}

/** Returns the status line: "Sat 7:05 PM", "4th · 3:44", "Top 8th", "84'", "Final/OT", "Postponed". */
export function formatGameStatus(game: Game, clock: Clock): string {
  switch (game.status) {
    case 'scheduled':
      return game.statusDetail === 'startDelayed' ? 'Start delayed' : formatGameStart(game, clock);
    case 'live':
      return formatLiveStatus(game);
    case 'final':
      return formatFinalStatus(game);
    case 'postponed':
      if (game.statusDetail === 'other' && game.statusText) return game.statusText;
      return game.statusDetail === 'canceled' ? 'Canceled' : 'Postponed';
  }
}

/** Returns the status for a full-screen game: "4th" over "3:44", "Sat" over "7:05 PM". */
export function getStatusHeading(game: Game, clock: Clock): StatusHeading {
  if (game.status === 'live') return getLiveHeading(game);
  const day = formatDay(getGameDate(game, clock.timeZone), clock);
  if (game.status === 'scheduled' && game.statusDetail !== 'startDelayed') {
    const headline = game.isTimeTbd ? 'TBD' : formatTime(Date.parse(game.startUtc), clock);
    return { caption: day, headline };
  }
  return { caption: day === 'Today' ? undefined : day, headline: formatGameStatus(game, clock) };
}
