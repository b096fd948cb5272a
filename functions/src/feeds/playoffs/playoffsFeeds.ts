import { CADENCE_SECONDS } from '@rafters/domain/feeds/cadence';
import type { FeedKey } from '@rafters/domain/feeds/feedKey';
import { buildPlayoffMatchups } from '@rafters/domain/playoffs/buildPlayoffs';
import {
  PLAYOFF_FORMATS,
  PLAYOFF_LEAGUE_IDS,
  type PlayoffLeagueId,
} from '@rafters/domain/playoffs/playoffFormats';
import type { Playoffs, PostseasonGame } from '@rafters/domain/playoffs/playoffs';
import {
  CHAMPION_RETENTION_MS,
  hasPostseasonBegun,
  hasPostseasonEnded,
  LEAD_MS,
} from '@rafters/domain/playoffs/postseasonWindow';
import { getStandingsKey } from '@rafters/domain/standings/standings';
import { DAY_MS } from '@rafters/domain/time/durations';
import { EASTERN_TIME_ZONE, getWallClock } from '@rafters/domain/time/zonedTime';

import {
  deriveFeed,
  type FeedContext,
  type FeedDefinition,
  type FeedSnapshot,
} from '../feedDefinition';
import {
  assertNotEmptied,
  createDayResult,
  isPending,
  readActiveDays,
  trimEntry,
} from './activeDays';

const LEAGUE_PATTERN = `(${PLAYOFF_LEAGUE_IDS.join('|')})`;
/** How often a month without postseason games is checked for them. */
const EMPTY_MONTH_CADENCE_SECONDS = 6 * CADENCE_SECONDS.hourly;
/** The longest postseason, the Champions League's, runs from February to June. */
const MAX_EARLIER_MONTH_COUNT = 4;

type GamesSnapshot = FeedSnapshot<PostseasonGame[]>;

function getPostseasonKey(league: PlayoffLeagueId, dayOrMonth: string): FeedKey<PostseasonGame[]> {
  return `postseason/${league}/${dayOrMonth}`;
}

/** Returns the US Eastern month as `YYYY-MM`. */
function getMonth(epochMs: number, monthOffset = 0): string {
  return getWallClock(epochMs, EASTERN_TIME_ZONE).add(monthOffset, 'month').format('YYYY-MM');
}

const dayFeed: FeedDefinition<PostseasonGame[]> = {
  keyPattern: new RegExp(`^postseason/${LEAGUE_PATTERN}/(\\d{4}-\\d\\d-\\d\\d)$`),
  isInternal: true,
  load: async ({ params, nowMs, previous, getProvider }) => {
    const [league, date] = params as [PlayoffLeagueId, string];
    return createDayResult(
      await getProvider('playoffs').getPostseasonGames(league, date),
      previous,
      nowMs,
    );
  },
};

function getMonthCadenceSeconds(month: string, games: PostseasonGame[], nowMs: number): number {
  const isOver = month < getMonth(nowMs - DAY_MS) && !games.some(isPending);
  if (isOver) return CADENCE_SECONDS.daily;
  return games.length === 0 ? EMPTY_MONTH_CADENCE_SECONDS : CADENCE_SECONDS.hourly;
}

const monthFeed: FeedDefinition<PostseasonGame[]> = {
  keyPattern: new RegExp(`^postseason/${LEAGUE_PATTERN}/(\\d{4}-\\d\\d)$`),
  isInternal: true,
  load: async ({ params, nowMs, previous, getProvider }) => {
    const [league, month] = params as [PlayoffLeagueId, string];
    const games = await getProvider('playoffs').getPostseasonGames(league, month);
    assertNotEmptied(games, previous);
    return {
      data: games.map(trimEntry),
      cadenceSeconds: getMonthCadenceSeconds(month, games, nowMs),
    };
  },
};

/**
 * Looks for postseason games around `nowMs`, and reads the neighbouring months only if it finds
 * some. No league's calendar is assumed, so a postseason that moves is still found.
 */
async function readMonths(
  league: PlayoffLeagueId,
  { nowMs, readFeed }: FeedContext<Playoffs>,
): Promise<GamesSnapshot[]> {
  const snapshotsByMonth = new Map<string, GamesSnapshot>();
  const hasGames = async (month: string): Promise<boolean> => {
    const snapshot =
      snapshotsByMonth.get(month) ?? (await readFeed(getPostseasonKey(league, month)));
    snapshotsByMonth.set(month, snapshot);
    return snapshot.data.length > 0;
  };
  const nearbyMonths = new Set([
    getMonth(nowMs - CHAMPION_RETENTION_MS),
    getMonth(nowMs + LEAD_MS),
  ]);
  const findings = await Promise.all([...nearbyMonths].map(hasGames));
  if (findings.includes(true)) {
    await Promise.all([hasGames(getMonth(nowMs)), hasGames(getMonth(nowMs, 1))]);
    for (let offset = 1; offset <= MAX_EARLIER_MONTH_COUNT; offset += 1) {
      if (!(await hasGames(getMonth(nowMs, -offset)))) break;
    }
  }
  return [...snapshotsByMonth.values()];
}

const playoffsFeed: FeedDefinition<Playoffs> = {
  keyPattern: new RegExp(`^playoffs/${LEAGUE_PATTERN}$`),
  load: async (context) => {
    const { params, nowMs, readFeed, readOptionalFeed } = context;
    const [league] = params as [PlayoffLeagueId];
    const months = await readMonths(league, context);
    const monthGames = months.flatMap(({ data }) => data);
    if (!hasPostseasonBegun(monthGames, nowMs)) return deriveFeed({ matchups: [] }, months);

    const [{ entries: games, days }, standings] = await Promise.all([
      readActiveDays(monthGames, nowMs, (date) => readFeed(getPostseasonKey(league, date))),
      readOptionalFeed(getStandingsKey(league)),
    ]);
    const matchups = buildPlayoffMatchups(PLAYOFF_FORMATS[league], games, standings?.data);
    if (hasPostseasonEnded(matchups, nowMs)) return deriveFeed({ matchups: [] }, months);

    const year = Math.max(...games.map(({ game }) => new Date(game.startUtc).getUTCFullYear()));
    return deriveFeed({ year, matchups }, [...months, ...days]);
  },
};

export const playoffsFeeds: FeedDefinition[] = [dayFeed, monthFeed, playoffsFeed];
