import type { Team } from '@rafters/domain/games/game';
import { getGameDate } from '@rafters/domain/games/gameStatus';
import { DAY_MS, MINUTE_MS } from '@rafters/domain/time/durations';
import {
  addDays,
  type CalendarDate,
  EASTERN_TIME_ZONE,
  getCalendarDate,
  getEpochMs,
} from '@rafters/domain/time/zonedTime';
import { ROUNDS } from '@rafters/domain/tournament/rounds';
import type { TournamentEvent } from '@rafters/domain/tournament/tournament';
import type { TournamentProvider } from '@rafters/functions/feeds/tournament/tournamentProvider';

import { GAME_DURATION_MS, simulateGame } from '../games/simulateGame';
import { type Contender, PLANNED_GAMES, type PlannedGame } from './seededBracket';

/** By round: days after the first opening game, and US Eastern start times in minutes. */
const ROUND_SCHEDULES = [
  { days: [0, 1], firstMinute: 13 * 60 + 10, intervalMinutes: 95 },
  { days: [2, 3], firstMinute: 12 * 60 + 15, intervalMinutes: 35 },
  { days: [4, 5], firstMinute: 12 * 60 + 10, intervalMinutes: 80 },
  { days: [9, 10], firstMinute: 19 * 60 + 10, intervalMinutes: 50 },
  { days: [11, 12], firstMinute: 18 * 60 + 9, intervalMinutes: 160 },
  { days: [18], firstMinute: 18 * 60 + 9, intervalMinutes: 160 },
  { days: [20], firstMinute: 20 * 60 + 50, intervalMinutes: 0 },
] as const;
const SECOND_ROUND_DAY = ROUND_SCHEDULES[ROUNDS.second].days[0];
/** Spreads the 16 second-round games over a whole day. */
const ALL_DAY_INTERVAL_MINUTES = 90;
const REGION_COUNT = 4;
/** Like the real provider, this one enters a winner in its next game late. */
const ADVANCE_DELAY_MS = 20 * MINUTE_MS;
/** Later rounds get their start times this long before they are played. */
const TIME_NOTICE_MS = 5 * DAY_MS;
const CHANNELS = ['CBS', 'TNT', 'TBS', 'truTV'];
const UNDECIDED_TEAM = { name: 'TBD', shortName: 'TBD', abbreviation: 'TBD', isPlaceholder: true };

interface Calendar {
  openingDate: CalendarDate;
  getStartMs(game: PlannedGame): number;
}

function createCalendar(openingDate: CalendarDate): Calendar {
  return {
    openingDate,
    getStartMs: ({ round, index }) => {
      const { days, firstMinute, intervalMinutes } = ROUND_SCHEDULES[round] ?? ROUND_SCHEDULES[0];
      // The two games that feed one game share a day.
      const pairIndex = Math.floor(index / 2);
      const date = addDays(openingDate, days[pairIndex % days.length] ?? 0);
      const turn = 2 * Math.floor(pairIndex / days.length) + (index % 2);
      const minute = firstMinute + turn * intervalMinutes;
      return getEpochMs(date, minute, EASTERN_TIME_ZONE);
    },
  };
}

/** Puts the whole second round on `today`, with the regions in turn, so that a game is always live. */
function createRollingCalendar(today: CalendarDate): Calendar {
  const calendar = createCalendar(addDays(today, -SECOND_ROUND_DAY));
  return {
    ...calendar,
    getStartMs: (game) => {
      if (game.round !== ROUNDS.second) return calendar.getStartMs(game);
      const turn =
        (game.index % REGION_COUNT) * REGION_COUNT + Math.floor(game.index / REGION_COUNT);
      return getEpochMs(today, turn * ALL_DAY_INTERVAL_MINUTES, EASTERN_TIME_ZONE);
    },
  };
}

function simulateEvent(plan: PlannedGame, calendar: Calendar, nowMs: number): TournamentEvent {
  const { round, index, winner } = plan;
  const getEntered = (contender: Contender): Contender | undefined =>
    !contender.qualifier ||
    nowMs >= calendar.getStartMs(contender.qualifier) + GAME_DURATION_MS + ADVANCE_DELAY_MS
      ? contender
      : undefined;
  const getTeam = (contender: Contender | undefined, id: string): Team =>
    contender?.team ?? { ...UNDECIDED_TEAM, id };
  const [home, away] = [getEntered(plan.home), getEntered(plan.away)];
  const startMs = calendar.getStartMs(plan);
  const isTimeTbd = round > ROUNDS.first && (!home || !away || startMs - nowMs > TIME_NOTICE_MS);
  const midnightMs = getEpochMs(getCalendarDate(startMs, EASTERN_TIME_ZONE), 0, EASTERN_TIME_ZONE);
  const game = simulateGame({
    id: `tournament-${calendar.openingDate}-${round}-${index}`,
    league: 'ncaab',
    home: getTeam(home, '-1'),
    away: getTeam(away, '-2'),
    startMs,
    nowMs,
    winner,
  });
  return {
    region: round <= ROUNDS.eliteEight ? plan.home.region : undefined,
    round,
    homeSeed: home?.seed,
    awaySeed: away?.seed,
    game: {
      ...game,
      isPostseason: true,
      isNeutralSite: true,
      ...(isTimeTbd
        ? { isTimeTbd, startUtc: new Date(midnightMs).toISOString() }
        : { channel: CHANNELS[index % CHANNELS.length] }),
    },
  };
}

/**
 * With `openingDate`, the tournament follows the real calendar from that Tuesday. Without it, every
 * day of the year is the day of the second round.
 */
export function createSeededTournamentProvider(
  getNowMs: () => number,
  openingDate?: CalendarDate,
): TournamentProvider {
  function simulateEvents(): TournamentEvent[] {
    const nowMs = getNowMs();
    const calendar = openingDate
      ? createCalendar(openingDate)
      : createRollingCalendar(getCalendarDate(nowMs, EASTERN_TIME_ZONE));
    return PLANNED_GAMES.map((plan) => simulateEvent(plan, calendar, nowMs));
  }

  return {
    getSchedule: () => Promise.resolve(simulateEvents()),
    getDay: (date) =>
      Promise.resolve(
        simulateEvents().filter(({ game }) => getGameDate(game, EASTERN_TIME_ZONE) === date),
      ),
  };
}
