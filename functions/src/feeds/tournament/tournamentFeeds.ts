import { deduplicateBy } from '@rafters/domain/collections/arrays';
import { CADENCE_SECONDS } from '@rafters/domain/feeds/cadence';
import type { FeedKey } from '@rafters/domain/feeds/feedKey';
import { getGameDate, getWinningSide } from '@rafters/domain/games/gameStatus';
import {
  addDays,
  type CalendarDate,
  EASTERN_TIME_ZONE,
  getCalendarDate,
  getYear,
} from '@rafters/domain/time/zonedTime';
import { buildTournament } from '@rafters/domain/tournament/buildTournament';
import { isInTournamentWeeks } from '@rafters/domain/tournament/calendar';
import { ROUNDS } from '@rafters/domain/tournament/rounds';
import type { Tournament, TournamentEvent } from '@rafters/domain/tournament/tournament';

import { deriveFeed, type FeedDefinition } from '../feedDefinition';
import { getGamesCadence } from '../games/gameCadence';
import { reconcileGames } from '../games/reconcileGames';

interface EventList {
  events: TournamentEvent[];
}

interface Schedule extends EventList {
  year: number;
}

/** The schedule is over 1 MB, and it supplies only the field, start times and older results. */
const SCHEDULE_CADENCE_SECONDS = 15 * 60;
const SCHEDULE_KEY: FeedKey<Schedule> = 'tournament-schedule/ncaab';

function getDayKey(date: CalendarDate): FeedKey<EventList> {
  return `tournament-day/ncaab/${date}`;
}

function getEventDate({ game }: TournamentEvent): CalendarDate {
  return getGameDate(game, EASTERN_TIME_ZONE);
}

function hasChampion(events: readonly TournamentEvent[]): boolean {
  return events.some(({ round, game }) => round === ROUNDS.championship && getWinningSide(game));
}

const scheduleFeed: FeedDefinition<Schedule> = {
  keyPattern: /^tournament-schedule\/ncaab$/,
  isInternal: true,
  load: async ({ nowMs, previous, getProvider }) => {
    const today = getCalendarDate(nowMs, EASTERN_TIME_ZONE);
    const year = getYear(today);
    const previousEvents = previous?.year === year ? previous.events : [];
    const events = hasChampion(previousEvents)
      ? previousEvents
      : await getProvider('tournament').getSchedule(today);
    if (events.length === 0 && previousEvents.length > 0) {
      throw new Error(`Implausible response: the ${year} tournament no longer has games`);
    }
    const canChange =
      !hasChampion(events) &&
      (isInTournamentWeeks(today) || events.some((event) => getEventDate(event) >= today));
    return {
      data: { year, events },
      cadenceSeconds: canChange ? SCHEDULE_CADENCE_SECONDS : CADENCE_SECONDS.daily,
    };
  },
};

const dayFeed: FeedDefinition<EventList> = {
  keyPattern: /^tournament-day\/ncaab\/(\d{4}-\d\d-\d\d)$/,
  isInternal: true,
  load: async ({ params: [date = ''], nowMs, previous, getProvider }) => {
    const previousEvents = previous?.events ?? [];
    const loadedEvents = await getProvider('tournament').getDay(date);
    const games = reconcileGames(
      previousEvents.map(({ game }) => game),
      loadedEvents.map(({ game }) => game),
      nowMs,
    );
    return {
      data: {
        events: [...previousEvents, ...loadedEvents].filter(({ game }) => games.includes(game)),
      },
      ...getGamesCadence(games, nowMs),
    };
  },
};

/** Returns today if it has games, and yesterday while one of its games is unfinished. */
function getActiveDates(events: readonly TournamentEvent[], today: CalendarDate): CalendarDate[] {
  const yesterday = addDays(today, -1);
  const activeEvents = events.filter((event) => {
    const date = getEventDate(event);
    return date === today || (date === yesterday && event.game.status !== 'final');
  });
  return [...new Set(activeEvents.map(getEventDate))];
}

/** The schedule with the active days laid over it, so that a live poll costs one request. */
const bracketFeed: FeedDefinition<Tournament> = {
  keyPattern: /^bracket\/ncaab$/,
  load: async ({ nowMs, readFeed }) => {
    const schedule = await readFeed(SCHEDULE_KEY);
    const today = getCalendarDate(nowMs, EASTERN_TIME_ZONE);
    const days = await Promise.all(
      getActiveDates(schedule.data.events, today).map((date) => readFeed(getDayKey(date))),
    );
    const sources = [schedule, ...days];
    const events = deduplicateBy(
      sources.flatMap(({ data }) => data.events),
      ({ game }) => game.id,
    );
    return deriveFeed(buildTournament(schedule.data.year, events), sources);
  },
};

export const tournamentFeeds: FeedDefinition[] = [scheduleFeed, dayFeed, bracketFeed];
