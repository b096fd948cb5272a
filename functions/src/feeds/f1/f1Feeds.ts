import { deduplicateBy, isDefined } from '@rafters/domain/collections/arrays';
import { createF1Weekend, numberRounds, splitCalendar } from '@rafters/domain/f1/selectWeekends';
import {
  type F1Weekend,
  getStartMs,
  hasWeekendStarted,
  type Session,
  type Weekend,
} from '@rafters/domain/f1/weekend';
import { CADENCE_SECONDS } from '@rafters/domain/feeds/cadence';
import type { FeedKey } from '@rafters/domain/feeds/feedKey';
import { HOUR_MS } from '@rafters/domain/time/durations';

import { deriveFeed, type FeedDefinition } from '../feedDefinition';

/** The last race and the two weekends after it. */
const CALENDAR_KEY: FeedKey<Weekend[]> = 'calendar/f1';
const UPCOMING_WEEKEND_COUNT = 2;
/** How long a session whose start is late is still checked at the live cadence. */
const START_TIMEOUT_MS = 3 * HOUR_MS;

const calendarFeed: FeedDefinition<Weekend[]> = {
  keyPattern: /^calendar\/f1$/,
  isInternal: true,
  async load({ nowMs, previous = [], getProvider }) {
    const provider = getProvider('f1');
    const year = new Date(nowMs).getUTCFullYear();
    const season = numberRounds(await provider.getSeason(year));
    // The provider may answer with an error for a season that it has not published.
    const getAdjacentSeason = (adjacentYear: number): Promise<Weekend[]> =>
      provider.getSeason(adjacentYear).then(numberRounds, (error: unknown) => {
        console.warn(`F1 season ${adjacentYear} is unavailable: ${String(error)}`);
        return previous;
      });

    const current = splitCalendar(season, nowMs);
    const adjacentSeasons = await Promise.all([
      current.lastWeekend ? [] : getAdjacentSeason(year - 1),
      current.upcoming.length > 0 ? [] : getAdjacentSeason(year + 1),
    ]);
    const weekends = deduplicateBy([...adjacentSeasons.flat(), ...season], ({ id }) => id);
    const { lastWeekend, upcoming } = splitCalendar(weekends, nowMs);
    return {
      data: [lastWeekend, ...upcoming.slice(0, UPCOMING_WEEKEND_COUNT)].filter(isDefined),
      cadenceSeconds: CADENCE_SECONDS.hourly,
    };
  },
};

function isLiveOrDue(session: Session, nowMs: number): boolean {
  const elapsedMs = nowMs - getStartMs(session);
  const isDue = !session.isTimeTbd && elapsedMs >= 0 && elapsedMs < START_TIMEOUT_MS;
  return session.status === 'live' || (session.status === 'scheduled' && isDue);
}

function getNextSessionMs({ nextSessionUtc }: F1Weekend): number {
  return nextSessionUtc === undefined ? Infinity : Date.parse(nextSessionUtc);
}

function countStartedSessions({ sessions }: Weekend): number {
  return sessions.filter(({ status }) => status === 'live' || status === 'final').length;
}

const weekendFeed: FeedDefinition<F1Weekend> = {
  keyPattern: /^weekend\/f1$/,
  async load({ nowMs, previous, getProvider, readFeed }) {
    const calendar = await readFeed(CALENDAR_KEY);
    const listed = createF1Weekend(calendar.data, nowMs);
    const { weekend } = listed;
    if (!weekend || !hasWeekendStarted(weekend, nowMs)) {
      const refreshAt = Math.min(calendar.refreshAt, getNextSessionMs(listed));
      return { ...deriveFeed(listed, [calendar]), refreshAt };
    }

    const currentWeekends = await getProvider('f1').getCurrentWeekends();
    // The provider can move on to the next weekend before the hourly calendar has the result.
    const latest =
      [...currentWeekends, previous?.lastWeekend].find((other) => other?.id === weekend.id) ??
      weekend;
    const known = [previous?.weekend, previous?.lastWeekend].find(
      (other) => other?.id === weekend.id,
    );
    if (known && countStartedSessions(latest) < countStartedSessions(known)) {
      throw new Error(`Weekend ${weekend.id} lists a started session as scheduled`);
    }

    const data = createF1Weekend(
      calendar.data.map((other) =>
        other === weekend ? { ...latest, round: weekend.round } : other,
      ),
      nowMs,
    );
    const isLive = data.weekend?.sessions.some((session) => isLiveOrDue(session, nowMs));
    return {
      data,
      cadenceSeconds: isLive ? CADENCE_SECONDS.live : CADENCE_SECONDS.scheduled,
      refreshAt: getNextSessionMs(data),
    };
  },
};

export const f1Feeds: FeedDefinition[] = [calendarFeed, weekendFeed];
